import assert from "node:assert/strict";
import { test } from "node:test";
import { leftOversOf } from "../../../contract/rules/goods.js";
import {
	selectMessages,
	selectStop,
	selectTransport,
	selectTransports,
} from "../../store/selectors/viewSelectors.js";
import { leaveGoods } from "../../store/thunks/goodsThunks.js";
import { saveResult } from "../../store/thunks/resultThunks.js";
import { acceptTransport } from "../../store/thunks/transportThunks.js";
import {
	arriveAtStop,
	departFromStop,
	undoStep,
} from "../../store/thunks/visitThunks.js";
import { KEPT_DAYS } from "../../utils/rules/ageing.js";
import { FIRST_STOP, planOf } from "./support/plans.js";
import { roundOf } from "./support/round.js";
import { plainTransport, sendWhole } from "./support/thinServices.js";
import {
	DAY,
	HOUR,
	inTurn,
	MINUTE,
	PLATFORMS,
	SECOND,
	startShift,
} from "./support/world.js";

const resultCount = phone => phone.select(selectStop, FIRST_STOP).tasks[0].results.length;
const transportIds = phone => phone.select(selectTransports).map(({ id }) => id);

const watch = (phone, select) => {
	const seen = [select()];
	phone.runtime.store.subscribe(() => select() === seen.at(-1) || seen.push(select()));
	return seen;
};

test("the socket dies silently and a transport is sent; back in the foreground it appears once, with one alert", async () => {
	const { phone, pass, dispatcher } = await startShift();
	phone.isSocketDeaf = phone.areTimersFrozen = true;
	dispatcher.putTransport(planOf({ id: "T2" }));
	await pass(HOUR);
	assert.deepEqual(transportIds(phone), ["T1"]);

	phone.isSocketDeaf = phone.areTimersFrozen = false;
	phone.connection.wake();
	await pass();
	assert.deepEqual(transportIds(phone), ["T1", "T2"]);
	await phone.launch();
	await pass(HOUR);
	assert.deepEqual(
		phone.alerts.shown.map(alert => alert.data.params),
		[{ transportId: "T2" }],
	);
});

test("a slow fetch that began before a result was sent answers after it; the task never flips back", async () => {
	const { api, phone, pass, dispatcher } = await startShift();
	const counts = watch(phone, () => resultCount(phone));
	api.setFault({ replyDelayMs: 30 * SECOND, only: ["fetchChanges"] });
	dispatcher.putTransport(planOf({ tasks: 30, notes: "Use gate 2" }));
	await pass(SECOND);
	await phone.saveResult(1);
	await pass(5 * MINUTE);
	assert.deepEqual(counts, [0, 1]);
	assert.deepEqual(phone.state().outbox.items, []);
});

test("a sent result is kept until the copy that holds it is on disk", async () => {
	const { phone, pass, goOffline } = await startShift();
	await phone.saveResult(1);
	phone.storage.onStep = ({ key }) =>
		key?.startsWith("copy/") && Promise.reject(new Error("I/O"));
	await pass(MINUTE);
	goOffline();
	await phone.launch();
	assert.equal(resultCount(phone), 1);
});

test("work on a withdrawn transport stays on the phone after dispatch has it", async () => {
	const { phone, pass, dispatcher } = await startShift();
	dispatcher.withdraw("T1");
	await phone.saveResult(1);
	await pass(5 * MINUTE);
	await phone.launch();
	assert.deepEqual(phone.state().outbox.items, []);
	assert.equal(resultCount(phone), 1);
});

test("one bad transport hides no other, and the driver is told which field is at fault", async () => {
	const { phone, pass, dispatcher } = await startShift();
	sendWhole(phone, transport =>
		transport.id === "bad"
			? { ...transport, stops: [{ ...transport.stops[0], lat: "north" }] }
			: transport,
	);
	for (const id of ["T2", "bad", "T3"]) dispatcher.putTransport(planOf({ id }));
	await pass();
	assert.deepEqual(transportIds(phone), ["T1", "T2", "T3"]);
	assert.match(phone.state().copy.notices[0].lines[0], /"bad": stops\[0\]\.lat must be/);

	phone.network = null;
	dispatcher.putTransport(planOf({ id: "bad", notes: "Corrected" }));
	await pass();
	assert.ok(transportIds(phone).includes("bad"));
	assert.deepEqual(phone.state().copy.notices, []);
});

