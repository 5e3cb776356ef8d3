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

const saveRun = (store, run) => store.put(OFFICE, "service", "run", run);

export const beginRun = ({ store, now, newId }) => {
	const { id, startedAt, stoppedAt } = currentRun({ store });
	// After a crash, or in a copy of a running service, the last record is the last sign of life.
	const signsOfLife = [startedAt, stoppedAt, store.records({}, 1)[0]?.receivedAt];
	const wholeUntil = signsOfLife.filter(Boolean).sort().at(-1);
	const ended = { wholeUntil, lastChange: store.latestChange() };
	store.put(OFFICE, "endedRuns", id, ended, { at: startedAt });
	const time = now();
	const nextId = `${time.toString(36)}-${newId().slice(-6)}`;
	saveRun(store, { id: nextId, startedAt: new Date(time).toISOString() });
};

export const endRun = ({ store, now }) =>
	saveRun(store, { ...currentRun({ store }), stoppedAt: new Date(now()).toISOString() });

/** Whether the store holds all that happened up to this change of this run. */
export const isInHistory = (desk, runId, change) =>
	change <=
	(runId === currentRun(desk).id
		? desk.store.latestChange()
		: desk.store.get(OFFICE, "endedRuns", runId)?.lastChange);

const startOf = runId =>
	new Date(parseInt(/^[0-9a-z]{1,9}(?=-)/.exec(runId)?.[0], 36) || 0).toISOString();

/** A phone that last heard from another run is told since when its work may be lost. */
export const historyFor = ({ store }, runId) => {
	const history = currentRun({ store }).id;
	if (!runId || runId === history) return { history };
	const lastShared =
		store.get(OFFICE, "endedRuns", runId) ??
		store.list(OFFICE, "endedRuns", { to: startOf(runId), last: 1 })[0];
	return { history, resendSince: lastShared?.wholeUntil ?? BEFORE_ALL };
};
