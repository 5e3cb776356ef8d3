import { upperFirst } from "es-toolkit";
import { html as litHtml, nothing } from "lit-html";
import { describeClockError } from "../../contract/clocks.js";
import { transportState } from "../../contract/words/states.js";
import { formatDayAndTime } from "../../contract/words/times.js";
import { plateOf } from "./state.js";

const orNothing = value => {
	if (Array.isArray(value)) return value.map(orNothing);
	return value === false ? nothing : value;
};

/** As lit's, which would print `false`. Values are only ever text, never markup. */
export const html = (strings, ...values) => litHtml(strings, ...values.map(orNothing));

export const when = (time, zone) => time && formatDayAndTime(time, Date.now(), zone);
export const coordinates = ({ lat, lon, accuracyM }) =>
	lat !== undefined &&
	lon !== undefined &&
	`${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracyM ? ` ±${accuracyM} m` : ""}`;

export const box = (style, ...content) => html`<div class=${style}>${content}</div>`;
export const row = (...content) => box("row", content);
export const notice = (tone, ...content) => box(`notice ${tone}`, content);
export const paragraph = (style, text) => text && html`<p class=${style}>${text}</p>`;
export const muted = text => paragraph("muted typed", text);
export const typed = text => paragraph("typed", text);
export const empty = text => paragraph("empty", text);
export const strong = (text, style = "typed") =>
	html`<strong class=${style}>${text}</strong>`;
export const badge = (tone, text) => html`<span class="badge ${tone}">${text}</span>`;
export const alert = text => text && html`<p class="error" role="alert">${text}</p>`;
export const button = (text, onClick, style) =>
	html`<button type="button" class=${style} @click=${onClick}>${text}</button>`;

/** Goes beside the time of something that a driver made. */
export const clockMark = made =>
	Boolean(made?.clockErrorMs) &&
	badge("amber", `Phone's clock ${describeClockError(made.clockErrorMs)}`);

export const mapLink = point => {
	const href = `https://www.openstreetmap.org/?mlat=${point.lat}&mlon=${point.lon}`;
	return html`<a href=${href} target="_blank" rel="noreferrer">${coordinates(point)}</a>`;
};

export const card = (title, ...content) =>
	html`<section class="card" aria-label=${title}>
		<h3>${title}</h3>
		${content}
	</section>`;

const fact = ([name, value]) =>
	value &&
	html`<div>
		<dt>${name}</dt>
		<dd class="typed">${value}</dd>
	</div>`;

export const facts = fields =>
	html`<dl class="facts">${Object.entries(fields).map(fact)}</dl>`;

export const line = (name, ...content) =>
	html`<li>${box("", name)}${box("", content)}</li>`;

export const lines = (items, emptyText) =>
	items.length > 0
		? html`<ul class="lines">
				${items}
			</ul>`
		: empty(emptyText);

export const unitName = ({ unitType = "unit", unitId }) =>
	`${upperFirst(unitType)} ${unitId}`;

export const describeUncoupling = (at, { takenBy } = {}) =>
	at && `${takenBy ? `Taken over by ${plateOf(takenBy)}` : "Uncoupled"} ${when(at)}`;

/** A dispatcher learns of trouble, and of a rejection, while there is time to act. */
export const transportBadge = transport => {
	const { label, tone } = transportState(transport);
	if (transport.withdrawnAt || transport.status === "done") return badge(tone, label);
	if (transport.status === "rejected") return badge("red", label);
	return transport.hasProblems
		? badge("amber", `${label}, with problems`)
		: badge(tone, label);
};

export const tierBadge = ({ tier }) =>
	tier === "paid" ? badge("green", "Paid") : badge("grey", "Basic");
