const TURN_MS = 10;

let turnBeganAt = -Infinity;

/**
 * For long work to call often. Once that has had its turn, this answers a promise that lets
 * taps and drawing go first. It is no timer, so it also resolves behind another app on Android.
 */
export const giveWay = () => {
	if (performance.now() - turnBeganAt < TURN_MS) return undefined;
	return new Promise(resolve => requestIdleCallback(resolve)).then(() => {
		turnBeganAt = performance.now();
	});
};
