const RETRY_MS = 1000;
const TRIES_TOGETHER = 3;
const UNREADABLE = "";

// One value that Android can't read fails the whole call, so the last resort is one by one.
const readSingly = async (storage, keys) => {
	const reads = await Promise.allSettled(keys.map(key => storage.multiGet([key])));
	if (reads.every(({ status }) => status === "rejected")) throw reads[0].reason;
	return reads.map(({ value }, index) => value?.[0] ?? [keys[index], UNREADABLE]);
};

/**
 * Every `[key, text]` under a prefix, with no text for a row that can't be read. It keeps
 * trying while storage fails, because starting empty would look like a fresh install.
 */
export const readRows = async ({ storage, clock, onReadFailure }, prefix) => {
	// iOS names the row that failed, and then no longer lists it.
	const failedKeys = new Set();
	for (let tries = 0; ; tries++) {
		try {
			const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
			const forgotten = [...failedKeys].filter(key => !keys.includes(key));
			if (keys.length === 0) return [];
			const rows = await (tries < TRIES_TOGETHER
				? storage.multiGet(keys)
				: readSingly(storage, keys));
			// iOS still lists a key if a kill came in the middle of removing it.
			return [
				...rows.filter(([, text]) => text !== null),
				...forgotten.map(key => [key, UNREADABLE]),
			];
		} catch (error) {
			if (error.key) failedKeys.add(error.key);
			onReadFailure(error);
			await new Promise(resolve => clock.setTimeout(resolve, RETRY_MS));
		}
	}
};
