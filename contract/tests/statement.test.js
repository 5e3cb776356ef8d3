import assert from "node:assert/strict";
import { test } from "node:test";
import {
	factsToSign,
	readStatement,
	statementOf,
	timesToSign,
} from "../proof/statement.js";
import { drop, load, pallets, signature } from "./goodsDay.js";
import { proofDay } from "./proofDay.js";
import { idOf, minute, planWith, worked } from "./records.js";
import { answer, arrive, COUNT, DAMAGE, extra, LABEL, report, SIGN } from "./stopWork.js";

const label = number => ({ ...LABEL, id: `l${number}`, expectedCode: `PAL-00${number}` });
const scan = (n, task) => answer(n, task, { value: task.expectedCode });

const statementAt = (tasks, records, { stop, otherKinds = ["unload"] } = {}) => {
	const plan = {
		...planWith(tasks, ...otherKinds.map(() => [])),
		cargo: "30 pallets groupage",
	};
	Object.assign(
		plan.stops[0],
		{ kind: "unload", name: "Nordmarkt", timeZone: "Europe/Berlin" },
		stop,
	);
	otherKinds.forEach((kind, index) => (plan.stops[index + 1].kind = kind));
	const transport = worked(plan, [arrive(1), ...records]);
	return statementOf(transport, transport.stops[0]).map(line =>
		line.replaceAll("\u00a0", " "),
	);
};

test("the statement names the place, the goods, each fate and the arrival, with problems first", () => {
	const labels = [1, 2, 3, 4].map(label);
	const lines = statementAt(
		[...labels, COUNT, DAMAGE, SIGN],
		[
			scan(2, labels[0]),
			scan(3, labels[1]),
			answer(4, labels[1], {
				blockedReason: "Refused",
				reasonCode: "refused",
				note: "Wet",
				replaces: idOf(3),
			}),
			answer(5, labels[2], { value: "PAL-777", mismatch: true }),
			extra(6, { value: "PAL-900" }),
			answer(7, COUNT, { number: 1, note: "Short" }),
			answer(8, DAMAGE, { value: "none" }),
			report(9, { value: "Torn\nwrap", mediaIds: ["m1"] }),
		],
		{ stop: { reference: "DN-17", cargo: "4 pallets of paper" } },
	);
	assert.deepEqual(lines, [
		"Delivery to Nordmarkt, Dock Road 1",
		"! Label PAL-002: refused (Wet)",
		"! Label PAL-003: PAL-777 came in its place",
		"! Label PAL-004: not scanned",
		"! Label PAL-900: handed over, and not on the list",
		"! Quantity: 1 pallet · Expected 10 pallets · Short",
		"! Damage: Torn wrap (1 photo)",
		"Reference: DN-17",
		"Goods: 4 pallets of paper",
		"Label PAL-001: delivered",
		"No damage",
		"Arrived Fri 17 May 2030, 08:01 (UTC+2)",
	]);
});

test("the transport's cargo is named only where all of it is this stop's", () => {
	const goods = options =>
		statementAt([], [], options).find(line => line.startsWith("Goods"));
	assert.equal(goods({ otherKinds: ["load", "load"] }), "Goods: 30 pallets groupage");
	assert.equal(goods({ otherKinds: ["load", "unload"] }), undefined);
	assert.equal(
		goods({ stop: { kind: undefined }, otherKinds: [undefined, undefined] }),
		undefined,
	);
});

test("many clean labels fold into a count that holds each code", () => {
	const labels = [1, 2, 3, 4].map(label);
	const facts = readStatement(
		statementAt(
			labels,
			labels.map((task, n) => scan(n + 2, task)),
		),
	);
	assert.deepEqual(facts[1], {
		text: "4 labels delivered",
		isProblem: false,
		isFolded: true,
		items: labels.map(task => task.expectedCode),
	});
});

