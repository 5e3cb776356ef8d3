import { describeClockError } from "../../contract/clocks.js";
import { el } from "./dom.js";

const TIME = { day: "numeric", month: "short", hour: "2-digit", minute: "2-digit" };
const THIS_YEAR = new Intl.DateTimeFormat(undefined, TIME);
const OTHER_YEAR = new Intl.DateTimeFormat(undefined, { ...TIME, year: "numeric" });

export const when = time => {
	if (!time) return time;
	const date = new Date(time);
	return (
		date.getFullYear() === new Date().getFullYear() ? THIS_YEAR : OTHER_YEAR
	).format(date);
};
export const place = ({ lat, lon, accuracyM }) =>
	lat !== undefined &&
	lon !== undefined &&
	`${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracyM ? ` ±${accuracyM} m` : ""}`;
export const amount = (number, unit) =>
	[number.toLocaleString(undefined, { maximumFractionDigits: 6 }), unit].join(" ").trim();
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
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
		place({ lat, lon, accuracyM }),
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

const STATUS_BADGES = {
	new: ["blue", "New"],
	accepted: ["blue", "Accepted"],
	in_progress: ["blue", "In progress"],
	rejected: ["red", "Rejected"],
	pending: ["grey", "Not reached"],
	arrived: ["blue", "Arrived"],
	done: ["green", "Done"],
};

export const statusLook = (status, hasProblems) => {
	const [tone, text] = STATUS_BADGES[status];
	return hasProblems ? ["amber", `${text}, with problems`] : [tone, text];
};

export const transportBadge = ({ status, hasProblems, withdrawnAt }) =>
	withdrawnAt ? badge("grey", "Withdrawn") : badge(...statusLook(status, hasProblems));

export const tierBadge = ({ tier }) =>
	tier === "paid" ? badge("green", "Paid") : badge("grey", "Basic");
