import { byTime } from "../../../contract/apply/entries.js";
import { codesMatch } from "../../../contract/codes/codesMatch.js";
import { currentResult, isOpen, problemWith } from "../../../contract/results.js";
import { isFinished } from "./transportRules.js";

export const labelTasks = stop => stop.tasks.filter(task => task.kind === "barcode");

export const isScanned = task => !isOpen(task) && !currentResult(task).blockedReason;

export const latestScan = stop =>
	labelTasks(stop)
		.map(currentResult)
		.filter(result => result?.value)
		.sort(byTime("doneAt"))
		.at(-1);

const expects = (task, code) =>
	Boolean(task.expectedCode) && codesMatch(task.expectedCode, code);

const holds = (task, code) =>
	isScanned(task) &&
	(codesMatch(currentResult(task).value, code) ||
		(expects(task, code) && !currentResult(task).mismatch));

const homeOf = (code, here, transports) => {
	for (const transport of transports) {
		if (isFinished(transport) && transport.id !== here.transportId) continue;
		const stop = transport.stops.find(
			other =>
				(other.id !== here.id || transport.id !== here.transportId) &&
				other.tasks.some(task => expects(task, code)),
		);
		if (stop) return { transport, stop };
	}
	return undefined;
};

/**
 * What a code means at a stop. `correcting` is the id of a task to scan anew.
 *   {kind: "match", task}                     an expected label
 *   {kind: "free", task, inDoubt}             fills a task that expects no particular code
 *   {kind: "repeat", task, twin?}             counted already; `twin` expects the same code
 *   {kind: "mismatch", candidates, home?}     could stand for a candidate; `home` is its stop
 */
export const judgeScan = (code, { stop, transports, correcting }) => {
	const labels = labelTasks(stop);
	const lacksProof = task => isOpen(task) || problemWith(task, currentResult(task));
	const expecting = labels.find(task => lacksProof(task) && expects(task, code));
	const holder = labels.find(task => holds(task, code));
	// A label that was accepted in another's place still counts for its own task.
	if (holder && !(expecting && currentResult(holder).mismatch)) {
		return { kind: "repeat", task: holder, twin: expecting };
	}
	if (expecting) return { kind: "match", task: expecting };

	const candidates = [
		...labels.filter(task => task.id === correcting && !isOpen(task)),
		...labels.filter(isOpen),
	];
	const home = homeOf(code, stop, transports);
	const task = !home && candidates.find(candidate => !candidate.expectedCode);
	if (task)
		return { kind: "free", task, inDoubt: candidates.some(one => one.expectedCode) };
	return { kind: "mismatch", candidates, home };
};
