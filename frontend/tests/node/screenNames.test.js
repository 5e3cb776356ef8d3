import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

/* A screen is named by a plain string, and a release build ignores one that names none. */

const APP = path.join(import.meta.dirname, "../..");
const FOLDERS = [
	"background",
	"components",
	"context",
	"device",
	"hooks",
	"navigation",
	"runtime",
	"screens",
	"services",
	"store",
	"sync",
	"utils",
];
const LIST = "navigation/screens.js";

const WORD = /"([A-Z][a-z][A-Za-z]*)"/g;
// What stands before a screen's name, and before one that is only shown.
const BEFORE_A_NAME = [
	/\bnavigat(ion|or)\.\w+\(\s*$/,
	/\b(to|isStarted|ofTask|ofStop|onScreen)\($/,
	/\b(name:|routeName =|route\.name [!=]==) $/,
	/FORM_ROUTES = [^\]]*$/,
];
const BEFORE_A_CAPTION = /\b(label|title)(: |=)$/;

const read = file => fs.readFileSync(path.join(APP, file), "utf8");

const screens = [...read(LIST).matchAll(/\b([A-Z]\w+): (?:titled\(|\{)/g)].map(
	([, name]) => name,
);

const words = FOLDERS.flatMap(folder =>
	fs
		.readdirSync(path.join(APP, folder), { recursive: true })
		.map(file => path.posix.join(folder, file)),
)
	.filter(file => file.endsWith(".js") && file !== LIST)
	.flatMap(file => {
		const source = read(file);
		return [...source.matchAll(WORD)].map(({ 1: word, index }) => {
			const before = source.slice(Math.max(0, index - 300), index);
			return {
				word,
				where: `${file}: "${word}"`,
				isName: BEFORE_A_NAME.some(pattern => pattern.test(before)),
				isCaption: BEFORE_A_CAPTION.test(before),
			};
		});
	});

const list = found => found.map(({ where }) => where);

test("each screen that the app names exists", () => {
	const unknown = words.filter(({ word, isName }) => isName && !screens.includes(word));
	assert.deepEqual(list(unknown), []);
});

test("each screen is named, and only in ways that this file looks for", () => {
	const used = words.filter(({ word }) => screens.includes(word));
	assert.deepEqual(list(used.filter(one => !one.isName && !one.isCaption)), []);
	assert.deepEqual(
		screens.filter(name => !used.some(({ word, isName }) => isName && word === name)),
		// Each is the only screen of its stack.
		["SignIn", "Vehicle"],
	);
});
