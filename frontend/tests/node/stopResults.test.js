import assert from "node:assert/strict";
import { test } from "node:test";
import { attemptsAt } from "../../../contract/apply/attempts.js";
import { LIMITS } from "../../../contract/limits.js";
import { statementOf } from "../../../contract/proof/statement.js";
import { leftOversOf } from "../../../contract/rules/goods.js";
import { proofKindOf } from "../../../contract/rules/outcome.js";
import { currentResult, findingsAt } from "../../../contract/rules/results.js";
import { largestAmount } from "../../../contract/taskKinds/amount.js";
import { KIND, NONE } from "../../../contract/vocabulary.js";
import { phoneChanged } from "../../store/slices/phoneSlice.js";
import {
	addExtraLabel,
	blockTasks,
	reportDamage,
	saveResult,
	takeBack,
} from "../../store/thunks/resultThunks.js";
import { coupleUnit } from "../../store/thunks/vehicleThunks.js";
import {
	arriveAtStop,
	departFromStop,
	tryAgain,
} from "../../store/thunks/visitThunks.js";
import { readForm } from "../../utils/forms/formFields.js";
import { numberAsTyped } from "../../utils/forms/readNumber.js";
import {
	amountForm,
	answerForm,
	NO_REASON,
	reasonForm,
	restOf,
} from "../../utils/forms/taskForms.js";
import { lastSignerAt } from "../../utils/rules/lastSigner.js";
import { judgeScan } from "../../utils/rules/scanRules.js";
import { canTryAgain, nextTask } from "../../utils/rules/transportRules.js";
import { reasonsFor } from "../../utils/words/reasons.js";
import {
	at,
	labels,
	roundOf,
	S1,
	S2,
	S3,
	S4,
	scan,
	SHUT,
	startRound,
} from "./support/round.js";
import { HOUR, MINUTE, startShift } from "./support/world.js";

const COUNT = { id: "count", kind: "quantity", expectedNumber: 10, unit: "crates" };
const SIGN = { id: "sign", kind: "signature" };
const save = (taskId, fields, more) => saveResult(S1, { taskId, fields, ...more });
const fate = (stopKey, taskId, reasonCode, more) =>
	saveResult(stopKey, {
		taskId,
		fields: { blockedReason: reasonCode, reasonCode },
		...more,
	});
const kindsOf = ({ problems }) => problems.map(({ kind }) => kind);
const onBoard = transport =>
	leftOversOf(transport, Date.parse(at("12:00"))).map(
		({ stopId, code, number, unit }) =>
			code ?? (number ? `${number} ${unit}` : `all for ${stopId}`),
	);
const fillIn = (task, typed) => {
	const values = { amount: "", ...NO_REASON, ...typed };
	return readForm(amountForm(task), values);
};
const counted = (task, typed) => save(task.id, fillIn(task, typed).value);

test("a correction after Departed moves no time, and saving the same again records nothing", async () => {
	const { tap, record } = await startRound({ tasks: [COUNT] });
	await tap(
		arriveAtStop(S1),
		save("count", { number: 9, note: "Short" }),
		departFromStop(S1),
	);
	await tap(
		save("count", { number: 9, note: "Short" }),
		save("count", { number: 10 }),
		save("count", { number: 10, note: "" }),
	);
	const [stop] = (await record()).stops;
	assert.deepEqual(
		[stop.status, stop.departedAt, stop.problems],
		["done", at("06:30"), []],
	);
	assert.deepEqual(
		stop.tasks[0].results.map(({ number, note, voided, afterDeparture }) => [
			number,
			note,
			voided,
			afterDeparture,
		]),
		[
			[9, "Short", "replaced", undefined],
			[10, undefined, undefined, true],
		],
	);
});

