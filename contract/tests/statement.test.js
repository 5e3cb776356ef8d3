import assert from "node:assert/strict";
import { test } from "node:test";
import { readStatement, statementOf } from "../proof/statement.js";
import { idOf, planWith, worked } from "./records.js";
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
