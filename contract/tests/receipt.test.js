import assert from "node:assert/strict";
import { test } from "node:test";
import { hasReceipt, receiptHtml, receiptPictureIds } from "../proof/receipt.js";
import { statementOf } from "../proof/statement.js";
import { findingsAt } from "../rules/results.js";
import { askedOf, TASK } from "../taskKinds/kinds.js";
import { KIND } from "../vocabulary.js";
import { minute, planWith, record, worked } from "./records.js";

const COUNT = { id: "count", kind: TASK.quantity, expectedNumber: 10, unit: "crates" };
const LABEL = { id: "label", kind: TASK.barcode, expectedCode: "PAL-1" };
const SIGNATURE = { id: "sign", kind: TASK.signature };

/** One delivery, whose records come a minute apart from 07:01 in Lisbon. */
const delivery = (tasks, fields) => {
	const plan = planWith(tasks);
	Object.assign(plan.stops[0], { kind: "unload", timeZone: "Europe/Lisbon", ...fields });
	const records = [];
	const add = (kind, payload) => {
		records.push(
			record(records.length + 1, kind, { transportId: "T1", stopId: "s1", ...payload }),
		);
		return records.at(-1);
	};
	const answer = (task, payload) =>
		add(KIND.result, { taskId: task.id, asked: askedOf(task), ...payload });
	const now = () => {
		const transport = worked(plan, records);
		return { transport, stop: transport.stops[0] };
	};
	const sign = payload => {
		const { transport, stop } = now();
		return answer(tasks.at(-1), {
			mediaIds: ["ink"],
			statement: statementOf(transport, stop),
			covers: findingsAt(stop).map(({ result }) => result.id),
			...payload,
		});
	};
	const html = (name = "Anna Roth", pictures = new Map()) =>
		receiptHtml({ ...now(), pictures, names: { driver: () => name, vehicle: id => id } });
	const pictureIds = () => receiptPictureIds(now().transport, now().stop);
	return { plan, add, answer, sign, now, html, pictureIds };
};

const textOf = html =>
	html
		.replace(/^[^]*<body>|<\/?bdi>|[\u2068\u2069]/g, "")
		.replace(/<[^>]*>/g, " ")
		.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
		.replace(/\s+/g, " ");

const readsInOrder = (html, ...parts) => {
	let rest = textOf(html);
	for (const part of parts) {
		assert.ok(rest.includes(part), `"${part}" is not in: ${rest}`);
		rest = rest.slice(rest.indexOf(part) + part.length);
	}
};

test("every text stays text, in any script", () => {
	const receiptWith = text => {
		const tasks = [LABEL, { ...COUNT, unit: text }, SIGNATURE].map(task => ({
			...task,
			label: text,
		}));
		const stop = delivery(tasks, {
			name: text,
			address: text,
			reference: text,
			cargo: text,
		});
		stop.plan.reference = text;
		stop.add(KIND.arrived, { vehicleId: text, unitIds: [text] });
		const left = stop.add(KIND.departed, {
			closedReason: text,
			comeBack: true,
			mediaIds: ["gate"],
		});
		const arrivalId = stop.add(KIND.arrived, { follows: left.id }).id;
		stop.answer(tasks[0], { arrivalId, value: text, note: text });
		stop.answer(tasks[1], { arrivalId, number: 8, note: text });
		stop.sign({ arrivalId, signerName: text, note: text });
		stop.add(KIND.damage, { arrivalId, value: text, mediaIds: ["dent"] });
		return stop.html(text, new Map(["gate", "ink", "dent"].map(id => [id, "data:,"])));
	};
	const shapeOf = html => html.replace(/ alt="[^"<>]*"/g, "").match(/<[^>]*>/g);
	const odd = `"><img src=x></title><b>&amp;' مخبز Молоко 北京`;
	assert.deepEqual(shapeOf(receiptWith(odd)), shapeOf(receiptWith("plain")));
	assert.equal(
		textOf(receiptWith(odd)),
		textOf(receiptWith("plain")).replaceAll("plain", odd),
	);
});

