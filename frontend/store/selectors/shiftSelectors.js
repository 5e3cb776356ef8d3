import { createSelector } from "@reduxjs/toolkit";
import { timelineOf } from "../../../contract/timeline.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { selectWasMadeHere } from "./outboxSelectors.js";
import { selectOpenStatus, selectStatuses } from "./viewSelectors.js";

export const selectTimeline = createSelector([selectStatuses], timelineOf);

export const selectIsOffDuty = state =>
	selectOpenStatus(state)?.activity === ACTIVITY.offDuty;

/** A status that was picked on another phone may be in use there, as may one not yet fetched. */
export const selectIsShiftHere = state => {
	const open = selectOpenStatus(state);
	return open ? selectWasMadeHere(state, open.id) : Boolean(state.copy.cursor);
};
