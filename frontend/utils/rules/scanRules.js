import { partition } from "es-toolkit";
import { byTime } from "../../../contract/apply/order.js";
import { codesMatch, gs1Subject } from "../../../contract/codes/codesMatch.js";
import {
	currentResult,
	isOpen,
	problemWith,
	standingResults,
} from "../../../contract/rules/results.js";
import { isLabel } from "../../../contract/taskKinds/barcode.js";
import { isFinished, normaliseCode, REASON } from "../../../contract/vocabulary.js";
import { isDone } from "./transportRules.js";

const SHORTEST_ENDING = 3;

export const labelTasks = stop => stop.tasks.filter(isLabel);

export const isNotLoaded = task => currentResult(task)?.reasonCode === REASON.notLoaded;

/** The labels that are counted, and those to count: one that never came aboard is not asked for. */
export const labelTally = stop => {
	const asked = labelTasks(stop).filter(task => !isNotLoaded(task));
	return { done: asked.filter(isDone).length, asked: asked.length };
};

const problemOf = task => problemWith(task, currentResult(task));

/** Whether a scan may fill the task unasked. It undoes no other scan, and no refusal. */
export const awaitsScan = task =>
	!isDone(task) && (isOpen(task) || problemOf(task) !== "refused");

/** The newest code that was saved here, as `{task, result}`, whether or not it still counts. */
export const latestScan = stop =>
	[
		...labelTasks(stop).flatMap(task => task.results.map(result => ({ task, result }))),
		...stop.extras.map(result => ({ result })),
	]
		.filter(({ result }) => result.value && !result.blockedReason)
		.sort((a, b) => byTime("doneAt")(a.result, b.result))
		.at(-1);

const isAcceptedInstead = task => isDone(task) && problemOf(task) === "mismatch";

/** The stop that still waits for a label, or else the last one that had it: its drop, not its load. */
const homeOf = (expects, here, transports) => {
	const [own, others] = partition(transports, ({ id }) => id === here.transportId);
	let last;
	for (const transport of [...own, ...others.filter(other => !isFinished(other))]) {
		for (const stop of transport.stops) {
			const isHere = stop.id === here.id && transport.id === here.transportId;
			const task = !isHere && stop.tasks.find(one => isLabel(one) && expects(one));
			if (!task) continue;
			if (stop.status !== "done" && isOpen(task)) return { transport, stop, task };
			if (!last || last.transport === transport) last = { transport, stop, task };
		}
	}
	return last;
};

/** A pallet's label has its SSCC in one barcode, and what is on the pallet in others. */
const isPalletContents = (code, labels) => {
	const subject = gs1Subject(code);
	if (!subject || subject === "pallet") return false;
	const counted = new Set(
		labels.map(task => gs1Subject(task.expectedCode ?? currentResult(task)?.value)),
	);
	return !counted.has(subject) && (subject === "contents" || counted.has("pallet"));
};

const endingIn = (labels, typed) => {
	const ending = normaliseCode(typed);
	if (ending.length < SHORTEST_ENDING) return [];
	return labels.filter(({ expectedCode = "" }) =>
		normaliseCode(expectedCode).endsWith(ending),
	);
};

/**
 * What a code means at a stop. `entry` is "scanned", with a `symbology`, or "typed".
 *   {kind: "match", task}                  an expected label
 *   {kind: "free", task, inDoubt}          fills a task that expects no particular code
 *   {kind: "repeat", task?, twin?}         counted already; `twin` expects the same code
 *   {kind: "taken", task}                  expected, but another was accepted in its place
 *   {kind: "ending", tasks}                the last characters of these labels
 *   {kind: "contents", task?}              says what is on a pallet; it could fill `task`
 *   {kind: "mismatch", candidates, home?}  could stand for a candidate; `home` is where it belongs
 */
export const judgeScan = (code, { stop, transports, entry, symbology }) => {
	const isCode = other => Boolean(other) && codesMatch(other, code, symbology);
	const expects = task => isCode(task.expectedCode);
	const holds = task =>
		!awaitsScan(task) &&
		(isCode(currentResult(task).value) || (expects(task) && !isAcceptedInstead(task)));
	const labels = labelTasks(stop);
	const lacking = labels.filter(awaitsScan);
	const candidates = [
		...lacking.filter(isOpen),
		...lacking.filter(task => !isOpen(task)),
	];
	const expecting = candidates.find(expects);
	const holder = labels.find(holds);
	// A label that was accepted in another's place still counts for its own task.
	if (holder && !(expecting && isAcceptedInstead(holder)))
		return { kind: "repeat", task: holder, twin: expecting };
	if (expecting) return { kind: "match", task: expecting };
	const taken = labels.find(expects);
	if (taken) return { kind: "taken", task: taken };
	if (standingResults(stop.extras).some(({ value }) => isCode(value)))
		return { kind: "repeat" };

	const home = homeOf(expects, stop, transports);
	if (home) return { kind: "mismatch", candidates, home };
	const task = candidates.find(candidate => !candidate.expectedCode);
	const tasks = entry === "typed" ? endingIn(labels, code) : [];
	if (tasks.length === 1 && !awaitsScan(tasks[0]))
		return { kind: "repeat", task: tasks[0] };
	if (tasks.length > 0) return { kind: "ending", tasks };
	if (entry !== "typed" && isPalletContents(code, labels))
		return { kind: "contents", task, candidates };
	if (!task) return { kind: "mismatch", candidates };
	return {
		kind: "free",
		task,
		inDoubt: gs1Subject(code) === "article" || candidates.some(one => one.expectedCode),
	};
};
