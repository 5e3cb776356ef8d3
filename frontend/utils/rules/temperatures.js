import { endOfDay } from "date-fns/endOfDay";
import { z } from "zod";
import { groupBy } from "../../../contract/apply/entries.js";
import { refuse, typedWith } from "../forms/formFields.js";
import { readDate } from "../forms/readTime.js";
import { isFinished } from "./transportRules.js";

/* A period is `{from, to}` in ms. */

export const formatCelsius = celsius => `${celsius.toFixed(1).replace("-0.0", "0.0")} °C`;

/** From the first arrival, or from when it was made, to its last record or now. */
export const periodOfTransport = (transport, now) => {
	const times = transport.stops
		.flatMap(stop => [
			stop.arrivedAt,
			stop.departedAt,
			...stop.tasks.map(task => task.results.at(-1)?.doneAt),
		])
		.filter(Boolean)
		.sort();
	const from = Date.parse(times[0] ?? transport.createdAt) || now;
	const end = isFinished(transport) && (times.at(-1) ?? transport.withdrawnAt);
	return { from, to: end ? Date.parse(end) : now };
};

export const datesForm = now => {
	const date = typedWith(text => readDate(text, now));
	return z
		.object({ first: date, last: date })
		.transform(({ first, last }, context) =>
			last < first
				? refuse(context, "The last day can't be before the first.", "last")
				: { from: first.getTime(), to: endOfDay(last).getTime() },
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
		min = Math.min(min, celsius);
		max = Math.max(max, celsius);
		total += celsius;
	}
	return { min, max, mean: total / readings.length };
};

/** Takes readings in time order. */
export const bySensor = readings =>
	[...groupBy(readings, reading => reading.sensor)]
		.map(([sensor, own]) => ({ sensor, readings: own, ...summarise(own) }))
		.sort((a, b) => a.sensor.localeCompare(b.sensor));