test("a result and a damage report can be taken back", async () => {
	const { tap, record, shown } = await startRound({ tasks: labels("A") });
	await tap(
		arriveAtStop(S1),
		scan(S1, "A", "WRONG"),
		reportDamage(S1, { fields: { value: "Dent" } }),
	);
	assert.deepEqual(kindsOf((await record()).stops[0]), ["mismatch", "damage"]);
	await tap(...findingsAt(shown().stops[0]).map(({ result }) => takeBack(S1, result)));
	const { status, hasProblems, stops } = await record();
	assert.deepEqual(
		[status, hasProblems, nextTask(stops[0]).id],
		["in_progress", false, "A"],
	);
});

test("a task that dispatch moves is open at its new stop, and its result is not taken for lost", async () => {
	const { tap, record, shown, phone, dispatcher, goOnline, pass } = await startRound(
		{ tasks: labels("A") },
		{},
	);
	await tap(arriveAtStop(S1), scan(S1, "A"));
	await record();
	goOnline();
	phone.requests.length = 0;
	dispatcher.putTransport(roundOf([{}, { tasks: labels("A") }]));
	await pass(10 * MINUTE);
	assert.deepEqual(
		[
			nextTask(shown().stops[1]).id,
			shown().offPlan.length,
			phone.requestsOf("sendRecords"),
		],
		["A", 1, []],
	);
});

test("one correction, or one block, settles what two phones have said", async () => {
	for (const [settle, problems] of [
		[() => save("count", { number: 10 }), []],
		[task => blockTasks(S1, [task], { reason: "No count" }), ["blocked"]],
	]) {
		const { phone, addPhone, dispatcher, pass, goOffline, goOnline } = await startShift({
			plan: roundOf([{ tasks: [COUNT] }]),
		});
		const spare = addPhone();
		await spare.launch();
		await spare.signIn();
		await pass();
		const stopAfter = async (...saves) => {
			goOffline();
			for (const [by, action] of saves) await by.dispatch(action);
			goOnline();
			await pass(20 * MINUTE);
			return dispatcher.getTransport("T1").stops[0];
		};
		const both = await stopAfter(
			[spare, save("count", { number: 8 })],
			[phone, save("count", { number: 10 })],
		);
		assert.deepEqual(kindsOf(both), ["amount", "conflict"]);
		assert.deepEqual(kindsOf(await stopAfter([phone, settle(both.tasks[0])])), problems);
	}
});

test("each pallet has its fate, and what was refused stays on board until it is delivered", async () => {
	const { tap, record, phone } = await startRound({
		kind: "unload",
		tasks: [...labels("A", "B", "C", "D"), COUNT],
	});
	const files = [await phone.keepFile()];
	await tap(
		arriveAtStop(S1),
		scan(S1, "A"),
		scan(S1, "B"),
		fate(S1, "B", "refused", { files }),
		fate(S1, "C", "damaged"),
		fate(S1, "D", "missing"),
	);
	await tap(
		save("count", { number: 7, reasonCode: "refused" }),
		addExtraLabel(S1, { value: "X" }),
		departFromStop(S1),
	);

	const transport = await record();
	const [stop] = transport.stops;
	assert.deepEqual(
		[transport.status, ...kindsOf(stop)],
		["done", "refused", "damage", "missing", "amount", "extra"],
	);
	assert.deepEqual(
		[currentResult(stop.tasks[0]).value, currentResult(stop.tasks[1]).mediaIds],
		["A", [files[0].id]],
	);
	assert.deepEqual(onBoard(transport), ["B"]);

	await tap(tryAgain(S1), arriveAtStop(S1), scan(S1, "B"), save("count", { number: 10 }));
	assert.deepEqual(onBoard(await record()), []);
});

