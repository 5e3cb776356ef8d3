import { group } from "d3-array";
import { sumBy } from "es-toolkit";
import { wasLoaded } from "./legs.js";
import { isHandedOver, linesAt, tidy, totalOf } from "./lines.js";

export const unitKeyOf = ({ unit = "" }) => unit.toLowerCase();

export const amountsAt = stop => linesAt(stop).filter(line => !line.isLabel);

const countsByUnit = stops =>
	group(
		stops.flatMap(stop => amountsAt(stop).map(line => ({ stop, line }))),
		({ line }) => unitKeyOf(line),
	);

const stopsAmong = counts => new Set(counts.map(({ stop }) => stop)).size;
const sumOf = (counts, numberOf) => sumBy(counts, ({ line }) => numberOf(line));

/**
 * Where every load counted a unit, what went in less what came out is what is `aboard`.
 * Answers that by `unitKeyOf`, with the `surplus` of it that no delivery asks for and the
 * `last` count that came in.
 */
export const balancesOf = legs => {
	const loads = legs.flatMap(leg => leg.loads).filter(wasLoaded);
	const deliveries = legs.flatMap(leg => leg.deliveries);
	const fromTheStart = countsByUnit(
		legs[0]?.loads.length === 0 ? legs[0].deliveries : [],
	);
	const wentOut = countsByUnit(deliveries);
	const balances = new Map();
	for (const [key, counts] of countsByUnit(loads)) {
		const cameIn = counts.filter(({ line }) => isHandedOver(line) || line.isShort);
		// A count with nothing expected is of something else, such as empties.
		const out = (wentOut.get(key) ?? []).filter(({ line }) => line.expectedNumber);
		const aboard = tidy(sumOf(cameIn, totalOf) - sumOf(out, totalOf));
		if (stopsAmong(cameIn) < loads.length || fromTheStart.has(key) || aboard < 0)
			continue;

		const isExact = [...cameIn, ...out].every(({ line }) => line.isExact);
		const asked = sumOf(out, line => line.planned - line.handedOver);
		const isAllCounted = key && isExact && stopsAmong(out) === deliveries.length;
		const surplus = isAllCounted ? tidy(aboard - asked) : 0;
		balances.set(key, { aboard, surplus, last: cameIn.at(-1) });
	}
	return balances;
};

/** No more of a unit is listed than is aboard. What a stop is known to have refused comes first. */
export const capped = (parts, balances) => {
	const rest = new Map([...balances].map(([key, { aboard }]) => [key, aboard]));
	const numbers = new Map();
	const counted = parts.filter(
		({ line }) => line && !line.isLabel && rest.has(unitKeyOf(line)),
	);
	const refused = counted.filter(({ line }) => line.isShort && line.stays > 0);
	for (const part of new Set([...refused, ...counted])) {
		const key = unitKeyOf(part.line);
		numbers.set(part, Math.min(part.number, rest.get(key)));
		rest.set(key, tidy(rest.get(key) - numbers.get(part)));
	}
	return parts
		.map(part => (numbers.has(part) ? { ...part, number: numbers.get(part) } : part))
		.filter(({ number }) => number !== 0);
};
