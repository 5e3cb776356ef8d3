import { createPieceSize } from "./pieceSize.js";

// Until the creation is answered the phone has no address to resume at, so little rides on it.
const WITH_CREATION_BYTES = 32 * 1024;
const LOOK_FOR_LINK_MS = 60_000;

const isTooLargeForProxy = ({ status, intercepted }) => status === 413 && intercepted;

const nextLookInMs = downForMs => Math.min(150 + downForMs / 20, 1500);

// A signature then takes one round trip. Now and then it goes without, in case the link is too brief.
const isWorthRisking = (sizeBytes, tries) =>
	sizeBytes <= WITH_CREATION_BYTES ? tries % 4 < 3 : tries === 0;

/**
 * What this run of the app knows of the uploads under way. A file's trail is `{tries,
 * furthest, piece?, droppedAt?}`: the most that the service has had, the piece whose fate is not yet
 * known, and when the link went.
 *
 * A proxy may stop tus and let a form through. Once pieces have got nowhere twice while
 * dispatch can be reached, files go whole for as long as that works.
 */
export const createResumer = clock => {
	const pieceSize = createPieceSize();
	const trails = new Map();
	let havePiecesFailed = false;
	let goesWhole = false;

	const startTry = ({ id, sizeBytes, partUrl }, { onMoved, onPartUrl }) => {
		if (!trails.has(id)) trails.set(id, { tries: 0, furthest: 0 });
		const trail = trails.get(id);
		const startsWithBytes = !partUrl && isWorthRisking(sizeBytes, trail.tries++);
		let isCreating = startsWithBytes;
		let bytesOut = 0;
		const [isWhole, isSecondTry] = [goesWhole, havePiecesFailed];
		const hasTakenPieces = () => trail.furthest > WITH_CREATION_BYTES;

		const pieceAt = offset => {
			const now = clock.now();
			if (trail.piece) {
				const { from, asked, startedAt, endedAt = now } = trail.piece;
				pieceSize.learn({ asked, kept: offset - from, ms: endedAt - startedAt });
			}
			const asked = Math.min(
				pieceSize.current(),
				isCreating ? WITH_CREATION_BYTES : Infinity,
			);
			trail.piece = isCreating ? null : { from: offset, asked, startedAt: now };
			isCreating = false;
			bytesOut = Math.min(asked, sizeBytes - offset);
			if (offset > trail.furthest) {
				Object.assign(trail, { furthest: offset, droppedAt: null });
				if (hasTakenPieces()) havePiecesFailed = goesWhole = false;
				onMoved();
			}
			return asked;
		};

		/** How soon to try again, if sooner than the back-off would. */
		const retryInMs = failure => {
			const now = clock.now();
			if (isWhole) {
				goesWhole = false;
				return isTooLargeForProxy(failure) ? 0 : undefined;
			}
			if (isTooLargeForProxy(failure)) {
				trail.piece = null;
				return pieceSize.askForLess(bytesOut) ? 0 : undefined;
			}
			if (trail.piece) trail.piece.endedAt ??= now;
			if (!failure.unanswered || trail.furthest === 0) return undefined;
			// A try begins with a HEAD, so it is a cheap way to find out that the link is back.
			const downForMs = Math.abs(now - (trail.droppedAt ??= now));
			return downForMs < LOOK_FOR_LINK_MS ? nextLookInMs(downForMs) : undefined;
		};

		/** After a try in pieces that got nowhere. `reachDispatch` rejects if nothing gets through. */
		const doubtPieces = (failure, reachDispatch) => {
			// Silence is the link's doing, unless the creation gets through and no piece ever does.
			const isTheLink = failure.unanswered && (!partUrl || hasTakenPieces());
			if (isWhole || isTheLink || failure.retryAfterMs) return;
			havePiecesFailed = true;
			if (isSecondTry)
				reachDispatch().then(
					() => (goesWhole = true),
					() => {},
				);
		};

		const resume = { partUrl, startsWithBytes, pieceAt, onPartUrl };
		return { resume, retryInMs, doubtPieces };
	};

	return {
		startTry,
		goesWhole: () => goesWhole,
		bytesArrived: id => trails.get(id)?.furthest ?? 0,
		forget: id => trails.delete(id),
	};
};