test("a delivery that is given up stays on board, unless it was never loaded", async () => {
	const { tap, record } = await startRound(
		{ kind: "load", tasks: labels("A", "B") },
		{
			kind: "unload",
			tasks: labels("A", "B").map(task => ({ ...task, id: `${task.id}2` })),
		},
		{ kind: "unload", cargo: "2 drums" },
		{ kind: "load" },
		{ kind: "unload", cargo: "Backload" },
	);
	await tap(
		arriveAtStop(S1),
		scan(S1, "A"),
		fate(S1, "B", "missing"),
		departFromStop(S1),
	);
	await tap(
		...[S2, S3, S4, { ...S1, stopId: "s5" }].map(stopKey =>
			departFromStop(stopKey, SHUT),
		),
	);
	assert.deepEqual(onBoard(await record()), ["A", "all for s3"]);
});

test("None and a weight within its tolerance are clean, and None of what was expected is short", async () => {
	const weight = { id: "weight", kind: "weight", expectedNumber: 1200, tolerance: 25 };
	const { tap, record } = await startRound({
		tasks: [weight, { id: "empties", kind: "quantity" }, COUNT],
	});
	const { value } = fillIn(weight, { amount: "1225" });
	await tap(
		arriveAtStop(S1),
		save("weight", value),
		save("empties", { value: NONE }),
		save("count", { value: NONE }),
	);
	const [{ status, problems }] = (await record()).stops;
	assert.deepEqual(
		[status, problems.map(({ taskId, kind }) => [taskId, kind])],
		["done", [["count", "amount"]]],
	);
});

test("a signature keeps the statement that was shown, and a later value is not signed for", async () => {
	const { tap, record, shown } = await startRound({ tasks: [COUNT, SIGN] });
	await tap(arriveAtStop(S1), save("count", { number: 8 }));
	const statement = statementOf(shown(), shown().stops[0]);
	await tap(
		save("sign", { signerName: "Ida", statement }),
		save("count", { number: 10 }),
	);
	const [{ tasks, changedAfterSigning }] = (await record()).stops;
	assert.deepEqual(currentResult(tasks[1]).statement, statement);
	assert.match(statement[1], /^! Quantity: 8\scrates · Expected 10/);
	assert.deepEqual(changedAfterSigning, [currentResult(tasks[0]).id]);
});

test("the record says where, how and with which truck, and keeps a reason's code", async () => {
	const { tap, record, phone, clock } = await startRound({ tasks: labels("A", "B") });
	const position = { lat: 53.55, lon: 10.01, accuracyM: 12 };
	await tap(coupleUnit({ unitId: "TR1", unitType: "trailer" }));
	phone.dispatch(phoneChanged({ lastFix: { ...position, time: clock.now } }));
	for (const action of [
		arriveAtStop(S1),
		save("A", { value: "A", entry: "typed" }),
		reportDamage(S1, { fields: { value: "Dent" } }),
		departFromStop(S1, SHUT),
	])
		await phone.dispatch(action);

	const [stop] = (await record()).stops;
	const [{ arrival, departure }] = attemptsAt(stop);
	const [typed, blocked] = stop.tasks.map(currentResult);
	for (const { lat, lon, accuracyM } of [arrival, departure, typed, stop.damages[0]])
		assert.deepEqual({ lat, lon, accuracyM }, position);
	assert.deepEqual([arrival.vehicleId, arrival.unitIds], ["truck-1", ["TR1"]]);
	assert.deepEqual(
		[typed.entry, typed.asked],
		["typed", { kind: "barcode", expectedCode: "A" }],
	);
	assert.deepEqual([departure.reasonCode, blocked.reasonCode], ["closed", "closed"]);
});

