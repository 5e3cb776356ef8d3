import { placeOf } from "../rules/place.js";
import { askedOf } from "../taskKinds/kinds.js";
import { KIND } from "../vocabulary.js";
import { idOf, record, worked } from "./records.js";

export const label = (id, expectedCode = id) => ({ id, kind: "barcode", expectedCode });
export const pallets = (id, expectedNumber) => ({
	id,
	kind: "quantity",
	expectedNumber,
	unit: "pallets",
});
export const signature = id => ({ id, kind: "signature" });

const stopOfKind = kind => (id, tasks, fields) => ({
	id,
	kind,
	name: id,
	address: `${id} Road 1`,
	lat: 53.5,
	lon: 9.9,
	tasks,
	...fields,
});
export const load = stopOfKind("load");
export const drop = stopOfKind("unload");

/** Writes a driver's records, a minute apart, against a plan that a test may change meanwhile. */
export const dayWith = (...stops) => {
	const plan = { id: "T1", driverId: "anna", revision: 1, stops };
	const records = [];
	const visits = new Map();
	let here;

	const stop = id => plan.stops.find(one => one.id === id);
	const task = id => stop(here).tasks.find(one => one.id === id);
	const add = (kind, fields, stamps) => {
		const { arrivalId } = visits.get(here) ?? {};
		const payload = {
			transportId: "T1",
			stopId: here,
			revision: plan.revision,
			arrivalId,
			...fields,
		};
		records.push(record(records.length + 1, kind, payload, stamps));
		return records.at(-1).id;
	};
	const answer = (id, fields) =>
		add(KIND.result, { taskId: id, asked: askedOf(task(id)), ...fields });
	const transport = () =>
		worked({ ...plan, stops: plan.stops.map((one, seq) => ({ ...one, seq })) }, records);
	const settled = id => transport().stops.find(one => one.id === id);
	const leave = (fields, reasonCode) => {
		const open = settled(here).tasks.filter(
			one => one.askedAgain || one.results.every(({ voided }) => voided),
		);
		const departureId = idOf(records.length + (reasonCode ? open.length : 0) + 1);
		if (reasonCode)
			for (const { id } of open)
				answer(id, { blockedReason: "Why", reasonCode, departureId });
		visits.get(here).follows = add(KIND.departed, fields);
	};

	return {
		plan,
		transport,
		stop: settled,
		add,
		answer,
		change: (id, fields) => {
			plan.stops = plan.stops.map(one => (one.id === id ? { ...one, ...fields } : one));
		},
		arrive: id => {
			here = id;
			const { follows } = visits.get(id) ?? {};
			const arrivalId = add(KIND.arrived, { follows, place: placeOf(stop(id)) });
			visits.set(id, { arrivalId: follows && arrivalId });
		},
		scan: (...ids) => ids.map(id => answer(id, { value: task(id).expectedCode })),
		fate: (id, reasonCode) => answer(id, { blockedReason: "Why", reasonCode }),
		count: (id, number, fields) =>
			answer(id, { ...(number ? { number } : { value: "none" }), ...fields }),
		sign: id =>
			answer(id, {
				signerName: "Receiver",
				covers: settled(here).tasks.flatMap(one =>
					one.results.filter(({ voided }) => !voided).map(result => result.id),
				),
			}),
		depart: reasonCode => leave({}, reasonCode),
		close: (reasonCode, fields) =>
			leave({ closedReason: "Why", reasonCode, ...fields }, reasonCode),
	};
};
