import assert from "node:assert/strict";
import { test } from "node:test";
import { hasReceipt, receiptHtml, receiptPictureIds } from "../proof/receipt.js";
import { statementOf } from "../proof/statement.js";
import { findingsAt } from "../rules/results.js";
import { askedOf, TASK } from "../taskKinds/kinds.js";
import { KIND } from "../vocabulary.js";
import { drop, label, load, pallets, signature } from "./goodsDay.js";
import { proofDay, readsInOrder, textOf } from "./proofDay.js";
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
		Object.assign(stop.plan, { reference: text, carrier: text, customer: text });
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
	const signed = stop.sign({ signerName: "D. Aydin", note: "Not counted" });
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
		"Reservation: Not counted",
		"This picture is not at hand",
		"D. Aydin",
		"Changed later, and not signed for",
		"Label PAL-1: scanned Taken back Fri 17 May 2030, 07:06 (UTC+1)",
		"Quantity: 10 crates Changed Fri 17 May 2030, 07:05",
		"Damage report: Dented Added",
		`Record ${signed.id}`,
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
		"with no signature",
		"Not handed over: 10 crates",
		"Not served: Closed",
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
		"Quantity: 10 crates",
		...["Attempt 1 Not served: Closed", "07:01", "07:02", "On site 1 min"],
		"Truck HH-1 Coupled TR7 Driver Anna Roth",
		...["Attempt 2", "07:04 (UTC+1), entered by hand", "07:06", "2 min", "Truck HH-2"],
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
		"Proof of part delivery",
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

const shop = (tasks, fields) =>
	drop("shop", [...tasks, signature("sign")], {
		name: "Shop A",
		reference: "DN-1",
		...fields,
	});
const timesIn = (html, text) => textOf(html).split(text).length - 1;

/** One pallet of three is refused, with its label. */
const refusedOne = (...others) => {
	const day = proofDay(
		shop([label("P-1"), label("P-2"), pallets("count", 3)]),
		...others,
	);
	day.arrive("shop");
	day.scan("P-1");
	day.fate("P-2", "refused");
	const counted = day.count("count", 2, { reasonCode: "refused" });
	day.signAt("shop");
	day.depart();
	return { day, counted };
};

test("a clean receipt says who, for whom, when and where, and nothing twice", () => {
	const day = proofDay(
		shop([label("P-1"), { id: "cmr", kind: "photo", label: "CMR" }], {
			customer: "Dairy AG",
			cargo: "Milk",
			windowFrom: minute(0),
			windowTo: minute(120),
		}),
	);
	Object.assign(day.plan, { carrier: ["Roth Haulage", "Quay 12"], customer: "Another" });
	day.arrive("shop");
	day.scan("P-1");
	day.answer("cmr", { mediaIds: ["page1", "page2"] });
	day.signAt("shop", { lat: 53.501, lon: 9.9, accuracyM: 800 });
	day.depart();
	const statuses = [{ id: "w", activity: "waiting", start: minute(1), end: minute(3) }];
	const html = day.receipt("shop", { statuses });
	readsInOrder(
		html,
		"Proof of delivery Carrier Roth Haulage Quay 12 Customer Dairy AG",
		"Signed at 53.50100, 9.90000 ± 800 m, 110 m from the address",
		"Booked window Fri 17 May 2030, 08:00 – 10:00 (UTC+2)",
		"On site 4 min Waiting 2 min",
	);
	for (const text of ["Shop A", "DN-1", "Milk", "P-1", "08:01", "D. Aydin", "T1"])
		assert.equal(timesIn(html, text), 1, text);
	const { transport, stop } = day.at("shop");
	assert.deepEqual(receiptPictureIds(transport, stop), ["ink", "page1", "page2"]);
});

test("the frame is in the signer's language, or in the office's round the statement as signed", () => {
	const day = proofDay(shop([pallets("count", 3)], { language: "de-AT" }));
	day.arrive("shop");
	day.count("count", 3);
	day.signAt("shop");
	readsInOrder(day.receipt("shop"), "Ablieferbeleg", "Lieferung an Shop A", "Fahrer");
	readsInOrder(
		day.receipt("shop", { language: "en" }),
		"Proof of delivery",
		"Lieferung an Shop A",
		"Driver",
	);
});

