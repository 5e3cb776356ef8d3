import { group } from "d3-array";
import { sumBy } from "es-toolkit";
import { wasLoaded } from "./legs.js";
import { isHandedOver, linesAt, tidy, totalOf } from "./lines.js";

export const unitKeyOf = ({ unit = "" }) => unit.toLowerCase();

export const amountsAt = stop => linesAt(stop).filter(line => !line.isLabel);

/**
 * Where every load counted a unit, what went in less what came out is what is aboard.
 * Answers the `parts`, `capped` at that, and the `surplus` that no delivery asks for.
 */
export const balanced = (parts, legs) => {
	const loads = legs.flatMap(leg => leg.loads).filter(wasLoaded);
	const deliveries = legs.flatMap(leg => leg.deliveries);
	const countedAt = stops => group(stops.flatMap(amountsAt), unitKeyOf);
	const [cameIn, wentOut] = [countedAt(loads), countedAt(deliveries)];
	const numbers = new Map();
	const surplus = [];
	for (const [key, lines] of cameIn) {
		const isOfUnit = line => line && !line.isLabel && unitKeyOf(line) === key;
		const counts = stop => linesAt(stop).some(isOfUnit);
		const out = wentOut.get(key) ?? [];
		let aboard = tidy(sumBy(lines, totalOf) - sumBy(out, totalOf));
		const isKnown =
			loads.every(stop =>
				linesAt(stop).some(
					line => isOfUnit(line) && (isHandedOver(line) || line.isShort),
				),
			) &&
			(legs[0].loads.length > 0 || !legs[0].deliveries.some(counts));
		if (!isKnown || aboard < 0) continue;

		const claims = parts.filter(({ line }) => isOfUnit(line));
		const shortOnes = claims.filter(({ line }) => line.isShort && line.stays > 0);
		for (const part of new Set([...shortOnes, ...claims])) {
			numbers.set(part, Math.min(part.number, aboard));
			aboard = tidy(aboard - numbers.get(part));
		}
		const unasked = tidy(
			aboard - sumBy(out, line => line.planned - line.handedOver - line.stays),
		);
		const isListed =
			parts.some(({ line }) => line?.isLabel) || out.some(line => line.stays > 0);
		if (
			key &&
			unasked > 0 &&
			!isListed &&
			!lines[0].isWeighed &&
			deliveries.every(counts)
		)
			surplus.push({ stop: loads.at(-1), line: lines.at(-1), number: unasked });
	}
	const capped = parts.map(part => ({
		...part,
		number: numbers.get(part) ?? part.number,
	}));
	return { capped: capped.filter(({ number }) => number !== 0), surplus };
};
