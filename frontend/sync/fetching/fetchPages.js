import { isEqual } from "es-toolkit";
import {
	selectClockError,
	selectServiceTime,
} from "../../store/selectors/clockSelectors.js";
import { clockErrorLearnt, cursorMoved } from "../../store/slices/copySlice.js";
import { selectHistory } from "../../store/slices/sentSlice.js";
import { clockErrorAfter } from "../../utils/rules/clockRules.js";

// A service may filter a page down to nothing, but not page after page.
const MOST_IDLE_PAGES = 3;
// Far more than a new phone needs. The next try goes on from where this one stopped.
const MOST_PAGES = 300;

const entriesOf = page => Object.values(page).filter(Array.isArray).flat();

/** Takes pages of changes into the copy until there are no more. `onPage` does the taking. */
export const fetchPages = async (
	{ store: { dispatch, getState }, clock, link },
	{ vehicleId, signal, onPage },
) => {
	const vehicleKey = vehicleId ?? "";
	let since = getState().copy.cursor?.byVehicle[vehicleKey];
	let entriesBefore = [];
	let idlePages = 0;

	for (let pages = 0; pages < MOST_PAGES && idlePages < MOST_IDLE_PAGES; pages++) {
		const history = selectHistory(getState(), link.owner);
		const askedAt = clock.now();
		const page = await link.fetchChanges(
			{ since, vehicleId, history, records: true },
			signal,
		);
		if (signal.aborted) return;
		const reply = { askedAt, answeredAt: clock.now(), serviceTime: page.serviceTime };
		dispatch(clockErrorLearnt(clockErrorAfter(selectClockError(getState()), reply)));

		// iOS can tear a write, so the cursor moves only after its data is safe.
		await onPage({
			...page,
			serviceTime: page.serviceTime ?? selectServiceTime(getState(), clock.now()),
		});
		if (signal.aborted) return;
		since = page.cursor;
		const { cursor } = getState().copy;
		const moved = {
			byVehicle: { ...cursor?.byVehicle, [vehicleKey]: since },
			isAtEnd: !page.more,
		};
		if (!isEqual(moved, cursor)) dispatch(cursorMoved(moved));
		if (!page.more) return;

		const entries = entriesOf(page);
		idlePages =
			entries.length === 0 || isEqual(entries, entriesBefore) ? idlePages + 1 : 0;
		entriesBefore = entries;
	}
	throw new Error(
		"Dispatch keeps saying that there is more to fetch. Tell your dispatcher.",
	);
};
