import { useSelector } from "react-redux";
import { signaturesAt } from "../../contract/rules/results.js";
import { waitsGivenSince } from "../../contract/rules/signedWait.js";
import {
	selectIsOffDuty,
	selectIsShiftHere,
	selectTimeline,
} from "../store/selectors/shiftSelectors.js";
import { selectStatuses } from "../store/selectors/viewSelectors.js";
import {
	correctStatus,
	enterActivity,
	openStatus,
	removeStatus,
} from "../store/thunks/statusThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { openStatus, enterActivity, correctStatus, removeStatus };

export const useStatuses = () => ({
	...useVerbs(VERBS),
	statuses: useSelector(selectStatuses),
	timeline: useSelector(selectTimeline),
	current: useSelector(state => selectTimeline(state).findLast(({ manual }) => !manual)),
});

/** In how many of a stop's attempts the wait is no longer the one that was signed for. */
export const useWaitsGivenSinceSigning = stop =>
	waitsGivenSince(stop, signaturesAt(stop), useSelector(selectStatuses)).length;

export const useShift = () => ({
	isOffDuty: useSelector(selectIsOffDuty),
	isShiftHere: useSelector(selectIsShiftHere),
});
