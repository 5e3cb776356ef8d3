import { inTurns } from "../../../contract/steps.js";
import { selectCopiedTransports } from "../../store/selectors/viewSelectors.js";
import { withKnownStops } from "../../store/slices/copyTransports.js";
import { contactMade } from "../../store/slices/lastKnownSlice.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import { describeSaveFailure } from "../../utils/words/saveFailure.js";
import { fetchPages } from "./fetchPages.js";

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
		let acknowledged = app.readAcknowledged();
		const news = [];
		// As the last reply gave it. The driver can set the phone's clock at any moment.
		let now;

		const takePage = async page => {
			now = page.serviceTime;
			// First, so that what the page no longer shows stays on the screen.
			if (await app.resendLost(page)) acknowledged = null;
			const transports = await inTurns(
				withKnownStops(page.transports, selectCopiedTransports(getState())),
				giveWay,
			);
			if (signal.aborted) return;
			const readings = readingsIn(getState());
			news.push(...app.receivePage({ ...page, transports }, vehicleId));
			app.receiveOwnRecords(page.records, now);
			if (!hasSameEntries(readings, readingsIn(getState()))) onReadings();
			await giveWay?.();
			await commit("copy");
		};

		try {
			const onPage = page => takePage(page).catch(asSaveFailure);
			await fetchPages(parts, { vehicleId, signal, onPage });
		} finally {
			if (!isStopped()) await Promise.allSettled([app.announce(news)]);
		}
		if (signal.aborted) return;
		dispatch(contactMade(clock.now()));
		downloads.fetchAhead();
		if (acknowledged)
			await app.retire(acknowledged, { vehicleId, signal, now }).catch(asSaveFailure);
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
