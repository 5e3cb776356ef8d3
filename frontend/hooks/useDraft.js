import { useNavigation, useRoute } from "@react-navigation/native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import {
	draftId,
	isArriving,
	selectDraft,
	selectIncoming,
} from "../store/slices/draftsSlice.js";
import { selectOwner } from "../store/slices/sessionSlice.js";
import { addDraftFile, removeDraftFile } from "../store/thunks/draftFileThunks.js";
import { saveDraft, setDraftValues } from "../store/thunks/draftThunks.js";

const NO_FILES = [];

export const useHasDraft = key =>
	useSelector(state => Boolean(selectDraft(state, draftId(selectOwner(state), key))));

/**
 * A form's values and files, stored as they change so that they outlive the screen and
 * the process. `key` is from DRAFT.
 */
export const useDraft = (key, initialValues) => {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const { key: routeKey, name, params } = useRoute();
	const id = useSelector(state => draftId(selectOwner(state), key));
	const stored = useSelector(state => selectDraft(state, id));
	const incoming = useSelector(state => selectIncoming(state, id), shallowEqual);
	const form = { id, route: { name, params }, initialValues };

	return {
		values: { ...initialValues, ...stored?.values },
		files: stored?.files ?? NO_FILES,
		isStarted: Boolean(stored),
		arriving: incoming.filter(isArriving),
		failure: incoming.findLast(file => !isArriving(file)),
		set: fields => dispatch(setDraftValues(form, fields)),
		addFile: (getSource, options) => dispatch(addDraftFile(form, getSource, options)),
		removeFile: file => dispatch(removeDraftFile(form, file)),

		/** As `saveDraft`. `then` follows, unless the driver has left the screen meanwhile. */
		submit: (save, then) => {
			const isInStack = () =>
				navigation.getState().routes.some(route => route.key === routeKey);
			return dispatch(saveDraft(form, save, () => isInStack() && then?.()));
		},
	};
};
