import { mapValues } from "es-toolkit";
import { EVENT } from "../contract/vocabulary.js";
import * as reads from "./reads.js";
import * as writes from "./writes.js";

const EVENT_OF_LIST = {
	transports: EVENT.transport,
	messages: EVENT.message,
	directives: EVENT.directive,
	readings: EVENT.readings,
	records: EVENT.records,
};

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

	const write = (operation, ...args) => {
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
		...mapValues(reads, operation => operation.bind(undefined, desk)),
		...mapValues(writes, operation => write.bind(undefined, operation)),
	};
};
