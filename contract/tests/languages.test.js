import assert from "node:assert/strict";
import { test } from "node:test";
import { flattenObject, omit, omitBy, range, uniq } from "es-toolkit";
import { LIMITS } from "../limits.js";
import { TASK } from "../taskKinds/kinds.js";
import { REASON } from "../vocabulary.js";

// As on a phone.
delete Intl.PluralRules;
const { CATALOGUES, languageOf, say } = await import("../words/catalogue.js");
const { formatAmount } = await import("../words/numbers.js");
const { describeFinding, describeReason, kindName } = await import("../words/results.js");
const { formatInFull } = await import("../words/times.js");

const PLURAL = /_(zero|one|two|few|many|other)$/;
// A later kind of task may go by its English name until it is translated.
const LATER_KIND =
	/^kind\.(?!(photo|barcode|signature|quantity|weight|damage|reading|choice|text)$)/;

const sentencesOf = catalogue =>
	omitBy(flattenObject(omit(catalogue, ["crew"])), (_text, key) => LATER_KIND.test(key));

const english = sentencesOf(CATALOGUES.en);

const placeholdersIn = text => (text.match(/{{.*?}}/g) ?? []).sort();

for (const [code, catalogue] of Object.entries(CATALOGUES))
	test(`${code} has every sentence, plural form and placeholder, and no other`, () => {
		const rules = new Intl.PluralRules(code);
		const formsOf = counts => uniq(counts.map(n => rules.select(n)));
		const keysFor = key =>
			PLURAL.test(key)
				? formsOf([
						...range(key.startsWith("labels.") ? 2 : 0, LIMITS.tasksPerStop),
						...(key.startsWith("unit.") ? [2.5] : []),
					]).map(form => key.replace(PLURAL, `_${form}`))
				: [key];
		const sentences = sentencesOf(catalogue);
		const variantsOf = key =>
			Object.keys(sentences).filter(own => own.replace(/_(load|first)/, "") === key);
		const wanted = Object.entries(english).flatMap(([key, text]) =>
			keysFor(key)
				.flatMap(own => [own, ...variantsOf(own)])
				.map(own => [own, placeholdersIn(text)]),
		);
		const given = Object.entries(sentences)
			.filter(([, text]) => text.trim())
			.map(([key, text]) => [key, placeholdersIn(text)]);
		assert.deepEqual(Object.fromEntries(given), Object.fromEntries(wanted));
		assert.deepEqual(
			[catalogue.weekdays, catalogue.months].map(list => list.split(" ").length),
			[7, 12],
		);
	});

test("each kind of task and each reason that the rules know has its words", () => {
	const { kind, reason, problem, crew } = CATALOGUES.en;
	assert.deepEqual(Object.keys(kind), Object.keys(TASK));
	assert.deepEqual(Object.keys(crew.problem), Object.keys(problem));
	assert.deepEqual(Object.keys(crew.action), Object.keys(TASK));
	assert.deepEqual(
		Object.values(REASON).filter(code => !reason[code]),
		[REASON.other],
	);
});

test("a kind that a language has no name for yet goes by its English one", t => {
	CATALOGUES.en.kind.tally = "Tally";
	t.after(() => delete CATALOGUES.en.kind.tally);
	assert.deepEqual(
		["tally", "weight"].map(kind => kindName({ kind }, "de")),
		["Tally", "Gewicht"],
	);
});

test("a language has its own plurals, decimal mark and dates", () => {
	assert.deepEqual(
		[1, 2, 5, 12, 22].map(count => say("result.photos", { count }, "pl")),
		["1 zdjęcie", "2 zdjęcia", "5 zdjęć", "12 zdjęć", "22 zdjęcia"],
	);
	assert.equal(
		say("labels.handedOver", { count: 4, context: "unload" }, "pl"),
		"Dostarczono 4 sztuki",
	);
	assert.match(
		formatInFull("2030-05-01T07:05:00Z", "Europe/Paris", "fr"),
		/^mer. 1er mai/,
	);
	assert.equal(formatAmount(-1250.5, "kg", "de"), "-1\u00a0250,5\u00a0kg");
	assert.deepEqual(
		["de", "fr", "es", "pl"].map(code =>
			formatInFull("2030-03-04T07:05:00Z", "Europe/Berlin", code),
		),
		[
			"Mo., 4. März 2030, 08:05 Uhr (UTC+1)",
			"lun. 4 mars 2030 à 08:05 (UTC+1)",
			"lun., 4 de marzo de 2030, 08:05 (UTC+1)",
			"pon., 4 marca 2030, 08:05 (UTC+1)",
		],
	);
});

test("a known unit is the signer's word for that number, and any other stays as written", () => {
	const told = (language, unit, numbers) =>
		numbers.map(number => formatAmount(number, unit, language).replace("\u00a0", " "));
	assert.deepEqual(told("pl", "pallets", [1, 2, 5, 2.5]), [
		"1 paleta",
		"2 palety",
		"5 palet",
		"2,5 palety",
	]);
	assert.deepEqual(told("de", "Pallets", [1, 3]), ["1 Palette", "3 Paletten"]);
	assert.deepEqual(told("en", "boxes", [0, 1]), ["0 boxes", "1 box"]);
	assert.deepEqual(told("de", "IBC", [1, 3]), ["1 IBC", "3 IBC"]);
});

test("a tag is read as it is written, and one that we lack means English", () => {
	assert.deepEqual(
		["de-AT", " PL ", "fr_BE", "nl", "constructor", undefined].map(languageOf),
		["de", "pl", "fr", "en", "en", "en"],
	);
});

test("users' text that looks like the catalogue's notation stays as it was typed", () => {
	const title = "{{text}} $t(kind.photo) $& {{- title}}";
	assert.equal(say("result.titled", { title, text: title }), `${title}: ${title}`);
});

test("a picked reason is worded from its code, and the driver's own words stay", () => {
	const told = (result, language) =>
		describeFinding({ task: { kind: "photo" }, result, problem: "blocked" }, language);
	const picked = {
		blockedReason: "Camera not working",
		reasonCode: "no_camera",
		note: "Wet",
	};
	assert.equal(told(picked), "Not done: Camera not working · Wet");
	assert.equal(told(picked, "de"), "Nicht erledigt: Kamera defekt · Wet");
	assert.equal(
		told({ blockedReason: "Too dark", reasonCode: "other" }, "de"),
		"Nicht erledigt: Too dark",
	);
});

test("a note that carries the picked reason's English does not say it again", () => {
	const told = (note, language) =>
		describeReason({ reasonCode: "refused", note }, language);
	assert.equal(told("Refused"), "Refused");
	assert.equal(told("Refused", "de"), "Ware zurückgewiesen");
	assert.equal(told("Refused. Wet", "de"), "Ware zurückgewiesen · Wet");
	assert.equal(told("Refused by Kim", "de"), "Ware zurückgewiesen · Refused by Kim");
});
