import { createBackoff } from "../backoff.js";
import { createLanes } from "./lanes.js";
import { createResumer } from "./resumer.js";
import { outboxActions } from "../../store/slices/outboxSlice.js";

const SERVICE = "service";

/**
 * Sends what waits for the signed-in driver. A lane starts only while every lane above
 * it is idle, and never waits for a request of a lane below it.
 */
export const createSender = ({ onRecordsSent, ...parts }) => {
	const { dispatch, getOutbox, commit, clock } = parts;
	const lanes = createLanes({ ...parts, resumer: createResumer(clock) }).map(lane => ({
		...lane,
		requests: [],
		aborter: new AbortController(),
		wasTurnedAway: false,
	}));
	const laneHolds = createBackoff(clock, () => pump());
	const unitHolds = createBackoff(clock, () => pumpSoon());
	// What the service asked for with Retry-After, which "Send now" does not cut short.
	const retryAfter = createBackoff(clock, () => pump());
	let link = null;
	let pumpTimer = null;
	let whenIdle = [];

	const explainWait = reason => {
		if (getOutbox().waitingReason !== reason)
			dispatch(outboxActions.waitingReasonSet(reason));
	};

	// An upload that moves forward is not one of the tries that the back-off counts.
	const noteMoved = (lane, [{ id }]) => {
		unitHolds.forget(id);
		if (laneHolds.knows(lane)) {
			laneHolds.forget(lane);
			laneHolds.releaseAll();
			explainWait(null);
		}
		pump();
	};

	const noteOutcome = (lane, units, { later, failure, retryInMs }) => {
		if (retryInMs !== undefined) return laneHolds.pause(lane, retryInMs);
		for (const { id } of units) {
			if (later.has(id)) unitHolds.hold(id);
			else if (!failure) unitHolds.forget(id);
		}
		lane.wasTurnedAway = failure?.status === 500 || Boolean(failure?.intercepted);
		if (failure?.retryAfterMs) {
			retryAfter.forget(SERVICE);
			retryAfter.hold(SERVICE, failure.retryAfterMs);
		}
		if (failure) {
			laneHolds.hold(lane);
		} else {
			laneHolds.forget(lane);
			laneHolds.releaseAll();
		}
		explainWait(failure?.message ?? [...later.values()][0] ?? null);
		if (!failure && lane === lanes[0]) onRecordsSent();
	};

	const send = async (lane, units) => {
		const suspectsRecord =
			lane.wasTurnedAway || units.some(({ id }) => unitHolds.triesOf(id) > 0);
		const { requests } = lane;
		const { signal } = lane.aborter;
		requests.push(units);
		const onMoved = () => signal.aborted || noteMoved(lane, units);
		const outcome = await lane.send(units, { link, suspectsRecord, signal, onMoved });
		requests.splice(requests.indexOf(units), 1);
		if (!signal.aborted) noteOutcome(lane, units, outcome);
		// If this write is lost, the units go again and the service knows their ids.
		commit().catch(() => {});
		pump();
	};

	const dueIn = lane => {
		const underWay = new Set(lane.requests.flat().map(unit => unit.id));
		return lane
			.waiting(getOutbox(), link.owner)
			.filter(({ id }) => !underWay.has(id) && !unitHolds.isHeld(id))
			.sort((a, b) => unitHolds.triesOf(a.id) - unitHolds.triesOf(b.id));
	};

	// After a failure the signal may be brief, so one request gets all of it.
	const hasRoom = lane =>
		laneHolds.knows(lane) ? lane.requests.length === 0 : lane.hasRoom(lane.requests);

	const fill = lane => {
		if (laneHolds.isHeld(lane) || !hasRoom(lane)) return;
		let due = dueIn(lane);
		while (due.length > 0 && hasRoom(lane)) {
			const units = lane.take(due);
			due = due.slice(units.length);
			send(lane, units);
		}
	};

	// Left open, dead requests would use up the five connections that Android allows.
	const giveUpWaiting = lane => {
		lane.aborter.abort();
		lane.aborter = new AbortController();
		lane.requests = [];
	};

	const isBusy = lane => lane.requests.length > 0;

	const pump = () => {
		clock.clearTimeout(pumpTimer);
		pumpTimer = null;
		for (const lane of link && !retryAfter.isHeld(SERVICE) ? lanes : []) {
			fill(lane);
			if (isBusy(lane)) break;
		}
		if (lanes.some(isBusy)) return;
		for (const resolve of whenIdle) resolve();
		whenIdle = [];
	};

	// A timer, so that the screen shows a save before the sending starts.
	const pumpSoon = () => {
		pumpTimer ??= clock.setTimeout(pump, 0);
	};

	return {
		/** `link` is `{owner, sendRecords, uploadMedia}`, or null while nobody is signed in. */
		use: nextLink => {
			link = nextLink;
			lanes.forEach(giveUpWaiting);
			for (const holds of [laneHolds, unitHolds, retryAfter]) holds.forgetAll();
			explainWait(null);
			pump();
		},

		/** There is more to send. A driver's record is worth a try at once: if it goes, all do. */
		notify: ({ tryAtOnce }) => {
			if (tryAtOnce) laneHolds.release(lanes[0]);
			pumpSoon();
		},

		/** With `reconnected`, whatever is under way went out over a link that is gone. */
		sendNow: ({ reconnected } = {}) => {
			if (reconnected) lanes.forEach(giveUpWaiting);
			laneHolds.forgetAll();
			unitHolds.releaseAll();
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
