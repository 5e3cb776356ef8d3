const MARKUP = Symbol("markup");

const SPECIAL = [..."&<>\"'"];

// With no JIT, this gets through a photo's megabytes many times faster than a pattern does.
const escape = value =>
	SPECIAL.reduce(
		(text, char) => text.replaceAll(char, `&#${char.charCodeAt(0)};`),
		String(value),
	);

const render = value => {
	if (Array.isArray(value)) return value.map(render).join("");
	return value?.[MARKUP] ?? (value || value === 0 ? escape(value) : "");
};

/** A template whose values stay text, unless they are templates too. `String` gives its HTML. */
export const html = (parts, ...values) => {
	const markup = parts.reduce(
		(all, part, index) => all + render(values[index - 1]) + part,
	);
	return { [MARKUP]: markup, toString: () => markup };
};
