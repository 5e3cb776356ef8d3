import { group, sum } from "d3-array";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { dayOf } from "../../../contract/words/zones.js";

const isTrusted = ({ dispute, isTooLow }) => !dispute && !isTooLow;

/** Saved with no signal, a reading can prove to be below one that the phone did not have yet. */
const markTooLow = refuels => {
	let highestKm = 0;
	return refuels.map(refuel => {
		if (refuel.odometerKm < highestKm) return { ...refuel, isTooLow: true };
		if (!refuel.dispute) highestKm = refuel.odometerKm;
		return refuel;
	});
};

/** The readings that a refuel must lie between. With no `corrected` one, it is the newest. */
export const readingsAround = (refuels, corrected) => {
	const index = refuels.findIndex(({ id }) => id === corrected?.id);
	const others = markTooLow(refuels.filter((_, other) => other !== index));
	const countBefore = index === -1 ? others.length : index;
	return {
		previous: others.slice(0, countBefore).findLast(isTrusted),
		next: others.slice(countBefore).find(isTrusted),
	};
};

/**
 * Takes one vehicle's refuels, marks those that are `isTooLow`, and adds `per100Km` to each full
 * tank that follows another. Part fills between count, and full tanks at one odometer reading
 * are one.
 */
export const withConsumption = unmarked => {
	const refuels = markTooLow(unmarked);
	const ends = [];
	let litres = 0;
	for (const refuel of refuels) {
		litres += refuel.litres;
		if (!refuel.fullTank || !isTrusted(refuel)) continue;
		const isSameStop = ends.at(-1)?.refuel.odometerKm === refuel.odometerKm;
		ends.push({ refuel, litres: litres + (isSameStop ? ends.pop().litres : 0) });
		litres = 0;
	}
	const consumption = new Map();
	ends.forEach((end, index) => {
		const km = end.refuel.odometerKm - ends[index - 1]?.refuel.odometerKm;
		if (km > 0) consumption.set(end.refuel, (end.litres * 100) / km);
	});
	return refuels.map(refuel =>
		consumption.has(refuel) ? { ...refuel, per100Km: consumption.get(refuel) } : refuel,
	);
};

/** Newest first. The totals are of the driver's own, and `cost` of those that have a price. */
export const refuelsByMonth = refuels =>
	[...group(refuels.toReversed(), ({ at }) => dayOf(at).slice(0, "YYYY-MM".length))].map(
		([month, inMonth]) => {
			const own = inMonth.filter(refuel => refuel.isOwn);
			return {
				month: format(parseISO(month), "MMMM yyyy"),
				refuels: inMonth,
				litres: sum(own, refuel => refuel.litres),
				cost: sum(own, refuel => refuel.litres * (refuel.pricePerLitre ?? 0)),
				allPriced: own.every(refuel => refuel.pricePerLitre),
			};
		},
	);
