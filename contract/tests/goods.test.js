import assert from "node:assert/strict";
import { test } from "node:test";
import { goodsOf, leftOversOf, onBoardOf } from "../rules/goods.js";
import { linesAt } from "../rules/lines.js";
import { outcomeOf, proofKindOf } from "../rules/outcome.js";
import { isOpen } from "../rules/results.js";
import { outcomeSchema } from "../schemas/outcome.js";
import { KIND } from "../vocabulary.js";
import { dayWith, drop, label, load, pallets, signature } from "./goodsDay.js";
import { minute, planWith, worked } from "./records.js";
import { answer, arrive, COUNT, depart } from "./stopWork.js";

const NOW = Date.parse(minute(100));
const A_WEEK_ON = Date.parse(minute(7 * 24 * 60));
const ELSEWHERE = {
	name: "Warehouse",
	address: "Far Lane 9",
	lat: 54.2,
	reference: "DN-2",
};

const named = goods =>
	goods.map(({ stopId, code, number, unit }) =>
		[stopId, code ?? (number ? `${number} ${unit}` : "all")].join(": "),
	);
const aboard = day => named(onBoardOf(day.transport(), NOW));
const leftOver = (day, now = NOW) => named(leftOversOf(day.transport(), now));
const proofAt = (day, id) => proofKindOf(day.transport(), day.stop(id));
const outcomeAt = (day, id) => outcomeOf(day.transport(), day.stop(id));
const openAt = (day, id) =>
	day
		.stop(id)
		.tasks.filter(isOpen)
		.map(task => task.id);
const problemsAt = (day, id) => day.stop(id).problems.map(({ kind }) => kind);

const countedDrop = number => {
	const day = dayWith(drop("shop", [pallets("count", number), signature("sign")]));
	day.arrive("shop");
	return day;
};

const labelledDrop = () => {
	const day = dayWith(drop("shop", [label("P1"), label("P2"), signature("sign")]));
	day.arrive("shop");
	day.scan("P1", "P2");
	return day;
};

const oneOfThreeRefused = () => {
	const day = dayWith(
		drop("shop", [
			label("P1"),
			label("P2"),
			label("P3"),
			pallets("count", 3),
			signature("sign"),
		]),
	);
	day.arrive("shop");
	day.scan("P1", "P2");
	day.fate("P3", "refused");
	const countId = day.count("count", 2, { reasonCode: "refused" });
	day.sign("sign");
	day.depart();
	return { day, countId };
};

test("the picked fate says where a shortfall is, whatever the note says", () => {
	for (const [reasonCode, note, left, line] of [
		["refused", "Wet", ["shop: 4 pallets"], { handedOver: 6, refused: 4, missing: 0 }],
		["missing", "Refused", [], { handedOver: 6, refused: 0, missing: 4 }],
		[undefined, "Refused", [], { handedOver: 6, refused: 0, missing: 0, other: 4 }],
		["damaged", "Wet", [], { handedOver: 10, refused: 0, missing: 0, damaged: 4 }],
	]) {
		const day = countedDrop(10);
		day.count("count", 6, { reasonCode, note });
		day.sign("sign");
		assert.deepEqual(leftOver(day), left);
		assert.deepEqual(outcomeAt(day, "shop").goods, [
			{ taskId: "count", unit: "pallets", planned: 10, ...line },
		]);
	}
});

test("a receiver who signs for none of the goods has had an attempted delivery", () => {
	const day = countedDrop(3);
	day.count("count", 0, { reasonCode: "refused" });
	day.sign("sign");
	day.depart();
	assert.deepEqual(leftOver(day), ["shop: 3 pallets"]);
	assert.equal(proofAt(day, "shop"), "attempted_delivery");
	assert.equal(outcomeAt(day, "shop").state, "not_served");
});

