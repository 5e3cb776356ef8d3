import { printableCode } from "../../../contract/codes/codesMatch.js";
import { currentResult, isOpen, standInOf } from "../../../contract/rules/results.js";
import {
	stopNumber,
	stopTitle,
	taskTitle,
	transportTitle,
} from "../../../contract/words/results.js";
import { isDone } from "../rules/transportRules.js";

const standInFor = task =>
	task && !isOpen(task) ? standInOf({ task, result: currentResult(task) }) : undefined;

const nameOf = (task, code) => task?.label ?? task?.expectedCode ?? printableCode(code);

const describeHome = ({ transport, stop }, stopKey) =>
	`It belongs to stop ${stopNumber(transport, stop.id)}, ${stopTitle(stop)}` +
	(transport.id === stopKey.transportId ? "." : `, of ${transportTitle(transport)}.`);

const describeWanted = candidates => {
	if (candidates.length === 0) return "This stop needs no more labels.";
	const [only] = candidates;
	return candidates.length === 1 && only.expectedCode
		? `Expected ${taskTitle(only)}.`
		: "It is not on this stop's list.";
};

const WORDS = {
	counted: ({ task, code }) => ({
		tone: "green",
		title: `${task ? "Scanned" : "Extra pallet:"} ${nameOf(task, code)}`,
		...(standInFor(task) && {
			tone: "amber",
			title: `Accepted ${standInFor(task)}`,
			lines: [`In place of ${taskTitle(task)}.`],
		}),
	}),
	unsaved: ({ error, code }) => ({
		tone: "red",
		title: error,
		lines: [`Scan ${printableCode(code)} again.`],
	}),
	repeat: ({ task, code, twin }) => ({
		title: `${task && !isDone(task) ? "Marked as refused" : "Already scanned"}: ${standInFor(task) ?? nameOf(task, code)}`,
		lines: [twin && "Another label on the list has the same code."],
	}),
	taken: ({ task }) => ({ title: `Another label was accepted for ${taskTitle(task)}` }),
	ending: ({ tasks, code }) =>
		tasks.length === 1
			? { title: `Only ${taskTitle(tasks[0])} ends in ${code}` }
			: { title: `${tasks.length} labels end in ${code}`, lines: ["Type more of it."] },
	contents: () => ({
		title: "This code is for what is on the pallet",
		lines: ["Scan the SSCC, the one that starts with (00)."],
	}),
	mismatch: ({ code, home, candidates }, stopKey) => ({
		tone: "amber",
		title: `Wrong label: ${nameOf(home?.task, code)}`,
		lines: [home ? describeHome(home, stopKey) : describeWanted(candidates)],
	}),
};

/** What the scanner made of the last label, if anything, for a Banner. */
export const describeVerdict = (verdict, stopKey) =>
	verdict.kind && { tone: "blue", ...WORDS[verdict.kind](verdict, stopKey) };
