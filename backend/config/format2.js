import { unitKey } from "../../contract/vocabulary.js";

/* This step must never change, so it uses none of the desk's rules. `unitKey` is part of the format. */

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

// A status from a clock that ran ahead takes its place among the others from its arrival.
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

/** Spellings of one id become one unit. */
const joinUnits = db => {
	db.function("unitKey", unitKey);
	db.exec(`UPDATE records SET topic = 'unit:' || unitKey(json ->> '$.payload.unitId')
		WHERE topic GLOB 'unit:*'`);
};

// By its uncoupling or by its unit's next coupling, whichever came first. It stays current for a week.
const endCouplings = `
	WITH coupled AS (
		SELECT id, json ->> '$.payload.vehicleId' AS vehicleId,
			lead(id) OVER (PARTITION BY topic ORDER BY json ->> 'at', id) AS nextId
		FROM records WHERE kind = 'unit.coupled'
	), endings AS (
		SELECT id AS couplingId, nextId AS endingId FROM coupled
		UNION ALL
		SELECT json ->> '$.payload.couplingId', id FROM records WHERE kind = 'unit.uncoupled'
	), firstEndings AS (
		SELECT couplingId, min(json ->> 'at' || id), json AS ending
		FROM endings JOIN records ON id = endingId GROUP BY couplingId
	)
	REPLACE INTO entries (audience, list, id, at, currentUntil, json)
	SELECT audience, list, entries.id, at, (unixepoch() + 7 * 86400) * 1000, json_patch(json, json_object(
		'uncoupling', json_object(
			'id', ending ->> 'id',
			'at', ending ->> 'at',
			'lat', ending -> '$.payload.lat',
			'lon', ending -> '$.payload.lon',
			'driverId', ending ->> 'driverId',
			'takenBy', iif(ending ->> 'kind' = 'unit.coupled', nullif(ending ->> '$.payload.vehicleId', vehicleId), NULL)
		),
		'uncoupledAt', ending ->> 'at'
	))
	FROM firstEndings JOIN coupled ON coupled.id = couplingId
	JOIN entries ON audience = 'vehicle:' || vehicleId AND list = 'couplings' AND entries.id = couplingId`;

const offeredAgain = `
	SELECT orders.id, orders.json ->> '$.plan.driverId' AS driverId, summaries.json ->> 'status' AS status
	FROM entries AS orders JOIN entries AS summaries USING (audience, id)
	WHERE audience = 'office' AND orders.list = 'orders' AND summaries.list = 'summaries'
		AND (json_array_length(orders.json, '$.driverIds') > 1 OR orders.json ->> '$.offer.isRepeat')`;

// A new offer now opens what was blocked, but what was done stays done.
const keepDoneWhatWasTakenOver = `
	UPDATE entries SET json = json_set(json, '$.offer.recordsTakenOver', (
		SELECT count(*) FROM records WHERE topic = 'transport:' || entries.id
	))
	WHERE list = 'orders' AND id IN (SELECT id FROM (${offeredAgain}) WHERE status = 'done')`;

// The phone's copy does not say which work was of an earlier offer.
const sendOpenOffersAgain = `
	REPLACE INTO entries (audience, list, id, at, currentUntil, json)
	SELECT audience, list, entries.id, at, currentUntil, json
	FROM (${offeredAgain}) AS offered
	JOIN entries ON audience = 'driver:' || driverId AND list = 'transports' AND entries.id = offered.id
	WHERE status NOT IN ('done', 'rejected') AND json ->> 'withdrawnAt' IS NULL`;

// The desk then works out each summary and its search terms, by the rules of its own day.
const unsettleTransports = `
	INSERT INTO entries (audience, list, id, at, currentUntil, json)
	SELECT audience, 'unsettled', id, '', 0, json_object('id', id, 'driverId', json ->> 'driverId')
	FROM entries WHERE list = 'summaries'`;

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
	endCouplings,
	keepDoneWhatWasTakenOver,
	sendOpenOffersAgain,
	unsettleTransports,
	indexPositions,
];
