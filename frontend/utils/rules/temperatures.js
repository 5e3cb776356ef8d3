import { group } from "d3-array";
import { z } from "zod";
import { startOfDay } from "../../../contract/words/zones.js";
import { refuse, typedWith } from "../forms/formFields.js";
import { readDate } from "../forms/readTime.js";
import { carriageOf } from "./carriage.js";

/* A period is `{from, to}` in ms. */

const DAYS_SHOWN = { today: 1, week: 7 };

/**
 * A report's period, with a leg for each truck. A `choice` is `{kind}`, with `from` and `to`
 * for "dates" and `transport` for "transport".
 */
export const periodOf = (choice, context) => {
	if (choice.kind === "transport") return carriageOf(choice.transport, context);
	const { vehicleId, now } = context;
	const from = choice.from ?? startOfDay(now, 1 - DAYS_SHOWN[choice.kind]);
	const to = Math.max(from, Math.min(choice.to ?? now, now));
	return { from, to, legs: [{ vehicleId, from, to }] };
};

export const datesForm = now => {
	const date = typedWith(text => readDate(text, now));
	return z
		.object({ first: date, last: date })
		.transform(({ first, last }, context) =>
			last < first
				? refuse(context, "The last day can't be before the first.", "last")
				: { from: startOfDay(first), to: startOfDay(last, 1) - 1 },
		);
};

export const readingsIn = (readings, vehicleId, { from, to }) => {
	const [first, last] = [from, to].map(time => new Date(time).toISOString());
	return readings.filter(
		one => one.vehicleId === vehicleId && one.at >= first && one.at <= last,
	);
};

export const summarise = readings => {
	let [min, max, total] = [Infinity, -Infinity, 0];
	for (const { celsius } of readings) {
		if (celsius < min) min = celsius;
		if (celsius > max) max = celsius;
		total += celsius;
	}
	return { min, max, mean: total / readings.length };
};

/** Takes readings in time order. */
export const bySensor = readings =>
	[...group(readings, reading => reading.sensor)]
		.map(([sensor, own]) => ({ sensor, readings: own, ...summarise(own) }))
		.sort((a, b) => a.sensor.localeCompare(b.sensor));
