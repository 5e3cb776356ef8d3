import { omit } from "es-toolkit";
import { isDecision } from "../../../contract/vocabulary.js";
import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import { selectOwnRecords } from "../../store/selectors/outboxSelectors.js";
import { selectTransports } from "../../store/selectors/viewSelectors.js";
import { cursorMoved } from "../../store/slices/copySlice.js";
import { isOffer } from "../../utils/rules/transportRules.js";

const lookedInto = new WeakSet();

/**
 * For one fetch. No service can tell of an offer that it has lost. So when it has gone back
 * in time, or refuses the answer to one, the phone asks for all that it has.
 */
export const watchForLostOffers = ({ dispatch, getState }, vehicleId = "") => {
	const lastContact = selectServiceTime(getState(), getState().lastKnown.contactTime);
	const heardOf = new Set();
	let lastPage;
	let hasGoneBack = false;

	const unheardOf = () =>
		selectTransports(getState()).filter(one => isOffer(one) && !heardOf.has(one.id));
	const refusedAnswers = () =>
		selectOwnRecords(getState())
			.filter(record => isDecision(record) && record.state === "failed")
			.flatMap(({ payload }) => (lookedInto.has(payload) ? [] : payload));

	return {
		notePage: page => {
			lastPage = page;
			hasGoneBack ||= Date.parse(page.resendSince) < lastContact;
			for (const { id } of [...page.transports, ...page.unreadable]) heardOf.add(id);
		},

		/** If an offer is in doubt, forgets the cursor and answers true. */
		askAfresh: () => {
			const refusedIds = refusedAnswers().map(({ transportId }) => transportId);
			if (!unheardOf().some(({ id }) => hasGoneBack || refusedIds.includes(id)))
				return false;
			const { cursor } = getState().copy;
			dispatch(
				cursorMoved({ ...cursor, byVehicle: omit(cursor.byVehicle, [vehicleId]) }),
			);
			return true;
		},

		asWithdrawals: () => {
			for (const payload of refusedAnswers()) lookedInto.add(payload);
			const withdrawnAt = new Date(lastPage.serviceTime).toISOString();
			return {
				...lastPage,
				transports: unheardOf().map(({ id }) => ({ id, withdrawnAt, isLost: true })),
			};
		},
	};
};
