import { format } from "date-fns/format";
import escape from "escape-html";
import { groupBy } from "../../../contract/apply/entries.js";
import { countOf } from "./format.js";
import { layOutChart } from "../temperatureChart.js";
import { formatCelsius, summarise } from "../rules/temperatures.js";

const CHART = { width: 680, height: 200 };
const MOST_SINGLE_ROWS = 300;

const STYLE = `
	@page { margin: 16mm; }
	body { font: 11pt/1.4 Helvetica, Arial, sans-serif; color: #000; }
	h1 { font-size: 18pt; margin: 0 0 4pt; }
	h2 { font-size: 13pt; margin: 18pt 0 2pt; }
	p { margin: 0 0 2pt; }
	header { break-inside: avoid; }
	svg { width: 100%; font-size: 13px; }
	table { width: 100%; border-collapse: collapse; font-size: 10pt; }
	tr { break-inside: avoid; }
	th, td { padding: 2pt 6pt; border-bottom: 0.5pt solid #bbb; text-align: right; }
	th:first-child, td:first-child { text-align: left; }
`;

const stamp = time => format(time, "yyyy-MM-dd HH:mm");

const chartOf = (sensor, period) => {
	const { left, right, path, gridYs, labels } = layOutChart(sensor, period, CHART);
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CHART.width} ${CHART.height}">
		${gridYs.map(y => `<path d="M${left} ${y}H${right}" stroke="#bbb"/>`).join("")}
		<path d="${path}" fill="none" stroke="#003FB1" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
		${labels.map(({ text, x, y, anchor }) => `<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`).join("")}
	</svg>`;
};

const rowsOf = readings => {
	if (readings.length <= MOST_SINGLE_ROWS) {
		const rows = readings.map(({ at, celsius }) => [stamp(at), formatCelsius(celsius)]);
		return [["Time", "Temperature"], ...rows];
	}
	const hours = groupBy(readings, ({ at }) => at.slice(0, "YYYY-MM-DDTHH".length));
	const rows = [...hours].map(([hour, inHour]) => {
		const { min, mean, max } = summarise(inHour);
		return [stamp(`${hour}:00Z`), inHour.length, ...[min, mean, max].map(formatCelsius)];
	});
	return [["Hour from", "Readings", "Lowest", "Mean", "Highest"], ...rows];
};

const tableOf = readings => {
	const [head, ...rows] = rowsOf(readings);
	const row = (cells, tag) =>
		`<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join("")}</tr>`;
	return `<table><thead>${row(head, "th")}</thead><tbody>${rows.map(cells => row(cells, "td")).join("")}</tbody></table>`;
};

const sectionOf = (sensor, period) => `<section><header>
	<h2>${escape(sensor.sensor)}</h2>
	<p>${countOf(sensor.readings.length, "reading")} · lowest ${formatCelsius(sensor.min)} ·
		mean ${formatCelsius(sensor.mean)} · highest ${formatCelsius(sensor.max)}</p>
	${chartOf(sensor, period)}</header>${tableOf(sensor.readings)}</section>`;

/** `facts` maps a heading, such as "Vehicle", to its text. */
export const temperatureReportHtml = ({ facts, period, sensors }) => {
	const lines = Object.entries({
		...facts,
		Period: `${stamp(period.from)} to ${stamp(period.to)} (UTC${format(period.to, "xxx")})`,
	}).filter(([, text]) => text);
	return `<!doctype html><html lang="en"><head><meta charset="utf-8">
		<title>Temperature report</title><style>${STYLE}</style></head><body>
		<h1>Temperature report</h1>
		${lines.map(([name, text]) => `<p><b>${name}:</b> ${escape(text)}</p>`).join("")}
		${sensors.map(sensor => sectionOf(sensor, period)).join("")}</body></html>`;
};
