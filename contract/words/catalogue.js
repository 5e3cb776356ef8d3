// Hermes has no Intl.PluralRules, and i18next would then give every language English's.
import "intl-pluralrules";
import { mapValues, once } from "es-toolkit";
import { createInstance } from "i18next";
import { isolated } from "./direction.js";
import { de } from "./languages/de.js";
import { en } from "./languages/en.js";
import { es } from "./languages/es.js";
import { fr } from "./languages/fr.js";
import { pl } from "./languages/pl.js";

export const CATALOGUES = { en, de, fr, es, pl };

export const LANGUAGES = Object.entries(CATALOGUES).map(([code, { name }]) => ({
	code,
	name,
}));

/** Which of ours a BCP 47 tag names. One that we lack means English. */
export const languageOf = tag => {
	if (typeof tag !== "string") return "en";
	const code = tag.trim().split(/[-_]/)[0].toLowerCase();
	return Object.hasOwn(CATALOGUES, code) ? code : "en";
};

export const catalogueOf = language => CATALOGUES[languageOf(language)];

/** The word for a code in one of a catalogue's tables. A code may come from anywhere. */
export const wordIn = (table, code) =>
	Object.hasOwn(table, code) ? table[code] : undefined;

const translator = once(() =>
	createInstance(
		{
			resources: mapValues(CATALOGUES, translation => ({ translation })),
			lng: "en",
			fallbackLng: "en",
			initAsync: false,
			nsSeparator: false,
			interpolation: { escapeValue: false },
		},
		() => {},
	),
);

/** A sentence, with each value isolated. `count` picks its plural, and `context` its kind of stop. */
export const say = (key, { context, ...values } = {}, language) =>
	translator().t(key, {
		lng: languageOf(language),
		context,
		count: values.count,
		replace: mapValues(values, isolated),
		// Users' text may hold i18next's own notation.
		nest: false,
	});

/** What the signer reads round the statement. */
export const signerWords = language => catalogueOf(language).signer;
