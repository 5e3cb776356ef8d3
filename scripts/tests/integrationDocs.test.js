import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { useService } from "../../backend/tests/onBothApis.js";
import { EVENT, KIND } from "../../contract/vocabulary.js";
import { OPENAPI_FILE, openapiDocument } from "../openapi.js";

const PAGE = readFileSync(new URL("../../docs/integration.md", import.meta.url), "utf8");
const EXAMPLE = /```http\n(\w+) (\S+)\n([^`]*)```\s+```json\n([^`]*)```/g;

/** The parts of an answer that a shortened one shows. */
const shortenLike = (shown, answer) => {
	if (shown === "…" && typeof answer === "string") return shown;
	if (typeof shown !== "object" || !answer) return answer;
	if (Array.isArray(shown)) return shown.map((part, at) => shortenLike(part, answer[at]));
	return Object.fromEntries(
		Object.entries(shown).map(([name, part]) => [name, shortenLike(part, answer[name])]),
	);
};

test("docs/openapi.json is current; `npm run openapi` writes it", () => {
	const written = JSON.parse(readFileSync(OPENAPI_FILE, "utf8"));
	assert.deepEqual(written, JSON.parse(JSON.stringify(openapiDocument())));
});

test("the integration page names every call, kind of record and event", () => {
	const paths = Object.keys(openapiDocument().paths).map(path =>
		path.replace("{id}", ":id"),
	);
	const names = [...paths, ...Object.values(KIND), ...Object.values(EVENT)];
	assert.deepEqual(
		names.filter(name => !PAGE.includes(name)),
		[],
	);
});

test("the integration page's examples get the answers that it shows", async t => {
	const { url, password, dispatcher } = await useService(t);
	const examples = [...PAGE.matchAll(EXAMPLE)];
	assert.equal(examples.length, PAGE.match(/```http/g).length);

	let driverToken;
	for (const [, method, path, body, shownText] of examples) {
		const token = path.startsWith("/dispatch/") ? dispatcher.token : driverToken;
		const response = await fetch(url + path, {
			method,
			headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
			body: body.replace("PASSWORD", password) || undefined,
		});
		const [shown, answer] = [JSON.parse(shownText), await response.json()];
		assert.deepEqual(shortenLike(shown, answer), shown);
		driverToken ??= answer.token;
	}
});
