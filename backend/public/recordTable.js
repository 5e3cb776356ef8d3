import { countOf, formatMinutes } from "../../contract/words/numbers.js";
import {
	describePunctuality,
	describeWindow,
	dotted,
	stopKindName,
	stopTitle,
} from "../../contract/words/results.js";
import { formatDay, formatWhen } from "../../contract/words/times.js";
import { readLine } from "./attemptRows.js";
import { el } from "./dom.js";
import { badge, clockMark, muted, typed } from "./parts.js";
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
	el("span", { class: text.length <= "00:00 – 00:00".length && "short" }, text);

const cells = contents =>
	COLUMNS.map((name, index) => el("td", { "data-name": name }, contents[index]));

const wideRow = (attributes, ...content) =>
	el(
		"tr",
		{ class: "wide" },
		el("th", { colspan: COLUMNS.length + 1, ...attributes }, content),
	);

const stopCell = (view, line) => {
	const { stop, attempts, attempt } = line;
	const count =
		attempts.length > 1 &&
		`Attempt ${attempts.indexOf(attempt) + 1} of ${attempts.length}`;
	return el(
		"th",
		{ scope: "row" },
		el(
			"div",
			{},
			stopNumberTile(line),
			el(
				"div",
				{},
				el(
					"button",
					{ type: "button", class: "plain", dir: "auto", click: () => showStop(stop) },
					stopTitle(stop),
				),
				muted(dotted(stop.kind === "load" && stopKindName(stop), stop.reference)),
				muted(dotted(count, attempt && makerOf(view, attempt.arrival))),
			),
		),
	);
};

const attemptRow = (view, line, read) => {
	const { stop, attempt, nextArrivalAt } = line;
	const { arrival, departure } = attempt ?? {};
	const day = arrival?.at ?? stop.windowFrom ?? stop.windowTo;
	const timeOf = visit => [
		formatWhen(visit.at, day, stop.timeZone),
		visit.enteredAt && el("p", { class: "muted short" }, "By hand"),
	];
	const { window, punctuality, minutesOnSite, minutesWaiting } = read;
	return el(
		"tr",
		{},
		stopCell(view, line),
		cells([
			(window.windowFrom || window.windowTo) && [
				!attempt && muted(formatDay(day, view.now, stop.timeZone)),
				unbroken(describeWindow(window, day)),
			],
			arrival && timeOf(arrival),
			departure
				? timeOf(departure)
				: arrival && muted(nextArrivalAt ? "Not recorded" : "Not yet"),
			minutesOnSite !== undefined && formatMinutes(minutesOnSite),
			minutesWaiting > 0 && formatMinutes(minutesWaiting),
			punctuality?.lateMin > 0
				? badge("amber", describePunctuality(punctuality))
				: punctuality && describePunctuality(punctuality),
			[
				read.trouble.map(text => el("p", { class: "trouble typed" }, text)),
				read.notes.map(muted),
				arrival && [
					lateMark(arrival),
					clockMark(arrival.clockErrorMs ? arrival : departure),
				],
			],
			[read.signers.map(typed), read.isLast && receiptButton(view, line, "plain")],
		]),
	);
};

const totalRow = reads => {
	const sum = field =>
		formatMinutes(reads.reduce((all, read) => all + (read[field] ?? 0), 0));
	const count = fits => reads.filter(fits).length;
	const late = count(({ punctuality }) => punctuality?.lateMin > 0);
	const troubled = count(({ trouble }) => trouble.length > 0);
	return el(
		"tr",
		{ class: "total" },
		el("th", { scope: "row" }, countOf(reads.length, "attempt")),
		cells([
			...Array(3),
			sum("minutesOnSite"),
			sum("minutesWaiting"),
			late > 0 ? `${late} late` : "None late",
			troubled > 0 ? `${troubled} with an exception` : "None",
		]),
	);
};

/** Only the first `limit` of the `lines` are drawn. */
export const attemptTable = (view, lines, limit = Infinity) => {
	const shown = lines.slice(0, limit);
	const reads = shown.map(line => readLine(line, view.periods, view.now));
	const headings = shown.map(({ stop, attempt }) =>
		attempt ? formatDay(attempt.arrival.at, view.now, stop.timeZone) : "Not reached",
	);
	const made = reads.filter((_, index) => shown[index].attempt);
	return el(
		"section",
		{ class: "card attempts" },
		el(
			"table",
			{ "aria-label": "Attempts" },
			el(
				"thead",
				{},
				el(
					"tr",
					{},
					["Stop", ...COLUMNS].map(name =>
						el("th", { scope: "col", class: "label" }, name),
					),
				),
			),
			el(
				"tbody",
				{},
				shown.map((line, index) => [
					headings[index] !== headings[index - 1] &&
						wideRow({ scope: "rowgroup" }, headings[index]),
					attemptRow(view, line, reads[index]),
				]),
				lines.length > limit
					? wideRow({}, "Loading the rest…")
					: made.length > 0 && totalRow(made),
			),
		),
	);
};
