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
import { clockMark } from "./marks.js";
import { box, button, html } from "./parts.js";
import { receiptButton } from "./receiptDialog.js";
import { lateMark, makerOf } from "./recordEntries.js";
import { showStop, stopNumberTile } from "./stopRecord.js";
import { badge, muted, paragraph } from "./texts.js";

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

const tableRow = (heading, cells, style) =>
	html`<tr class=${style}>
		<th scope="row">${heading}</th>
		${COLUMNS.map(name => html`<td data-name=${name}>${cells[name]}</td>`)}
	</tr>`;

const wideRow = text =>
	html`<tr>
		<th class="grey" colspan=${COLUMNS.length + 1} scope="rowgroup">${text}</th>
	</tr>`;

// A window within one day fits on a line. One with dates or a zone must wrap.
const brief = text =>
	paragraph(text, text.length <= "00:00 – 00:00".length && "unbroken");

/** With no departure, only the time up to the driver's last record there is known. */
const minutesCell = (minutes, isOpenEnded) => [
	isOpenEnded && muted("At least"),
	brief(formatMinutes(minutes)),
];

const stopCell = (view, line) => {
	const { stop, place, attempts, attempt } = line;
	const ordinal = `Attempt ${attempts.indexOf(attempt) + 1} of ${attempts.length}`;
	const about = [
		button(html`<bdi>${stopTitle(place)}</bdi>`, () => showStop(stop), "plain"),
		muted(dotted(place.kind === "load" && stopKindName(place), place.reference)),
		attempt &&
			muted(dotted(attempts.length > 1 && ordinal, makerOf(view, attempt.arrival))),
	];
	return box("stop-title", stopNumberTile(line), box("", about));
};

const attemptRow = (view, line) => {
	const { stop, attempt, window, punctuality, onSiteMin, waitedMin, isOpenEnded } = line;
	const { arrival, departure } = attempt ?? {};
	const day = arrival?.at ?? stop.windowFrom ?? stop.windowTo;
	const timeOf = visit =>
		visit && [
			formatWhen(visit.at, day, stop.timeZone),
			visit.enteredAt && paragraph("By hand", "muted unbroken"),
		];
	const lateness = punctuality && describePunctuality(punctuality);
	return tableRow(stopCell(view, line), {
		Window: (window.windowFrom || window.windowTo) && [
			!attempt && muted(formatDay(day, Date.now(), stop.timeZone)),
			brief(describeWindow(window, day)),
		],
		In: timeOf(arrival),
		Out:
			attempt && (timeOf(departure) ?? muted(line.isLatest ? "Not yet" : "Not recorded")),
		"On site": (departure || onSiteMin > 0) && minutesCell(onSiteMin, isOpenEnded),
		Waiting: waitedMin > 0 && minutesCell(waitedMin, isOpenEnded),
		"Late?": paragraph(
			punctuality?.lateMin > 0 ? badge("amber", lateness) : lateness,
			"unbroken",
		),
		Exception: [
			line.trouble.map(text => paragraph(text, "trouble")),
			line.notes.map(muted),
			arrival && [
				lateMark(arrival),
				clockMark(arrival.clockErrorMs ? arrival : departure),
			],
		],
		Signer: [
			paragraph(line.signers.join("\n")),
			line.isLast && receiptButton(view, stop, "plain blue"),
		],
	});
};

const totalRow = lines => {
	const count = fits => lines.filter(fits).length;
	const late = count(({ punctuality }) => punctuality?.lateMin > 0);
	const troubled = count(({ trouble }) => trouble.length > 0);
	const unended = count(({ isOpenEnded }) => isOpenEnded);
	const total = field => sum(lines, line => line[field]);
	const cells = {
		Out: unended > 0 && muted(`${unended} with no departure`),
		"On site": minutesCell(total("onSiteMin"), unended > 0),
		Waiting: minutesCell(total("waitedMin"), unended > 0),
		"Late?": brief(late > 0 ? `${late} late` : "None late"),
		Exception: troubled > 0 ? `${troubled} with an exception` : "None",
	};
	return tableRow(say("crew.count.attempt", { count: lines.length }), cells, "total");
};

const dayOf = ({ stop, attempt }) =>
	attempt ? formatDay(attempt.arrival.at, Date.now(), stop.timeZone) : "Not reached";

/** Only the first `limit` of the `lines` are drawn. */
export const attemptTable = (view, lines, limit) => {
	const shown = lines.slice(0, limit).map(line => readLine(line, view));
	const days = shown.map(dayOf);
	const rows = shown.map((line, index) => [
		days[index] !== days[index - 1] && wideRow(days[index]),
		attemptRow(view, line),
	]);
	const made = shown.filter(({ attempt }) => attempt);
	if (lines.length > limit) rows.push(wideRow("Loading the rest…"));
	else if (made.length > 0) rows.push(totalRow(made));
	const table = html`<table class="attempts" aria-label="Attempts">
		<thead>
			<tr>
				${["Stop", ...COLUMNS].map(name => html`<th scope="col" class="label">${name}</th>`)}
			</tr>
		</thead>
		<tbody>
			${rows}
		</tbody>
	</table>`;
	return box("card", table);
};
