import assert from "node:assert/strict";
import { test } from "node:test";
import { readForm } from "../../utils/forms/formFields.js";
import { describePlanChanges } from "../../utils/words/planChanges.js";
import { amountForm } from "../../utils/forms/taskForms.js";
import { windowState } from "../../utils/rules/transportRules.js";

test("quantity and weight are above 0, and weight is at most 60,000 kg in any unit", () => {
	const errorFor = (task, amount) =>
		readForm(amountForm(task), { amount, note: "", reasonCode: "" }).errors.amount;
	assert.equal(errorFor({ kind: "weight" }, "60000"), undefined);
	assert.match(errorFor({ kind: "weight" }, "60000,1"), /at most/);
	assert.match(errorFor({ kind: "weight", unit: "t" }, "61"), /at most 60\./);
	assert.equal(errorFor({ kind: "quantity" }, "60001"), undefined);
	assert.match(errorFor({ kind: "quantity" }, "0"), /greater than 0/);
});

test("a time window includes both its ends, and may have only one", () => {
	const [windowFrom, windowTo] = [1000, 2000].map(ms => new Date(ms).toISOString());
	const states = [999, 1000, 2000, 2001].map(time =>
		windowState({ windowFrom, windowTo }, time),
	);
	assert.deepEqual(states, ["ahead", "open", "open", "missed"]);
	assert.deepEqual(
		[windowState({ windowTo }, 0), windowState({}, 0)],
		["open", undefined],
	);
});

test("the driver is told of each kind of change to the plan, and of nothing else", () => {
	const stop = (name, more) => ({
		id: name,
		name,
		address: "Quay Road",
		tasks: [],
		...more,
	});
	const photo = { id: "p", kind: "photo" };
	const before = {
		cargo: "Sand",
		stops: [stop("A"), stop("B", { tasks: [photo] }), stop("C")],
	};
	const after = {
		cargo: "Gravel",
		stops: [
			stop("B", {
				address: "Mill Lane",
				tasks: [
					{ ...photo, required: true },
					{ id: "s", kind: "signature" },
				],
			}),
			stop("A"),
			stop("D"),
		],
	};
	assert.deepEqual(describePlanChanges(before, after), [
		"Stop added: D",
		"Stop removed: C",
		"The stops are in a new order.",
		"B: new address, Mill Lane",
		"B: Signature added",
		"B: Photo changed",
		"The cargo is now: Gravel",
	]);
	const asking = (expectedCode, expectedNumber) => ({
		stops: [
			stop("A", {
				tasks: [
					{ id: "l", kind: "barcode", expectedCode },
					{ id: "q", kind: "quantity", expectedNumber },
				],
			}),
		],
	});
	assert.deepEqual(describePlanChanges(asking("PAL-001", 10), asking("PAL-009", 8)), [
		"A: PAL-001 is now PAL-009",
		"A: Quantity (Expected 10) is now Quantity (Expected 8)",
	]);
	assert.deepEqual(
		describePlanChanges(before, { ...before, status: "done", revision: 2 }),
		[],
	);
});
