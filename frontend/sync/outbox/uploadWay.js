import { isRefusal } from "../../../contract/apiError.js";
import { LARGEST_REQUEST, SMALLEST_REQUEST } from "../linkGauge.js";

const isTooLargeForProxy = ({ status, intercepted }) => status === 413 && intercepted;

/**
 * What this run of the app has learnt about the way to the tus endpoint. A proxy may limit a
 * request's size, or stop tus and let a form through: once pieces have got nowhere twice while
 * dispatch can be reached, files go whole for as long as that works.
 */
export const createUploadWay = () => {
	let havePiecesFailed = false;
	const cutPieces = new Map();

	const way = {
		goesWhole: false,
		startsWithBytes: true,
		largestPiece: LARGEST_REQUEST,
		// Not behind a proxy that passes on only whole requests.
		keepsCutPieces: false,

		resumed: (fileId, offset) => {
			const cut = cutPieces.get(fileId);
			way.keepsCutPieces ||= offset > cut?.offset && offset < cut.offset + cut.bytes;
			cutPieces.delete(fileId);
		},

		/** A `piece` is `{offset, bytes, isPatch}`, and `offset` what the service has after it. */
		pieceAnswered: (piece, offset) => {
			if (piece.isPatch) havePiecesFailed = way.goesWhole = false;
			else if (offset === 0) way.startsWithBytes = false;
		},

		/**
		 * Answers a function for the try's failure, which says whether to try again at once.
		 * `reachDispatch` rejects if nothing gets through.
		 */
		startTry: fileId => {
			const [isWhole, isSecondTry] = [way.goesWhole, havePiecesFailed];
			return (failure, piece, reachDispatch) => {
				if (piece) cutPieces.set(fileId, piece);
				const canShrink = piece?.bytes > SMALLEST_REQUEST;
				if (isWhole) {
					way.goesWhole = false;
					return isTooLargeForProxy(failure);
				}
				if (isTooLargeForProxy(failure)) {
					// If not even the least will do, the size of the pieces was not the trouble.
					way.largestPiece = canShrink ? Math.ceil(piece.bytes / 2) : LARGEST_REQUEST;
					return canShrink;
				}
				// Silence is the link's doing, unless the creation gets through and the least piece does not.
				const isTheLink = failure.unanswered && (failure.retryInMs || !piece?.isPatch);
				if (isTheLink || failure.retryAfterMs || isRefusal(failure)) return false;
				havePiecesFailed = true;
				if (isSecondTry)
					reachDispatch().then(
						() => (way.goesWhole = true),
						() => {},
					);
				return false;
			};
		},
	};
	return way;
};
