import { format } from "date-fns/format";
import { z } from "zod";
import { groupBy } from "../../../contract/apply/entries.js";
import { LIMITS } from "../../../contract/limits.js";
import { formatAmount } from "../words/format.js";
import { typedName, typedNumber } from "../forms/formFields.js";
import { readNumber } from "../forms/readNumber.js";

const FURTHEST_BETWEEN_FILLS_KM = 6000;
const LARGEST_ODOMETER_KM = 9_999_999;

export const REFUEL_NUMBERS = {
	litres: { max: LIMITS.litres },
	pricePerLitre: { optional: true, oneMarkIsDecimal: true },
	odometerKm: { integer: true, max: LARGEST_ODOMETER_KM },
};

/** `previous` is the vehicle's last refuel, whoever made it. */
export const refuelForm = previous => {
	const lastKm = previous?.odometerKm ?? 0;
	return z.object({
		litres: typedNumber(REFUEL_NUMBERS.litres),
		pricePerLitre: typedNumber(REFUEL_NUMBERS.pricePerLitre),
		odometerKm: typedNumber(REFUEL_NUMBERS.odometerKm).refine(
			km => km >= lastKm,
			`The odometer can't be below the last reading, ${formatAmount(lastKm, "km")}.`,
		),
		stationName: typedName,
		fullTank: z.boolean(),
	});
};

/** A reading that is too high by a slip would refuse every true one after it. */
export const odometerDoubt = (typed, previous) => {
	const km = readNumber(typed, REFUEL_NUMBERS.odometerKm).value - previous?.odometerKm;
	return km > FURTHEST_BETWEEN_FILLS_KM
		? `That is ${formatAmount(km, "km")} since the last refuel. Check it: it can't be changed later.`
		: undefined;
};

export const isExpired = (directive, now) =>
	Boolean(directive.cancelled) || Date.parse(directive.validUntil) < now;

/** Adds `per100Km` to each full tank that follows another, counting the part fills between. */
export const withConsumption = refuels => {
	let lastFull;
	let litres = 0;
	return refuels.map(refuel => {
		litres += refuel.litres;
		if (!refuel.fullTank) return refuel;
		const km = refuel.odometerKm - lastFull?.odometerKm;
		const per100Km = km > 0 ? (litres * 100) / km : undefined;
		lastFull = refuel;
		litres = 0;
		return { ...refuel, per100Km };
	});
};

const sum = (list, valueOf) => list.reduce((total, entry) => total + valueOf(entry), 0);

/** Newest first. `cost` covers the refuels that have a price. */
export const refuelsByMonth = refuels =>
	[
		...groupBy(withConsumption(refuels).reverse(), ({ at }) => format(at, "MMMM yyyy")),
	].map(([month, entries]) => ({
		month,
		refuels: entries,
		litres: sum(entries, refuel => refuel.litres),
		cost: sum(entries, refuel => refuel.litres * (refuel.pricePerLitre ?? 0)),
		allPriced: entries.every(refuel => refuel.pricePerLitre),
	}));