test("scanned pallets stay on the truck until they are signed for", () => {
	const day = labelledDrop();
	assert.deepEqual(aboard(day), ["shop: P1", "shop: P2"]);
	const asSigned = linesAt(day.stop("shop"), { asSigned: true });
	assert.deepEqual(
		asSigned.map(line => line.handedOver),
		[1, 1],
	);
	day.sign("sign");
	assert.deepEqual(aboard(day), []);
	assert.equal(proofAt(day, "shop"), "delivery");
});

test("a stop that fails after the scans hands over only what the receiver kept", () => {
	for (const fail of [day => day.close("refused"), day => day.depart("refused")]) {
		const day = labelledDrop();
		fail(day);
		assert.deepEqual(leftOver(day), ["shop: P1", "shop: P2"]);
		assert.equal(proofAt(day, "shop"), "attempted_delivery");
		day.arrive("shop");
		assert.deepEqual(openAt(day, "shop"), ["P1", "P2", "sign"]);
	}
	const day = labelledDrop();
	day.close("refused", { keptTaskIds: ["P1"] });
	assert.deepEqual(leftOver(day), ["shop: P2"]);
	assert.equal(proofAt(day, "shop"), "part_delivery");
	day.arrive("shop");
	assert.deepEqual(openAt(day, "shop"), ["P2", "sign"]);
});

test("goods that were left unattended, or not signed for, are delivered", () => {
	for (const reasonCode of ["unattended", "would_not_sign"]) {
		const day = labelledDrop();
		day.fate("sign", reasonCode);
		day.depart();
		assert.deepEqual(aboard(day), []);
		assert.equal(outcomeAt(day, "shop").state, "served");
	}
});

test("a refused label and the short count beside it are one pallet, which a second attempt delivers", () => {
	const { day, countId } = oneOfThreeRefused();
	assert.deepEqual(leftOver(day), ["shop: P3"]);

	day.arrive("shop");
	assert.deepEqual(openAt(day, "shop"), ["P3", "count"]);
	assert.equal(day.stop("shop").tasks[3].handedOverBefore, 2);
	day.scan("P3");
	day.count("count", 3, { replaces: countId });
	assert.deepEqual(aboard(day), ["shop: P3"]);
	const asSigned = linesAt(day.stop("shop"), { asSigned: true });
	assert.deepEqual(
		asSigned.map(line => line.handedOver - line.before),
		[0, 0, 1, 1],
	);

	day.sign("sign");
	assert.deepEqual(aboard(day), []);
	assert.deepEqual(problemsAt(day, "shop"), []);
});

test("a second attempt that fails takes nothing back from the first", () => {
	const day = countedDrop(10);
	const replaces = day.count("count", 6, { reasonCode: "refused" });
	day.sign("sign");
	day.depart();
	day.arrive("shop");
	day.count("count", 10, { replaces });
	day.close("refused");
	assert.deepEqual(leftOver(day), ["shop: 4 pallets"]);
	assert.equal(outcomeAt(day, "shop").goods[0].handedOver, 6);
	assert.deepEqual(day.stop("shop").changedAfterSigning, []);
});

test("a refused pallet is returned by a later stop that takes its label", () => {
	const { day } = oneOfThreeRefused();
	day.plan.stops.push(drop("depot", [label("back", "P3"), signature("clerk")]));
	assert.deepEqual(aboard(day), ["shop: P3"]);
	day.arrive("depot");
	day.scan("back");
	assert.deepEqual(aboard(day), ["shop: P3"]);
	day.sign("clerk");
	assert.deepEqual(aboard(day), []);
	assert.equal(proofAt(day, "depot"), "return");
	assert.deepEqual(goodsOf(day.transport()).moves, [
		{ code: "P3", fromStopId: "shop", toStopId: "depot" },
	]);
});

test("goods that are left somewhere are off the truck, unless that is taken back", () => {
	const { day } = oneOfThreeRefused();
	const targetId = day.add(KIND.goodsLeft, { goods: [{ code: "P3" }], where: "Yard" });
	assert.deepEqual(aboard(day), []);
	assert.deepEqual(outcomeAt(day, "shop").leftAt, ["Yard"]);
	day.add(KIND.undone, { step: "result", targetId });
	assert.deepEqual(leftOver(day, A_WEEK_ON), ["shop: P3"]);
});