test("form, phone and service have one limit on an amount, under any kind and unit", async () => {
	const tasks = ["weight", "quantity"].flatMap(kind =>
		[undefined, "kg", "KG", "t", "lbs", "LBR", "g", "crates"].map(unit => ({
			id: `${kind} ${unit}`,
			kind,
			unit,
		})),
	);
	const { phone, api, newId } = await startShift({ plan: roundOf([{ tasks }]) });
	const { token } = await api.login(api.credentialsFor("paid"));
	const verdictsOn = async (task, number) => {
		const { value } = fillIn(task, { amount: numberAsTyped(number) });
		const saved = await phone.dispatch(save(task.id, value ?? { number })).then(
			() => true,
			() => false,
		);
		const payload = { ...S1, taskId: task.id, number };
		const [{ status }] = await api.sendRecords(token, [
			{ id: newId(), kind: KIND.result, at: at("06:00"), payload },
		]);
		return [Boolean(value), saved, status === 201];
	};

	const task = id => tasks.find(one => one.id === id);
	assert.deepEqual(await verdictsOn(task("weight t"), 900), [false, false, false]);
	assert.deepEqual(await verdictsOn(task("quantity kg"), 70_000), [false, false, false]);
	assert.deepEqual(await verdictsOn(task("quantity crates"), 70_000), [true, true, true]);
	assert.deepEqual(await verdictsOn(task("weight LBR"), 66_000), [true, true, true]);
	for (const one of tasks) {
		const most = largestAmount(one);
		assert.deepEqual(await verdictsOn(one, most), [true, true, true], one.id);
		assert.deepEqual(await verdictsOn(one, most + 0.5), [false, false, false], one.id);
	}
});

test("a shortfall's fate is picked, and no words of the driver's change it", async () => {
	const asked = { reasonCode: "Pick what became of the goods." };
	assert.deepEqual(
		fillIn(COUNT, { amount: "6", note: "Customer refused" }).errors,
		asked,
	);
	assert.deepEqual(fillIn(COUNT, { isNone: true }).errors, asked);
	assert.equal(
		fillIn(COUNT, { amount: "6", reasonCode: "refused" }).value.note,
		"Refused",
	);
	const typed = { ...NO_REASON, note: "Customer refused" };
	assert.deepEqual(readForm(reasonForm(reasonsFor([COUNT], {})), typed).errors, asked);

	const { tap, record } = await startRound({ kind: "unload", tasks: [COUNT, SIGN] });
	await tap(
		arriveAtStop(S1),
		counted(COUNT, { amount: "6", reasonCode: "refused", note: "Wet" }),
		save("sign", { signerName: "Ida" }),
	);
	assert.deepEqual(onBoard(await record()), ["4 crates"]);
	await tap(counted(COUNT, { amount: "6", reasonCode: "missing", note: "Refused" }));
	assert.deepEqual(onBoard(await record()), []);
});

test("a note that is too long is refused while it shows, and stops no save once it is hidden", () => {
	const note = "x".repeat(LIMITS.textLength + 1);
	const reading = number =>
		readForm(answerForm({ kind: "reading", max: 8 }), { number, note });
	const short = fillIn(COUNT, { amount: "6", reasonCode: "missing", note });
	for (const { errors } of [short, reading("9")]) assert.match(errors.note, /too long/);
	assert.deepEqual(fillIn(COUNT, { amount: "10", note }).value, {
		number: 10,
		unit: "crates",
	});
	assert.deepEqual(reading("8").value, { number: 8, unit: undefined });
});

test("None, refused, is an attempted delivery that can be tried again", async () => {
	const { tap, record } = await startRound({ kind: "unload", tasks: [COUNT] });
	await tap(
		arriveAtStop(S1),
		counted(COUNT, { isNone: true, reasonCode: "refused" }),
		departFromStop(S1),
	);
	const transport = await record();
	const [stop] = transport.stops;
	assert.deepEqual(
		[onBoard(transport), proofKindOf(transport, stop), canTryAgain(stop)],
		[["10 crates"], "attempted_delivery", true],
	);
});

