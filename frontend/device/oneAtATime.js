import { lifecycle } from "./lifecycle.js";

/** A system dialogue throws if it is opened twice, so a second tap resolves with null. */
export const oneAtATime = open => {
	let isOpen = false;
	return async (...args) => {
		if (isOpen) return null;
		isOpen = true;
		// On Android, one that is swiped away with the app never answers.
		const stopWatching = lifecycle.onForeground(() => {
			isOpen = false;
			stopWatching();
		});
		try {
			return await open(...args);
		} finally {
			isOpen = false;
			stopWatching();
		}
	};
};
