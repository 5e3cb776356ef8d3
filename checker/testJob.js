import { randomUUID } from "node:crypto";
import { windowToKeep } from "../contract/rules/punctuality.js";
import { hasPosition } from "../contract/rules/place.js";
import { readRecord } from "../contract/schemas/records.js";
import { unitOf } from "../contract/taskKinds/amount.js";
import { optionsOf } from "../contract/taskKinds/choice.js";
import { askedOf, TASK } from "../contract/taskKinds/kinds.js";
import { KIND, NONE, REASON } from "../contract/vocabulary.js";
import { expect } from "./expect.js";
import { fullPayload } from "./fullPayload.js";
import { entriesOf } from "./losses.js";
import { MARK, newRecord } from "./testPhone.js";

const HAMBURG = { lat: 53.54, lon: 9.98 };

const answerTo = (task, mediaIds) => {
	const amount = { number: task.expectedNumber ?? 1, unit: unitOf(task) };
	const code = { value: task.expectedCode ?? MARK, entry: "typed" };
	const answers = new Map([
		[TASK.photo, { mediaIds }],
		[TASK.barcode, code],
		[TASK.signature, { mediaIds, signerName: MARK, statement: [MARK] }],
		[TASK.quantity, amount],
		[TASK.weight, amount],
		[TASK.damage, { value: NONE }],
		[TASK.reading, { number: task.min ?? task.max ?? 0, unit: task.unit }],
		[TASK.choice, { value: optionsOf(task)[0].value }],
		[TASK.text, code],
	]);
	const answer = answers.get(task.kind) ?? { blockedReason: MARK };
	return { taskId: task.id, asked: askedOf(task), ...answer };
};

const findTransport = async ({ phone, transportId }) => {
	const { transports } = await phone.view();
	const transport = transports.findLast(({ id }) => id === transportId);
	expect(transport, `/changes has no transport "${transportId}" for this driver.`);
	// One that is offered again is new too, and may hold somebody's work.
	expect(
		transport.status === "new" &&
			!transport.withdrawnAt &&
			entriesOf({ stops: transport.stops }).length === 0,
		`Transport "${transportId}" is not new and untouched. Each run needs a new one.`,
	);
	expect(
		transport.stops.some(({ tasks }) => tasks.length > 0),
		`Transport "${transportId}" needs a task.`,
	);
	return transport;
};

/** Makes the records of a job on the named transport. `full` gives one every field. */
export const createTestJob = async ({ vehicleId, ...context }) => {
	const transport = await findTransport(context);
	const stop = transport.stops.find(({ tasks }) => tasks.length > 0);
	const [task] = stop.tasks;
	const photoId = randomUUID();
	const { lat, lon } = transport.stops.find(hasPosition) ?? HAMBURG;
	const { id: transportId, revision = 1 } = transport;
	const given = { transportId, revision, stopId: stop.id, vehicleId, lat, lon };
	const make = (kind, fields) =>
		readRecord(newRecord(kind, { ...given, ...fields })).value;
	const references = {
		...{ taskId: task.id, keptTaskIds: [task.id], asked: { kind: task.kind } },
		...{ mediaIds: [photoId], receiptMediaId: photoId, clockErrorMs: 2, planned: 12.5 },
		...{ reasonCode: REASON.refused, language: "de", symbology: "code128" },
	};
	const full = (kind, fields) =>
		make(kind, fullPayload(kind, { ...given, ...references, ...fields }));
	const corrected = (kind, fields) => {
		const first = make(kind, fields);
		return [first, full(kind, { ...fields, replaces: first.id })];
	};

	const visit = (at, fields) => [
		...at.tasks.map(one => make(KIND.result, { ...fields, ...answerTo(one, [photoId]) })),
		make(KIND.departed, fields),
	];
	const delivery = [
		make(KIND.accepted),
		...transport.stops.flatMap(at => [
			make(KIND.arrived, { stopId: at.id, ...windowToKeep(at) }),
			...visit(at, { stopId: at.id }),
		]),
	];

	const atStop = delivery.filter(({ payload }) => payload.stopId === stop.id);
	const undo = (step, { id, at }) =>
		full(KIND.undone, { step, targetId: id, targetAt: at });
	const secondThoughts = [undo("departed", atStop.at(-1)), make(KIND.departed)];

	/** A second attempt, which is corrected, closed, undone and at last done as planned. */
	const badDay = () => {
		const [first, result] = atStop;
		const departure = secondThoughts.at(-1);
		const afterFirst = { arrivalId: first.id, departureId: departure.id };
		const reopening = full(KIND.reopened, afterFirst);
		const arrival = full(KIND.arrived, { follows: departure.id });
		const again = { arrivalId: arrival.id };
		const reports = [KIND.damage, KIND.extraLabel].flatMap(kind =>
			corrected(kind, { ...again, value: MARK }),
		);
		const closure = full(KIND.departed, again);
		const names = { replaces: result.id, covers: [result.id], departureId: closure.id };
		const correction = full(KIND.result, { ...again, ...names });
		return [
			...[reopening, arrival, ...reports, closure, correction],
			...[undo("departed", closure), undo("result", correction), ...visit(stop, again)],
		];
	};

	return { transport, photoId, delivery, secondThoughts, badDay, make, full, corrected };
};
