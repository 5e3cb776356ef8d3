const [OPEN, CLOSE] = ["\u2068", "\u2069"];
const MARKS = /[\u202a-\u202e\u2066-\u2069]/g;
const ISOLATES = /\u2068[^\u202a-\u202e\u2066-\u2069\n]*\u2069/g;
// The marks, and the blocks of the scripts that are written from right to left.
const TURNS =
	/[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

export const withoutMarks = text => text.replace(MARKS, "");

/**
 * A piece of text whose direction cannot turn the words and numbers round it. What runs from
 * left to right stays unmarked, since other systems store and search it.
 */
export const isolated = text => {
	if (typeof text !== "string" || !TURNS.test(text)) return text;
	if (!TURNS.test(text.replace(ISOLATES, ""))) return text;
	// A line break ends an isolate.
	return withoutMarks(text).replace(/.+/g, line =>
		TURNS.test(line) ? OPEN + line + CLOSE : line,
	);
};

export const joined = (parts, separator) =>
	parts.filter(Boolean).map(isolated).join(separator);

export const bracketed = (text, note) =>
	note ? `${isolated(text)} (${isolated(note)})` : isolated(text);
