import assert from "node:assert/strict";
import { test } from "node:test";
import { readForm } from "../../utils/forms/formFields.js";
import { coupleForm } from "../../utils/rules/unitRules.js";

test("a unit's id needs a letter or a digit, in any script", () => {
	const couple = unitId => readForm(coupleForm, { unitId, unitType: "trailer" });
	for (const id of ["", " ", "---", "?", "\u200b"])
		assert.match(couple(id).errors.unitId, /Scan or type/);
	assert.deepEqual(
		[" t1", "ав-٧"].map(id => couple(id).value.unitId),
		["T1", "АВ-7"],
	);
});