test("a part of an amount can be left somewhere", () => {
	const day = countedDrop(10);
	day.close("closed");
	day.add(KIND.goodsLeft, { goods: [{ number: 3, unit: "pallets" }], where: "Yard" });
	assert.deepEqual(leftOver(day), ["shop: 7 pallets"]);
});

test("a further attempt does not put what was left somewhere back on the truck", () => {
	const day = labelledDrop();
	day.close("refused");
	day.add(KIND.goodsLeft, { goods: [{ code: "P2" }], where: "Yard" });
	day.arrive("shop");
	assert.deepEqual(aboard(day), ["shop: P1"]);
	day.close("closed");
	assert.deepEqual(leftOver(day), ["shop: P1"]);

	day.arrive("shop");
	day.scan("P2");
	assert.deepEqual(aboard(day), ["shop: P1", "shop: P2"]);
	day.close("refused");
	day.arrive("shop");
	assert.deepEqual(aboard(day), ["shop: P1", "shop: P2"]);
});

test("of an amount that was partly left, a further attempt has the rest, or what it counts", () => {
	for (const [number, reasonCode] of [
		[7, "missing"],
		[10, undefined],
	]) {
		const day = countedDrop(10);
		day.close("closed");
		day.add(KIND.goodsLeft, { goods: [{ number: 3, unit: "pallets" }], where: "Yard" });
		day.arrive("shop");
		assert.deepEqual(aboard(day), ["shop: 7 pallets"]);
		day.count("count", number, { reasonCode });
		day.close("refused");
		assert.deepEqual(leftOver(day), [`shop: ${number} pallets`]);
		day.arrive("shop");
		assert.deepEqual(aboard(day), [`shop: ${number} pallets`]);
	}
});

test("a new offer collects what was left on a withdrawal, and not what was left before it", () => {
	for (const [late, collected] of [
		["withdrawn", ["shop: P1", "shop: P2"]],
		[undefined, ["shop: P1"]],
	]) {
		const day = labelledDrop();
		day.close("closed");
		day.add(KIND.goodsLeft, { goods: [{ code: "P2" }], where: "Depot" }, { late });
		day.plan.offerRevision = ++day.plan.revision;
		assert.deepEqual(aboard(day), ["shop: P1"]);
		day.arrive("shop");
		day.close("closed");
		assert.deepEqual(leftOver(day), collected);
	}
});

test("a driver who left all of a stop's goods, and finds it shut again, has fetched them", () => {
	for (const [tasks, goods, fetched] of [
		[
			[label("P1"), label("P2")],
			[{ code: "P1" }, { code: "P2" }],
			["shop: P1", "shop: P2"],
		],
		[[pallets("count", 10)], [{ number: 10, unit: "pallets" }], ["shop: 10 pallets"]],
		[[signature("sign")], [], ["shop: all"]],
	]) {
		const day = dayWith(drop("shop", tasks));
		day.arrive("shop");
		day.close("closed");
		day.add(KIND.goodsLeft, { goods, where: "Depot" });
		assert.deepEqual(aboard(day), []);
		day.arrive("shop");
		day.close("closed");
		assert.deepEqual(leftOver(day), fetched);
		day.add(KIND.goodsLeft, { goods, where: "Depot" });
		assert.deepEqual(aboard(day), []);
	}
});

test("of goods that were left on two days, only the last come to the next attempt", () => {
	const day = labelledDrop();
	for (const code of ["P2", "P1"]) {
		day.close("closed");
		day.add(KIND.goodsLeft, { goods: [{ code }], where: `Yard of ${code}` });
		day.arrive("shop");
		assert.deepEqual(aboard(day), ["shop: P1"]);
	}
});

