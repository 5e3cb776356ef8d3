import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatTime } from "../../contract/words/times.js";
import { dayOf } from "../../contract/words/zones.js";

const MARGIN = { left: 44, right: 8, top: 12, bottom: 28 };
const SHORTEST_GAP_MS = 30 * 60 * 1000;
const GAP_IN_USUAL_STEPS = 4;

const usualStep = readings => {
	const sample = readings.slice(0, 200).map(({ at }) => Date.parse(at));
	const steps = sample.slice(1).map((time, index) => time - sample[index]);
	return steps.sort((a, b) => a - b)[Math.floor((steps.length - 1) / 2)] ?? 0;
};

/** Each pixel column keeps its lowest and highest reading, so that no spike is lost. */
const columnsOf = (readings, xOf, timeOf) => {
	const gap = Math.max(SHORTEST_GAP_MS, GAP_IN_USUAL_STEPS * usualStep(readings));
	const columns = [];
	let column;
	// As text, like the readings' times, so that only those at a column's edge are parsed.
	let columnEnd = "";
	readings.forEach(({ at, celsius }, index) => {
		if (at >= columnEnd) {
			const time = Date.parse(at);
			const x = Math.round(xOf(time));
			const joined = time - Date.parse(readings[index - 1]?.at) <= gap;
			columns.push((column = { x, low: celsius, high: celsius, joined }));
			columnEnd = new Date(Math.ceil(timeOf(x + 0.5))).toISOString();
		}
		if (celsius < column.low) column.low = celsius;
		if (celsius > column.high) column.high = celsius;
	});
	return columns;
};

/** One sensor's chart as an SVG path and labels, for the screen and for print. The line breaks at a gap. */
export const layOutChart = ({ readings, min, max }, { from, to }, { width, height }) => {
	const middle = Math.round((min + max) / 2);
	const reach = Math.max(1, Math.ceil(Math.max(max - middle, middle - min)));
	const [left, right] = [MARGIN.left, width - MARGIN.right];
	const [top, bottom] = [MARGIN.top, height - MARGIN.bottom];
	const msPerDot = (to - from || 1) / Math.max(right - left, 1);
	const xOf = time => left + (time - from) / msPerDot;
	const timeOf = x => from + (x - left) * msPerDot;
	const yOf = celsius =>
		Number(
			(top + ((middle + reach - celsius) / (2 * reach)) * (bottom - top)).toFixed(1),
		);
	const timeLabel = time =>
		to - from > millisecondsInDay
			? format(parseISO(dayOf(time)), "d MMM")
			: formatTime(time);

	return {
		left,
		right,
		path: columnsOf(readings, xOf, timeOf)
			.map(
				({ x, low, high, joined }) =>
					`${joined ? "L" : "M"}${x} ${yOf(low)}V${yOf(high)}`,
			)
			.join(""),
		gridYs: [-1, 0, 1].map(step => yOf(middle + step * reach)),
		labels: [
			...[-1, 0, 1].map(step => {
				const celsius = middle + step * reach;
				return { text: `${celsius}°`, x: left - 6, y: yOf(celsius) + 5, anchor: "end" };
			}),
			...["start", "middle", "end"].map((anchor, index) => {
				const time = from + ((to - from) * index) / 2;
				return { text: timeLabel(time), x: xOf(time), y: height - 6, anchor };
			}),
		],
	};
};
