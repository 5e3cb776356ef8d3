import { group } from "d3-array";
import { format } from "date-fns/format";

/** The readings that a refuel must lie between. With no `corrected` one, it is the newest. */
export const readingsAround = (refuels, corrected) => {
	const index = refuels.findIndex(({ id }) => id === corrected?.id);
	const [before, after] =
		index === -1 ? [refuels, []] : [refuels.slice(0, index), refuels.slice(index + 1)];
	const isTrusted = ({ dispute }) => !dispute;
	return { previous: before.findLast(isTrusted), next: after.find(isTrusted) };
};

/**
 * Takes one vehicle's refuels, and adds `per100Km` to each full tank that follows another.
 * Part fills between count, and full tanks at one odometer reading are one.
 */
export const withConsumption = refuels => {
	const ends = [];
	let litres = 0;
	for (const refuel of refuels) {
		litres += refuel.litres;
		if (!refuel.fullTank || refuel.dispute) continue;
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

const sum = (list, valueOf) => list.reduce((total, entry) => total + valueOf(entry), 0);

/** Newest first. The totals are of the driver's own, and `cost` of those that have a price. */
export const refuelsByMonth = refuels =>
	[...group(refuels.toReversed(), ({ at }) => format(at, "MMMM yyyy"))].map(
		([month, entries]) => {
			const own = entries.filter(refuel => refuel.isOwn);
			return {
				month,
				refuels: entries,
				litres: sum(own, refuel => refuel.litres),
				cost: sum(own, refuel => refuel.litres * (refuel.pricePerLitre ?? 0)),
				allPriced: own.every(refuel => refuel.pricePerLitre),
			};
		},
	);
