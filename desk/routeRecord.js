import { omit, sumBy } from "es-toolkit";
import { byTime } from "../contract/apply/order.js";
import { definedFields } from "../contract/definedFields.js";
import { routeOf } from "../contract/geo/route.js";
import { thinned, trailOf } from "../contract/geo/trail.js";
import { indexById } from "../contract/indexById.js";
import { goodsOf } from "../contract/rules/goods.js";
import { unitKey } from "../contract/vocabulary.js";
import { ofVehicle } from "./audiences.js";
import { entriesDuring } from "./periods.js";
import { trueMs } from "./phoneClocks.js";
import { positionOf } from "./publishRecords.js";
import { readTransport } from "./transportRecord.js";

/* What happened around a transport. Each read is by time, so a long past costs nothing. */

const POINTS_PER_LINE = 1000;

const couplingsIn = ({ store }, period) => {
	const { steps, statuses, from } = period;
	const named = steps.filter(step => step.vehicleId);
	const vehicleIds = new Set(
		(named.length > 0 ? named : statuses).map(({ vehicleId }) => vehicleId),
	);
	const found = [...vehicleIds]
		.flatMap(id => entriesDuring(store, ofVehicle(id), "couplings", period))
		.filter(({ uncoupledAt }) => !(uncoupledAt <= from));
	// A unit that was coupled long before is known from the arrivals alone.
	const known = new Set(found.map(({ unitId }) => unitKey(unitId)));
	const older = named.flatMap(({ vehicleId, unitIds = [] }) =>
		unitIds
			.filter(unitId => !known.has(unitKey(unitId)))
			.map(unitId => ({ id: unitKey(unitId), unitId, vehicleId })),
	);
	return [...older, ...found];
};

/** A transport's record, with the statuses and couplings of each driver's time on it. */
export const getRouteRecord = (desk, id) => {
	const { transport, periods } = readTransport(desk, id);
	return {
		transport: omit(transport, ["routePolyline", "speedCameras"]),
		moves: goodsOf(transport).moves,
		periods: periods.map(({ driverId, from, to, isRunning, statuses }) =>
			definedFields({ driverId, from, to: isRunning ? undefined : to, statuses }),
		),
		couplings: [
			...indexById(periods.flatMap(period => couplingsIn(desk, period))).values(),
		].sort(byTime("coupledAt")),
	};
};

const positionsIn = ({ store }, { driverId, from, to, steps }) => {
	const pings = store
		.positionsBetween(driverId, Date.parse(from), Date.parse(to))
		.map(record => ({ ...positionOf(record), ms: trueMs(record) }));
	const atStops = steps
		.filter(({ lat, lon }) => lat !== undefined && lon !== undefined)
		.map(step => ({ ...step, ms: Date.parse(step.at) }));
	return [...pings, ...atStops].sort((a, b) => a.ms - b.ms);
};

const lengthOf = pieces => Math.round(sumBy(pieces, ({ metres }) => metres));

/** The way that was planned and the way that was driven, each thin enough to draw. */
export const getTrail = (desk, id) => {
	const { transport, periods } = readTransport(desk, id);
	const { line, distances } = routeOf(transport.routePolyline, transport.stops);
	const pieces = periods.flatMap(period => trailOf(positionsIn(desk, period)));
	const plannedMetres = Math.round(distances.at(-1) ?? 0);
	const drivenMetres = lengthOf(pieces);
	const step = Math.max(plannedMetres, drivenMetres) / POINTS_PER_LINE;
	return {
		plannedMetres,
		drivenMetres,
		gapMetres: lengthOf(pieces.filter(({ isGap }) => isGap)),
		planned: thinned(line, step),
		driven: pieces.map(({ isGap, points }) => ({ isGap, points: thinned(points, step) })),
	};
};
