import { printableCode } from "../../../contract/codes/codesMatch.js";
import { KIND } from "../../../contract/vocabulary.js";
import { isolated } from "../../../contract/words/direction.js";
import { formatAmount } from "../../../contract/words/numbers.js";
import {
	dotted,
	stopTitle,
	taskTitle,
	transportTitle,
} from "../../../contract/words/results.js";
import { activityName } from "../../../contract/words/states.js";

const UNDONE = {
	arrived: "Arrived undone",
	departed: "Departed undone",
	result: "Result taken back",
};

const TITLES = {
	[KIND.accepted]: () => "Transport accepted",
	[KIND.rejected]: () => "Transport rejected",
	[KIND.arrived]: () => "Arrived",
	[KIND.departed]: ({ closedReason }) => (closedReason ? "Stop closed" : "Departed"),
	[KIND.undone]: ({ step }) => UNDONE[step],
	[KIND.reopened]: () => "Another attempt",
	[KIND.extraLabel]: ({ value }) => `Extra label ${printableCode(value)}`,
	[KIND.result]: (_, task) => (task ? taskTitle(task) : "Task result"),
	[KIND.goodsLeft]: ({ where }) => `Goods left: ${isolated(where)}`,
	[KIND.damage]: () => "Damage report",
	[KIND.statusOpened]: ({ activity }) => `Status: ${activityName(activity)}`,
	[KIND.statusEntered]: ({ activity }) => `Activity record: ${activityName(activity)}`,
	[KIND.statusRemoved]: () => "Activity deleted",
	[KIND.message]: () => "Message",
	[KIND.messagesRead]: () => "Messages read",
	[KIND.refuel]: ({ litres }) => `Refuel: ${formatAmount(litres, "L")}`,
	[KIND.refuelCorrected]: ({ litres }) =>
		`Refuel corrected: ${formatAmount(litres, "L")}`,
	[KIND.refuelRemoved]: () => "Refuel taken back",
	[KIND.odometerDisputed]: () => "Wrong odometer reading reported",
	[KIND.coupled]: ({ unitId }) => `Coupled ${unitId}`,
	[KIND.uncoupled]: ({ unitId }) => `Uncoupled ${unitId}`,
};

/** A record in a driver's words: `{title, about?}`. */
export const describeRecord = ({ kind, payload, keptWords }, transports) => {
	const transport = transports.find(({ id }) => id === payload.transportId);
	const stop = transport?.stops.find(({ id }) => id === payload.stopId);
	if (keptWords && !stop) return keptWords;
	const task = stop?.tasks.find(({ id }) => id === payload.taskId);
	return {
		title: TITLES[kind](payload, task),
		about: transport
			? dotted(stop && stopTitle(stop), transportTitle(transport))
			: payload.text,
	};
};
