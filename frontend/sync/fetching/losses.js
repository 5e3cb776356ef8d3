import { min } from "d3-array";
import { LIST_OF_KIND } from "../../../contract/applyRecords.js";
import { isDecision, isFinished } from "../../../contract/vocabulary.js";
import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import {
	selectConfirmed,
	selectOwnRecords,
} from "../../store/selectors/outboxSelectors.js";
import { selectTransports } from "../../store/selectors/viewSelectors.js";
import { cursorMoved } from "../../store/slices/copySlice.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";
import { isOffer } from "../../utils/rules/transportRules.js";

// A record is another object once it is refused anew, or set aside.
const lookedInto = new WeakSet();

const isOfTheDay = ({ kind }) => LIST_OF_KIND[kind] !== "transports";

/** For one fetch. No service can tell what it has lost, so the phone looks for what it leaves out. */
export const watchForLosses = (dispatch, getState) => {
	const lastContact = selectServiceTime(getState(), getState().lastKnown.contactTime);
	const [transportIds, recordIds] = [new Set(), new Set()];
	let lastPage;
	let hasGoneBack = false;

	const unheardOf = () =>
		selectTransports(getState()).filter(
			one => !isFinished(one) && !transportIds.has(one.id),
		);
	const refusedAnswers = ({ id }) =>
		selectOwnRecords(getState()).filter(
			record =>
				isDecision(record) &&
				record.state === "failed" &&
				record.payload.transportId === id,
		);

	return {
		notePage: page => {
			lastPage = page;
			hasGoneBack ||= Date.parse(page.resendSince) < lastContact;
			for (const { id } of [...page.transports, ...page.unreadable]) transportIds.add(id);
			for (const { id } of page.records) recordIds.add(id);
		},

		/** A restore or a refused answer puts a transport in doubt. If so, forgets the cursor and answers true. */
		askAfresh: () => {
			const isInDoubt = transport =>
				hasGoneBack || refusedAnswers(transport).some(record => !lookedInto.has(record));
			if (!unheardOf().some(isInDoubt)) return false;
			dispatch(cursorMoved({ vehicleId: selectVehicleId(getState()), isAtEnd: true }));
			return true;
		},

		/** A page that tells of them. One that the driver took stays theirs until they set that answer aside. */
		lostTransports: () => {
			const now = new Date(lastPage.serviceTime).toISOString();
			const transports = unheardOf().map(transport => {
				const answers = refusedAnswers(transport);
				for (const record of answers) lookedInto.add(record);
				const isOver = isOffer(transport) || answers.some(({ setAside }) => setAside);
				return { id: transport.id, isLost: true, ...(isOver && { withdrawnAt: now }) };
			});
			return { ...lastPage, transports };
		},

		/**
		 * For a service with no `history`. One that hands a status, message, refuel or coupling back a
		 * second time has begun again, and lacks the later ones that it leaves out.
		 */
		lostRecords: acknowledged => {
			if (lastPage.history !== undefined || recordIds.size === 0) return [];
			const confirmed = selectConfirmed(getState()).filter(isOfTheDay);
			const since = min(confirmed, ({ id, fetchedAt }) =>
				recordIds.has(id) ? fetchedAt : undefined,
			);
			if (since === undefined) return [];
			return [...confirmed, ...acknowledged.filter(isOfTheDay)].filter(
				({ id, fetchedAt = Infinity, wasResent }) =>
					fetchedAt >= since && !recordIds.has(id) && !wasResent,
			);
		},
	};
};
