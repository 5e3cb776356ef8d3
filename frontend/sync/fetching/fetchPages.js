import { isEqual } from "es-toolkit";
import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import { cursorMoved, replyDated } from "../../store/slices/copySlice.js";
import { selectHistory } from "../../store/slices/sentSlice.js";
import { selectVehicleId } from "../../store/slices/sessionSlice.js";

// A service may filter a page down to nothing, but not page after page.
const MOST_IDLE_PAGES = 3;
// Far more than a new phone needs. The next try goes on from where this one stopped.
const MOST_PAGES = 300;

const entriesOf = page => Object.values(page).filter(Array.isArray).flat();

/** Takes pages of changes into the copy until there are no more. `onPage` does the taking. */
export const fetchPages =
	(link, signal, onPage) =>
	async (dispatch, getState, { clock }) => {
		const vehicleId = selectVehicleId(getState());
		let entriesBefore = [];
		let idlePages = 0;

		for (let pages = 0; pages < MOST_PAGES && idlePages < MOST_IDLE_PAGES; pages++) {
			const since = getState().copy.cursor?.byVehicle[vehicleId ?? ""];
			const history = selectHistory(getState(), link.owner);
			const askedAt = clock.now();
			const query = { since, vehicleId, history, records: true };
			const page = await link.fetchChanges(query, signal);
			if (signal.aborted) return;
			const answeredAt = clock.now();
			dispatch(replyDated({ askedAt, answeredAt, serviceTime: page.serviceTime }));

			// iOS can tear a write, so the cursor moves only after its data is safe.
			const serviceTime = page.serviceTime ?? selectServiceTime(getState(), answeredAt);
			await onPage({ ...page, serviceTime });
			if (signal.aborted) return;
			dispatch(cursorMoved({ vehicleId, since: page.cursor, isAtEnd: !page.more }));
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