test("a pallet stays in the yard while a further attempt delivers the other", () => {
	const day = labelledDrop();
	day.close("closed");
	day.add(KIND.goodsLeft, { goods: [{ code: "P2" }], where: "Yard" });
	day.arrive("shop");
	day.scan("P1");
	day.sign("sign");
	assert.deepEqual(aboard(day), []);
});

test("a pallet that was left before its drop was first reached is back once it is scanned there", () => {
	const day = dayWith(
		load("depot", [label("in1", "P1"), label("in2", "P2")]),
		drop("shop", [label("P1"), label("P2"), signature("sign")]),
	);
	day.arrive("depot");
	day.scan("in1", "in2");
	day.depart();
	day.add(KIND.goodsLeft, { stopId: "shop", goods: [{ code: "P2" }], where: "Yard" });
	day.arrive("shop");
	assert.deepEqual(aboard(day), ["shop: P1"]);
	day.scan("P1", "P2");
	day.close("refused");
	assert.deepEqual(leftOver(day), ["shop: P1", "shop: P2"]);
});

test("a pallet stays in the yard when the return stop that asks for it is shut", () => {
	const day = labelledDrop();
	day.close("refused");
	day.add(KIND.goodsLeft, { goods: [{ code: "P2" }], where: "Yard" });
	day.plan.stops.push(
		drop("depot", [label("back1", "P1"), label("back2", "P2"), signature("clerk")]),
	);
	day.arrive("depot");
	day.close("closed");
	assert.deepEqual(leftOver(day), ["depot: P1"]);

	day.arrive("depot");
	day.scan("back1", "back2");
	day.close("refused");
	assert.deepEqual(leftOver(day), ["depot: P1", "depot: P2"]);
	day.arrive("depot");
	assert.deepEqual(aboard(day).sort(), ["depot: P2", "shop: P1"]);
});

test("pallets that a load counted are on board, though their labels were missing", () => {
	const day = dayWith(
		load("depot", [label("P1"), label("P2"), pallets("count", 2)]),
		drop("shop", [signature("sign")]),
	);
	day.arrive("depot");
	day.fate("P1", "missing");
	day.fate("P2", "missing");
	day.count("count", 2);
	day.depart();
	assert.deepEqual(aboard(day), ["shop: 2 pallets"]);
});

test("a refused count is on board beside a label that was skipped for another reason", () => {
	const day = dayWith(drop("shop", [label("P1"), label("P2"), pallets("count", 2)]));
	day.arrive("shop");
	day.scan("P1");
	day.fate("P2", "other");
	day.count("count", 1, { reasonCode: "refused" });
	assert.deepEqual(leftOver(day), ["shop: 1 pallets"]);
});

test("a label that was missing at its load is one exception, and not on the truck", () => {
	const day = dayWith(
		load("depot", [label("in1", "P1"), label("in2", "(00)340123450000000017")]),
		drop("shop", [label("P1"), label("P2", "340123450000000017"), signature("sign")]),
	);
	day.arrive("depot");
	day.scan("in1");
	day.fate("in2", "missing");
	day.depart();
	assert.deepEqual([...goodsOf(day.transport()).notLoaded], ["P2"]);
	assert.deepEqual(aboard(day), ["shop: P1"]);
	day.arrive("shop");
	day.fate("P2", "not_loaded");
	day.close("closed");
	assert.deepEqual(leftOver(day), ["shop: P1"]);
	assert.deepEqual(
		[problemsAt(day, "depot"), problemsAt(day, "shop")],
		[["missing"], ["closed"]],
	);
});

test("the count of a drop whose only pallet never came aboard leaves nothing on the truck", () => {
	const day = dayWith(
		load("depot", [label("in1", "P1"), label("in2", "P2")]),
		drop("first", [label("P1"), pallets("count", 1)]),
		drop("second", [label("P2")]),
	);
	day.arrive("depot");
	day.fate("in1", "missing");
	day.scan("in2");
	day.arrive("first");
	day.fate("P1", "not_loaded");
	day.close("closed");
	assert.deepEqual(aboard(day), ["second: P2"]);
});

