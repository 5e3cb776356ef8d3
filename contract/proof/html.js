const MARKUP = Symbol("markup");

const escape = value =>
	String(value).replace(/[&<>"']/g, char => `&#${char.charCodeAt(0)};`);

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
