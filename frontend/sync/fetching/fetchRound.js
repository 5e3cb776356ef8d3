import { inTurns } from "../../../contract/steps.js";
import { contactMade } from "../../store/slices/lastKnownSlice.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import { describeSaveFailure } from "../../utils/words/saveFailure.js";
import { fetchPages } from "./fetchPages.js";
import { watchForLosses } from "./losses.js";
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

	return async ({ signal, isStopped, onReadings }) => {
		const vehicleId = selectVehicleId(getState());
		const acknowledged = app.readAcknowledged();
		const news = [];
		const losses = watchForLosses(parts.store, vehicleId);
		let hasResent = false;
		// As the last reply gave it. The driver can set the phone's clock at any moment.
		let now;

		const takePage = async page => {
			now = page.serviceTime;
			losses.notePage(page);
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

		try {
			await fetchPages(parts, { vehicleId, signal, onPage });
			if (!signal.aborted && losses.askAfresh()) {
				await fetchPages(parts, { vehicleId, signal, onPage });
				if (!signal.aborted) await onPage(losses.lostTransports());
			}
		} finally {
			if (!isStopped()) await Promise.allSettled([app.announce(news)]);
		}
		if (signal.aborted) return;
		dispatch(contactMade(clock.now()));
		downloads.fetchAhead();
		const lost = losses.lostRecords(acknowledged.records);
		if (!hasResent)
			await app.retire(acknowledged, { lost, signal, now }).catch(asSaveFailure);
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
