import { useSelector } from "react-redux";
import {
	correctStatus,
	enterActivity,
	openStatus,
	removeStatus,
} from "../store/thunks/statusThunks.js";
import { selectOpenStatus, selectStatuses } from "../store/selectors/viewSelectors.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { openStatus, enterActivity, correctStatus, removeStatus };

export const useStatuses = () => ({
	...useVerbs(VERBS),
	statuses: useSelector(selectStatuses),
	current: useSelector(selectOpenStatus),
});