test("a task's label that starts like a mark stays text", () => {
	const tasks = ["! Fragile", "- Crates"].map(text => ({
		...COUNT,
		id: text,
		label: text,
	}));
	const transport = worked(planWith(tasks), [
		arrive(1),
		...tasks.map((task, n) => answer(n + 2, task, { number: 10 })),
	]);
	const facts = readStatement(statementOf(transport, transport.stops[0]));
	assert.deepEqual(
		facts.map(({ isProblem, items }) => [isProblem, items]),
		Array(4).fill([false, []]),
	);
});

test("a pallet that came in another's place is named, also when it is damaged or refused", () => {
	const [first, second] = [label(1), label(2)];
	const fate = (value, blockedReason) => ({
		value,
		blockedReason,
		reasonCode: blockedReason.toLowerCase(),
	});
	const lines = statementAt(
		[first, second],
		[
			answer(2, first, fate("PAL-998", "Damaged")),
			answer(3, second, fate("PAL-999", "Refused")),
		],
	);
	assert.deepEqual(
		lines.filter(line => line.includes("PAL-")),
		[
			"! Label PAL-001: PAL-998 came in its place, with damage",
			"! Label PAL-002: PAL-999 came in its place, and was refused",
		],
	);
});

const factsOf = (...args) => statementAt(...args).slice(1, -1);

test("readings, choices and texts have their line, under the signer's name for them", () => {
	const tasks = [
		{
			id: "cold",
			kind: "reading",
			label: "T-CORE",
			signerLabel: "Temperature",
			unit: "°C",
			max: -18,
		},
		{ id: "warm", kind: "reading", unit: "°C", min: 2, max: 8 },
		{ id: "empties", kind: "reading", label: "Empties taken" },
		{ id: "seal", kind: "choice", label: "Seal whole" },
		{ id: "number", kind: "text", label: "Seal", expectedCode: "S-1" },
		{ id: "own", kind: "choice", label: "Tail lift stowed", internal: true },
		{ id: "later", kind: "text", label: "Gate code", internal: true },
	];
	const results = [
		{ number: -19.5 },
		{ number: 9 },
		{ number: 0 },
		{ value: "yes" },
		{ value: "S-2" },
		{ value: "no" },
	];
	assert.deepEqual(
		factsOf(
			tasks,
			results.map((fields, n) => answer(n + 2, tasks[n], fields)),
		),
		[
			"! Reading: Out of range · 9 °C · Expected 2 °C to 8 °C",
			"! Seal: Not as expected · S-2 · Expected S-1",
			"Temperature: -19.5 °C",
			"Empties taken: 0",
			"Seal whole: Yes",
		],
	);
});

test("a shortfall says how much had which fate, whatever the note says", () => {
	const told = (reasonCode, language) =>
		factsOf([COUNT], [answer(2, COUNT, { number: 6, reasonCode, note: "Wet" })], {
			stop: { language },
		})[0];
	assert.equal(
		told("refused"),
		"! Quantity: 6 pallets · Expected 10 pallets · Refused: 4 pallets · Wet",
	);
	assert.equal(
		told("damaged"),
		"! Quantity: 10 pallets · Expected 10 pallets · Of these, damaged: 4 pallets · Wet",
	);
	assert.equal(
		told("missing", "de"),
		"! Menge: 6 Paletten · Soll: 10 Paletten · Fehlmenge: 4 Paletten · Wet",
	);
});

test("a label that was missing at its load is not loaded at its drop", () => {
	const day = proofDay(load("yard", [{ ...LABEL, id: "on" }]), drop("shop", [LABEL]));
	day.arrive("yard");
	day.fate("on", "missing");
	day.depart();
	day.arrive("shop");
	assert.equal(day.statement("shop")[1], "! Label PAL-001: Not loaded");
});

