import { omit } from "es-toolkit";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import { readChanges } from "../../../contract/schemas/protocol.js";
import { inTurns } from "../../../contract/steps.js";
import { isDecision } from "../../../contract/vocabulary.js";
import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import { selectOwnRecords } from "../../store/selectors/outboxSelectors.js";
import { selectTransports } from "../../store/selectors/viewSelectors.js";
import { cursorMoved } from "../../store/slices/copySlice.js";
import { contactMade } from "../../store/slices/lastKnownSlice.js";
import { selectAccount, selectVehicleId } from "../../store/slices/sessionSlice.js";
import { isOffer } from "../../utils/rules/transportRules.js";
import { describeSaveFailure } from "../../utils/words/saveFailure.js";
import { fetchPages } from "./fetchPages.js";
import { mergePage } from "./mergePage.js";

const PRUNE_EVERY_MS = 6 * 60 * 60 * 1000;

const readingsIn = ({ copy }) => [copy.tachoSnapshots, copy.temperatures];

const asSaveFailure = cause => {
	throw new Error(describeSaveFailure(cause), { cause });
};

/** One whole fetch: the pages, one alert for their news, and the tidying that they allow. */
export const createFetchRound = (parts, app) => {
	const {
		store: { dispatch, getState },
		commit,
		clock,
		downloads,
		giveWay,
	} = parts;
	let prunedAt = -Infinity;
	const lookedInto = new WeakSet();

	return async ({ signal, isStopped, onReadings }) => {
		const vehicleId = selectVehicleId(getState());
		const acknowledged = app.readAcknowledged();
		const news = [];
		const heardOf = new Set();
		let hasResent = false;
		let hasGoneBack = false;
		// As the last reply gave it. The driver can set the phone's clock at any moment.
		let now;

		const takePage = async page => {
			now = page.serviceTime;
			for (const { id } of [...page.transports, ...page.unreadable]) heardOf.add(id);
			const lastContact = selectServiceTime(getState(), getState().lastKnown.contactTime);
			hasGoneBack ||= Date.parse(page.resendSince) < lastContact;
			if (await app.resendLost(page)) hasResent = true;
			if (signal.aborted) return;
			const merged = await inTurns(
				mergePage(getState(), page, acknowledged.records),
				giveWay,
			);
			if (signal.aborted) return;
			const readings = readingsIn(getState());
			news.push(...app.receivePage(merged, vehicleId));
			if (!hasSameEntries(readings, readingsIn(getState()))) onReadings();
			await giveWay?.();
			await commit("copy");
		};
		const onPage = page => takePage(page).catch(asSaveFailure);

		/** No service can tell of an offer that it has lost, so the phone asks for all that it has. */
		const dropLostOffers = async () => {
			const unheardOf = () =>
				selectTransports(getState()).filter(one => isOffer(one) && !heardOf.has(one.id));
			const refused = selectOwnRecords(getState()).filter(
				({ kind, state, payload }) =>
					isDecision({ kind }) && state === "failed" && !lookedInto.has(payload),
			);
			const isDoubted = ({ id }) =>
				hasGoneBack || refused.some(({ payload }) => payload.transportId === id);
			if (signal.aborted || !unheardOf().some(isDoubted)) return;
			const { cursor } = getState().copy;
			dispatch(
				cursorMoved({ ...cursor, byVehicle: omit(cursor.byVehicle, [vehicleId ?? ""]) }),
			);
			await fetchPages(parts, { vehicleId, signal, onPage });
			if (signal.aborted) return;
			const withdrawnAt = new Date(now).toISOString();
			const transports = unheardOf().map(({ id }) => ({ id, withdrawnAt, isLost: true }));
			const { uploadUrl } = selectAccount(getState());
			await onPage({
				...readChanges({ cursor: "none", uploadUrl }).value,
				transports,
				serviceTime: now,
			});
			for (const { payload } of refused) lookedInto.add(payload);
		};

		try {
			await fetchPages(parts, { vehicleId, signal, onPage });
			await dropLostOffers();
		} finally {
			if (!isStopped()) await Promise.allSettled([app.announce(news)]);
		}
		if (signal.aborted) return;
		dispatch(contactMade(clock.now()));
		downloads.fetchAhead();
		if (!hasResent) await app.retire(acknowledged, { signal, now }).catch(asSaveFailure);
		await giveWay?.();
		if (!signal.aborted && Math.abs(now - prunedAt) > PRUNE_EVERY_MS) {
			prunedAt = now;
			await app.prune(now);
			await giveWay?.();
		}
		await Promise.allSettled(
			["copy", "outbox", "sent", "session", "lastKnown"].map(commit),
		);
	};
};
