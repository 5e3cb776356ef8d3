import { sum } from "d3-array";
import { say } from "../../contract/words/catalogue.js";
import { formatMinutes } from "../../contract/words/numbers.js";
import {
	describePunctuality,
	describeWindow,
	dotted,
	stopKindName,
	stopTitle,
} from "../../contract/words/results.js";
import { formatDay, formatWhen } from "../../contract/words/times.js";
import { readLine } from "./attemptRows.js";
import { badge, box, button, clockMark, html, muted, paragraph, typed } from "./parts.js";
import { receiptButton } from "./receiptDialog.js";
import { lateMark, makerOf } from "./recordEntries.js";
import { showStop, stopNumberTile } from "./stopRecord.js";

const COLUMNS = [
	"Window",
	"In",
	"Out",
	"On site",
	"Waiting",
	"Late?",
	"Exception",
	"Signer",
];

// A window within one day fits on a line. One with dates or a zone must wrap.
const unbroken = text =>
	paragraph(text.length <= "00:00 – 00:00".length ? "short" : "", text);

const tableRow = (heading, contents, style) => {
	const cells = COLUMNS.map(
		(name, index) => html`<td data-name=${name}>${contents[index]}</td>`,
	);
	return html`<tr class=${style}>
		<th scope="row">${heading}</th>
		${cells}
	</tr>`;
};

const wideRow = text =>
	html`<tr class="wide">
		<th colspan=${COLUMNS.length + 1} scope="rowgroup">${text}</th>
	</tr>`;

/** With no departure, only the time up to the driver's last record there is known. */
const minutesCell = (minutes, isOpenEnded) => [
	isOpenEnded && paragraph("muted", "At least"),
	formatMinutes(minutes),
];

const stopCell = (view, line, place) => {
	const { stop, attempts, attempt } = line;
	const count =
		attempt &&
		attempts.length > 1 &&
		`Attempt ${attempts.indexOf(attempt) + 1} of ${attempts.length}`;
	return box(
		"",
		stopNumberTile(line),
		box(
			"",
			button(html`<bdi>${stopTitle(place)}</bdi>`, () => showStop(stop), "plain"),
			muted(dotted(place.kind === "load" && stopKindName(place), place.reference)),
			muted(dotted(count, attempt && makerOf(view, attempt.arrival))),
		),
	);
};

const attemptRow = (view, line, read) => {
	const { stop, attempt, isLatest } = line;
	const { arrival, departure } = attempt ?? {};
	const day = arrival?.at ?? stop.windowFrom ?? stop.windowTo;
	const timeOf = visit => [
		formatWhen(visit.at, day, stop.timeZone),
		visit.enteredAt && paragraph("muted short", "By hand"),
	];
	const { window, punctuality, onSiteMin, waitedMin, isOpenEnded } = read;
	const lateness = punctuality && describePunctuality(punctuality);
	return tableRow(stopCell(view, line, read.place), [
		(window.windowFrom || window.windowTo) && [
			!attempt && muted(formatDay(day, view.now, stop.timeZone)),
			unbroken(describeWindow(window, day)),
		],
		arrival && timeOf(arrival),
		departure
			? timeOf(departure)
			: arrival && muted(isLatest ? "Not yet" : "Not recorded"),
		(departure || onSiteMin > 0) && minutesCell(onSiteMin, isOpenEnded),
		waitedMin > 0 && minutesCell(waitedMin, isOpenEnded),
		punctuality?.lateMin > 0 ? badge("amber", lateness) : lateness,
		[
			read.trouble.map(text => paragraph("trouble typed", text)),
			read.notes.map(muted),
			arrival && [
				lateMark(arrival),
				clockMark(arrival.clockErrorMs ? arrival : departure),
			],
		],
		[read.signers.map(typed), read.isLast && receiptButton(view, line, "plain")],
	]);
};

const totalRow = reads => {
	const count = fits => reads.filter(fits).length;
	const late = count(({ punctuality }) => punctuality?.lateMin > 0);
	const troubled = count(({ trouble }) => trouble.length > 0);
	const unended = count(({ isOpenEnded }) => isOpenEnded);
	const total = field =>
		minutesCell(
			sum(reads, read => read[field]),
			unended > 0,
		);
	const cells = [
		...Array(2),
		unended > 0 && muted(`${unended} with no departure`),
		total("onSiteMin"),
		total("waitedMin"),
		late > 0 ? `${late} late` : "None late",
		troubled > 0 ? `${troubled} with an exception` : "None",
	];
	return tableRow(say("crew.count.attempt", { count: reads.length }), cells, "total");
};

/** Only the first `limit` of the `lines` are drawn. */
export const attemptTable = (view, lines, limit) => {
	const shown = lines.slice(0, limit);
	const reads = shown.map(line => readLine(line, view));
	const days = shown.map(({ stop, attempt }) =>
		attempt ? formatDay(attempt.arrival.at, view.now, stop.timeZone) : "Not reached",
	);
	const made = reads.filter((_, index) => shown[index].attempt);
	const heads = ["Stop", ...COLUMNS].map(
		name => html`<th scope="col" class="label">${name}</th>`,
	);
	const rows = shown.map((line, index) => [
		days[index] !== days[index - 1] && wideRow(days[index]),
		attemptRow(view, line, reads[index]),
	]);
	const end =
		lines.length > limit
			? wideRow("Loading the rest…")
			: made.length > 0 && totalRow(made);
	return html`<section class="card attempts">
		<table aria-label="Attempts">
			<thead>
				<tr>
					${heads}
				</tr>
			</thead>
			<tbody>
				${rows}${end}
			</tbody>
		</table>
	</section>`;
};
