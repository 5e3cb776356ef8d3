// Runs before Expo's preset, which swaps these for versions that reach no network.
const { FormData, Response, setTimeout, setInterval, clearTimeout } = globalThis;

globalThis.nodeGlobals = {
	FormData,
	Response,
	setTimeout,
	setInterval,
	clearTimeout,
};