test("a further attempt's signer is not told again what was never loaded", () => {
	const [first, second] = [label(1), label(2)];
	const day = proofDay(
		load("yard", [
			{ ...first, id: "a" },
			{ ...second, id: "b" },
		]),
		drop("shop", [first, second, signature("sign")]),
	);
	day.arrive("yard");
	day.fate("a", "missing");
	day.scan("b");
	day.depart();
	day.arrive("shop");
	day.fate(first.id, "not_loaded");
	day.fate(second.id, "refused");
	day.signAt("shop");
	day.depart();
	day.arrive("shop");
	day.fate(first.id, "not_loaded");
	day.scan(second.id);
	assert.deepEqual(day.statement("shop").slice(1, -1), ["Label PAL-002: delivered"]);
});

test("at a load it is the carrier who refuses, and German says so", () => {
	const day = proofDay(load("yard", [LABEL, pallets("count", 2)], { language: "de" }));
	day.arrive("yard");
	day.fate(LABEL.id, "refused");
	day.count("count", 1, { reasonCode: "refused" });
	assert.deepEqual(day.statement("yard").slice(1, -1), [
		"! Packstück PAL-001: Übernahme verweigert",
		"! Menge: 1 Palette · Soll: 2 Paletten · Übernahme verweigert: 1 Palette",
	]);
});

test("many labels with one fate are counted, and each keeps its own note", () => {
	const labels = [1, 2, 3, 4].map(label);
	const refusals = notes =>
		labels.map((task, n) =>
			answer(n + 2, task, {
				blockedReason: "Refused",
				reasonCode: "refused",
				note: notes[n],
			}),
		);
	assert.deepEqual(factsOf(labels, refusals(["Wet", "Torn"])), [
		"! 4 labels refused",
		"- PAL-001 (Wet)",
		"- PAL-002 (Torn)",
		"- PAL-003",
		"- PAL-004",
	]);
	assert.deepEqual(factsOf(labels, refusals(Array(4).fill("Wet"))).slice(0, 2), [
		"! 4 labels refused (Wet)",
		"- PAL-001",
	]);
});

test("the wait is signed for, and neither the clock nor the language changes the facts", () => {
	const day = proofDay(drop("shop", [pallets("count", 2), signature("sign")]));
	day.arrive("shop");
	const facts = () => factsToSign(day.transport(), day.stop("shop"));
	const before = facts();
	const statuses = [{ id: "w", activity: "waiting", start: minute(1), end: minute(31) }];
	const times = timesToSign(day.stop("shop"), statuses, Date.parse(minute(71)));
	assert.equal(
		day.statement("shop", { times }).at(-1),
		"On site so far: 1 h 10, of which 30 min waiting",
	);
	day.change("shop", { language: "fr" });
	day.add("stop.arrived", { enteredAt: minute(2) });
	assert.deepEqual(facts(), before);
	day.count("count", 2);
	assert.notDeepEqual(facts(), before);
});

test("each piece of text that runs from right to left is isolated, and none can override", () => {
	const count = { ...COUNT, label: "משטחים" };
	const lines = statementAt([count], [answer(2, count, { number: 10 })], {
		stop: {
			name: "مخازن النيل",
			address: "3-5 Dock Street",
			reference: "\u202eDN-17",
			cargo: "a\u2069 א",
		},
	});
	assert.deepEqual(lines.slice(0, -1), [
		"Delivery to \u2068مخازن النيل\u2069, 3-5 Dock Street",
		"Reference: DN-17",
		"Goods: \u2068a א\u2069",
		"\u2068משטחים\u2069: 10 pallets",
	]);
});

test("numbers and units of other systems read as people write them", () => {
	const weight = {
		id: "w",
		kind: "weight",
		expectedNumber: 3.3000000000000003,
		unit: "LBR",
	};
	assert.deepEqual(
		factsOf([weight], [answer(2, weight, { number: 66000, unit: "LBR" })]),
		["! Weight: 66 000 lb · Expected 3.3 lb"],
	);
});
