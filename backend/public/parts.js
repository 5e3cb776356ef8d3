import { html as litHtml, nothing } from "lit-html";

const orNothing = value => {
	if (Array.isArray(value)) return value.map(orNothing);
	return value === false ? nothing : value;
};

/** As lit's, which would print `false`. Values are only ever text, never markup. */
export const html = (strings, ...values) => litHtml(strings, ...values.map(orNothing));

export const box = (style, ...content) => html`<div class=${style}>${content}</div>`;
export const row = (...content) => box("row", content);
export const notice = (tone, ...content) => box(`notice ${tone}`, content);

export const button = (text, onClick, style) =>
	html`<button type="button" class=${style} @click=${onClick}>${text}</button>`;

export const card = (title, ...content) =>
	html`<section class="card" aria-label=${title}>
		<h3>${title}</h3>
		${content}
	</section>`;

const fact = ([name, value]) =>
	value &&
	html`<div>
		<dt>${name}</dt>
		<dd>${value}</dd>
	</div>`;

export const facts = fields =>
	html`<dl class="row facts">${Object.entries(fields).map(fact)}</dl>`;

export const list = (items, style) =>
	html`<ul class=${style}>
		${items}
	</ul>`;

/** A `list`'s item, with its name beside its content. */
export const line = (name, ...content) =>
	html`<li class="line">${box("entry", name)}${box("entry", content)}</li>`;
