import { stopOutcomes } from "../../../contract/results.js";
import { isScanned, labelTasks } from "../rules/scanRules.js";
import { openRequiredTasks } from "../rules/transportRules.js";
import { countOf } from "./format.js";
import { describeOutcome, taskTitle } from "./transportWords.js";

const isOwnLine = task => task?.kind !== "signature" && task?.kind !== "barcode";

/** What a signature at this stop confirms, as `{id, title, detail, isProblem}`, problems first. */
export const signedSummary = stop => {
	const labels = labelTasks(stop);
	const scanned = labels.filter(isScanned).length;
	const labelLine = {
		id: "labels",
		title: "Labels",
		detail: `${scanned} of ${countOf(labels.length, "label")} scanned`,
		isProblem: labels.some(task => task.required && !isScanned(task)),
	};
	const resultLines = stopOutcomes(stop)
		.filter(
			({ task, problem }) =>
				task?.kind !== "signature" && (problem || (task && isOwnLine(task))),
		)
		.map(outcome => ({
			id: outcome.result.id,
			title: outcome.task ? taskTitle(outcome.task) : "Damage report",
			detail: describeOutcome(outcome),
			isProblem: Boolean(outcome.problem),
		}));
	const openLines = openRequiredTasks(stop)
		.filter(isOwnLine)
		.map(task => ({
			id: `open ${task.id}`,
			title: taskTitle(task),
			detail: "Not done yet",
			isProblem: true,
		}));

	const lines = [...(labels.length > 0 ? [labelLine] : []), ...resultLines, ...openLines];
	return [
		...lines.filter(line => line.isProblem),
		...lines.filter(line => !line.isProblem),
	];
};