test("an internal task, and its photo, are not on the receipt", () => {
	const day = proofDay(
		shop([{ id: "own", kind: "photo", label: "Our bay", internal: true }]),
	);
	day.arrive("shop");
	day.signAt("shop");
	day.answer("own", { mediaIds: ["bay"] });
	const { transport, stop } = day.at("shop");
	assert.deepEqual(receiptPictureIds(transport, stop), ["ink"]);
	assert.doesNotMatch(textOf(day.receipt("shop")), /Our bay|Changed/);
});

test("goods that were scanned and then refused do not read as delivered", () => {
	const day = proofDay(shop([label("P-1"), label("P-2"), { id: "pic", kind: "photo" }]));
	day.arrive("shop");
	day.scan("P-1", "P-2");
	day.close("refused", { closedReason: "Refused" });
	const html = day.receipt("shop");
	readsInOrder(
		html,
		"Attempted delivery",
		"P-1: refused",
		"P-2: refused",
		"Not served: Refused",
	);
	assert.doesNotMatch(textOf(html), /delivered|Not done/);
});

test("leaving with every task open, as refused, is an attempted delivery that says why", () => {
	const day = proofDay(shop([pallets("count", 3)]));
	day.arrive("shop");
	day.depart("refused");
	readsInOrder(
		day.receipt("shop"),
		"Attempted delivery",
		"Refused: 3 pallets",
		"Not served: Refused",
	);
});

test("a further attempt is signed for the rest alone, and the receipt has both signatures", () => {
	const { day, counted } = refusedOne();
	readsInOrder(day.receipt("shop"), "Proof of part delivery");
	day.arrive("shop");
	day.scan("P-2");
	day.count("count", 3, { replaces: counted });
	assert.deepEqual(day.statement("shop").slice(2, -1), [
		"Label P-2: delivered",
		"Quantity: 1 pallet",
	]);
	day.signAt("shop", { signerName: "E. Kaya" });
	readsInOrder(
		day.receipt("shop"),
		"Proof of delivery",
		"Refused: 1 pallet",
		"D. Aydin",
		"Quantity: 1 pallet",
		"E. Kaya",
	);
	readsInOrder(day.receipt("shop"), "Attempt 1 · Signed for", "Attempt 2 · Signed for");
	assert.equal(timesIn(day.receipt("shop"), "08:01"), 1);
});

test("a further attempt that fails changes nothing that was signed for", () => {
	const { day, counted } = refusedOne();
	day.arrive("shop");
	day.count("count", 3, { replaces: counted });
	day.close("closed", { closedReason: "Closed" });
	const html = day.receipt("shop");
	readsInOrder(
		html,
		"Proof of part delivery",
		"Quantity: 2 pallets",
		"Attempt 2 · As recorded, with no signature Quantity: None · Expected 1 pallet · Not handed over: 1 pallet",
		"Attempt 2 Not served: Closed",
	);
	assert.doesNotMatch(textOf(html), /Changed|Not done/);
});

test("a count that is corrected after signing says how much had which fate", () => {
	const { day, counted } = refusedOne();
	day.count("count", 1, { reasonCode: "refused", replaces: counted });
	readsInOrder(
		day.receipt("shop"),
		"Changed later",
		"1 pallet · Expected 3 pallets · Refused: 2 pallets",
	);
});

test("a wait that is corrected after signing is marked, and one that ends after it is not", () => {
	const day = proofDay(shop([pallets("count", 2)]));
	const waiting = { id: "w", activity: "waiting", start: minute(1) };
	const withWork = (start, enteredAt) =>
		day.receipt("shop", {
			statuses: [
				{ ...waiting, end: start },
				{ id: "u", activity: "unloading", start, enteredAt },
			],
		});
	day.arrive("shop");
	day.count("count", 2);
	day.signAt("shop", { now: minute(3), statuses: [waiting] });
	assert.doesNotMatch(textOf(withWork(minute(5))), /Changed/);
	readsInOrder(
		withWork(minute(2), minute(9)),
		"Changed after signing",
		"of which 2 min waiting",
		"The waiting time was entered by hand Changed Fri 17 May 2030, 08:09",
	);
});

