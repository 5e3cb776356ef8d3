import { OFFICE } from "./audiences.js";

/*
 * Each start of the service begins a run, with an id that no backup made before can hold.
 * So a phone that names a run which the store does not know, or knows to have been
 * shorter, has seen a history that was lost. An id begins with the run's starting time.
 */

const BEFORE_ALL = new Date(0).toISOString();

// What the store held before its first run goes by the store's own id.
export const currentRun = ({ store }) =>
	store.get(OFFICE, "service", "run") ?? { id: store.id, startedAt: BEFORE_ALL };

export const beginRun = ({ store, now, newId }) => {
	const ended = currentRun({ store });
	// After a crash, or in a copy of a running service, the last record is the last sign of life.
	const signsOfLife = [
		ended.startedAt,
		ended.stoppedAt,
		store.latestRecord()?.receivedAt,
	];
	const until = signsOfLife.filter(Boolean).sort().at(-1);
	const lastChange = store.latestChange();
	store.put(
		OFFICE,
		"endedRuns",
		ended.id,
		{ wholeUntil: until, lastChange },
		{ at: ended.startedAt },
	);
	const time = now();
	store.put(OFFICE, "service", "run", {
		id: `${time.toString(36)}-${newId().slice(-6)}`,
		startedAt: new Date(time).toISOString(),
	});
};

export const endRun = ({ store, now }) =>
	store.put(OFFICE, "service", "run", {
		...currentRun({ store }),
		stoppedAt: new Date(now()).toISOString(),
	});

/** Whether the store holds all that happened up to this change of this run. */
export const isInHistory = (desk, runId, change) =>
	change <=
	(runId === currentRun(desk).id
		? desk.store.latestChange()
		: desk.store.get(OFFICE, "endedRuns", runId)?.lastChange);

const startOf = runId =>
	new Date(parseInt(/^[0-9a-z]{1,9}(?=-)/.exec(runId)?.[0], 36) || 0).toISOString();

/** For a phone that last heard from another run: what was acknowledged later may be lost. */
export const wholeUntil = ({ store }, runId) => {
	const lastShared =
		store.get(OFFICE, "endedRuns", runId) ??
		store.list(OFFICE, "endedRuns", { to: startOf(runId), last: 1 })[0];
	return lastShared?.wholeUntil ?? BEFORE_ALL;
};
