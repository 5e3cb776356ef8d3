// Runs before Expo's preset, which swaps these for versions that reach no network.
const { fetch, FormData, Response, setTimeout, setInterval, clearTimeout } = globalThis;

globalThis.nodeGlobals = {
	fetch,
	FormData,
	Response,
	setTimeout,
	setInterval,
	clearTimeout,
};
