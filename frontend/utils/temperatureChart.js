import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { html } from "../../contract/proof/html.js";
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

const ON_PAPER = { grid: "#e2ddd6", line: "#004bd5", ink: "#554e46", fontSize: 12 };

/** One sensor's chart as SVG, for the screen and for print. The line breaks at a gap. */
export const layOutChart = (
	{ readings, min, max },
	{ from, to },
	{ width, height },
	look = ON_PAPER,
) => {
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

	const label = (text, x, y, anchor) =>
		html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
	const degrees = [middle - reach, middle, middle + reach].map(celsius => [
		html`<path d="M${left} ${yOf(celsius)}H${right}" stroke="${look.grid}" />`,
		label(`${celsius}°`, left - 6, yOf(celsius) + 5, "end"),
	]);
	const times = ["start", "middle", "end"].map((anchor, index) => {
		const time = from + ((to - from) * index) / 2;
		return label(timeLabel(time), xOf(time), height - 6, anchor);
	});
	const path = columnsOf(readings, xOf, timeOf).map(
		({ x, low, high, joined }) => `${joined ? "L" : "M"}${x} ${yOf(low)}V${yOf(high)}`,
	);

	return html`<svg viewBox="0 0 ${width} ${height}">
		<g
			fill="${look.ink}"
			font-size="${look.fontSize}"
			font-family="${look.font ?? "inherit"}"
		>
			${degrees}${times}
		</g>
		<path
			d="${path.join("")}"
			fill="none"
			stroke="${look.line}"
			stroke-width="2.5"
			stroke-linecap="round"
			stroke-linejoin="round"
		/>
	</svg>`;
};