test("a pallet stays on the truck when another drop's went in its place", () => {
	const day = dayWith(
		load("depot", [label("in1", "X"), label("in2", "Y")]),
		drop("first", [label("X")]),
		drop("second", [label("Y")]),
	);
	day.arrive("depot");
	day.scan("in1", "in2");
	day.arrive("first");
	day.answer("X", { value: "Y", mismatch: true });
	day.arrive("second");
	day.fate("Y", "missing");
	assert.deepEqual(leftOver(day), ["depot: X"]);
});

test("a closed drop's labels are no more than its load counted", () => {
	const day = dayWith(
		load("depot", [pallets("in", 2)]),
		drop("shop", [label("P1"), label("P2"), pallets("out", 2)]),
	);
	day.arrive("depot");
	day.count("in", 1, { reasonCode: "missing" });
	day.arrive("shop");
	day.close("closed");
	assert.deepEqual(leftOver(day), ["shop: 1 pallets"]);
});

test("two cages with one code are two cages", () => {
	const day = dayWith(
		load("depot", [label("in1", "CAGE"), label("in2", "CAGE")]),
		drop("first", [label("out1", "CAGE")]),
		drop("second", [label("out2", "CAGE")]),
	);
	day.arrive("depot");
	day.scan("in1", "in2");
	day.arrive("first");
	day.fate("out1", "refused");
	day.arrive("second");
	day.scan("out2");
	assert.deepEqual(leftOver(day), ["first: CAGE"]);
});

test("what was loaded for a transport that is withdrawn is on board, and what was not is not", () => {
	for (const tasks of [[pallets("out", 6)], [signature("sign")]]) {
		const day = dayWith(load("depot", [pallets("in", 6)]), drop("shop", tasks));
		day.plan.withdrawnAt = minute(50);
		assert.deepEqual(aboard(day), []);
		day.arrive("depot");
		day.count("in", 5, { reasonCode: "missing" });
		assert.deepEqual(leftOver(day, A_WEEK_ON), ["shop: 5 pallets"]);
	}
});

test("a closed delivery leaves on the truck only what was loaded for it", () => {
	const day = dayWith(
		load("depot", [pallets("in", 10)]),
		drop("first", [pallets("a", 5)]),
		drop("second", [pallets("b", 5)]),
	);
	day.arrive("depot");
	day.count("in", 8, { reasonCode: "missing" });
	day.arrive("first");
	day.count("a", 5);
	day.arrive("second");
	day.close("closed");
	assert.deepEqual(leftOver(day), ["second: 3 pallets"]);

	day.plan.stops.push(drop("yard", [pallets("c", 3)]));
	day.arrive("yard");
	day.count("c", 3);
	assert.deepEqual(aboard(day), []);
});

test("the goods of a delivery that dispatch removes are still on the truck", () => {
	const day = dayWith(
		load("depot", [label("in1", "P1"), label("in2", "P2"), label("in3", "P3")]),
		...["P1", "P2", "P3"].map(code => drop(`for ${code}`, [label(code)])),
	);
	day.arrive("depot");
	day.scan("in1", "in2", "in3");
	day.arrive("for P1");
	day.close("refused");
	day.plan.stops.splice(1, 2);
	day.plan.revision++;
	day.arrive("for P3");
	day.scan("P3");
	assert.deepEqual(leftOver(day), ["for P1: P1", "depot: P2"]);
});

test("goods stay on the truck across a second load", () => {
	const day = dayWith(
		load("depot", [label("in1", "X"), label("in2", "Y"), pallets("in", 2)]),
		drop("first", [label("X"), pallets("a", 1)]),
		load("farm", [pallets("more", 2)]),
		drop("second", [label("Y")]),
		drop("third", [pallets("b", 2)]),
	);
	day.arrive("depot");
	day.scan("in1", "in2");
	day.count("in", 2);
	assert.deepEqual(aboard(day), ["first: X", "second: Y"]);
	day.arrive("first");
	day.scan("X");
	day.count("a", 1);
	day.arrive("farm");
	day.count("more", 2);
	assert.deepEqual(aboard(day), ["second: Y", "third: 2 pallets"]);
});

