import { mapValues } from "es-toolkit";
import * as reads from "./reads.js";
import { tryToStore } from "./tryToStore.js";
import * as writes from "./writes.js";

/**
 * A dispatch service's rules, with no I/O of their own. `store` has the methods of
 * `createMemoryStore`. Each write is one transaction, and only after it has ended are
 * `onAlert(driverId, event, entry, exceptSession?)` and `onChange(movedDriverId?)` called;
 * that names a driver whose position is all that has changed. Bad input throws a Refusal.
 */
export const createDesk = ({ onAlert, onChange, ...service }) => {
	const { store, now } = service;
	const desk = {
		...service,
		timeNow: () => new Date(now()).toISOString(),
		// The vehicle that each driver last fetched for. A phone fetches whenever it connects.
		vehicleOfDriver: new Map(),
		// On a full disk, an answer that lags is better than none.
		writeWhileReading: work =>
			tryToStore("What was worked out for a read", () => store.transaction(work)),
	};

	const write = (operation, ...args) => {
		const alerts = [];
		const alert = (...details) => alerts.push(details);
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
