import pLimit from "p-limit";

/**
 * The token in secure storage, with whom it was given to: after a kill in mid-sign-in,
 * one driver's token must not open another's account.
 */
export const createTokenKeeper = vault => {
	const inTurn = pLimit(1);

	return {
		/** Null if there is none. It rejects if the phone will not say, as when locked. */
		read: owner =>
			inTurn(async () => {
				const text = await vault.read();
				const prefix = `${owner}\n`;
				return text?.startsWith(prefix) ? text.slice(prefix.length) : null;
			}),
		keep: (owner, token) => inTurn(() => vault.write(`${owner}\n${token}`)),
		forget: () => inTurn(() => vault.clear()),
	};
};
