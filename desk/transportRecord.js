import { rollup } from "d3-array";
import { definedFields } from "../contract/definedFields.js";
import { onBoardOf } from "../contract/rules/goods.js";
import { outcomeOf } from "../contract/rules/outcome.js";
import { describeFiles } from "./files.js";
import { periodsOf } from "./periods.js";
import { requireOrder, viewOfOrder } from "./transportViews.js";

/** A stop's outcome has a higher version with each record that is made there. */
const versionsByStop = ({ stops }, records) => {
	const stopOfTask = new Map(
		stops.flatMap(stop => stop.tasks.map(task => [task.id, stop.id])),
	);
	return rollup(
		records,
		({ length }) => length,
		({ payload }) =>
			(payload.outcome ?? payload).stopId ?? stopOfTask.get(payload.taskId),
	);
};

/** The dispatcher's whole record of a transport, and the periods in which it was worked on. */
export const readTransport = (desk, id) => {
	const order = requireOrder(desk, id);
	const { transport: worked, pastDecisions, records } = viewOfOrder(desk, order);
	const transport = { ...worked, removed: order.removed };
	const periods = periodsOf(desk, transport);
	const statuses = periods.flatMap(period => period.statuses);
	const versions = versionsByStop(transport, records);
	const withOutcome = stop => {
		const outcome = outcomeOf(transport, stop, statuses);
		const version = versions.get(stop.id);
		return definedFields({ ...stop, outcome: outcome && { ...outcome, version } });
	};
	return {
		periods,
		transport: {
			...transport,
			stops: transport.stops.map(withOutcome),
			onBoard: onBoardOf(transport, desk.now()),
			pastDecisions,
			files: describeFiles(desk, records),
		},
	};
};

export const getTransport = (desk, id) => readTransport(desk, id).transport;
