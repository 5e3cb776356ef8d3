import { byTime } from "../../../contract/apply/order.js";
import { codesMatch, gs1Subject } from "../../../contract/codes/codesMatch.js";
import {
	currentResult,
	isOpen,
	problemWith,
	standingResults,
} from "../../../contract/rules/results.js";
import { TASK } from "../../../contract/taskKinds/kinds.js";
import { isFinished, normaliseCode } from "../../../contract/vocabulary.js";
import { isDone } from "./transportRules.js";

const SHORTEST_ENDING = 3;

export const labelTasks = stop => stop.tasks.filter(task => task.kind === TASK.barcode);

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

const expects = (task, code) =>
	Boolean(task.expectedCode) && codesMatch(task.expectedCode, code);

const isAcceptedInstead = task => isDone(task) && problemOf(task) === "mismatch";

const holds = (task, code) =>
	!awaitsScan(task) &&
	(codesMatch(currentResult(task).value, code) ||
		(expects(task, code) && !isAcceptedInstead(task)));

const homeOf = (code, here, transports) => {
	for (const transport of transports) {
		if (isFinished(transport) && transport.id !== here.transportId) continue;
		for (const stop of transport.stops) {
			const isHere = stop.id === here.id && transport.id === here.transportId;
			const task = !isHere && stop.tasks.find(one => expects(one, code));
			if (task) return { transport, stop, task };
		}
	}
	return undefined;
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
 * What a code means at a stop. `entry` is "scanned" or "typed".
 *   {kind: "match", task}                  an expected label
 *   {kind: "free", task, inDoubt}          fills a task that expects no particular code
 *   {kind: "repeat", task?, twin?}         counted already; `twin` expects the same code
 *   {kind: "taken", task}                  expected, but another was accepted in its place
 *   {kind: "ending", tasks}                the last characters of these labels
 *   {kind: "contents", task?}              says what is on a pallet; it could fill `task`
 *   {kind: "mismatch", candidates, home?}  could stand for a candidate; `home` is where it belongs
 */
export const judgeScan = (code, { stop, transports, entry }) => {
	const labels = labelTasks(stop);
	const lacking = labels.filter(awaitsScan);
	const candidates = [
		...lacking.filter(isOpen),
		...lacking.filter(task => !isOpen(task)),
	];
	const expecting = candidates.find(task => expects(task, code));
	const holder = labels.find(task => holds(task, code));
	// A label that was accepted in another's place still counts for its own task.
	if (holder && !(expecting && isAcceptedInstead(holder)))
		return { kind: "repeat", task: holder, twin: expecting };
	if (expecting) return { kind: "match", task: expecting };
	const taken = labels.find(task => expects(task, code));
	if (taken) return { kind: "taken", task: taken };
	if (standingResults(stop.extras).some(({ value }) => codesMatch(value, code)))
		return { kind: "repeat" };

	const home = homeOf(code, stop, transports);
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
