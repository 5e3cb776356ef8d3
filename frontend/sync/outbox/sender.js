import { outboxActions } from "../../store/slices/outboxSlice.js";
import { createBackoff } from "../backoff.js";
import { SMALLEST_REQUEST } from "../linkGauge.js";
import { openFile, waitingFiles } from "./fileLane.js";
import { createLanes } from "./lanes.js";
import { createUploadWay } from "./uploadWay.js";

const SERVICE = "service";
// Rests go round, so that they do not keep step with a link and miss its long stretches.
const REST_STEP_MS = 7000;
const LONGEST_REST_MS = 45_000;

/**
 * Sends what waits for the signed-in driver. A lane starts only while every lane above
 * it is idle, and never waits for a request of a lane below it.
 */
export const createSender = ({ onRecordsSent, ...parts }) => {
	const { dispatch, getOutbox, commit, clock } = parts;
	const lanes = createLanes({ ...parts, way: createUploadWay() }).map(lane => ({
		...lane,
		requests: [],
	}));
	const laneHolds = createBackoff(clock, () => pump());
	const idHolds = createBackoff(clock, () => pumpSoon());
	// What the service asked for with Retry-After, which "Send now" does not cut short.
	const retryAfter = createBackoff(clock, () => pump());
	// What can't shrink and is cut off again and again lets some stretches of signal pass.
	const rests = createBackoff(clock, () => {});
	let link = null;
	let pumpTimer = null;
	let whenIdle = [];

	const explainWait = reason => {
		if (getOutbox().waitingReason !== reason)
			dispatch(outboxActions.waitingReasonSet(reason));
	};

	const noteSuccess = lane => {
		laneHolds.forget(lane);
		laneHolds.releaseAll();
		lane.wasTurnedAway = lane.waitsForLink = lane.triesSoon = false;
	};

	const noteFailure = (lane, failure) => {
		lane.wasTurnedAway = failure.status === 500 || Boolean(failure.intercepted);
		// With the socket down too, an error may be a proxy's word that it has lost dispatch.
		lane.waitsForLink = !failure.reached || !link.isSocketUp();
		lane.triesSoon = Boolean(failure.retryInMs);
		if (lane.triesSoon) laneHolds.pause(lane, failure.retryInMs);
		else laneHolds.hold(lane);
		if (!failure.retryAfterMs) return;
		retryAfter.forget(SERVICE);
		retryAfter.hold(SERVICE, failure.retryAfterMs);
	};

	// The link's return ends the second half of the wait, so that a try has a whole stretch.
	const rest = id => {
		const cuts = rests.triesOf(id);
		const ms = (cuts * REST_STEP_MS) % LONGEST_REST_MS;
		rests.pause(id, ms, cuts + 1);
		if (ms > 0) idHolds.pause(id, 2 * ms);
	};

	const noteEnd = (lane, taken, { later = new Map(), failure, wasCutOff }) => {
		for (const { id } of taken) {
			if (later.has(id) && !failure?.retryInMs) idHolds.hold(id);
			else if (!failure) for (const holds of [idHolds, rests]) holds.forget(id);
			if (wasCutOff && failure.retryInMs) rest(id);
		}
		if (failure) noteFailure(lane, failure);
		else noteSuccess(lane);
		explainWait(failure?.message ?? [...later.values()][0] ?? null);
		if (!failure && lane === lanes[0]) onRecordsSent();
	};

	const send = async (lane, taken) => {
		const [{ requests }, ownLink] = [lane, link];
		requests.push(taken);
		const ending = await lane.send(taken, {
			link,
			size: (left, isKeptIfCut) =>
				ownLink.sizeOf({ count: requests.length, left, isKeptIfCut }),
			suspectsRecord:
				lane.wasTurnedAway || taken.some(({ id }) => idHolds.triesOf(id) > 0),
			// An upload that moves forward is not one of the tries that the back-off counts.
			onMoved: () => {
				if (link === ownLink) noteEnd(lane, taken, {});
				pump();
			},
		});
		requests.splice(requests.indexOf(taken), 1);
		if (link === ownLink) noteEnd(lane, taken, ending);
		// If this write is lost, the same goes again and the service knows its ids.
		commit().catch(() => {});
		pump();
	};

	const dueIn = lane => {
		const underWay = new Set(lane.requests.flat().map(({ id }) => id));
		return lane
			.waiting(getOutbox(), link.owner)
			.filter(({ id }) => !underWay.has(id) && !idHolds.isHeld(id))
			.sort((a, b) => idHolds.triesOf(a.id) - idHolds.triesOf(b.id));
	};

	// A service that answers with errors gets one request at a time, and a slow link few.
	const countAtOnce = (lane, first) => {
		if (laneHolds.knows(lane) && !lane.waitsForLink) return 1;
		const leastBytes = Math.max(lane.leastBytes?.(first) ?? 0, 2 * SMALLEST_REQUEST);
		return Math.min(lane.atOnce, Math.ceil(link.budget() / leastBytes));
	};

	const fill = lane => {
		if (laneHolds.isHeld(lane) || lane.requests.length >= lane.atOnce) return;
		let due = dueIn(lane);
		while (due.length > 0 && lane.requests.length < countAtOnce(lane, due[0])) {
			const taken = lane.take(due, left =>
				link.sizeOf({ count: countAtOnce(lane, due[0]), left }),
			);
			due = due.slice(taken.length);
			send(lane, taken);
		}
	};

	const isBusy = lane => lane.requests.length > 0;

	const pump = () => {
		clock.clearTimeout(pumpTimer);
		pumpTimer = null;
		for (const lane of link && !retryAfter.isHeld(SERVICE) ? lanes : []) {
			fill(lane);
			if (isBusy(lane) || (laneHolds.isHeld(lane) && lane.triesSoon)) break;
		}
		if (lanes.some(isBusy)) return;
		for (const resolve of whenIdle) resolve();
		whenIdle = [];
	};

	// A timer, so that the screen shows a save before the sending starts.
	const pumpSoon = () => {
		pumpTimer ??= clock.setTimeout(pump, 0);
	};

	const use = nextLink => {
		link = nextLink;
		for (const lane of lanes) lane.requests = [];
		for (const holds of [laneHolds, idHolds, rests, retryAfter]) holds.forgetAll();
		explainWait(null);
		// With no signal too, while the driver may still be where the photo was taken.
		for (const file of waitingFiles(getOutbox(), link?.owner))
			openFile(parts, file).catch(() => {});
		pump();
	};

	return {
		/** Takes the link of the driver who is signed in, or null while nobody is. */
		use,

		/** There is more to send. A driver's record is worth a try at once: if it goes, all do. */
		notify: ({ tryAtOnce }) => {
			if (tryAtOnce) laneHolds.release(lanes[0]);
			pumpSoon();
		},

		/** Ends the waits that the link caused, and no others. */
		linkIsBack: () => {
			for (const lane of lanes.filter(one => one.waitsForLink)) {
				laneHolds.release(lane);
				for (const { id } of lane.waiting(getOutbox(), link.owner))
					if (!rests.isHeld(id)) idHolds.release(id);
			}
			pump();
		},

		isAskedToWait: () => retryAfter.isHeld(SERVICE),

		sendNow: () => {
			laneHolds.forgetAll();
			idHolds.releaseAll();
			pump();
		},

		/** Sends all that is due, with no timer. Resolves once nothing is under way. */
		drain: () =>
			new Promise(resolve => {
				whenIdle.push(resolve);
				pump();
			}),
	};
};
