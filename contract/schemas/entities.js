import { z } from "zod";
import { LIMITS } from "../limits.js";
import {
	amount,
	atMost,
	decimal,
	entity,
	flag,
	id,
	name,
	oneOf,
	optionalPoint,
	point,
	positive,
	text,
	time,
} from "./fields.js";
import { messageFields, refuelFields, unitId, unitType } from "./records.js";

const act = { id, at: time, driverId: id.optional() };
const minutes = decimal(z.number()).transform(Math.round);

export const driverSchema = entity({
	id,
	companyId: id,
	name,
	tier: oneOf(["basic", "paid"]),
	allowRouteReject: flag.default(false),
	customActivities: atMost(LIMITS.customActivities, "activities", z.array(name)).default(
		[],
	),
});

export const vehicleSchema = entity({ id, plate: name, companyId: id.optional() });

export const messageSchema = entity({
	id,
	threadId: id.optional(),
	from: oneOf(["driver", "dispatcher"]),
	...messageFields,
	sentAt: time,
	readAt: time.optional(),
});

export const directiveSchema = entity({
	id,
	transportId: id.optional(),
	stationName: name,
	...point,
	maxLitres: amount(positive),
	validUntil: time,
	cancelled: flag.optional(),
});

export const statusSchema = entity({
	id,
	driverId: id.optional(),
	vehicleId: id.optional(),
	transportId: id.optional(),
	activity: name,
	start: time,
	end: time.optional(),
	...optionalPoint,
	note: text.optional(),
	manual: flag.default(false),
	follows: id.optional(),
	replaces: id.optional(),
	removed: flag.optional(),
});

export const refuelSchema = entity({
	id,
	at: time,
	driverId: id.optional(),
	...refuelFields,
	litres: amount(positive),
	pricePerLitre: decimal(positive).optional(),
	odometerKm: amount(z.number()),
	replaces: id.optional(),
	removal: entity(act).optional(),
	dispute: entity(act).optional(),
});

export const couplingSchema = entity({
	id,
	vehicleId: id.optional(),
	driverId: id.optional(),
	unitId,
	unitType,
	coupledAt: time,
	...optionalPoint,
	uncoupledAt: time.optional(),
	uncoupling: entity({ ...act, ...optionalPoint, takenBy: id.optional() }).optional(),
});

export const tachoSnapshotSchema = entity({
	at: time,
	driverId: id.optional(),
	state: oneOf(["driving", "work", "available", "rest"]),
	drivenTodayMin: minutes,
	drivenWeekMin: minutes,
	continuousDrivingMin: minutes,
	restDueInMin: minutes,
	demo: flag.optional(),
});

export const temperatureSchema = entity({
	vehicleId: id,
	sensor: name,
	at: time,
	celsius: decimal(z.number()),
});
