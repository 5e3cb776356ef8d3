import { useFonts } from "expo-font";
import { useSelector, useStore } from "react-redux";
import { openFormChanged } from "../store/slices/draftsSlice.js";
import { useVerbs } from "./useVerbs.js";

export const useLaunch = fonts => {
	// Without its fonts the app is still of use.
	const [loaded, failed] = useFonts(fonts);
	return {
		hasFonts: loaded || Boolean(failed),
		started: useSelector(state => state.phone.started),
		storageTooNew: useSelector(state => state.phone.storageTooNew),
		storageFailing: useSelector(state => state.phone.storageFailing),
	};
};

const VERBS = {
	rememberRoutes: routes => (dispatch, getState) => {
		if (routes || getState().drafts.openForm) dispatch(openFormChanged(routes));
	},
};

/** The routes that led to the form on screen, so that a relaunch can return to it. */
export const useOpenForm = () => {
	const store = useStore();
	return { ...useVerbs(VERBS), rememberedRoutes: () => store.getState().drafts.openForm };
};
