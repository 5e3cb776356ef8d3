import { plainText } from "./codes/plainText.js";

export const KIND = {
	accepted: "transport.accepted",
	rejected: "transport.rejected",
	arrived: "stop.arrived",
	departed: "stop.departed",
	undone: "stop.undone",
	reopened: "stop.reopened",
	result: "task.result",
	damage: "damage.reported",
	extraLabel: "label.added",
	goodsLeft: "goods.left",
	statusOpened: "status.opened",
	statusEntered: "status.entered",
	statusRemoved: "status.removed",
	position: "position.logged",
	message: "message.sent",
	messagesRead: "message.read",
	refuel: "refuel.logged",
	refuelCorrected: "refuel.corrected",
	refuelRemoved: "refuel.removed",
	odometerDisputed: "refuel.disputed",
	coupled: "unit.coupled",
	uncoupled: "unit.uncoupled",
};

export const isDecision = ({ kind }) => kind === KIND.accepted || kind === KIND.rejected;

export const isFinished = ({ status, withdrawnAt }) =>
	Boolean(withdrawnAt) || status === "done" || status === "rejected";

export const isUnread = ({ from, readAt }) => from === "dispatcher" && !readAt;

export const fileIdsIn = ({ mediaIds, attachmentIds, receiptMediaId }) =>
	[mediaIds, attachmentIds, receiptMediaId].flatMap(ids => ids ?? []);

export const EVENT = {
	transport: "transport:new",
	message: "message:new",
	directive: "directive:new",
	readings: "readings:new",
	records: "records:new",
	sendMessage: "message:send",
};

// A driver's custom activities travel as their own names.
export const ACTIVITY = {
	loading: "loading",
	unloading: "unloading",
	drivingLoaded: "driving_loaded",
	drivingEmpty: "driving_empty",
	waiting: "waiting",
	break: "break",
	offDuty: "off_duty",
};

// The `reasonCode`s that the rules read. A picked reason may carry any other word too.
export const REASON = {
	closed: "closed",
	nobodyThere: "nobody_there",
	noAccess: "no_access",
	refused: "refused",
	damaged: "damaged",
	missing: "missing",
	other: "other",
	notDelivered: "not_delivered",
	notLoaded: "not_loaded",
	unreadable: "unreadable",
	noCamera: "no_camera",
	unattended: "unattended",
	wouldNotSign: "would_not_sign",
};

// The `value` that says there was no damage, or none of the goods.
export const NONE = "none";

export const isNone = ({ value }) => value?.trim().toLowerCase() === NONE;

// A Turkish keypad's capital i has a dot.
export const normaliseCode = text =>
	plainText(text).replaceAll(" ", "").toUpperCase().normalize().replaceAll("İ", "I");

/** Ids and plates are written with and without marks: `HH-TR 77` is `HHTR77`. */
export const unitKey = id => {
	const code = normaliseCode(id);
	return code.replace(/\p{P}/gu, "") || code;
};
