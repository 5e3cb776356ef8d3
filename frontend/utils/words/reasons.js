import { rulesOf } from "../../../contract/taskKinds/kinds.js";
import { REASON } from "../../../contract/vocabulary.js";
import { reasonName } from "../../../contract/words/results.js";

/* What a driver can pick, as `{reasonCode: its words}`. The codes are stored and sent. */

const OTHER = { [REASON.other]: "Other" };

const named = (...codes) =>
	Object.fromEntries(codes.map(code => [code, reasonName(code)]));

const FATES = named(REASON.refused, REASON.damaged, REASON.missing);

export const REASONS = {
	reject: {
		no_hours: "Not enough driving time",
		wrong_vehicle: "Wrong vehicle",
		no_time: "Can't make the time window",
		...OTHER,
	},
	stop: {
		...named(REASON.closed, REASON.nobodyThere, REASON.refused, REASON.noAccess),
		...OTHER,
	},
	labelFate: FATES,
	shortfall: { ...FATES, ...OTHER },
	standIn: { ...named("relabelled", "replacement"), ...OTHER },
};

/** Why these tasks can't be done. With `isLeaving`, the whole stop may have failed. */
export const reasonsFor = (tasks, stop, { isLeaving } = {}) => {
	const kinds = tasks.map(rulesOf);
	const hasGoods = kinds.some(({ isGoods }) => isGoods);
	const mayHaveFailed = hasGoods || isLeaving;
	const [first = [], ...others] = kinds.map(({ reasons }) => reasons);
	const shared = first.filter(code => others.every(own => own.includes(code)));
	return {
		...(mayHaveFailed && stop.kind !== "load" && named(REASON.notDelivered)),
		...(hasGoods && { [REASON.missing]: "Goods missing" }),
		...(mayHaveFailed && { [REASON.refused]: "Customer refused" }),
		...named(...shared),
		...OTHER,
	};
};
