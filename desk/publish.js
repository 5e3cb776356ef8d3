import { isFinished, isUnread } from "../contract/vocabulary.js";
import { trueTime } from "./phoneClocks.js";

const DAY_MS = 24 * 60 * 60 * 1000;
/** For how long an entry is current while it is open. */
export const ALWAYS = Number.MAX_SAFE_INTEGER;
const NEVER = 0;

const daysAfter = (time, days) => new Date(time).getTime() + days * DAY_MS;

const statusTiming = (status, now) => {
	const { start, end, removed, follows } = status;
	if (!start) return { currentUntil: NEVER };
	const at = trueTime(start, status, now);
	// A phone orders its statuses by these links, so no clock may take one out of the middle.
	if (removed || (end && follows)) return { at, currentUntil: daysAfter(now, 7) };
	return { at, currentUntil: end ? daysAfter(trueTime(end, status, now), 7) : ALWAYS };
};

const readingTiming = ({ at }) => ({ at, currentUntil: daysAfter(at, 7) });

// For each list: the time that orders it, and how long a new phone is sent an entry.
const TIMING = {
	vehicles: () => ({ currentUntil: ALWAYS }),
	transports: (transport, now) => ({
		currentUntil: isFinished(transport) ? daysAfter(now, 30) : ALWAYS,
	}),
	records: () => ({ currentUntil: NEVER }),
	messages: (message, now) => ({
		at: message.sentAt,
		currentUntil: isUnread(message) ? ALWAYS : daysAfter(now, 30),
	}),
	directives: ({ validUntil }) => ({
		at: validUntil,
		currentUntil: daysAfter(validUntil, 7),
	}),
	statuses: statusTiming,
	refuels: ({ at }) => ({ at, currentUntil: ALWAYS }),
	couplings: ({ coupledAt, uncoupledAt }, now) => ({
		at: coupledAt,
		currentUntil: uncoupledAt ? daysAfter(now, 7) : ALWAYS,
	}),
	tachoSnapshots: readingTiming,
	temperatures: readingTiming,
};

export const timingOf = ({ now }, list, entry) => TIMING[list](entry, now());

/** Stores an entry for phones to fetch. An entry that has not changed is not sent again. */
export const publish = (desk, audience, list, entry, id = entry.id) =>
	desk.store.put(audience, list, id, entry, timingOf(desk, list, entry));
