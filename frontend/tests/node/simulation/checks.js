import assert from "node:assert/strict";
import { KIND } from "../../../../contract/vocabulary.js";
import {
	selectCoupledUnits,
	selectMessages,
	selectRefuels,
	selectStatuses,
	selectStop,
	selectTransports,
} from "../../../store/selectors/viewSelectors.js";
import { NOTHING_UNSENT } from "../support/world.js";
import { DRIVERS, TRANSPORT_IDS } from "./steps.js";

const asSent = value => JSON.parse(JSON.stringify(value));
const fieldsOf = (list, ...fields) =>
	list.map(entry => fields.map(field => entry[field]));
const inIdOrder = rows => rows.toSorted(([a], [b]) => a.localeCompare(b));

/** A result that was shown as saved is on its task whenever that task is shown. */
export const checkNothingFlippedBack = ({ phone, ledger, driverId }) => {
	const { started, unreadableRows } = phone.state().phone;
	if (!started || unreadableRows.outbox) return;
	for (const { id, kind, payload, shownTo } of ledger.saved.values()) {
		if (kind !== KIND.result || shownTo !== driverId()) continue;
		if (ledger.refusedAndRedone.has(id)) continue;
		const task = phone
			.select(selectStop, payload)
			?.tasks.find(one => one.id === payload.taskId);
		assert.ok(
			!task || task.results.some(result => result.id === id),
			`${id} left its task`,
		);
	}
};

const progressWithout =
	leftOut =>
	({ id, status, stops }) => ({
		id,
		status,
		stops: stops.map(stop => [
			...fieldsOf([stop], "id", "status", "arrivedAt", "departedAt"),
			stop.tasks.map(task =>
				fieldsOf(
					task.results.filter(result => !leftOut.has(result.id)),
					"id",
					"value",
					"replaces",
				),
			),
		]),
	});

export const checkPhoneAgrees = (
	{ phone, dispatcher, driverId, ledger },
	{ isTruckWhole },
) => {
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	const progressOf = progressWithout(ledger.refusedAndRedone);
	const shown = phone.select(selectTransports);
	// The phone goes on showing another driver's work that a restored service has yet to get back.
	const showsAnothersWork = ({ stops }) =>
		stops
			.flatMap(stop => [...stop.visits, ...stop.tasks.flatMap(task => task.results)])
			.some(entry => entry.driverId && entry.driverId !== driverId());
	const unsettled = isTruckWhole
		? []
		: shown.filter(showsAnothersWork).map(({ id }) => id);
	const current = ({ id, driverId: holder, withdrawnAt }) =>
		holder === driverId() && !withdrawnAt && !unsettled.includes(id);
	assert.deepEqual(
		shown.filter(current).map(progressOf),
		TRANSPORT_IDS.map(dispatcher.getTransport).filter(current).map(progressOf),
	);

	const own = dispatcher.getDriver(driverId());
	const ofTruck = list => DRIVERS.flatMap(id => dispatcher.getDriver(id)[list]);
	const truckLists = [
		[selectRefuels, ofTruck("refuels"), "litres"],
		[
			selectCoupledUnits,
			ofTruck("couplings").filter(unit => !unit.uncoupledAt),
			"unitId",
		],
	];
	for (const [selector, atDispatch, ...fields] of [
		[selectStatuses, own.statuses, "activity", "start", "end"],
		[selectMessages, own.messages, "text", "readAt"],
		...(isTruckWhole ? truckLists : []),
	]) {
		const rowsOf = list => inIdOrder(fieldsOf(list, "id", ...fields));
		assert.deepEqual(rowsOf(phone.select(selector)), rowsOf(atDispatch));
	}
};

export const checkAllArrived = async ({ dispatcher, ledger }) => {
	const isDue = ({ id }) => !ledger.refusedAndRedone.has(id);
	const saved = [...ledger.saved.values()].filter(isDue);
	const records = DRIVERS.flatMap(dispatcher.records);
	const received = new Map(records.map(record => [record.id, record]));
	assert.equal(received.size, records.length, "A record is at dispatch twice");
	for (const { id, driverId } of records) {
		assert.equal(driverId, ledger.makers.get(id), `${id} arrived as another driver's`);
	}
	for (const id of [...ledger.positions, ...saved.map(item => item.id)]) {
		assert.ok(received.has(id), `${id} was saved, and is not at dispatch`);
	}
	for (const { id, payload, files, shownTo } of saved) {
		assert.equal(shownTo, ledger.makers.get(id), `${id} was shown to another driver`);
		if (payload) assert.deepEqual(received.get(id).payload, asSent(payload));
		for (const file of files.filter(isDue)) {
			const arrived = Buffer.from(await dispatcher.getMedia(file.id).arrayBuffer());
			assert.ok(
				arrived.equals(Buffer.alloc(file.sizeBytes, file.id)),
				`${file.id} has changed`,
			);
		}
	}
};
