import { Refusal } from "./refusal.js";
import { findOrder, statusOfTransport } from "./transportViews.js";

/** Changes whenever sending the same plan would come to mean something else. */
export const versionOfPlan = (desk, id) => {
	const { plan, withdrawnAt } = findOrder(desk, id);
	const ending = withdrawnAt
		? "withdrawn"
		: statusOfTransport(desk, id) === "rejected" && "rejected";
	return [plan.revision, ending].filter(Boolean).join("-");
};

export const refuseIfDone = (desk, id, consequence) => {
	if (statusOfTransport(desk, id) === "done") {
		throw new Refusal(409, `Transport "${id}" is done, so ${consequence}`);
	}
};

/**
 * For a plan that differs from the stored one with its id. It may have to be the first
 * (`mustBeNew`), leave finished work alone (`spareDone`), or follow one of `versions`.
 */
export const refuseConflict = (desk, id, { mustBeNew, spareDone, versions } = {}) => {
	if (spareDone) refuseIfDone(desk, id, "a new one needs another id.");
	if (mustBeNew) {
		throw new Refusal(
			412,
			`There is a transport "${id}" already. Change that one, or use another id.`,
		);
	}
	if (versions && !versions.includes(versionOfPlan(desk, id))) {
		throw new Refusal(412, `Transport "${id}" has changed since you opened it.`);
	}
};
