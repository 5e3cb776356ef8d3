/** For a write that the service can do without, as it must on a full disk. */
export const tryToStore = (what, write) => {
	try {
		write();
	} catch (error) {
		console.error(`${what} can't be stored: ${error.message}`);
	}
};