test("papers, empties and a meter's difference leave nothing on board on a clean day", () => {
	const litres = id => ({
		id,
		kind: "quantity",
		expectedNumber: 9000,
		tolerance: 99,
		unit: "l",
	});
	const day = dayWith(
		load("depot", [
			label("in", "X"),
			label("CMR-1"),
			pallets("full", 1),
			pallets("empties", 1),
			litres("pumped"),
		]),
		drop("shop", [label("X"), pallets("out", 1), litres("drawn")]),
	);
	day.arrive("depot");
	day.scan("in", "CMR-1");
	for (const [id, number] of [
		["full", 1],
		["empties", 1],
		["pumped", 9040],
	])
		day.count(id, number);
	day.arrive("shop");
	day.scan("X");
	day.count("out", 1);
	day.count("drawn", 8990);
	assert.deepEqual(aboard(day), []);
});

test("a driver who leaves with no goods touched and no signature has delivered nothing", () => {
	for (const task of [label("P1"), pallets("count", 1)]) {
		const day = dayWith(drop("shop", [task, signature("sign")]));
		day.arrive("shop");
		day.depart("other");
		assert.deepEqual(
			[leftOver(day).length, proofAt(day, "shop")],
			[1, "attempted_delivery"],
		);
	}
});

test("a stop that lists no number has all its goods on board once it is refused", () => {
	const day = countedDrop(undefined);
	day.close("refused");
	assert.deepEqual(leftOver(day), ["shop: all"]);
});

test("a second attempt that finds the place shut does not find what was missing", () => {
	const day = dayWith(
		drop("shop", [label("P1"), label("P2"), label("P3"), signature("sign")]),
	);
	day.arrive("shop");
	day.fate("P1", "unreadable");
	day.fate("P2", "missing");
	day.fate("P3", "refused");
	day.sign("sign");
	day.depart();
	day.arrive("shop");
	day.close("closed");
	assert.deepEqual(leftOver(day), ["shop: P3"]);
	assert.deepEqual(
		outcomeAt(day, "shop").goods.map(line => [
			line.handedOver,
			line.missing,
			line.refused,
		]),
		[
			[1, 0, 0],
			[0, 1, 0],
			[0, 0, 1],
		],
	);
});

test("a pallet that was signed for stays delivered, though its task is changed or blocked afterwards", () => {
	const later = [
		day =>
			day.change("shop", { tasks: [label("P1", "Q"), label("P2"), signature("sign")] }),
		day => {
			const departureId = day.add(KIND.departed, { closedReason: "From another phone" });
			day.answer("P1", { blockedReason: "From another phone", departureId });
		},
	];
	for (const happen of later) {
		const day = labelledDrop();
		day.sign("sign");
		happen(day);
		const taken = outcomeAt(day, "shop").goods.filter(line => line.handedOver);
		assert.deepEqual(
			taken.map(({ code }) => code),
			["P1", "P2"],
		);
	}
});

test("a collection at the end is aboard, and asks for nothing", () => {
	const day = dayWith(load("farm", [pallets("in", 2)]));
	day.arrive("farm");
	day.count("in", 2);
	day.depart();
	assert.deepEqual([aboard(day), leftOver(day)], [["farm: 2 pallets"], []]);
});

test("goods from before arrivals kept their place drop off after a day", () => {
	const transport = worked(planWith([COUNT]), [
		arrive(1),
		answer(2, COUNT, { number: 6, reasonCode: "refused" }),
		depart(3),
	]);
	assert.deepEqual(named(onBoardOf(transport, NOW)), ["s1: 4 pallets"]);
	assert.deepEqual(onBoardOf(transport, A_WEEK_ON), []);
});

