import { group } from "d3-array";
import { memoize } from "es-toolkit";
import { amendedRefuelId } from "../contract/apply/applyToRefuels.js";
import { transportIdOf } from "../contract/apply/applyToTransports.js";
import { LIST_OF_KIND } from "../contract/applyRecords.js";
import { definedFields } from "../contract/definedFields.js";
import { batchSchema } from "../contract/schemas/protocol.js";
import { recordSchema } from "../contract/schemas/records.js";
import { numberFault } from "../contract/taskKinds/kinds.js";
import { EVENT, KIND } from "../contract/vocabulary.js";
import { noteFileUses } from "./files.js";
import { requireDriver } from "./fleet.js";
import { refuseDeepNesting, refuseHugeLists } from "./inputSize.js";
import { clockJudge } from "./phoneClocks.js";
import { publishRecords, topicOf } from "./publishRecords.js";
import { publishWork } from "./publishTransports.js";
import { readOrRefuse, Refusal } from "./refusal.js";
import { findOffer, findOrder, transportTopic } from "./transportViews.js";

const taskOf = ({ plan, removed }, taskId) =>
	[...plan.stops.flatMap(stop => stop.tasks), ...removed.tasks].find(
		({ id }) => id === taskId,
	);

const checkTransportRecord = (driver, offer, { kind, payload }, orderOf) => {
	const { transportId, taskId, asked } = payload;
	if (!offer?.driverIds.includes(driver.id)) {
		// A restored backup may lack the transport, or that it was given to this driver.
		throw new Refusal(
			403,
			`Dispatch has no transport "${transportId}" for you. Ask your dispatcher to send it again; your work then goes by itself.`,
		);
	}
	if (kind === KIND.rejected && !driver.allowRouteReject) {
		throw new Refusal(403, "This driver may not reject transports.");
	}
	const fault =
		"number" in payload &&
		numberFault(payload, asked ?? taskOf(orderOf(transportId), taskId));
	if (fault) throw new Refusal(400, `payload.number ${fault}`);
};

/** Any driver may dispute an odometer reading, since a wrong one stops them all. */
const checkRefuelRecord = ({ store }, driver, record) => {
	const targetId = record.kind !== KIND.odometerDisputed && amendedRefuelId(record);
	const target = targetId && store.findRecord(targetId);
	if (target && target.driverId !== driver.id) {
		throw new Refusal(403, "This refuel is another driver's.");
	}
};

const checkUncoupling = ({ store }, { couplingId, vehicleId }) => {
	if ((store.findRecord(couplingId)?.payload.vehicleId ?? vehicleId) !== vehicleId) {
		throw new Refusal(403, "This unit was coupled to another vehicle.");
	}
};

// Payloads are not compared: a newer app or service can read more fields of the same record.
const checkRepeat = (driver, known, { kind, at }) => {
	if (known.driverId !== driver.id) {
		throw new Refusal(409, "Another driver's record has this id.");
	}
	if (known.kind !== kind || known.at !== at) {
		throw new Refusal(409, "Another record has this id, with another kind or time.");
	}
};

const lateness = (driver, offer) => {
	if (offer.driverId !== driver.id) return "reassigned";
	return offer.withdrawnAt && "withdrawn";
};

// Whatever else stands in its place may be too deep to send back.
export const idToAnswer = input =>
	["string", "number"].includes(typeof input?.id) ? input.id : "unknown";

/** The driver's other phones show this work too, and so does whoever has the transport now. */
const alertOtherPhones = (desk, records, session) => {
	const shownTo = ({ driverId, late, payload }) =>
		late === "reassigned" ? findOffer(desk, payload.transportId).driverId : driverId;
	const shown = records.filter(({ kind }) => kind !== KIND.position);
	for (const driverId of new Set(shown.map(shownTo)))
		desk.alert(driverId, EVENT.records, {}, session);
};

/** Stores the records that are new, and answers a result for each, in order. `session` is the sender's. */
export const receiveRecords = (desk, driverId, body, session) => {
	refuseHugeLists(body);
	const { records, sentAt } = readOrRefuse(batchSchema, body);
	const driver = requireDriver(desk, driverId);
	const receivedAt = desk.timeNow();
	const clockErrorOf = clockJudge({ records, sentAt }, receivedAt);
	const orderOf = memoize(id => findOrder(desk, id));
	const stored = [];
	const work = [];

	const receive = input => {
		refuseDeepNesting(input);
		const value = readOrRefuse(recordSchema, input);
		const known = desk.store.findRecord(value.id);
		if (known) {
			checkRepeat(driver, known, value);
			return 200;
		}
		const list = LIST_OF_KIND[value.kind];
		const transportId = transportIdOf(value);
		const offer = transportId && findOffer(desk, transportId);
		if (list === "transports") checkTransportRecord(driver, offer, value, orderOf);
		if (list === "refuels") checkRefuelRecord(desk, driver, value);
		if (value.kind === KIND.uncoupled) checkUncoupling(desk, value.payload);
		const record = definedFields({
			...value,
			driverId,
			late: list === "transports" ? lateness(driver, offer) : undefined,
			clockErrorMs: clockErrorOf(value),
			receivedAt,
		});
		const isWork = offer?.driverIds.includes(driverId);
		desk.store.addRecord(record, isWork ? transportTopic(transportId) : topicOf(record));
		if (isWork) work.push(record);
		noteFileUses(desk, record);
		stored.push(record);
		return 201;
	};

	const results = records.map(input => {
		const id = idToAnswer(input);
		try {
			return { id, status: receive(input) };
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			return { id, status: error.status, error: error.message };
		}
	});

	const byList = group(stored, record => LIST_OF_KIND[record.kind] ?? "positions");
	for (const [list, ofList] of byList) publishRecords[list]?.(desk, ofList, driverId);
	publishWork(desk, work, driverId);
	alertOtherPhones(desk, stored, session);
	if (stored.every(({ kind }) => kind === KIND.position)) desk.noteOnlyMoved(driverId);
	return { results };
};

/** The socket's way in, for messages only. */
export const receiveMessage = (desk, driverId, record, session) =>
	record?.kind === KIND.message
		? receiveRecords(desk, driverId, { records: [record] }, session).results[0]
		: { id: idToAnswer(record), status: 400, error: `kind must be ${KIND.message}` };
