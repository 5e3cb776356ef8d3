import { z } from "zod";
import { LIMITS } from "../../../contract/limits.js";
import { formatAmount, formatNumber } from "../../../contract/words/numbers.js";
import { typedName, typedNumber } from "./formFields.js";
import { numberAsTyped } from "./readNumber.js";

const FURTHEST_BETWEEN_FILLS_KM = 6000;
// Above what the heaviest truck burns, and what a cooling unit or heater takes while it stands.
const MOST_LITRES_A_KM = 1;
const LITRES_STANDING = 200;
const LARGEST_ODOMETER_KM = 9_999_999;
const LARGEST_PRICE = 999_999;
// Prices have no currency. Until the truck has one to compare with, euros or dollars are assumed.
const LIKELY_PRICE = 2;
const PRICES_COMPARED = 20;
const PRICE_SPREAD = 4;

export const REFUEL_NUMBERS = {
	litres: { max: LIMITS.litres },
	pricePerLitre: { optional: true, oneMarkIsDecimal: true, max: LARGEST_PRICE },
	odometerKm: { integer: true, max: LARGEST_ODOMETER_KM },
};

const asTyped = number => (number ? numberAsTyped(number) : "");

export const refuelAsTyped = ({
	litres,
	pricePerLitre,
	odometerKm,
	stationName = "",
	fullTank = true,
}) => ({
	litres: asTyped(litres),
	pricePerLitre: pricePerLitre ? String(pricePerLitre) : "",
	odometerKm: asTyped(odometerKm),
	stationName,
	fullTank,
});

/** `previous` and `next` are the vehicle's refuels around this one, whoever made them. */
export const refuelForm = (previous, next) => {
	const leastKm = previous?.odometerKm ?? 0;
	const mostKm = next?.odometerKm ?? Infinity;
	return z.object({
		litres: typedNumber(REFUEL_NUMBERS.litres),
		pricePerLitre: typedNumber(REFUEL_NUMBERS.pricePerLitre),
		odometerKm: typedNumber(REFUEL_NUMBERS.odometerKm)
			.refine(
				km => km >= leastKm,
				`The odometer can't be below the last reading, ${formatAmount(leastKm, "km")}.`,
			)
			.refine(
				km => km <= mostKm,
				`The odometer can't be above the next reading, ${formatAmount(mostKm, "km")}.`,
			),
		stationName: typedName,
		fullTank: z.boolean(),
	});
};

const isUsualPrice = (price, refuels) => {
	const known = refuels
		.flatMap(refuel => refuel.pricePerLitre ?? [])
		.slice(-PRICES_COMPARED);
	return (known.length > 0 ? known : [LIKELY_PRICE]).some(
		usual => price <= usual * PRICE_SPREAD && price >= usual / PRICE_SPREAD,
	);
};

/** What looks like a slip of the finger, to be asked about. `others` are the vehicle's refuels. */
export const refuelDoubts = ({ litres, pricePerLitre, odometerKm }, previous, others) => {
	const km = odometerKm - previous?.odometerKm;
	const roomLeft = previous?.fullTank
		? LITRES_STANDING
		: LIMITS.litres - previous?.litres;
	return [
		litres > roomLeft + km * MOST_LITRES_A_KM &&
			`${formatAmount(litres, "L")} is a lot for ${formatAmount(km, "km")} since the last refuel.`,
		km > FURTHEST_BETWEEN_FILLS_KM &&
			`${formatAmount(odometerKm, "km")} is ${formatAmount(km, "km")} since the last refuel.`,
		pricePerLitre &&
			!isUsualPrice(pricePerLitre, others) &&
			`At ${formatNumber(pricePerLitre)} a litre, this refuel costs ${formatNumber(litres * pricePerLitre, 2)}.`,
	].filter(Boolean);
};
