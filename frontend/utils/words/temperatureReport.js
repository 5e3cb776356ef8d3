import { group } from "d3-array";
import { millisecondsInMinute } from "date-fns/constants";
import { chunk } from "es-toolkit";
import { html } from "../../../contract/proof/html.js";
import { RECEIPT_STYLE } from "../../../contract/proof/receiptStyle.js";
import { transportTitle } from "../../../contract/words/results.js";
import { formatInFull } from "../../../contract/words/times.js";
import { offsetAt, onTheWall } from "../../../contract/words/zones.js";
import { summarise } from "../rules/temperatures.js";
import { layOutChart } from "../temperatureChart.js";
import { countOf } from "./countOf.js";
import { formatCelsius } from "./temperatureWords.js";

const CHART = { width: 660, height: 170 };
const MOST_SINGLE_READINGS = 300;
const READINGS_A_ROW = 3;

const STYLE = html`<style>
	h3 {
		margin: 0;
		font-size: 15px;
	}
	svg {
		width: 100%;
	}
	table {
		table-layout: fixed;
		font-size: 11px;
		font-variant-numeric: tabular-nums;
	}
	td {
		border-top: 1px solid #e2ddd6;
		white-space: nowrap;
	}
	.truck {
		margin-top: 16px;
		break-inside: avoid;
		break-after: avoid;
	}
	.pairs th:nth-child(odd) {
		width: 21%;
	}
	.pairs tr > :nth-child(2n + 3) {
		padding-left: 10px;
		border-left: 1px solid #554e46;
	}
</style>`;

const spanOf = ({ from, to }) => `${formatInFull(from)} to ${formatInFull(to)}`;

const clockAt = time => onTheWall(time).toISOString().slice(0, 16).replace("T", " ");

// As "+02", or "+0530".
const offsetText = time => {
	const offset = offsetAt(time);
	const size = new Date(Math.abs(offset) * millisecondsInMinute).toISOString();
	return (offset < 0 ? "-" : "+") + size.slice(11, 16).replace(/:(00)?/, "");
};

// Where the clocks changed, a time alone could be either of two.
const stampIn = ({ from, to }) =>
	offsetAt(from) === offsetAt(to)
		? clockAt
		: time => `${clockAt(time)} ${offsetText(time)}`;

const eachReading = (readings, stamp) => ({
	look: "pairs",
	head: Array(READINGS_A_ROW).fill(["Time", "Reading"]).flat(),
	rows: chunk(readings, READINGS_A_ROW).map(row =>
		row.flatMap(({ at, celsius }) => [stamp(at), formatCelsius(celsius)]),
	),
});

const eachHour = (readings, stamp) => ({
	head: ["Hour from", "Readings", "Lowest", "Mean", "Highest"],
	rows: [...group(readings, ({ at }) => at.slice(0, "YYYY-MM-DDTHH".length))].map(
		([hour, inHour]) => {
			const { min, mean, max } = summarise(inHour);
			return [
				stamp(`${hour}:00Z`),
				inHour.length,
				...[min, mean, max].map(formatCelsius),
			];
		},
	),
});

const tableOf = (readings, leg) => {
	const layOut = readings.length <= MOST_SINGLE_READINGS ? eachReading : eachHour;
	const { look, head, rows } = layOut(readings, stampIn(leg));
	return html`<table class="${look}">
		<thead>
			<tr>
				${head.map(name => html`<th>${name}</th>`)}
			</tr>
		</thead>
		<tbody>
			${rows.map(
				cells =>
					html`<tr>
						${cells.map(cell => html`<td>${cell}</td>`)}
					</tr>`,
			)}
		</tbody>
	</table>`;
};

const sensorSection = (sensor, leg) =>
	html`<section>
		<div class="whole heads">
			<h3><bdi>${sensor.sensor}</bdi> · <bdi>${leg.plate}</bdi></h3>
			<p>
				${countOf(sensor.readings.length, "reading")} · lowest
				${formatCelsius(sensor.min)} · mean ${formatCelsius(sensor.mean)} · highest
				${formatCelsius(sensor.max)}
			</p>
			${layOutChart(sensor, leg, CHART)}
		</div>
		${tableOf(sensor.readings, leg)}
	</section>`;

const legSections = (leg, _, legs) => [
	html`<div class="truck">
		${
			legs.length > 1 &&
			html`<h3>Truck <bdi>${leg.plate}</bdi></h3>
				<p>${spanOf(leg)}</p>`
		}
		${leg.note && html`<p class="problem">${leg.note}</p>`}
		${leg.sensors.length === 0 && html`<p class="problem">No readings arrived from this truck.</p>`}
	</div>`,
	leg.sensors.map(sensor => sensorSection(sensor, leg)),
];

/** `legs` are the period's, each with its `plate`, `sensors` and perhaps a `note`. */
export const temperatureReportHtml = ({ transport, period, legs, driver, now }) => {
	const facts = Object.entries({
		Cargo: transport?.cargo,
		Truck: legs.map(({ plate }) => plate).join(", then "),
		Period: spanOf(period),
	}).filter(([, text]) => text);
	return String(
		html`<!doctype html>
			<html lang="en">
				<head>
					<meta charset="utf-8" />
					<title>Temperature report</title>
					${RECEIPT_STYLE}${STYLE}
				</head>
				<body>
					<header>
						<div>
							<h1>Temperature report</h1>
							${transport && html`<p><bdi>${transportTitle(transport)}</bdi></p>`}
						</div>
						${period.isRunning && html`<p class="badge amber">Still under way</p>`}
					</header>
					<section>
						${facts.map(([name, text]) => html`<p><span class="strong">${name}:</span> <bdi>${text}</bdi></p>`)}
					</section>
					${legs.map(legSections)}
					<footer>Printed by <bdi>${driver.name}</bdi> on ${formatInFull(now)}.</footer>
				</body>
			</html>`,
	);
};
