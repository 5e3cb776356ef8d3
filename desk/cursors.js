import { currentRun, isInHistory } from "./runs.js";

const CURSOR = /^([\w-]+)\.(\d+(?:,\d+)*)\.(\d+)\.(.*)$/s;

/**
 * A phone has had each stream's changes up to its number in `places`; one number stands for
 * all. It is sent every change past `horizon`, and of those before it only the ones that
 * are still current. A cursor from another driver, plan or vehicle therefore starts again
 * without missing a withdrawal.
 */
export const readCursor = (desk, cursor, scope) => {
	const [, runId, numbers = "0", until = 0, itsScope] = CURSOR.exec(cursor) ?? [];
	const [places, horizon] = [numbers.split(",").map(Number), Number(until)];
	const furthest = Math.max(...places, horizon);
	if (!runId || !isInHistory(desk, runId, furthest))
		return { places: [0], horizon: desk.store.latestChange() };
	return itsScope === scope
		? { places, horizon }
		: { places: [0], horizon: Math.max(Math.min(...places), horizon) };
};

export const writeCursor = (desk, { places, horizon }, scope) =>
	[currentRun(desk).id, places.join(","), horizon, scope].join(".");
