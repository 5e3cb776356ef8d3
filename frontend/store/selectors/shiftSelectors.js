import { createSelector } from "@reduxjs/toolkit";
import { timelineOf } from "../../../contract/timeline.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { selectOwnRecords, selectOwnSent } from "./outboxSelectors.js";
import { selectOpenStatus, selectStatuses } from "./viewSelectors.js";

export const selectTimeline = createSelector([selectStatuses], timelineOf);

export const selectIsOffDuty = state =>
	selectOpenStatus(state)?.activity === ACTIVITY.offDuty;

/** A status that was picked on another phone may be in use there, as may one not yet fetched. */
export const selectIsShiftHere = state => {
	const open = selectOpenStatus(state);
	if (!open) return Boolean(state.copy.cursor);
	const isOpen = ({ id }) => id === open.id;
	return selectOwnRecords(state).some(isOpen) || selectOwnSent(state).some(isOpen);
};
