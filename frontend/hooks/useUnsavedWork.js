import { useSelector } from "react-redux";
import { selectUnsavedWork } from "../store/selectors/draftSelectors.js";
import { discardDrafts } from "../store/thunks/draftThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { discardDrafts };

export const useDraftVerbs = () => useVerbs(VERBS);

/** The forms that the driver has started and not saved: all, or those of a transport or a stop. */
export const useUnsavedWork = ({ transportId, stopId } = {}) =>
	useSelector(selectUnsavedWork).filter(
		({ stopKey }) =>
			!transportId ||
			(stopKey?.transportId === transportId && (!stopId || stopKey.stopId === stopId)),
	);