test("a transport that turns unreadable stays in use, and its done tasks stay done", async () => {
	const { phone, pass } = await startShift();
	const counts = watch(phone, () => resultCount(phone));
	sendWhole(phone, transport => ({ ...transport, createdAt: "yesterday" }));
	await phone.saveResult(1);
	await pass(5 * MINUTE);
	assert.deepEqual(phone.state().outbox.items, []);
	assert.deepEqual(counts, [0, 1]);
});

test("a service that keeps only the plain statuses and times shows the same progress", async () => {
	const { phone, pass } = await startShift({ plan: planOf() });
	sendWhole(phone, plainTransport);
	const statuses = watch(phone, () => phone.select(selectTransport, "T1").status);
	const arrive = () => phone.dispatch(arriveAtStop(FIRST_STOP));
	const undo = () => phone.dispatch(undoStep(FIRST_STOP, "arrived"));
	for (const step of [
		() => phone.dispatch(acceptTransport("T1")),
		arrive,
		undo,
		arrive,
		() => phone.saveResult(1),
	]) {
		await step();
		await pass(2 * MINUTE);
	}
	assert.deepEqual(statuses, [
		"new",
		"accepted",
		"in_progress",
		"accepted",
		"in_progress",
		"done",
	]);
	assert.deepEqual(phone.state().outbox.items, []);
});

const finishWithPhoto = async fault => {
	const world = await startShift({ plan: planOf() });
	const { api, phone, pass, clock } = world;
	api.setFault(fault);
	const photo = await phone.keepFile();
	await phone.dispatch(arriveAtStop(FIRST_STOP));
	await phone.saveResult(1, { files: [photo] });
	await pass(MINUTE);
	const heldAfter = async ms => {
		clock.setSystemTime(clock.now + ms);
		await phone.launch();
		await pass();
		return { transports: transportIds(phone), files: await phone.files.list() };
	};
	return { ...world, heldAfter, everything: { transports: ["T1"], files: [photo.name] } };
};

test(`a finished transport and its files go after ${KEPT_DAYS.finishedTransports} days, and not before`, async () => {
	const { phone, heldAfter, everything } = await finishWithPhoto();
	assert.deepEqual(
		await heldAfter(KEPT_DAYS.finishedTransports * DAY - 2 * MINUTE),
		everything,
	);
	assert.deepEqual(await heldAfter(3 * MINUTE), { transports: [], files: [] });
	assert.doesNotMatch(JSON.stringify(await phone.storedRows()), /T1/);
});

for (const [what, fault] of Object.entries({
	"a waiting record": { status: 503, only: ["sendRecords"] },
	"a waiting photo": { status: 503, only: ["uploadMedia"] },
	"a refused record": { status: 400, only: ["sendRecords"] },
	"a refused photo": { status: 413, only: ["uploadMedia"] },
})) {
	test(`${what} is still there after a year, with its file and its transport`, async () => {
		const { dispatcher, heldAfter, everything } = await finishWithPhoto(fault);
		dispatcher.withdraw("T1");
		await heldAfter(DAY);
		assert.deepEqual(await heldAfter(365 * DAY), everything);
	});
}

test("a file that nothing names goes at launch", async () => {
	const { phone } = await startShift();
	await phone.keepFile();
	await phone.launch();
	assert.deepEqual(await phone.files.list(), []);
});

test("no file goes because storage was lost, at that launch or a later one", async () => {
	const { phone, pass, goOffline, goOnline, clock } = await startShift();
	goOffline();
	const photo = await phone.keepFile();
	await phone.saveResult(1, { files: [photo] });
	await phone.storage.multiRemove(await phone.storage.getAllKeys());
	goOnline();
	await phone.launch();
	await phone.signIn();
	clock.setSystemTime(clock.now + 100 * DAY);
	await phone.launch();
	await pass(MINUTE);
	assert.deepEqual(await phone.files.list(), [photo.name]);
});

test("a refused result leaves the outbox once dispatch has its correction, and its photo a week later", async () => {
	const { api, phone, pass, clock } = await startShift();
	api.setFault({ status: 422, only: ["sendRecords"] });
	await phone.saveResult(1, { files: [await phone.keepFile()] });
	await pass(MINUTE);
	api.setFault({ status: 503, only: ["sendRecords"] });
	await phone.saveResult(1, { value: "PAL-2" });
	await pass(HOUR);
	assert.equal(phone.state().outbox.items.length, 2);
	api.setFault();
	await pass(HOUR);
	assert.deepEqual(phone.state().outbox.items, []);
	clock.setSystemTime(clock.now + 8 * DAY);
	await phone.launch();
	await pass(MINUTE);
	assert.deepEqual(await phone.files.list(), []);
});

