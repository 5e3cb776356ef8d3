import { useSyncExternalStore } from "react";

const DOUBLE_TAP_MS = 400;

// One guard for all buttons: after a tap, the next action appears under the same finger.
const listeners = new Set();
let timer = null;

const setTimer = next => {
	timer = next;
	listeners.forEach(listener => listener());
};

const subscribe = listener => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};

const isGuarded = () => timer !== null;

/** Wraps a press so that the second tap of a double tap does nothing, on any button. */
export const useTapGuard = onPress => ({
	guarded: useSyncExternalStore(subscribe, isGuarded),
	press: () => {
		if (isGuarded()) return;
		setTimer(setTimeout(() => setTimer(null), DOUBLE_TAP_MS));
		onPress();
	},
});
