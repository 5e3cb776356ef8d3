import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

const DOUBLE_TAP_MS = 400;

// One guard for all buttons: after a tap, the next action appears under the same finger.
const listeners = new Set();
let timer = null;

const setTimer = next => {
	timer = next;
	listeners.forEach(listener => listener());
};

/** Wraps a press so that the second tap of a double tap does nothing, on any button. */
export const useTapGuard = onPress => {
	const screen = useContext(NavigationContext);
	const subscribe = useCallback(
		listener => {
			listeners.add(listener);
			const stopListening = screen?.addListener("focus", listener);
			return () => {
				listeners.delete(listener);
				stopListening?.();
			};
		},
		[screen],
	);

	return {
		// The buttons of a covered screen are not redrawn for it.
		guarded: useSyncExternalStore(
			subscribe,
			() => timer !== null && screen?.isFocused() !== false,
		),
		press: subject => {
			if (timer !== null) return;
			setTimer(setTimeout(() => setTimer(null), DOUBLE_TAP_MS));
			onPress(subject);
		},
	};
};