test("a further attempt asks for the rest and saves the running total, whatever slips come between", async () => {
	const { tap, record, shown } = await startRound({ kind: "unload", tasks: [COUNT] });
	const count = () => shown().stops[0].tasks[0];
	const block = () =>
		blockTasks(S1, [count()], { reason: "Goods missing", reasonCode: "missing" });
	await tap(
		arriveAtStop(S1),
		counted(COUNT, { amount: "7", reasonCode: "refused" }),
		departFromStop(S1),
		tryAgain(S1),
		arriveAtStop(S1),
	);
	await tap(block());
	await tap(takeBack(S1, currentResult(count())));
	assert.equal(restOf(count()).expectedNumber, 3);
	await tap(block());
	await tap(counted(count(), { amount: "2", reasonCode: "refused" }));
	assert.deepEqual(onBoard(shown()), ["1 crates"]);
	await tap(counted(count(), { amount: "3" }), departFromStop(S1));

	const transport = await record();
	const { results } = transport.stops[0].tasks[0];
	const numbers = results.filter(({ number }) => number);
	assert.deepEqual(
		numbers.map(({ number, replaces }) => [number, replaces]),
		[
			[7, undefined],
			[9, numbers[0].id],
			[10, numbers[1].id],
		],
	);
	assert.deepEqual(
		results.filter(({ voided }) => !voided),
		[numbers[2]],
	);
	assert.deepEqual(onBoard(transport), []);
});

test("only reasons that fit are offered", () => {
	const codes = (kinds, stop = {}, how) =>
		Object.keys(
			reasonsFor(
				kinds.map(kind => ({ kind })),
				stop,
				how,
			),
		);
	assert.deepEqual(codes(["signature"]), ["unattended", "would_not_sign", "other"]);
	assert.deepEqual(codes(["quantity"], { kind: "load" }), [
		"missing",
		"refused",
		"other",
	]);
	assert.deepEqual(codes(["photo", "signature"], {}, { isLeaving: true }), [
		"not_delivered",
		"refused",
		"other",
	]);
});

test("a label for another drop is said to belong there, and not to the depot that loaded it", async () => {
	const drop = code => ({
		kind: "unload",
		tasks: [{ ...labels(code)[0], id: `${code}2` }],
	});
	const { tap, shown } = await startRound(
		{ kind: "load", tasks: labels("A", "B", "C") },
		...["A", "B", "C"].map(drop),
	);
	const homeOf = (code, at) =>
		judgeScan(code, { stop: shown().stops[at], transports: [shown()] }).home.stop.id;
	await tap(arriveAtStop(S1), ...["A", "B", "C"].map(code => scan(S1, code)));
	await tap(departFromStop(S1), arriveAtStop(S2));
	assert.equal(homeOf("C", 1), "s4");
	await tap(scan(S2, "A2", "A"), departFromStop(S2), arriveAtStop(S3));
	assert.equal(homeOf("A", 2), "s2");
});

test("a scanned code's case tells two serial numbers apart, and a typed one's does not", () => {
	const tasks = labels("(01)04012345000016(21)abc").map(task => ({
		...task,
		results: [],
	}));
	const verdict = read =>
		judgeScan("010401234500001621ABC", {
			stop: { tasks, extras: [] },
			transports: [],
			...read,
		}).kind;
	assert.equal(verdict({ entry: "scanned", symbology: "datamatrix" }), "mismatch");
	assert.equal(verdict({ entry: "typed" }), "match");
});

test("the last signer is offered in the same place on the same shift, and nowhere else", async () => {
	const yard = { lat: 53.55, lon: 10 };
	const { tap, shown, clock } = await startRound(
		{ ...yard, tasks: [SIGN] },
		{ ...yard, lat: 53.5503 },
		{ ...yard, lat: 53.56 },
	);
	await tap(arriveAtStop(S1), save("sign", { signerName: "Ida" }), departFromStop(S1));
	const offered = (index, ms = 0) =>
		lastSignerAt(shown().stops[index], [shown()], clock.now + ms);
	assert.deepEqual(
		[offered(1), offered(2), offered(1, 24 * HOUR)],
		["Ida", undefined, undefined],
	);
});
