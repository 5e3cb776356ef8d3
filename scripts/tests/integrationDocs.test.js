import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { startSmallest } from "../../checker/tests/startSmallest.js";
import { problemWith } from "../../contract/rules/results.js";
import { readRecord } from "../../contract/schemas/records.js";
import { TASK } from "../../contract/taskKinds/kinds.js";
import { EVENT, KIND } from "../../contract/vocabulary.js";
import { OPENAPI_FILE, openapiDocument } from "../openapi.js";
import { docPage, sectionOf, shortenLike } from "./docExamples.js";

const PAGE = docPage("integration");
const EXAMPLE = /```http\n(\w+) (\S+)\n([^`]*)```\s+```json\n([^`]*)```/g;
const TASK_ROW = /^\| `(\w+)` +\| `(\{.*\})` +\| `(\{.*\})` +\|$/gm;

test("docs/openapi.json is current; `npm run openapi` writes it", () => {
	const written = JSON.parse(readFileSync(OPENAPI_FILE, "utf8"));
	assert.deepEqual(written, JSON.parse(JSON.stringify(openapiDocument())));
});

test("every property and parameter in it has a description", () => {
	const undescribed = [];
	JSON.stringify(openapiDocument(), (key, value) => {
		if (key === "properties" || key === "parameters")
			for (const [name, part] of Object.entries(value))
				if (!part.description) undescribed.push(part.name ?? name);
		return value;
	});
	assert.deepEqual(undescribed, []);
});

test("the operator's pages name every call, kind of record and event", () => {
	const pages = PAGE + docPage("optional-parts");
	const paths = Object.keys(openapiDocument().paths).map(path =>
		path.replace("{id}", ":id"),
	);
	const names = [...paths, ...Object.values(KIND), ...Object.values(EVENT)];
	assert.deepEqual(
		names.filter(name => !pages.includes(name)),
		[],
	);
});

test("each kind of task is shown with a plan and a clean result that the app reads whole", () => {
	const rows = [...sectionOf("Tasks").matchAll(TASK_ROW)];
	assert.deepEqual(
		rows.map(([, kind]) => kind),
		Object.values(TASK),
	);
	for (const [, kind, plan, result] of rows) {
		const asked = { kind, ...JSON.parse(plan) };
		const payload = { transportId: "4711", taskId: "t", asked, ...JSON.parse(result) };
		const record = {
			id: randomUUID(),
			kind: KIND.result,
			at: "2030-05-17T08:00Z",
			payload,
		};
		assert.deepEqual(readRecord(record).value.payload, { mediaIds: [], ...payload });
		assert.equal(problemWith(asked, payload), undefined, kind);
	}
});

test("the smallest service answers the page's examples as it shows", async t => {
	const { url } = await startSmallest(t);
	const examples = [...PAGE.matchAll(EXAMPLE)];
	assert.equal(examples.length, PAGE.match(/```http/g).length);

	let token;
	for (const [, method, path, body, shownText] of examples) {
		const response = await fetch(url + path, {
			method,
			headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
			body: body || undefined,
		});
		const [shown, answer] = [JSON.parse(shownText), await response.json()];
		assert.deepEqual(shortenLike(shown, answer), shown);
		token ??= answer.token;
	}
});
