import { isFinished } from "../../contract/vocabulary.js";
import { OFFICE } from "../../desk/audiences.js";
import { publishRecords, topicOf } from "../../desk/publishRecords.js";
import { publishTransport, summaryOf } from "../../desk/publishTransports.js";
import { indexTransport } from "../../desk/search.js";
import { findOrder, recordsOfTransport, viewOfOrder } from "../../desk/transportViews.js";
import { createDeskStore } from "../models/deskStore.model.js";

const noteFileUses = `
	INSERT INTO entries (audience, list, id, at, currentUntil, json)
	SELECT 'office', 'fileUses', fileId, '', 0, json_group_array(json(use) ORDER BY arrival)
	FROM (
		SELECT named.atom AS fileId, min(arrival) AS arrival, json_patch('{}', json_object(
			'driverId', driverId, 'transportId', records.json ->> '$.payload.transportId'
		)) AS use
		FROM records, json_each(records.json, '$.payload.' || CASE kind
			WHEN 'message.sent' THEN 'attachmentIds'
			WHEN 'refuel.logged' THEN 'receiptMediaId'
			ELSE 'mediaIds' END) AS named
		WHERE kind <> 'position.logged'
		GROUP BY fileId, use
	)
	GROUP BY fileId`;

const noteLatestTemperatures = `
	INSERT INTO entries (audience, list, id, at, currentUntil, json)
	SELECT 'office', 'sensors:' || vehicleId, sensor, '', 0, json
	FROM (
		SELECT json ->> 'vehicleId' AS vehicleId, json ->> 'sensor' AS sensor, max(at), json
		FROM entries WHERE list = 'temperatures' GROUP BY vehicleId, sensor
	)`;

const giveRefuelsToTheirDrivers = `
	INSERT INTO entries (audience, list, id, at, currentUntil, json)
	SELECT 'driver:' || (json ->> 'driverId'), list, id, at, currentUntil, json
	FROM entries WHERE list = 'refuels'`;

// A status from a clock that ran ahead takes its place in the trail from its arrival.
const placeStatusesInThePast = `
	UPDATE entries SET at = min(at, (
		SELECT json ->> 'receivedAt' FROM records WHERE records.id = entries.id
	))
	WHERE list = 'statuses' AND at <> '' AND id IN (SELECT id FROM records)`;

const noteOffers = `
	INSERT INTO entries (audience, list, id, at, currentUntil, json)
	SELECT audience, 'offers', id, '', 0, json_patch(json -> 'offer', json_object(
		'driverId', json ->> '$.plan.driverId',
		'driverIds', json -> 'driverIds',
		'withdrawnAt', json ->> 'withdrawnAt'
	))
	FROM entries WHERE list = 'orders'`;

const keepOnlyTransportMarkers = `
	UPDATE entries SET json = json_object('id', id, 'revision', json ->> 'revision')
	WHERE list = 'transports' AND json ->> 'withdrawnAt' IS NULL`;

/** Spellings of one id become one unit, and a takeover gains its place. */
const joinUnits = db => {
	const setTopic = db.prepare("UPDATE records SET topic = ? WHERE id = ?");
	const records = db
		.prepare("SELECT json FROM records WHERE topic GLOB 'unit:*'")
		.pluck()
		.all()
		.map(json => JSON.parse(json));
	for (const record of records) setTopic.run(topicOf(record), record.id);
	publishRecords.couplings({ store: createDeskStore(db), now: Date.now }, records);
};

/** What was done stays done, and each summary follows today's rules, and each transport can be found. */
const settleSummaries = db => {
	const desk = { store: createDeskStore(db), now: Date.now };
	for (const { id, status } of desk.store.list(OFFICE, "summaries")) {
		const order = findOrder(desk, id);
		const wasOfferedAgain = order.driverIds.length > 1 || order.offer.isRepeat;
		// The phone's copy does not say which work was of an earlier offer.
		if (wasOfferedAgain && !isFinished({ status, ...order }))
			publishTransport(desk, order);
		if (wasOfferedAgain && status === "done") {
			order.offer.recordsTakenOver = recordsOfTransport(desk, id).length;
			desk.store.put(OFFICE, "orders", id, order);
		}
		const { transport } = viewOfOrder(desk, order);
		desk.store.put(OFFICE, "summaries", id, summaryOf(transport), {
			at: transport.createdAt,
		});
		indexTransport(desk, order, transport);
	}
};

const indexPositions = `
	CREATE INDEX positionsByTime ON records (
		driverId, unixepoch(json ->> 'at', 'subsec') * 1000 - coalesce(json ->> 'clockErrorMs', 0)
	) WHERE kind = 'position.logged'`;

export const TO_FORMAT_2 = [
	noteFileUses,
	noteLatestTemperatures,
	giveRefuelsToTheirDrivers,
	placeStatusesInThePast,
	noteOffers,
	keepOnlyTransportMarkers,
	joinUnits,
	settleSummaries,
	indexPositions,
];
