import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useSelector, useStore } from "react-redux";
import { fileNoLongerAwaited, openFormChanged } from "../store/slices/draftsSlice.js";
import { useVerbs } from "./useVerbs.js";

/** Android may end the screens and keep the store. A camera or picker that was open never answers then. */
const useForgetPickersAtEnd = () => {
	const store = useStore();
	useEffect(
		() => () =>
			store
				.getState()
				.drafts.incoming.forEach(({ id }) => store.dispatch(fileNoLongerAwaited(id))),
		[store],
	);
};

export const useLaunch = fonts => {
	useForgetPickersAtEnd();
	// Without its fonts the app is still of use.
	const [loaded, failed] = useFonts(fonts);
	return {
		hasFonts: loaded || Boolean(failed),
		started: useSelector(state => state.phone.started),
		storageTooNew: useSelector(state => state.phone.storageTooNew),
		storageFailing: useSelector(state => state.phone.storageFailing),
	};
};

const VERBS = { rememberRoutes: openFormChanged };

/** The routes that led to the form on screen, so that a relaunch can return to it. */
export const useOpenForm = () => {
	const store = useStore();
	return { ...useVerbs(VERBS), rememberedRoutes: () => store.getState().drafts.openForm };
};
