import { AppState } from "react-native";

// iOS's "inactive" is a system dialogue or the control centre over a running app.
const isShown = state => state !== "background";

const onForeground = listener => {
	let wasShown = isShown(AppState.currentState);
	const subscription = AppState.addEventListener("change", state => {
		if (state === "inactive" || isShown(state) === wasShown) return;
		wasShown = isShown(state);
		if (wasShown) listener();
	});
	return () => subscription.remove();
};

export const lifecycle = {
	isForeground: () => isShown(AppState.currentState),
	onForeground,
};