test("both receipts say that a label was refused at one stop and returned at the other", () => {
	const { day } = refusedOne(drop("depot", [label("back", "P-2")], { name: "Depot" }));
	day.arrive("depot");
	day.scan("back");
	assert.deepEqual(day.statement("depot").slice(0, -1), [
		"Return to Depot, depot Road 1",
		"Label P-2: returned",
	]);
	day.depart();
	const told = "Refused at Shop A, and returned at Depot: P-2";
	readsInOrder(day.receipt("shop"), "Proof of part delivery", told);
	readsInOrder(day.receipt("depot"), "Proof of return", told);
});

test("goods that were left somewhere are on the refusing stop's receipt, with their photo", () => {
	const { day } = refusedOne();
	day.add(KIND.goodsLeft, {
		where: "Bay 4",
		goods: [{ code: "P-2" }],
		mediaIds: ["bay"],
	});
	readsInOrder(
		day.receipt("shop"),
		"P-2: refused",
		"Left at Bay 4: P-2",
		"Where the goods were left",
	);
});

test("a receipt stays with the place that was visited, and marks where the plan has gone", () => {
	const day = proofDay(shop([pallets("count", 5)]));
	day.arrive("shop");
	day.change("shop", { name: "Shop B", reference: "DN-2", lat: 54.2 });
	day.count("count", 5);
	day.signAt("shop");
	const html = day.receipt("shop");
	assert.match(html, /<title>Proof of delivery DN-1</);
	readsInOrder(
		html,
		"Delivery to Shop A",
		"DN-1",
		"moved this stop since, to: Shop B, DN-2",
	);
});

test("an unattended drop is a delivery with its photo, and one who would not sign is named", () => {
	const unsigned = fields => {
		const day = proofDay(shop([pallets("count", 2)]));
		day.arrive("shop");
		day.count("count", 2);
		day.answer("sign", { blockedReason: "Why", ...fields });
		return day.receipt("shop", {
			language: "de",
			pictures: new Map([["porch", "data:porch"]]),
		});
	};
	const unattended = unsigned({ reasonCode: "unattended", mediaIds: ["porch"] });
	readsInOrder(
		unattended,
		"Ablieferbeleg Wie erfasst",
		"Menge: 2 Paletten",
		"In Abwesenheit abgestellt",
	);
	assert.match(unattended, /src="data:porch"/);
	const declined = unsigned({ reasonCode: "would_not_sign", signerName: "K. Berg" });
	readsInOrder(declined, "Menge: 2 Paletten", "Wollte nicht unterschreiben: K. Berg");
	assert.doesNotMatch(declined, /verweigert|zurückgewiesen/);
});

test("a corrected name and a time by hand are marked as after signing", () => {
	const day = proofDay(load("yard", [signature("sign")]));
	day.arrive("yard");
	const replaces = day.signAt("yard", { signerName: "D. Aidin" });
	day.signAt("yard", { replaces, signedAt: minute(2) });
	day.add(KIND.arrived, { enteredAt: minute(4) });
	readsInOrder(
		day.receipt("yard"),
		"Proof of collection Changed after signing",
		"D. Aydin Fri 17 May 2030, 08:02",
		"time of arrival was entered by hand",
		"It read: D. Aidin Changed Fri 17 May 2030, 08:03",
	);
});

test("a time from a wrong clock is put right, and says so", () => {
	const stop = delivery([COUNT, SIGNATURE]);
	const fast = { clockErrorMs: 60 * 60_000 };
	stop.add(KIND.arrived, fast);
	stop.answer(COUNT, { number: 10, ...fast });
	stop.sign(fast);
	stop.add(KIND.departed, fast);
	assert.doesNotMatch(textOf(stop.html()), /07:0/);
	assert.equal(timesIn(stop.html(), "the phone's clock was 1 h 00 fast"), 3);
});
