import { randomUUID } from "node:crypto";
import { windowToKeep } from "../contract/rules/punctuality.js";
import { unitOf } from "../contract/taskKinds/amount.js";
import { askedOf, TASK } from "../contract/taskKinds/kinds.js";
import { KIND, NONE } from "../contract/vocabulary.js";
import { expect, expectStored, Skipped, skipUnless } from "./expect.js";
import { MARK, newPicture, newRecord } from "./testPhone.js";

const NEEDS_TRANSPORT = "Send the test driver a new transport that has a photo task.";

const isPhoto = ({ kind }) => kind === TASK.photo;
const tasksOf = ({ stops }) => stops.flatMap(stop => stop.tasks);

// One that is offered again is new too, and may hold somebody's work.
const isUntouched = ({ withdrawnAt, status, stops }) =>
	!withdrawnAt &&
	status === "new" &&
	stops.every(({ visits, damages, tasks }) =>
		[visits, damages, ...tasks.map(task => task.results)].every(
			list => list.length === 0,
		),
	);

const amountFor = task => ({ number: task.expectedNumber ?? 1, unit: unitOf(task) });

const answerTo = (task, mediaIds) =>
	new Map([
		[TASK.photo, { mediaIds }],
		[TASK.barcode, { value: task.expectedCode ?? MARK, entry: "typed" }],
		[TASK.signature, { mediaIds, signerName: MARK, statement: [MARK] }],
		[TASK.quantity, amountFor(task)],
		[TASK.weight, amountFor(task)],
		[TASK.damage, { value: NONE }],
	]).get(task.kind) ?? { blockedReason: MARK };

const recordsAt = ({ id: transportId, revision }, stop, vehicleId, mediaIds) => {
	const make = (kind, fields) =>
		newRecord(kind, { transportId, revision, stopId: stop.id, ...fields });
	const fix = { lat: stop.lat, lon: stop.lon, accuracyM: 10 };
	return {
		make,
		arrival: make(KIND.arrived, {
			...fix,
			...windowToKeep(stop),
			vehicleId,
			unitIds: ["CHECK"],
		}),
		results: stop.tasks.map(task =>
			make(KIND.result, {
				...fix,
				taskId: task.id,
				asked: askedOf(task),
				...answerTo(task, mediaIds),
			}),
		),
		departure: make(KIND.departed, fix),
	};
};

const doJob = async ({ api, token, phone, vehicleId }) => {
	const { transports } = await phone.fetchAll();
	const transport = transports.find(
		each => isUntouched(each) && tasksOf(each).some(isPhoto),
	);
	skipUnless(transport, NEEDS_TRANSPORT);
	const { id: transportId, revision } = transport;
	const photoId = randomUUID();
	const photoTask = tasksOf(transport).find(isPhoto);
	const isPhotoResult = ({ payload }) => payload.taskId === photoTask.id;

	const sendPhoto = async result => {
		expectStored(
			"A result whose photo has not arrived yet",
			(await phone.send(result))[0],
		);
		await api.uploadMedia(token, newPicture("result", result.id, photoId));
	};

	await phone.store(newRecord(KIND.accepted, { transportId, revision }));
	const sent = [];
	for (const stop of transport.stops) {
		const atStop = recordsAt(transport, stop, vehicleId, [photoId]);
		const photoResult = atStop.results.find(isPhotoResult);
		await phone.store(atStop.arrival);
		if (photoResult) await sendPhoto(photoResult);
		if (atStop.results.length > 0) await phone.store(...atStop.results);
		await phone.store(atStop.departure);
		sent.push({ ...atStop, photoResult });
	}

	/** The transport as the app reads it now, with the photo's stop and task. */
	const fetch = async () => {
		const now = (await phone.fetchAll()).transports.findLast(
			({ id }) => id === transportId,
		);
		expect(now?.stops, `Transport ${transportId} has left /changes.`);
		const task = tasksOf(now).find(({ id }) => id === photoTask.id);
		expect(task, `Transport ${transportId} has lost its task ${photoTask.id}.`);
		return { transport: now, task, stop: now.stops.find(({ id }) => id === task.stopId) };
	};
	return { sent, atPhoto: sent.find(({ photoResult }) => photoResult), fetch };
};

/** A clean job on a transport that nobody has begun. `run` does it; `done` waits on that. */
export const createTestJob = context => {
	let outcome;
	return {
		run: () => (outcome = doJob(context)),
		done: () =>
			outcome.catch(error => {
				throw error instanceof Skipped
					? error
					: new Skipped("The job above must be stored first.");
			}),
	};
};
