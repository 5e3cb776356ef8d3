import assert from "node:assert/strict";
import { test } from "node:test";
import { omit } from "es-toolkit";
import { readChanges } from "../../../contract/schemas/protocol.js";
import { currentResult } from "../../../contract/rules/results.js";
import { KIND } from "../../../contract/vocabulary.js";
import { createFakeApi } from "../../services/fakeApi.js";
import {
	selectCoupledUnits,
	selectMessages,
	selectOpenStatus,
	selectRefuels,
	selectStop,
	selectTransport,
} from "../../store/selectors/viewSelectors.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { saveRecord } from "../../store/thunks/recordThunks.js";
import { saveResult, takeBack } from "../../store/thunks/resultThunks.js";
import { endSession, pickVehicle } from "../../store/thunks/sessionThunks.js";
import { openStatus } from "../../store/thunks/statusThunks.js";
import { acceptTransport, rejectTransport } from "../../store/thunks/transportThunks.js";
import { coupleUnit, logRefuel } from "../../store/thunks/vehicleThunks.js";
import {
	arriveAtStop,
	departFromStop,
	tryAgain,
} from "../../store/thunks/visitThunks.js";
import { labels, roundOf, S1, S2, scan, SHUT } from "./support/round.js";
import { createRuleFreeApi } from "./support/ruleFreeApi.js";
import { plainTransport, sendWhole } from "./support/thinServices.js";
import { DAY, HOUR, MINUTE, NOTHING_UNSENT, startShift } from "./support/world.js";

const PLAN = roundOf([
	{ tasks: [{ id: "count", kind: "quantity", expectedNumber: 10 }] },
	{ tasks: labels("PAL-1") },
]);

const SERVICES = {
	"the bundled service": createFakeApi,
	"a service with no rules": createRuleFreeApi,
	"one that sends a record a page": options =>
		createRuleFreeApi({ ...options, pageRecords: 1 }),
};

const count = number => saveResult(S1, { taskId: "count", fields: { number } });
const counted = phone => currentResult(phone.select(selectStop, S1).tasks[0])?.number;

const progressOn = phone => {
	const { status, stops } = phone.select(selectTransport, "T1");
	return [status, ...stops.map(stop => stop.status)];
};

const noticesOn = phone => phone.state().copy.notices.flatMap(({ lines }) => lines);

const timesSent = phone => {
	const ids = phone
		.requestsOf("sendRecords")
		.flatMap(({ args }) => args[1].map(({ id }) => id));
	return Math.max(...ids.map(id => ids.filter(other => other === id).length));
};

/** Each tap is sent and fetched before the next. */
const startDay = async options => {
	const world = await startShift({ plan: PLAN, ...options });
	const tapOn = async (phone, ...actions) => {
		for (const action of actions) {
			await phone.dispatch(action);
			await world.pass(3 * MINUTE);
		}
	};
	const newPhone = async driver => {
		const phone = world.addPhone();
		await phone.launch();
		await phone.signIn(driver);
		await world.pass(MINUTE);
		return phone;
	};
	return {
		...world,
		tapOn,
		newPhone,
		tap: (...actions) => tapOn(world.phone, ...actions),
	};
};

