import { onBoardOf } from "../contract/rules/goods.js";
import { outcomeOf } from "../contract/rules/outcome.js";
import { OFFICE } from "./audiences.js";
import { describeFiles } from "./files.js";
import { periodsOf } from "./periods.js";
import { requireOrder, viewOfOrder } from "./transportViews.js";

/** The dispatcher's record of a transport, and the `periods` in which it was worked on. */
export const readTransport = (desk, id) => {
	const order = requireOrder(desk, id);
	const { transport: worked, pastDecisions, records } = viewOfOrder(desk, order);
	const files = describeFiles(desk, records);
	const transport = { ...worked, pastDecisions, removed: order.removed, files };
	transport.onBoard = onBoardOf(transport, desk.now());
	return { transport, periods: periodsOf(desk, transport) };
};

/** Higher than the one last `told` if it says anything else, and never below the phone's. */
const withVersion = (outcome, { version = 0, ...told } = {}, fromPhone) => {
	const own = JSON.stringify(outcome) === JSON.stringify(told) ? version : version + 1;
	return { ...outcome, version: Math.max(own, fromPhone?.version ?? 0) };
};

export const getTransport = (desk, id) => {
	const { store } = desk;
	const { transport, periods } = readTransport(desk, id);
	const statuses = periods.flatMap(period => period.statuses);
	const toldList = `outcomes:${id}`;
	const stops = transport.stops.map(stop => {
		const outcome = outcomeOf(transport, stop, statuses);
		if (!outcome) return stop;
		const told = store.get(OFFICE, toldList, stop.id);
		return { ...stop, outcome: withVersion(outcome, told, stop.lastOutcome) };
	});
	desk.writeWhileReading(() => {
		for (const stop of stops)
			if (stop.outcome) store.put(OFFICE, toldList, stop.id, stop.outcome);
	});
	return { ...transport, stops };
};
