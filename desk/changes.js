import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { FLEET, isInPlan, ofDriver, ofVehicle } from "./audiences.js";
import { readCursor, writeCursor } from "./cursors.js";
import { requireDriver } from "./fleet.js";
import { asSeenBy, isAnothersReading } from "./privacy.js";
import { createTransportReader, settleBeforeReading } from "./publishTransports.js";
import { readOrRefuse } from "./refusal.js";
import { changesQuerySchema } from "./requests.js";
import { currentRun, wholeUntil } from "./runs.js";

// About a minute at 16 kbit/s, so that a link which breaks has still brought something.
const PAGE_CHARACTERS = 128 * 1024;

const OF_TRANSPORTS = ["transports", "records"];

// Nothing is learnt from one of these that is no longer current.
const READINGS = ["tachoSnapshots", "temperatures"];

/** In the order in which they are sent: what is open first, and a vehicle's readings last. */
const streamsFor = (driverId, vehicleId = "") =>
	[true, false].flatMap(isOpen => [
		{ audiences: [FLEET, ofDriver(driverId)], isOpen },
		{ audiences: [ofVehicle(vehicleId)], isOpen },
	]);

// A status that was removed before it arrived has no start yet.
const isBare = ({ list, entry }) => list === "statuses" && !entry.start;

// A refuel is stored for its driver and for its vehicle, and is sent once.
const isSecondCopy = ({ audience, list, entry }, vehicleId) =>
	list === "refuels" &&
	entry.vehicleId === vehicleId &&
	audience !== ofVehicle(vehicleId);

const historyFor = (desk, known) => {
	const history = currentRun(desk).id;
	return !known || known === history
		? { history }
		: { history, resendSince: wholeUntil(desk, known) };
};

export const getChanges = (desk, driverId, query) => {
	const { store } = desk;
	const { since = "", vehicleId, history } = readOrRefuse(changesQuerySchema, query);
	const driver = requireDriver(desk, driverId);
	desk.vehicleOfDriver.set(driverId, vehicleId);
	const scope = [driver.id, driver.tier, vehicleId].join(".");
	const { marks, horizon } = readCursor(desk, since, scope);
	// Which transports are open decides what a new phone gets, and what it gets first.
	if (marks[0] === 0) settleBeforeReading(desk, driverId);
	const readTransport = createTransportReader(desk);
	const streams = streamsFor(driverId, vehicleId);
	const reached = streams.map((_, index) => marks[index] ?? marks[0]);
	const lists = Object.fromEntries(Object.keys(CHANGE_LISTS).map(list => [list, []]));
	const page = (upTo, more) => ({
		cursor: writeCursor(desk, { marks: upTo, horizon }, scope),
		more,
		...historyFor(desk, history),
		driver,
		...lists,
	});

	let characters = 0;
	for (const [index, stream] of streams.entries()) {
		const range = {
			after: reached[index],
			horizon,
			now: desk.now(),
			onlyCurrent: READINGS,
		};
		for (const change of store.changes({ ...stream, ...range })) {
			if (!isInPlan(driver, change.list) || isBare(change)) continue;
			if (isAnothersReading(driverId, change.list, change.entry)) continue;
			if (isSecondCopy(change, vehicleId)) continue;
			const sent = OF_TRANSPORTS.includes(change.list) ? readTransport(change) : change;
			if (sent) {
				const size = JSON.stringify(sent.entry).length;
				if (characters > 0 && characters + size > PAGE_CHARACTERS)
					return page(reached.fill(store.latestChange(), 0, index), true);
				lists[sent.list].push(asSeenBy(desk, driverId, sent.list, sent.entry));
				characters += size;
			}
			reached[index] = change.number;
		}
	}
	// Other drivers' changes leave the cursor alone, so an idle phone has nothing to save.
	return page([Math.max(...reached, horizon)], false);
};
