import { currentRun, isInHistory } from "./runs.js";

const CURSOR = /^([\w-]+)\.(\d+(?:,\d+)*)\.(\d+)\.(.*)$/s;

/**
 * A phone has had each stream's changes up to its number in `marks`; one number stands for
 * all. It is sent every change past `horizon`, and of those before it only the ones that
 * are still current. A cursor from another driver, plan or vehicle therefore starts again
 * without missing a withdrawal.
 */
export const readCursor = (desk, cursor, scope) => {
	const [, runId, numbers = "0", until = 0, itsScope] = CURSOR.exec(cursor) ?? [];
	const [marks, horizon] = [numbers.split(",").map(Number), Number(until)];
	const furthest = Math.max(...marks, horizon);
	if (!runId || !isInHistory(desk, runId, furthest))
		return { marks: [0], horizon: desk.store.latestChange() };
	return itsScope === scope
		? { marks, horizon }
		: { marks: [0], horizon: Math.max(Math.min(...marks), horizon) };
};

export const writeCursor = (desk, { marks, horizon }, scope) =>
	[currentRun(desk).id, marks.join(","), horizon, scope].join(".");
