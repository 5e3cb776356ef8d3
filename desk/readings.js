import { group } from "d3-array";
import { byTime } from "../contract/apply/order.js";
import { EVENT } from "../contract/vocabulary.js";
import { isInPlan, OFFICE, ofVehicle } from "./audiences.js";
import { requireDriver, requireVehicle } from "./fleet.js";
import { isAnothersReading } from "./privacy.js";
import { publish } from "./publish.js";
import { readOrRefuse, Refusal } from "./refusal.js";
import {
	tachoBatchSchema,
	temperatureBatchSchema,
	temperaturesQuerySchema,
} from "./requests.js";

const MOST_READINGS = 100_000;
const MOST_BY_SOCKET = 20;

const sensorsOf = vehicleId => `sensors:${vehicleId}`;

const addReadings = (desk, vehicleId, list, readings) => {
	for (const reading of readings) {
		// A vehicle has a reading at one time for each sensor, and for each of its crew.
		const id = [reading.at, reading.sensor ?? reading.driverId].join(" ").trim();
		publish(desk, ofVehicle(vehicleId), list, reading, id);
	}
	// So that phones need not poll. A longer run of readings is left to their next fetch.
	const inOrder = [...readings].sort(byTime("at"));
	for (const [driverId, driven] of desk.vehicleOfDriver) {
		if (driven !== vehicleId || !isInPlan(requireDriver(desk, driverId), list)) continue;
		const own = inOrder.filter(reading => !isAnothersReading(driverId, list, reading));
		const news = { vehicleId, [list]: own.slice(-MOST_BY_SOCKET) };
		if (own.length > 0) desk.alert(driverId, EVENT.readings, news);
	}
};

export const addTacho = (desk, vehicleId, body, { demo } = {}) => {
	requireVehicle(desk, vehicleId);
	const { snapshots } = readOrRefuse(tachoBatchSchema, body);
	const entries = snapshots.map(snapshot => ({ ...snapshot, demo }));
	addReadings(desk, vehicleId, "tachoSnapshots", entries);
	return { stored: entries.length };
};

export const addTemperatures = (desk, body, { demo } = {}) => {
	const { temperatures } = readOrRefuse(temperatureBatchSchema, body);
	const entries = temperatures.map(reading => ({ ...reading, demo }));
	const byVehicle = group(entries, entry => entry.vehicleId);
	for (const vehicleId of byVehicle.keys()) requireVehicle(desk, vehicleId);
	for (const [vehicleId, own] of byVehicle)
		addReadings(desk, vehicleId, "temperatures", own);
	for (const entry of entries) {
		const key = [OFFICE, sensorsOf(entry.vehicleId), entry.sensor];
		if (!(desk.store.get(...key)?.at > entry.at)) desk.store.put(...key, entry);
	}
	return { stored: entries.length };
};

export const getTemperatures = ({ store }, query) => {
	const { vehicleId, from, to } = readOrRefuse(temperaturesQuerySchema, query);
	const range = { from, to, last: MOST_READINGS + 1 };
	const temperatures = store.list(ofVehicle(vehicleId), "temperatures", range);
	if (temperatures.length > MOST_READINGS) {
		const advice = "Pick a shorter one.";
		throw new Refusal(400, `This range has over ${MOST_READINGS} readings. ${advice}`);
	}
	return { temperatures };
};

export const latestReading = ({ store }, vehicleId, list) =>
	store.list(ofVehicle(vehicleId), list, { last: 1 })[0];

/** The newest reading of each of a vehicle's sensors. */
export const latestTemperatures = ({ store }, vehicleId) =>
	store.list(OFFICE, sensorsOf(vehicleId));
