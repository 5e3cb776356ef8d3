/** For alerts: a phone that cannot speak, buzz or notify must not stop the driver's work. */
export const quietly =
	attempt =>
	async (...args) => {
		try {
			return await attempt(...args);
		} catch {
			return undefined;
		}
	};
