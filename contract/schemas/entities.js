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
	optional,
	optionalPoint,
	point,
	positive,
	time,
} from "./fields.js";
import {
	activity,
	madeAt,
	messageFields,
	note,
	ofRecord,
	refuelFields,
	replaces,
	unitId,
	unitType,
	vehicleId,
} from "./records.js";

const driverId = optional(id, "Whose record it is.");
const act = { id: ofRecord, at: madeAt, driverId };
const takenBy = optional(id, "The vehicle that coupled the unit next.");
const minutes = decimal(z.number()).transform(Math.round);

export const driverSchema = entity({
	id: id.describe("Your id for the driver."),
	companyId: id.describe("The company's code."),
	name: name.describe("As the app and receipts show it."),
	tier: oneOf(["basic", "paid"]).describe(
		"Basic gets no transports, directives or tachograph.",
	),
	allowRouteReject: flag.default(false).describe("The app offers Reject."),
	customActivities: atMost(LIMITS.customActivities, "activities", z.array(name))
		.default([])
		.describe("Further statuses to pick from."),
});

export const vehicleSchema = entity({
	id: vehicleId,
	plate: name.describe("As the driver picks it."),
	companyId: optional(id, "The company's code."),
});

export const messageSchema = entity({
	id: id.describe("For the driver's message, that of its record."),
	threadId: optional(id, "The driver's id: each has one thread."),
	from: oneOf(["driver", "dispatcher"]).describe("Who wrote it."),
	...messageFields,
	sentAt: time.describe("When, by the service's clock."),
	readAt: optional(time, "When the driver read it."),
});

export const directiveSchema = entity({
	id: id.describe("Your id for it."),
	transportId: optional(id, "The transport that it is for."),
	stationName: name.describe("Where to refuel."),
	...point,
	maxLitres: amount(positive).describe("The most to take."),
	validUntil: time.describe("After this it is greyed out."),
	cancelled: optional(flag, "Send it again with this to cancel it."),
});

export const statusSchema = entity({
	id: ofRecord,
	driverId,
	vehicleId: vehicleId.optional(),
	transportId: optional(id, "The transport in hand."),
	activity: name.describe(activity.description),
	start: time.describe("When it began."),
	end: optional(time, "Where the next one starts. The open status has none."),
	enteredAt: optional(time, "The record's `at`, if its `start` is earlier."),
	...optionalPoint,
	note,
	manual: flag.default(false).describe("It comes from status.entered."),
	follows: optional(id, "The status before it."),
	replaces,
	removed: optional(flag, "It was taken back or replaced."),
});

export const refuelSchema = entity({
	id: ofRecord,
	at: time.describe("When the fuel was taken."),
	driverId,
	...refuelFields,
	litres: amount(positive).describe("How much was taken."),
	pricePerLitre: optional(decimal(positive), "In the station's currency."),
	odometerKm: amount(z.number()).describe("As the dial reads."),
	replaces,
	removal: optional(entity(act), "The record that corrected it or took it back."),
	dispute: optional(entity(act), "The record that disputes its odometer."),
});

export const couplingSchema = entity({
	id: ofRecord,
	vehicleId: vehicleId.optional(),
	driverId,
	unitId,
	unitType,
	coupledAt: time.describe("When it was coupled."),
	...optionalPoint,
	uncoupledAt: optional(time, "When it was uncoupled, or coupled anew."),
	uncoupling: optional(entity({ ...act, ...optionalPoint, takenBy }), "What ended it."),
});

export const tachoSnapshotSchema = entity({
	at: time.describe("When it was read."),
	driverId: optional(id, "Whose hours these are. Absent, they are the truck's."),
	state: oneOf(["driving", "work", "available", "rest"]).describe("The driver's."),
	drivenTodayMin: minutes.describe("Minutes driven today."),
	drivenWeekMin: minutes.describe("Minutes driven this week."),
	continuousDrivingMin: minutes.describe("Minutes driven since the last break."),
	restDueInMin: minutes.describe("Minutes until a break is due."),
	demo: optional(flag, "It is made up, and the app says so."),
});

export const temperatureSchema = entity({
	vehicleId,
	sensor: name.describe("The sensor's name."),
	at: time.describe("When it was read."),
	celsius: decimal(z.number()).describe("The temperature."),
});
