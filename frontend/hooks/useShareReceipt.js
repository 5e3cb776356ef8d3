import { useDispatch } from "react-redux";
import { receiptHtml, receiptPictureIds } from "../../contract/proof/receipt.js";
import { stopTitle } from "../../contract/words/results.js";
import { pictureSource, shareAsPdf } from "../device/pdf.js";
import { selectTransport } from "../store/selectors/viewSelectors.js";
import { selectAccount } from "../store/slices/sessionSlice.js";
import { obtainFile } from "../store/thunks/fileThunks.js";
import { stopAt } from "../utils/rules/transportRules.js";
import { within } from "../utils/within.js";
import { useAction } from "./useAction.js";

// Another phone's picture must be fetched, and the receiver is waiting.
const PICTURE_MS = 4000;

const shareReceipt =
	place =>
	async (dispatch, getState, { clock }) => {
		const transport = selectTransport(getState(), place.transportId);
		const stop = stopAt(transport, place);
		const { driver, vehicles } = selectAccount(getState());
		const pictures = new Map();
		await Promise.allSettled(
			receiptPictureIds(transport, stop).map(async id => {
				const name = await within(clock, PICTURE_MS, dispatch(obtainFile({ id })));
				if (name) pictures.set(id, await pictureSource(name));
			}),
		);
		const names = {
			driver: id => (id === driver.id ? driver.name : undefined),
			vehicle: id => vehicles.find(vehicle => vehicle.id === id)?.plate,
		};
		const html = receiptHtml({ transport, stop, pictures, names });
		await shareAsPdf(html, `Receipt ${stop.reference ?? stopTitle(stop)}`).catch(
			cause => {
				throw new Error("The receipt could not be made. Try again.", { cause });
			},
		);
	};

export const useShareReceipt = place => {
	const dispatch = useDispatch();
	const { run, busy, error } = useAction();
	return { busy, error, share: () => run(() => dispatch(shareReceipt(place))) };
};
