import { plainText } from "./codes/plainText.js";

export const KIND = {
	accepted: "transport.accepted",
	rejected: "transport.rejected",
	arrived: "stop.arrived",
	departed: "stop.departed",
	undone: "stop.undone",
	result: "task.result",
	damage: "damage.reported",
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

export const isUnread = ({ from, readAt }) => from === "dispatcher" && !readAt;

export const EVENT = {
	transport: "transport:new",
	message: "message:new",
	directive: "directive:new",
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

// The `value` of a damage result that found nothing. Any other value describes damage.
export const NO_DAMAGE = "none";

// A Turkish keypad's capital i has a dot.
export const normaliseCode = text =>
	plainText(text).replaceAll(" ", "").toUpperCase().normalize().replaceAll("İ", "I");

/** Ids and plates are written with and without marks: `HH-TR 77` is `HHTR77`. */
export const unitKey = id => {
	const code = normaliseCode(id);
	return code.replace(/\p{P}/gu, "") || code;
};
