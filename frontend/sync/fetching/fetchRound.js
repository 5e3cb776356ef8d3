import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import { selectOwnItems } from "../../store/selectors/outboxSelectors.js";
import { contactMade } from "../../store/slices/lastKnownSlice.js";
import { outboxActions } from "../../store/slices/outboxSlice.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";
import { describeSaveFailure } from "../../utils/words/saveFailure.js";
import { fetchPages } from "./fetchPages.js";

const PRUNE_EVERY_MS = 6 * 60 * 60 * 1000;

/** One whole fetch: the pages, one alert for their news, and the tidying that they allow. */
export const createFetchRound = (parts, app) => {
	const {
		store: { dispatch, getState },
		commit,
		clock,
		downloads,
	} = parts;
	let prunedAt = -Infinity;

	const serviceTime = () => selectServiceTime(getState(), clock.now());

	const commitCopy = () =>
		commit("copy").catch(cause => {
			throw new Error(describeSaveFailure(cause), { cause });
		});

	/** Lets go of records whose acknowledgement came before the fetch that is now on disk. */
	const retire = async (items, vehicleId, signal) => {
		if (items.length === 0) return;
		const at = serviceTime();
		app.keepWorkLeftOut(items, vehicleId);
		await commitCopy();
		// Only while its record is in the outbox can a launch tell that a draft is spent.
		await commit("drafts");
		const ids = items.map(item => item.id);
		if (!signal.aborted) dispatch(outboxActions.itemsFetched({ ids, at }));
	};

	return async ({ signal, isStopped }) => {
		const vehicleId = selectVehicleId(getState());
		const acknowledged = selectOwnItems(getState()).filter(
			item => item.state === "sent" && !item.fetchedAt,
		);
		const news = [];
		const onPage = page => {
			news.push(...app.receivePage(page, vehicleId));
			app.receiveOwnRecords(page.records);
			return commitCopy();
		};
		try {
			await fetchPages(parts, { vehicleId, signal, onPage });
		} finally {
			if (!isStopped()) await Promise.allSettled([app.announce(news)]);
		}
		if (signal.aborted) return;
		dispatch(contactMade(clock.now()));
		downloads.fetchAhead();
		await retire(acknowledged, vehicleId, signal);
		if (Math.abs(serviceTime() - prunedAt) > PRUNE_EVERY_MS) {
			prunedAt = serviceTime();
			await app.prune();
		}
		await Promise.allSettled(["copy", "outbox", "session", "lastKnown"].map(commit));
	};
};
