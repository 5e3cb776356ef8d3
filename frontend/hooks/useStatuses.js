import { useSelector } from "react-redux";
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

export const useShift = () => ({
	isOffDuty: useSelector(selectIsOffDuty),
	isShiftHere: useSelector(selectIsShiftHere),
});
