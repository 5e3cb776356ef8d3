import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Lets one request through in each turn of the event loop. When a fleet reconnects,
 * answers then leave, and other calls are served, between one batch and the next.
 */
export const takeTurns = () => {
	let lastInLine = Promise.resolve();
	return (_req, _res, next) => {
		lastInLine = lastInLine.then(() => nextTurn()).then(() => next());
	};
};
