import { handoversAt } from "../rules/handover.js";
import { findingsAt } from "../rules/results.js";

/* A finding, a line or a `{task}`, as the statement and the receipt may show it. */

/** Without what is `internal`, and each task under its `signerLabel`. */
export const forSigner = findings =>
	findings.flatMap(finding => {
		const { task, result } = finding;
		const asked = result?.asked ?? task;
		if (asked?.internal || task?.internal) return [];
		if (!asked?.signerLabel) return finding;
		const renamed = { ...asked, label: asked.signerLabel };
		return result
			? { ...finding, result: { ...result, asked: renamed } }
			: { ...finding, task: renamed };
	});

/** Without the tasks that a failed attempt left undone, since its one reason speaks for them all. */
export const unfailedFindingsAt = stop => {
	const { attemptOf } = handoversAt(stop);
	return findingsAt(stop).filter(
		({ result }) => !(result.departureId && attemptOf(result)?.failure),
	);
};
