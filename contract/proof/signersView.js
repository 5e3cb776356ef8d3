import { handoversAt } from "../rules/handover.js";
import { findingsAt } from "../rules/results.js";

/* A finding, a line or a `{task}`, as the statement and the receipt may show it. */

const askedOf = ({ task, result }) => result?.asked ?? task ?? {};

const isInternal = finding =>
	Boolean(askedOf(finding).internal || finding.task?.internal);

const renamed = asked => ({ ...asked, label: asked.signerLabel });

/** Without what is `internal`, and each task under its `signerLabel`. */
export const forSigner = findings =>
	findings
		.filter(finding => !isInternal(finding))
		.map(finding => {
			const asked = askedOf(finding);
			if (!asked.signerLabel) return finding;
			return finding.result
				? { ...finding, result: { ...finding.result, asked: renamed(asked) } }
				: { ...finding, task: renamed(asked) };
		});

/** Without the tasks that a failed attempt left undone, since its one reason speaks for them all. */
export const unfailedFindingsAt = stop => {
	const { attemptOf } = handoversAt(stop);
	return findingsAt(stop).filter(
		({ result }) => !(result.departureId && attemptOf(result)?.failure),
	);
};
