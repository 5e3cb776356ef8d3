import { EVENT } from "../contract/vocabulary.js";
import { getChanges } from "./changes.js";
import { cancelDirective, sendDirective } from "./directives.js";
import {
	getDriver,
	getRecords,
	listUnread,
	markRead,
	sendMessage,
} from "./driverContact.js";
import { addFile, admitFile, findOwnFile, getFile } from "./files.js";
import {
	listDrivers,
	listVehicles,
	putDriver,
	putVehicle,
	requireDriver,
} from "./fleet.js";
import { versionOfPlan } from "./planConflicts.js";
import { doubtsAboutPlan } from "./planDoubts.js";
import { findTransports, listTransports } from "./publishTransports.js";
import {
	addTacho,
	addTemperatures,
	getTemperatures,
	latestReading,
	latestTemperatures,
} from "./readings.js";
import { receiveMessage, receiveRecords } from "./receiveRecords.js";
import { followRecords } from "./recordFeed.js";
import { getRouteRecord, getTrail } from "./routeRecord.js";
import { getPlan, putTransport, withdrawTransport } from "./transportOrders.js";
import { getTransport } from "./transportRecord.js";

const READS = {
	admitFile,
	doubtsAboutPlan,
	findOwnFile,
	findTransports,
	followRecords,
	getChanges,
	getDriver,
	getFile,
	getPlan,
	getRecords,
	getRouteRecord,
	getTemperatures,
	getTrail,
	getTransport,
	latestReading,
	latestTemperatures,
	listDrivers,
	listTransports,
	listUnread,
	listVehicles,
	requireDriver,
	versionOfPlan,
};

const WRITES = {
	addFile,
	addTacho,
	addTemperatures,
	cancelDirective,
	markRead,
	putDriver,
	putTransport,
	putVehicle,
	receiveMessage,
	receiveRecords,
	sendDirective,
	sendMessage,
	withdrawTransport,
};

const EVENT_OF_LIST = {
	transports: EVENT.transport,
	messages: EVENT.message,
	directives: EVENT.directive,
	readings: EVENT.readings,
	records: EVENT.records,
};

const bindAll = (operations, run) =>
	Object.fromEntries(
		Object.entries(operations).map(([name, operation]) => [
			name,
			(...args) => run(operation, args),
		]),
	);

/**
 * A dispatch service's rules, with no I/O of their own. `store` has the methods of
 * `createMemoryStore`. Each write is one transaction, and only after it has ended are
 * `onAlert(driverId, event, entry, exceptSession?)` and `onChange(movedDriverId?)` called;
 * that names a driver whose position is all that has changed. Bad input throws a Refusal.
 */
export const createDesk = ({ store, companyId, now, newId, onAlert, onChange }) => {
	const timeNow = () => new Date(now()).toISOString();
	// The vehicle that each driver last fetched for. A phone fetches whenever it connects.
	const vehicleOfDriver = new Map();
	const desk = { store, companyId, now, newId, timeNow, vehicleOfDriver };

	const write = (operation, args) => {
		const alerts = [];
		const alert = (driverId, list, ...rest) =>
			alerts.push([driverId, EVENT_OF_LIST[list], ...rest]);
		let movedDriverId;
		const noteOnlyMoved = driverId => (movedDriverId = driverId);
		const answer = store.transaction(() =>
			operation({ ...desk, alert, noteOnlyMoved }, ...args),
		);
		alerts.forEach(details => onAlert(...details));
		onChange?.(movedDriverId);
		return answer;
	};

	return {
		...bindAll(READS, (operation, args) => operation(desk, ...args)),
		...bindAll(WRITES, write),
	};
};
