import { rollup } from "d3-array";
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

/** The dispatcher's record of a transport, its `records`, and the `periods` in which it was worked on. */
export const readTransport = (desk, id) => {
	const order = requireOrder(desk, id);
	const { transport: worked, pastDecisions, records } = viewOfOrder(desk, order);
	const files = describeFiles(desk, records);
	const transport = { ...worked, pastDecisions, removed: order.removed, files };
	transport.onBoard = onBoardOf(transport, desk.now());
	return { transport, records, periods: periodsOf(desk, transport) };
};

export const getTransport = (desk, id) => {
	const { transport, records, periods } = readTransport(desk, id);
	const statuses = periods.flatMap(period => period.statuses);
	const versions = versionsByStop(transport, records);
	const withOutcome = stop => {
		const outcome = outcomeOf(transport, stop, statuses);
		return outcome
			? { ...stop, outcome: { ...outcome, version: versions.get(stop.id) } }
			: stop;
	};
	return { ...transport, stops: transport.stops.map(withOutcome) };
};