for (const [service, createApi] of Object.entries(SERVICES)) {
	test(`a replacement phone shows the whole day, with ${service}`, async () => {
		const { phone, tap, newPhone } = await startDay({ createApi });
		await tap(
			acceptTransport("T1"),
			coupleUnit({ unitId: "U1", unitType: "trailer" }),
			logRefuel({ fields: { litres: 300, odometerKm: 1000, fullTank: true } }),
			sendMessage({ text: "Running late" }),
			arriveAtStop(S1),
			count(10),
			count(6),
			departFromStop(S1),
			openStatus({ activity: "break" }),
		);
		const replacement = await newPhone();
		assert.deepEqual(replacement.alerts.shown, []);
		for (const one of [phone, replacement])
			assert.deepEqual(
				[
					progressOn(one),
					counted(one),
					one.select(selectOpenStatus).activity,
					one.select(selectCoupledUnits).map(({ unitId }) => unitId),
					one.select(selectRefuels).map(({ litres }) => litres),
					one.select(selectMessages).map(({ text }) => text),
				],
				[["in_progress", "done", "pending"], 6, "break", ["U1"], [300], ["Running late"]],
			);
		assert.deepEqual([phone.state().outbox.items, timesSent(phone)], [[], 1]);
	});

	test(`a driver who takes over is offered the rest, and hears of late work, with ${service}`, async () => {
		const { phone, dispatcher, pass, tap, newPhone } = await startDay({ createApi });
		await tap(acceptTransport("T1"), arriveAtStop(S1), count(10), departFromStop(S1));
		await tap(sendMessage({ text: "Mine alone" }));
		dispatcher.putTransport({ ...PLAN, driverId: "noreject" });
		const next = await newPhone("noreject");
		assert.deepEqual(progressOn(next), ["new", "done", "pending"]);
		assert.deepEqual(
			[next.select(selectMessages), next.select(selectOpenStatus)],
			[[], undefined],
		);
		assert.ok(phone.select(selectTransport, "T1").withdrawnAt);

		await tap(arriveAtStop(S2), scan(S2, "PAL-1"));
		await pass(HOUR);
		assert.deepEqual(progressOn(next), ["done", "done", "done"]);
		assert.deepEqual(noticesOn(next), ["Marta Keller was at Dock Road 2."]);
	});

	test(`an earlier offer's answer and closure do not count for the next, with ${service}`, async () => {
		const world = await startDay({ createApi });
		const { phone, dispatcher, pass, tap, newPhone } = world;
		await tap(rejectTransport({ transportId: "T1", reason: "Too far" }));
		dispatcher.putTransport(PLAN);
		await pass(MINUTE);
		assert.deepEqual(progressOn(phone), ["new", "pending", "pending"]);

		world.goOffline();
		await tap(acceptTransport("T1"), departFromStop(S1, SHUT));
		dispatcher.withdraw("T1");
		dispatcher.putTransport(PLAN);
		world.goOnline();
		await pass(HOUR);
		for (const one of [phone, await newPhone()])
			assert.deepEqual(progressOn(one), ["new", "pending", "pending"]);
		assert.deepEqual(noticesOn(phone), ["Dispatch has offered it to you anew."]);
		assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	});

	test(`a trailer that another truck takes leaves the list, with ${service}`, async () => {
		const { phone, tap, tapOn, newPhone } = await startDay({ createApi });
		const couple = coupleUnit({ unitId: "U1", unitType: "trailer" });
		await tap(couple);
		await tapOn(
			await newPhone("basic"),
			pickVehicle("truck-2"),
			couple,
			pickVehicle("truck-2"),
		);
		assert.deepEqual(phone.select(selectCoupledUnits), []);
		assert.match(noticesOn(phone)[0], /took it over/);
	});
}

for (const [when, lastPause] of [
	["had shown", HOUR],
	["had not yet shown", 1],
]) {
	test(`with no history, a correction and a departure that a restored service ${when} go again`, async () => {
		const { api, phone, pass, tap, dispatcher } = await startDay({
			createApi: createRuleFreeApi,
		});
		await tap(acceptTransport("T1"), arriveAtStop(S1), count(10));
		const restore = api.backUp();
		for (const action of [count(6), departFromStop(S1)]) await phone.dispatch(action);
		await pass(lastPause);
		const before = dispatcher.records();
		const shown = new Set();
		phone.runtime.store.subscribe(() =>
			shown.add(
				[counted(phone), Boolean(phone.select(selectStop, S1).departedAt)].join(),
			),
		);
		restore();
		assert.ok(dispatcher.records().length < before.length);
		await pass(HOUR);
		assert.deepEqual(dispatcher.records(), before);
		assert.deepEqual([[...shown], timesSent(phone)], [["6,true"], 2]);
	});
}

