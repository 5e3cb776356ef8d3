import { withTimeout } from "es-toolkit";
import { useDispatch } from "react-redux";
import {
	receiptHtml,
	receiptName,
	receiptPictureIds,
} from "../../contract/proof/receipt.js";
import { PICTURES_BYTES } from "../../contract/proof/receiptPictures.js";
import { pictureSource, shareAsPdf } from "../device/pdf.js";
import { selectOwnFile } from "../store/selectors/outboxSelectors.js";
import { selectStatuses, selectTransport } from "../store/selectors/viewSelectors.js";
import { selectAccount } from "../store/slices/sessionSlice.js";
import { obtainFile } from "../store/thunks/fileThunks.js";
import { stopAt } from "../utils/rules/transportRules.js";
import { useAction } from "./useAction.js";

// Another phone's picture must be fetched, and the receiver is waiting.
const PICTURE_MS = 4000;

const picturesFor =
	ids =>
	async (dispatch, getState, { files }) => {
		const obtained = await Promise.allSettled(
			ids.map(async id => {
				const own = selectOwnFile(getState(), id);
				if (own && (await files.exists(own.name))) return own.name;
				return withTimeout(() => dispatch(obtainFile({ id })), PICTURE_MS);
			}),
		);
		const pictures = new Map();
		// One at a time, since one that must shrink is unpacked in memory.
		for (const [index, { value: name }] of obtained.entries())
			if (name)
				pictures.set(
					ids[index],
					await pictureSource(name, PICTURES_BYTES / ids.length).catch(() => undefined),
				);
		return pictures;
	};

const shareReceipt = stopKey => async (dispatch, getState) => {
	const state = getState();
	const transport = selectTransport(state, stopKey.transportId);
	const stop = stopAt(transport, stopKey);
	const { driver, vehicles } = selectAccount(state);
	// Before the pictures are awaited, so that following the goods is a step of its own.
	const name = receiptName(transport, stop);
	const html = receiptHtml({
		transport,
		stop,
		statuses: selectStatuses(state),
		pictures: await dispatch(picturesFor(receiptPictureIds(transport, stop))),
		names: {
			driver: id => (id === driver.id ? driver.name : undefined),
			vehicle: id => vehicles.find(vehicle => vehicle.id === id)?.plate,
		},
	});
	await shareAsPdf(html, name).catch(cause => {
		throw new Error("The receipt could not be made. Try again.", { cause });
	});
};

export const useShareReceipt = stopKey => {
	const dispatch = useDispatch();
	const { run, busy, error } = useAction();
	return { busy, error, share: () => run(() => dispatch(shareReceipt(stopKey))) };
};
