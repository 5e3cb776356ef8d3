import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { Provider, useStore } from "react-redux";

const createPausableView = store => {
	const listeners = new Set();
	let pausedAt = null;
	return {
		dispatch: store.dispatch,
		getState: () => pausedAt ?? store.getState(),
		subscribe: listener => {
			listeners.add(listener);
			const unsubscribe = store.subscribe(() => pausedAt || listener());
			return () => {
				listeners.delete(listener);
				unsubscribe();
			};
		},
		setPaused: paused => {
			pausedAt = paused ? store.getState() : null;
			listeners.forEach(listener => listener());
		},
	};
};

/**
 * A screen under another one stays mounted. This keeps it from drawing every save as
 * well, and brings it up to date before it shows again.
 */
export const RestWhileCovered = ({ children }) => {
	const store = useStore();
	const isCovered = !useIsFocused();
	const [view] = useState(() => createPausableView(store));
	useLayoutEffect(() => view.setPaused(isCovered), [view, isCovered]);
	return <Provider store={view}>{children}</Provider>;
};