test("goods that were delivered while dispatch moved the stop went to the wrong place", () => {
	const day = labelledDrop();
	day.sign("sign");
	day.depart();
	day.change("shop", { address: "shop Road 1a", lat: 53.501 });
	assert.deepEqual(problemsAt(day, "shop"), []);

	day.change("shop", ELSEWHERE);
	const { state, place, problems } = outcomeAt(day, "shop");
	assert.deepEqual([state, place.name, problems], ["served", "shop", ["misplaced"]]);
});

test("a refusal stays where it was made, and the new place is to do", () => {
	const day = labelledDrop();
	day.close("refused");
	day.change("shop", ELSEWHERE);
	assert.equal(day.transport().status, "in_progress");
	assert.deepEqual([day.stop("shop").status, leftOver(day)], ["pending", []]);

	day.arrive("shop");
	day.scan("P1", "P2");
	day.sign("sign");
	const { state, place, attempts, problems } = outcomeAt(day, "shop");
	assert.deepEqual([state, place.name, problems], ["served", "Warehouse", []]);
	assert.deepEqual([attempts[0].place.name, attempts[0].reasonCode], ["shop", "refused"]);
});

test("goods that were signed for as refused before a move, and taken after it, are not misplaced", () => {
	const day = dayWith(drop("shop", [label("P1"), signature("sign")]));
	day.arrive("shop");
	day.fate("P1", "refused");
	day.sign("sign");
	day.depart();
	day.change("shop", ELSEWHERE);
	day.arrive("shop");
	day.scan("P1");
	day.sign("sign");
	day.depart();
	day.arrive("shop");
	assert.deepEqual(problemsAt(day, "shop"), []);
});

test("an amount that dispatch raises afterwards is no shortage", () => {
	const day = countedDrop(5);
	day.count("count", 5);
	day.sign("sign");
	day.depart();
	day.change("shop", { tasks: [pallets("count", 8), signature("sign")] });
	const { state, goods } = outcomeAt(day, "shop");
	assert.deepEqual([state, goods[0].planned, aboard(day)], ["served", 5, []]);
});

test("what is put back as it was signed is signed for, and a later time by hand is not", () => {
	const day = countedDrop(5);
	const signed = day.count("count", 5);
	day.sign("sign");
	const slip = day.count("count", 4, { reasonCode: "missing", replaces: signed });
	assert.deepEqual(day.stop("shop").changedAfterSigning, [slip]);
	const targetId = day.count("count", 5, { replaces: slip });
	assert.deepEqual(day.stop("shop").changedAfterSigning, []);
	day.add(KIND.undone, { step: "result", targetId });
	assert.deepEqual(day.stop("shop").changedAfterSigning, [targetId]);
	day.count("count", 5);
	const byHand = day.add(KIND.arrived, { enteredAt: minute(30) });
	assert.deepEqual(day.stop("shop").changedAfterSigning, [byHand]);
});

test("the largest stop's outcome stays under 4 kB, and its totals are whole", () => {
	const codes = Array.from({ length: 499 }, (_, n) => `PAL-${n}`);
	for (const refused of [3, 400]) {
		const tasks = [...codes.map(code => label(code)), pallets("count", 499)];
		const day = dayWith(drop("shop", tasks, { cargo: "Ładunek ".repeat(500) }));
		day.arrive("shop");
		day.scan(...codes.slice(refused));
		for (const code of codes.slice(0, refused)) day.fate(code, "refused");
		day.count("count", 499 - refused, { reasonCode: "refused" });

		const outcome = { ...outcomeAt(day, "shop"), version: 1 };
		assert.ok(Buffer.byteLength(JSON.stringify(outcome)) < 4096);
		assert.deepEqual(outcomeSchema.parse(outcome), outcome);
		const labels = outcome.goods.filter(({ unit }) => unit !== "pallets");
		const sum = name => labels.reduce((total, line) => total + line[name], 0);
		assert.deepEqual([sum("planned"), sum("refused")], [499, refused]);
		assert.equal(outcome.goods[0].code, "PAL-0");
	}
});