test("the statement stays as it was signed, and what came later is marked as later", () => {
	const stop = delivery([LABEL, COUNT, SIGNATURE]);
	stop.add(KIND.arrived);
	const scan = stop.answer(LABEL, { value: "PAL-1" });
	const count = stop.answer(COUNT, { number: 8 });
	const signature = stop.sign({ signerName: "D. Aydin", note: "Not counted" });
	assert.doesNotMatch(stop.html(), /Changed/);

	stop.answer(COUNT, { number: 10, replaces: count.id });
	stop.add(KIND.undone, { step: "result", targetId: scan.id, taskId: LABEL.id });
	stop.add(KIND.damage, { value: "Dented", mediaIds: ["dent"] });
	stop.plan.stops[0].cargo = "Other goods";
	assert.doesNotMatch(stop.html(), /Other goods/);
	readsInOrder(
		stop.html(),
		"Changed after signing",
		"Signed for",
		"Quantity: 8 crates · Expected 10 crates",
		"Label PAL-1: delivered",
		"This picture is not at hand",
		"D. Aydin",
		"Reservation Not counted",
		"Changed later, and not signed for",
		"PAL-1: PAL-1 Taken back Fri 17 May 2030, 07:06 (UTC+1)",
		"Quantity: 10 crates Changed Fri 17 May 2030, 07:05",
		"Damage report: Dented Added",
		`Record ${signature.id}`,
	);
	assert.deepEqual(stop.pictureIds(), ["ink", "dent"]);
});

test("each attempt shows with its own times, and a stop that was not served proves no delivery", () => {
	const stop = delivery([COUNT]);
	stop.add(KIND.arrived, { vehicleId: "HH-1", unitIds: ["TR7"] });
	const left = stop.add(KIND.departed, { closedReason: "Closed", mediaIds: ["gate"] });
	assert.equal(hasReceipt(stop.now().stop), false);
	stop.answer(COUNT, { blockedReason: "Closed", departureId: left.id });
	readsInOrder(
		stop.html(),
		"Attempted delivery",
		"Not served",
		"with no signature",
		"Not done: Closed",
	);

	const arrivalId = stop.add(KIND.arrived, {
		follows: left.id,
		vehicleId: "HH-2",
		enteredAt: minute(5),
	}).id;
	stop.answer(COUNT, { arrivalId, number: 10 });
	stop.add(KIND.departed, { arrivalId });
	readsInOrder(
		stop.html(),
		"Proof of delivery",
		"Done Attempt",
		...[
			"07:01",
			"07:02",
			"1 min",
			"Truck HH-1 Coupled TR7 Driver Anna Roth Not served: Closed",
		],
		...["07:04", "Entered by hand", "07:06", "2 min", "Truck HH-2"],
		"Quantity: 10 crates",
	);
	assert.deepEqual(stop.pictureIds(), ["gate"]);
});

test("a shortage stays on the receipt when its task is removed", () => {
	const stop = delivery([LABEL, COUNT]);
	stop.add(KIND.arrived);
	stop.answer(LABEL, { value: "PAL-1" });
	stop.answer(COUNT, { number: 8 });
	stop.plan.stops[0].tasks = [LABEL];
	readsInOrder(
		stop.html(),
		"Done, with problems",
		"Removed from the plan",
		"8 crates · Expected 10 crates",
	);
});

test("a signature and its statement stay when dispatch removes the task", () => {
	const stop = delivery([COUNT, SIGNATURE]);
	stop.add(KIND.arrived);
	stop.answer(COUNT, { number: 8 });
	stop.sign({ signerName: "D. Aydin" });
	stop.plan.stops[0].tasks.pop();
	readsInOrder(stop.html(), "Signed for", "8 crates", "D. Aydin");
	assert.deepEqual(stop.pictureIds(), ["ink"]);
});
