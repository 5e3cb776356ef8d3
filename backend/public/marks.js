import { describeClockError } from "../../contract/clocks.js";
import { transportState } from "../../contract/words/states.js";
import { formatDayAndTime } from "../../contract/words/times.js";
import { html } from "./parts.js";
import { badge } from "./texts.js";

/* Times, places and states, as every view shows them. */

export const when = (time, zone) => time && formatDayAndTime(time, Date.now(), zone);

/** Goes beside the time of something that a driver made. */
export const clockMark = made =>
	Boolean(made?.clockErrorMs) &&
	badge("amber", `Phone's clock ${describeClockError(made.clockErrorMs)}`);

export const coordinates = ({ lat, lon, accuracyM }) =>
	lat !== undefined &&
	lon !== undefined &&
	`${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracyM ? ` ±${accuracyM} m` : ""}`;

export const mapLink = point => {
	const href = `https://www.openstreetmap.org/?mlat=${point.lat}&mlon=${point.lon}`;
	return html`<a href=${href} target="_blank" rel="noreferrer">${coordinates(point)}</a>`;
};

/** A dispatcher learns of trouble, and of a rejection, while there is time to act. */
export const transportBadge = transport => {
	const { label, tone } = transportState(transport);
	if (transport.withdrawnAt || transport.status === "done") return badge(tone, label);
	if (transport.status === "rejected") return badge("red", label);
	return transport.hasProblems
		? badge("amber", `${label}, with problems`)
		: badge(tone, label);
};

export const tierBadge = tier =>
	tier === "paid" ? badge("green", "Paid") : badge("grey", "Basic");
