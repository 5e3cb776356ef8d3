import { describeClockError } from "../../contract/clocks.js";
import { transportState } from "../../contract/words/states.js";
import { formatDayAndTime } from "../../contract/words/times.js";
import { el } from "./dom.js";

export const when = (time, zone) => time && formatDayAndTime(time, Date.now(), zone);
export const coordinates = ({ lat, lon, accuracyM }) =>
	lat !== undefined &&
	lon !== undefined &&
	`${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracyM ? ` ±${accuracyM} m` : ""}`;
export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);

export const badge = (tone, text) => el("span", { class: `badge ${tone}` }, text);
/** Goes beside the time of something that a driver made. */
export const clockMark = ({ clockErrorMs } = {}) =>
	clockErrorMs
		? badge("amber", `Phone's clock ${describeClockError(clockErrorMs)}`)
		: undefined;
export const notice = (tone, ...content) =>
	el("div", { class: `notice ${tone}` }, content);
export const row = (...content) => el("div", { class: "row" }, content);
export const muted = text => text && el("p", { class: "muted typed" }, text);
export const typed = text => text && el("p", { class: "typed" }, text);
export const strong = text => el("strong", { class: "typed" }, text);
export const empty = text => el("p", { class: "empty" }, text);

export const mapLink = ({ lat, lon, accuracyM }) =>
	el(
		"a",
		{
			href: `https://www.openstreetmap.org/?${new URLSearchParams({ mlat: lat, mlon: lon })}`,
			target: "_blank",
			rel: "noreferrer",
			title: "Open on a map",
		},
		coordinates({ lat, lon, accuracyM }),
	);

export const card = (title, ...content) =>
	el("section", { class: "card", "aria-label": title }, el("h3", {}, title), content);

export const facts = fields =>
	el(
		"dl",
		{ class: "facts" },
		Object.entries(fields)
			.filter(([, value]) => value)
			.map(([name, value]) =>
				el("div", {}, el("dt", {}, name), el("dd", { class: "typed" }, value)),
			),
	);

export const line = (name, ...content) =>
	el("li", {}, el("div", {}, name), el("div", {}, content));

export const lines = (items, emptyText) =>
	items.length > 0 ? el("ul", { class: "lines" }, items) : emptyText && empty(emptyText);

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
