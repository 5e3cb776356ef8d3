import { compact } from "../contract/apply/entries.js";
import { OFFICE, ofVehicle } from "./audiences.js";
import { requireVehicle } from "./fleet.js";
import { publish } from "./publish.js";
import { readOrRefuse, Refusal } from "./refusal.js";
import {
	tachoBatchSchema,
	temperatureBatchSchema,
	temperaturesQuerySchema,
} from "./requests.js";

const MOST_READINGS = 100_000;

const sensorsOf = vehicleId => `sensors:${vehicleId}`;

export const addTacho = (desk, vehicleId, body, { demo } = {}) => {
	requireVehicle(desk, vehicleId);
	const { snapshots } = readOrRefuse(tachoBatchSchema, body);
	for (const snapshot of snapshots) {
		const entry = compact({ ...snapshot, demo });
		// A crew of two has two readings at one time.
		const id = [entry.at, entry.driverId].join(" ").trim();
		publish(desk, ofVehicle(vehicleId), "tachoSnapshots", entry, id);
	}
	return { stored: snapshots.length };
};

export const addTemperatures = (desk, body, { demo } = {}) => {
	const { temperatures } = readOrRefuse(temperatureBatchSchema, body);
	const vehicleIds = new Set(temperatures.map(reading => reading.vehicleId));
	vehicleIds.forEach(vehicleId => requireVehicle(desk, vehicleId));
	for (const reading of temperatures) {
		const { vehicleId, at, sensor } = reading;
		const entry = compact({ ...reading, demo });
		publish(desk, ofVehicle(vehicleId), "temperatures", entry, `${at} ${sensor}`);
		const newest = desk.store.get(OFFICE, sensorsOf(vehicleId), sensor);
		if (!newest || newest.at <= at)
			desk.store.put(OFFICE, sensorsOf(vehicleId), sensor, entry);
	}
	return { stored: temperatures.length };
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
