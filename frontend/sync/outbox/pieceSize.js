const SMALLEST = 8 * 1024;
const AT_FIRST = 64 * 1024;
// Under the 1 MB that proxies allow by default, and quick for a phone to read and encode.
export const LARGEST_PIECE = 512 * 1024;

// How fast pieces grow, and how long one should take, by what the last broken one showed.
const UNTRIED = { growth: 2, aimedForMs: 10_000 };
const KEEPS_PARTS = { growth: 4, aimedForMs: 30_000 };
const LOSES_ALL = { growth: 1.25, aimedForMs: 10_000 };

/**
 * How much of a file one request carries. Large pieces save round trips, but a proxy that
 * buffers requests loses all of a broken one, so the size follows what has been arriving.
 */
export const createPieceSize = () => {
	let size = AT_FIRST;
	let ceiling = LARGEST_PIECE;
	let path = UNTRIED;

	const set = wanted => {
		size = Math.round(Math.max(SMALLEST, Math.min(wanted, ceiling)));
	};

	return {
		current: () => size,

		/** Of a piece that was given `asked` bytes, the service kept `kept` in `ms`. */
		learn: ({ asked, kept, ms }) => {
			if (kept > 0) {
				if (kept < asked) path = KEEPS_PARTS;
				set(Math.min(asked * path.growth, (kept * path.aimedForMs) / Math.max(ms, 1)));
			} else if (path === KEEPS_PARTS) {
				// It may only have set out as the link went.
				path = UNTRIED;
			} else {
				path = LOSES_ALL;
				set(Math.min(size, asked / 2));
			}
		},

		/** After a 413 for that many bytes. Answers whether less can be tried. */
		askForLess: bytes => {
			const isPossible = bytes > SMALLEST;
			// If not even the least will do, the size of the pieces was not the trouble.
			ceiling = isPossible ? Math.min(ceiling, bytes / 2) : LARGEST_PIECE;
			set(size);
			return isPossible;
		},
	};
};
