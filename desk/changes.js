import { mapValues } from "es-toolkit";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { FLEET, isInPlan, ofDriver, ofVehicle } from "./audiences.js";
import { readCursor, writeCursor } from "./cursors.js";
import { requireDriver } from "./fleet.js";
import { asSeenBy, isAnothersReading } from "./privacy.js";
import { createTransportReader, settleBeforeReading } from "./publishTransports.js";
import { readOrRefuse } from "./refusal.js";
import { changesQuerySchema } from "./requests.js";
import { historyFor } from "./runs.js";

// About a minute at 16 kbit/s, so that a link which breaks has still brought something.
const PAGE_CHARACTERS = 128 * 1024;

// Nothing is learnt from one of these that is no longer current.
const READINGS = ["tachoSnapshots", "temperatures"];

/** In the order in which they are sent: what is open first, and a vehicle's readings last. */
const streamsFor = (driverId, vehicleId = "") =>
	[true, false].flatMap(isOpen => [
		{ audiences: [FLEET, ofDriver(driverId)], isOpen },
		{ audiences: [ofVehicle(vehicleId)], isOpen },
	]);

const isLeftOut = ({ audience, list, entry }, driver, vehicleId) =>
	!isInPlan(driver, list) ||
	isAnothersReading(driver.id, list, entry) ||
	// A status that was removed before it arrived has no start yet.
	(list === "statuses" && !entry.start) ||
	// A refuel is stored for its driver and for its vehicle, and is sent once.
	(list === "refuels" &&
		entry.vehicleId === vehicleId &&
		audience !== ofVehicle(vehicleId));

export const getChanges = (desk, driverId, query) => {
	const { store } = desk;
	const { since = "", vehicleId, history } = readOrRefuse(changesQuerySchema, query);
	const driver = requireDriver(desk, driverId);
	desk.vehicleOfDriver.set(driverId, vehicleId);
	const scope = [driver.id, driver.tier, vehicleId].join(".");
	const { marks, horizon } = readCursor(desk, since, scope);
	// Which transports are open decides what a new phone gets, and what it gets first.
	if (marks[0] === 0) settleBeforeReading(desk, driverId);
	const entryToSend = createTransportReader(desk);
	const streams = streamsFor(driverId, vehicleId);
	const reached = streams.map((_, index) => marks[index] ?? marks[0]);
	const lists = mapValues(CHANGE_LISTS, () => []);
	const page = (upTo, more) => ({
		cursor: writeCursor(desk, { marks: upTo, horizon }, scope),
		more,
		...historyFor(desk, history),
		driver,
		...lists,
	});

	const range = { horizon, now: desk.now(), onlyCurrent: READINGS };
	let characters = 0;
	for (const [index, stream] of streams.entries()) {
		for (const change of store.changes({ ...stream, ...range, after: reached[index] })) {
			if (isLeftOut(change, driver, vehicleId)) continue;
			const sent = entryToSend(change);
			if (sent) {
				const size = JSON.stringify(sent).length;
				if (characters > 0 && characters + size > PAGE_CHARACTERS)
					return page(reached.fill(store.latestChange(), 0, index), true);
				lists[change.list].push(asSeenBy(desk, driverId, change.list, sent));
				characters += size;
			}
			reached[index] = change.number;
		}
	}
	// Other drivers' changes leave the cursor alone, so an idle phone has nothing to save.
	return page([Math.max(...reached, horizon)], false);
};
