import { LIMITS } from "../contract/limits.js";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { FLEET, isInPlan, ofDriver, ofVehicle } from "./audiences.js";
import { requireDriver } from "./fleet.js";
import { asSeenBy } from "./privacy.js";
import { readOrRefuse } from "./refusal.js";
import { changesQuerySchema } from "./requests.js";

const PAGE_BYTES = LIMITS.jsonBytes * 0.9;
const CURSOR = /^([\w-]+)\.(\d+)\.(\d+)\.(.*)$/s;

/**
 * A phone has had the changes up to `after`. It is sent every change past `horizon`,
 * and of those before it only the ones that are still current. A cursor from another
 * driver, plan or vehicle therefore starts again without missing a withdrawal.
 */
const readCursor = (store, cursor, scope) => {
	const latest = store.latestChange();
	const [, storeId, ...parts] = CURSOR.exec(cursor) ?? [];
	const [after, horizon] = parts.map(Number);
	if (storeId !== store.id || Math.max(after, horizon) > latest) {
		return { after: 0, horizon: latest };
	}
	return parts[2] === scope
		? { after, horizon }
		: { after: 0, horizon: Math.max(after, horizon) };
};

// A status that was removed before it arrived has no start yet.
const isBare = (list, entry) => list === "statuses" && !entry.start;

// A refuel is stored for its driver and for its vehicle, and is sent once.
const isSecondCopy = ({ audience, list, entry }, vehicleId) =>
	list === "refuels" &&
	entry.vehicleId === vehicleId &&
	audience !== ofVehicle(vehicleId);

export const getChanges = (desk, driverId, query) => {
	const { store } = desk;
	const { since = "", vehicleId } = readOrRefuse(changesQuerySchema, query);
	const driver = requireDriver(desk, driverId);
	const scope = [driver.id, driver.tier, vehicleId].join(".");
	const { after, horizon } = readCursor(store, since, scope);
	const audiences = [FLEET, ofDriver(driverId), ofVehicle(vehicleId ?? "")];
	const lists = Object.fromEntries(Object.keys(CHANGE_LISTS).map(list => [list, []]));
	const page = (upTo, more) => ({
		cursor: [store.id, upTo, horizon, scope].join("."),
		more,
		driver,
		...lists,
	});

	let bytes = 0;
	let upTo = after;
	for (const change of store.changes({ audiences, after, horizon, now: desk.now() })) {
		const { list, entry } = change;
		if (!isInPlan(driver, list) || isBare(list, entry)) continue;
		if (isSecondCopy(change, vehicleId)) continue;
		if (bytes > 0 && bytes + change.bytes > PAGE_BYTES) return page(upTo, true);
		lists[list].push(asSeenBy(desk, driverId, list, entry));
		bytes += change.bytes;
		upTo = change.number;
	}
	// Other drivers' changes leave the cursor alone, so an idle phone has nothing to save.
	return page(Math.max(upTo, horizon), false);
};
