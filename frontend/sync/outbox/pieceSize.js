const SMALLEST = 8 * 1024;
const AT_FIRST = 64 * 1024;
// Under the 1 MB that proxies allow by default, and quick for a phone to read and encode.
const LARGEST = 512 * 1024;
const AIMED_FOR_MS = 10_000;

/**
 * How much of a file one request carries. Large pieces save round trips, but a proxy that
 * buffers requests loses all of a broken one, so the size follows what has been arriving.
 */
export const createPieceSize = () => {
	let size = AT_FIRST;
	let ceiling = LARGEST;
	let growth = 2;

	const set = wanted => {
		size = Math.round(Math.max(SMALLEST, Math.min(wanted, ceiling)));
	};

	return {
		current: () => size,

		/** Of a piece that was given `asked` bytes, the service kept `kept` in `ms`. */
		learn: ({ asked, kept, ms }) => {
			if (kept <= 0) {
				growth = 1.25;
				return set(Math.min(size, asked / 2));
			}
			// Part of a broken piece arrived, so nothing on the way buffers.
			if (kept < asked) growth = 2;
			return set(Math.min(asked * growth, (kept * AIMED_FOR_MS) / Math.max(ms, 1)));
		},

		/** After a 413 for that many bytes. Answers whether less can be tried. */
		askForLess: bytes => {
			const isPossible = bytes > SMALLEST;
			// If not even the least will do, the size of the pieces was not the trouble.
			ceiling = isPossible ? Math.min(ceiling, bytes / 2) : LARGEST;
			set(size);
			return isPossible;
		},
	};
};
