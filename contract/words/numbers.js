import { catalogueOf, say } from "./catalogue.js";
import { joined } from "./direction.js";

const NO_BREAK_SPACE = "\u00a0";
// Past these, the digits of such as 3.3000000000000003 are a computer's, not a scale's.
const MOST_DECIMALS = 6;

/** Thousands are set apart by spaces, which nobody can take for a decimal mark. */
export const formatNumber = (number, decimals, language) => {
	const fixed = number.toFixed(decimals ?? MOST_DECIMALS);
	const text = decimals === undefined ? String(Number(fixed)) : fixed;
	const [whole, fraction] = text.split(".");
	const grouped = whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
	return fraction ? grouped + catalogueOf(language).decimalMark + fraction : grouped;
};

const KNOWN_UNITS = new Map(
	Object.entries(catalogueOf().unit).flatMap(([key, word]) => {
		const [name, form] = key.split("_");
		return form === "other" ? [[word, name]] : [];
	}),
);

export const formatAmount = (number, unit, language) => {
	const known = KNOWN_UNITS.get(unit?.toLowerCase());
	const noun = known ? say(`unit.${known}`, { count: number }, language) : unit;
	return joined([formatNumber(number, undefined, language), noun], NO_BREAK_SPACE);
};

export const formatMinutes = (total, language) => {
	const minutes = Math.round(total);
	if (minutes < 60) return say("time.minutes", { minutes }, language);
	const rest = String(minutes % 60).padStart(2, "0");
	return say("time.hours", { hours: Math.floor(minutes / 60), minutes: rest }, language);
};

export const formatDistance = (metres, language) =>
	metres < 995
		? `${Math.round(metres / 10) * 10} m`
		: `${formatNumber(metres / 1000, metres < 10_000 ? 1 : 0, language)} km`;

const COMPASS = "north northeast east southeast south southwest west northwest".split(
	" ",
);

export const formatBearing = degrees =>
	COMPASS[Math.round(degrees / 45) % COMPASS.length];