test("a withdrawn transport stays for as long as its goods are on board", async () => {
	const tasks = [{ id: "count", kind: "quantity", expectedNumber: 5 }];
	const plan = roundOf([{ kind: "load", tasks }, { kind: "unload" }]);
	const { phone, pass, dispatcher, clock } = await startShift({ plan });
	await phone.dispatch(arriveAtStop(FIRST_STOP));
	await phone.dispatch(
		saveResult(FIRST_STOP, { taskId: "count", fields: { number: 5 } }),
	);
	await phone.dispatch(departFromStop(FIRST_STOP));
	await pass(HOUR);
	dispatcher.withdraw("T1");
	const heldAfter = async days => {
		await pass(HOUR);
		clock.setSystemTime(clock.now + days * DAY);
		await phone.launch();
		await pass(MINUTE);
		return transportIds(phone);
	};
	assert.deepEqual(await heldAfter(90), ["T1"]);
	const goods = leftOversOf(phone.select(selectTransport, "T1"), clock.now);
	assert.deepEqual(
		goods.map(({ number }) => number),
		[5],
	);

	await phone.dispatch(leaveGoods("T1", { goods, where: "Depot" }));
	assert.deepEqual(await heldAfter(8), []);
});

test("an unfinished transport and its notice go once long dead, unless planned ahead or worked on", async () => {
	const { api, phone, pass, dispatcher, clock } = await startShift();
	const ahead = planOf({ id: "ahead" });
	ahead.stops[0].windowTo = new Date(clock.now + 400 * DAY).toISOString();
	for (const plan of [planOf({ id: "dead" }), planOf({ id: "dead", stops: 2 }), ahead]) {
		dispatcher.putTransport(plan);
		await pass();
	}
	api.setFault({ status: 503, only: ["sendRecords"] });
	await phone.saveResult(1);
	const heldAfter = async days => {
		clock.setSystemTime(clock.now + days * DAY);
		await phone.launch();
		await pass();
		return [transportIds(phone).sort(), phone.state().copy.notices.length];
	};
	await heldAfter(0);
	assert.deepEqual(await heldAfter(29), [["T1", "ahead", "dead"], 1]);
	assert.deepEqual(await heldAfter(30), [["T1", "ahead", "dead"], 0]);
	assert.deepEqual(await heldAfter(2), [["T1", "ahead"], 0]);
	assert.doesNotMatch(JSON.stringify(await phone.storedRows()), /dead/);
});

for (const platform of PLATFORMS) {
	test(`a kill at any step of joining pages loses and doubles no entry on ${platform}`, async () => {
		for (let steps = 1, wasKilled = true; wasKilled; steps++) {
			const { phone, pass, dispatcher } = await startShift({ platform, plan: planOf() });
			const write = number => {
				dispatcher.sendMessage("paid", {
					text: `${number}`.repeat(number % 2 ? 1 : 2000),
				});
				return pass();
			};
			await inTurn(7, write);
			let stepsLeft = steps;
			phone.storage.onStep = () => --stepsLeft === 0 && phone.kill();
			await write(8);
			wasKilled = !phone.life.isAlive;
			await phone.launch();
			await pass();
			assert.equal(phone.select(selectMessages).length, 8);
			if (!wasKilled) assert.equal(phone.state().copy.messages.length, 1);
		}
	});
}

test("a result brings down and rewrites as little on 500 stops as on two", async () => {
	const costOn = async stops => {
		const { phone, pass } = await startShift({ plan: planOf({ stops, tasks: 4 }) });
		const cost = { fetched: 0, written: -phone.storage.bytesWritten };
		phone.network = async (_operation, proceed) => {
			const answer = await proceed();
			cost.fetched += JSON.stringify(answer).length;
			return answer;
		};
		await phone.saveResult(1);
		await pass(2 * MINUTE);
		assert.deepEqual([phone.state().outbox.items, resultCount(phone)], [[], 1]);
		return { ...cost, written: cost.written + phone.storage.bytesWritten };
	};
	const [large, small] = [await costOn(500), await costOn(2)];
	assert.equal(large.fetched, small.fetched);
	assert.ok(
		large.written < 1.05 * small.written,
		`${large.written} and ${small.written}`,
	);
});
