/** A system dialogue throws if it is opened twice, so a second tap resolves with null. */
export const oneAtATime = open => {
	let isOpen = false;
	return async (...args) => {
		if (isOpen) return null;
		isOpen = true;
		try {
			return await open(...args);
		} finally {
			isOpen = false;
		}
	};
};
