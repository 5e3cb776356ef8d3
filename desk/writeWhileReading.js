/** For what a read keeps for next time. On a full disk, an answer that lags is better than none. */
export const writeWhileReading = ({ store }, work) => {
	try {
		store.transaction(work);
	} catch (error) {
		console.error(`What was worked out for a read is not stored: ${error.message}`);
	}
};
