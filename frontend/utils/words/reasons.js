import { pick } from "es-toolkit";
import { rulesOf } from "../../../contract/taskKinds/kinds.js";
import { REASON } from "../../../contract/vocabulary.js";

/* What a driver can pick, as `{reasonCode: its words}`. The codes are stored and sent. */

const OTHER = { [REASON.other]: "Other" };

export const TASK_REASONS = {
	[REASON.notDelivered]: "Nothing delivered",
	[REASON.missing]: "Goods missing",
	[REASON.refused]: "Customer refused",
	[REASON.unreadable]: "Label unreadable",
	[REASON.noCamera]: "Camera not working",
	[REASON.unattended]: "Left unattended",
	[REASON.wouldNotSign]: "Would not sign",
	not_allowed: "Not allowed here",
	no_instrument: "Nothing to measure with",
	illegible: "Can't be read",
	unreachable: "Can't get at it",
};

const FATES = {
	[REASON.refused]: "Refused",
	[REASON.damaged]: "Damaged",
	[REASON.missing]: "Missing",
};

export const REASONS = {
	reject: {
		no_hours: "Not enough driving time",
		wrong_vehicle: "Wrong vehicle",
		no_time: "Can't make the time window",
		...OTHER,
	},
	stop: {
		[REASON.closed]: "Closed",
		[REASON.nobodyThere]: "Nobody there",
		[REASON.refused]: "Refused",
		[REASON.noAccess]: "No access",
		...OTHER,
	},
	labelFate: FATES,
	shortfall: { ...FATES, ...OTHER },
	standIn: { relabelled: "Relabelled", replacement: "Replacement goods", ...OTHER },
};

const OWN_REASONS = new Map([
	["barcode", [REASON.unreadable, REASON.noCamera]],
	["signature", [REASON.unattended, REASON.wouldNotSign]],
	["photo", [REASON.noCamera, "not_allowed"]],
	["reading", ["no_instrument", "unreachable"]],
	["text", ["illegible", "unreachable"]],
]);

const isGoods = task => rulesOf(task).isGoods;

const ownReasons = task =>
	OWN_REASONS.get(task.kind) ?? (isGoods(task) ? [] : ["unreachable"]);

/** Why these tasks can't be done. With `isLeaving`, the whole stop may have failed. */
export const reasonsFor = (tasks, stop, { isLeaving } = {}) => {
	const hasGoods = tasks.some(isGoods);
	const mayHaveFailed = hasGoods || isLeaving;
	const [first = [], ...others] = tasks.map(ownReasons);
	const codes = [
		mayHaveFailed && stop.kind !== "load" && REASON.notDelivered,
		hasGoods && REASON.missing,
		mayHaveFailed && REASON.refused,
		...first.filter(code => others.every(own => own.includes(code))),
	];
	return { ...pick(TASK_REASONS, codes.filter(Boolean)), ...OTHER };
};
