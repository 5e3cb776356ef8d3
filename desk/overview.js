import { OFFICE } from "./audiences.js";
import { listUnread } from "./driverContact.js";
import { listDrivers, listVehicles } from "./fleet.js";
import { settleBeforeReading } from "./publishTransports.js";
import { latestReading, latestTemperatures } from "./readings.js";
import { readOrRefuse } from "./refusal.js";
import { listQuerySchema, searchQuerySchema } from "./requests.js";
import { searchTransports } from "./search.js";

export const getOverview = (desk, query) => {
	const range = readOrRefuse(listQuerySchema, query);
	settleBeforeReading(desk);
	return {
		drivers: listDrivers(desk),
		vehicles: listVehicles(desk).map(vehicle => ({
			...vehicle,
			tacho: latestReading(desk, vehicle.id, "tachoSnapshots"),
			sensors: latestTemperatures(desk, vehicle.id),
		})),
		unread: listUnread(desk),
		transports: desk.store.list(OFFICE, "summaries", range).reverse(),
	};
};

export const findTransports = (desk, query) => {
	const { q } = readOrRefuse(searchQuerySchema, query);
	settleBeforeReading(desk);
	return searchTransports(desk, q);
};