test("a service that keeps only plain statuses does not end a second attempt, or undo a take-back", async () => {
	const { phone, pass, tap } = await startDay();
	// It knows no second attempt, so a stop that is done stays done.
	const done = new Map();
	sendWhole(phone, transport => {
		const { stops, ...plain } = plainTransport(transport);
		for (const stop of stops)
			if (stop.status === "done" && !done.has(stop.id)) done.set(stop.id, stop);
		return { ...plain, stops: stops.map(stop => done.get(stop.id) ?? stop) };
	});
	await tap(
		acceptTransport("T1"),
		departFromStop(S1, SHUT),
		tryAgain(S1),
		arriveAtStop(S1),
	);
	assert.deepEqual(progressOn(phone), ["in_progress", "arrived", "pending"]);
	assert.deepEqual(
		phone.select(selectStop, S1).attempts.map(({ closedReason }) => closedReason),
		["Shut", undefined],
	);

	await tap(count(10), departFromStop(S1), arriveAtStop(S2), scan(S2, "PAL-1"));
	await tap(takeBack(S2, phone.select(selectStop, S2).tasks[0].results[0]));
	await phone.launch();
	await pass(DAY);
	assert.deepEqual(
		[progressOn(phone), counted(phone)],
		[["in_progress", "done", "arrived"], 10],
	);
	assert.deepEqual([phone.state().outbox.items, timesSent(phone)], [[], 2]);
	assert.doesNotMatch(noticesOn(phone).join(), /marked it done/);
});

test("a stop that such a service's dispatcher calls done is done", async () => {
	const { phone, tap } = await startDay();
	await tap(acceptTransport("T1"), arriveAtStop(S1));
	sendWhole(phone, transport => {
		const { stops, ...plain } = plainTransport(transport);
		return { ...plain, stops: stops.with(0, { ...stops[0], status: "done" }) };
	});
	await tap(sendMessage({ text: "Nothing to load here" }));
	assert.equal(noticesOn(phone).at(-1), "Dock Road 1: dispatch has marked it done");
	assert.deepEqual(progressOn(phone), ["in_progress", "done", "pending"]);
});

test("a service that drops fields it does not know thins nothing, also after another driver had the phone", async () => {
	const { phone, pass, tap, dispatcher } = await startDay({
		createApi: createRuleFreeApi,
	});
	phone.network = async (operation, proceed) => {
		const page = await proceed();
		if (operation !== "fetchChanges") return page;
		const records = page.records.map(record => ({
			...record,
			payload: omit(record.payload, ["place", "mediaIds", "note"]),
		}));
		return readChanges(JSON.parse(JSON.stringify({ ...page, records }))).value;
	};
	const photo = await phone.keepFile();
	const fields = { number: 10, note: "Wet" };
	await tap(
		arriveAtStop(S1),
		saveResult(S1, { taskId: "count", fields, files: [photo] }),
	);
	const kept = () => {
		const { attempts, tasks } = phone.select(selectStop, S1);
		const { note, mediaIds } = currentResult(tasks[0]);
		return [attempts[0].place.address, note, mediaIds];
	};
	dispatcher.putTransport({
		...PLAN,
		stops: PLAN.stops.with(0, { ...PLAN.stops[0], address: "Mill Lane" }),
	});
	await pass(HOUR);
	assert.deepEqual(kept(), ["Dock Road 1", "Wet", [photo.id]]);

	for (const driver of ["basic", "paid"]) {
		await phone.dispatch(endSession());
		await phone.signIn(driver);
		await pass(MINUTE);
	}
	assert.deepEqual([kept(), timesSent(phone)], [["Dock Road 1", "Wet", [photo.id]], 1]);
	assert.equal(dispatcher.records().filter(({ kind }) => kind === KIND.result).length, 1);
});

test("a message that only a record calls read raises no alert on a new phone", async () => {
	const { api, tap, newPhone, clock } = await startDay({ createApi: createRuleFreeApi });
	await tap(saveRecord({ kind: KIND.messagesRead, payload: { messageIds: ["old"] } }));
	const { fetchChanges } = api;
	const sentAt = new Date(clock.now).toISOString();
	const messages = ["old", "new"].map(id => ({
		id,
		from: "dispatcher",
		text: id,
		sentAt,
	}));
	api.fetchChanges = async (...query) => ({
		...(await fetchChanges(...query)),
		transports: [],
		messages: readChanges({ cursor: 1, messages }).value.messages,
	});
	assert.deepEqual(
		(await newPhone()).alerts.shown.map(({ body }) => body),
		["new"],
	);
});
