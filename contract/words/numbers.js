const NO_BREAK_SPACE = "\u00a0";

/** Thousands are set apart by spaces, which no driver can take for a decimal mark. */
export const formatNumber = (number, decimals) => {
	const text = decimals === undefined ? String(number) : number.toFixed(decimals);
	const [whole, fraction] = text.split(".");
	const grouped = whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
	return fraction ? `${grouped}.${fraction}` : grouped;
};

// The units are the dispatcher's own words, so only these are known to be plurals.
const PLURAL =
	/^(box(?=es$)|(?:bag|barrel|bundle|cage|carton|case|container|crate|drum|item|keg|litre|package|pallet|parcel|piece|roll|sack|ton|tonne|unit)(?=s$))/i;

export const formatAmount = (number, unit) => {
	const noun = (number === 1 && PLURAL.exec(unit)?.[1]) || unit;
	return noun ? `${formatNumber(number)}${NO_BREAK_SPACE}${noun}` : formatNumber(number);
};

export const countOf = (count, noun, plural = `${noun}s`) =>
	`${formatNumber(count)} ${count === 1 ? noun : plural}`;

export const formatMinutes = total => {
	const minutes = Math.round(total);
	if (minutes < 60) return `${minutes} min`;
	return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, "0")}`;
};

export const formatDistance = metres =>
	metres < 995
		? `${Math.round(metres / 10) * 10} m`
		: `${formatNumber(metres / 1000, metres < 10_000 ? 1 : 0)} km`;

const COMPASS = "north northeast east southeast south southwest west northwest".split(
	" ",
);

export const formatBearing = degrees =>
	COMPASS[Math.round(degrees / 45) % COMPASS.length];
