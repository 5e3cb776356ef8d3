import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { Linter } from "eslint";
import { scratchDir } from "../../backend/tests/scratchDir.js";
import { noCycle } from "../../lint/noCycle.js";

const CONFIG = {
	plugins: { local: { rules: { "no-cycle": noCycle } } },
	rules: { "local/no-cycle": "error" },
};

test("the lint names a cycle through any kind of import, in the files that are part of it", () => {
	const cwd = scratchDir();
	const files = {
		"a.js": 'import { x } from "./shared.js";\nimport { b } from "./b.js";',
		"b.js": 'export { c as b } from "./c";',
		"c.js": 'import "./shared.js";\nimport "./d.js";',
		"d.js": 'import("./a.js");',
		"shared.js": 'import "./gone.js";',
		"outside.js": 'import "./a.js";',
	};
	for (const [name, text] of Object.entries(files))
		fs.writeFileSync(path.join(cwd, name), text);
	const found = name =>
		new Linter({ cwd })
			.verify(files[name], CONFIG, path.join(cwd, name))
			.map(({ line, message }) => `${line}: ${message}`);

	assert.deepEqual(Object.keys(files).map(found), [
		["2: Import cycle through b.js, c.js, d.js."],
		["1: Import cycle through c.js, d.js, a.js."],
		["2: Import cycle through d.js, a.js, b.js."],
		["1: Import cycle through a.js, b.js, c.js."],
		[],
		[],
	]);
});
