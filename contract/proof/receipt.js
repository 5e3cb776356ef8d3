import { attemptsAt } from "../apply/attempts.js";
import { offPlanStops } from "../apply/offPlanStops.js";
import { byTime } from "../apply/order.js";
import { signaturesOf } from "../apply/stopProblems.js";
import { minutesBetween } from "../clocks.js";
import { wasLoaded } from "../rules/goods.js";
import { withOffPlanProblems } from "../rules/recordedStops.js";
import { askedIn, everyFinding, findingsAt } from "../rules/results.js";
import { TASK } from "../taskKinds/kinds.js";
import { formatMinutes } from "../words/numbers.js";
import {
	describeLeaving,
	findingTitle,
	stopTitle,
	transportTitle,
} from "../words/results.js";
import { stopState } from "../words/states.js";
import { formatInFull } from "../words/times.js";
import { BY_HAND, describeInFull, OFF_PLAN, titledFinding } from "../words/trouble.js";
import { html } from "./html.js";
import { RECEIPT_STYLE } from "./receiptStyle.js";
import { readStatement, statementOf } from "./statement.js";

const TITLES = {
	load: { served: "Proof of collection", unserved: "Attempted collection" },
	unload: { served: "Proof of delivery", unserved: "Attempted delivery" },
};
const ANY_STOP = { served: "Proof of stop", unserved: "Attempted stop" };

const isSignature = finding => askedIn(finding).kind === TASK.signature;

const offPlanAt = (transport, stop) =>
	transport.stops.some(({ id }) => id === stop.id)
		? offPlanStops(transport, transport.removed).find(({ id }) => id === stop.id)
		: undefined;

/** Also those whose task dispatch has removed since. */
const signaturesAt = (stop, offPlan) =>
	[...stop.tasks, ...(offPlan?.tasks ?? [])]
		.flatMap(task => signaturesOf(task).map(result => ({ task, result })))
		.sort((a, b) => byTime("doneAt")(a.result, b.result));

/** The photos that go with a problem or with a stop that was not served, as `{id, caption}`. */
const evidenceAt = stop => {
	const troubled = new Set(stop.problems.map(({ resultId }) => resultId));
	return [
		...attemptsAt(stop)
			.flatMap(attempt => attempt.departures)
			.flatMap(leaving =>
				(leaving.mediaIds ?? []).map(id => ({
					id,
					caption: describeLeaving({ leaving }),
				})),
			),
		...everyFinding(stop)
			.filter(finding => troubled.has(finding.result.id) && !isSignature(finding))
			.flatMap(finding =>
				finding.result.mediaIds.map(id => ({ id, caption: titledFinding(finding) })),
			),
	];
};

/** The ids of the files that a stop's receipt shows. */
export const receiptPictureIds = (transport, stop) => [
	...signaturesAt(stop, offPlanAt(transport, stop)).flatMap(({ result }) =>
		result.mediaIds.slice(0, 1),
	),
	...evidenceAt(stop).map(({ id }) => id),
];

export const hasReceipt = stop => findingsAt(stop).length > 0;

// So that a name written from right to left takes none of its neighbours along.
const apart = (...parts) =>
	parts
		.filter(Boolean)
		.map((part, index) => html`${index > 0 && " · "}<bdi>${part}</bdi>`);

const picture = (source, label) =>
	source
		? html`<img src="${source}" alt="${label}" />`
		: html`<p class="absent">This picture is not at hand.</p>`;

const section = (heading, content, style) =>
	html`<section class="${style}">
		<h2>${heading}</h2>
		${content}
	</section>`;

const fact = ({ text, isProblem, items = [] }) =>
	html`<p class="fact ${isProblem && "problem"} ${items.length > 0 && "heads"}">
			<bdi>${text}</bdi>
		</p>
		${
			items.length > 0 &&
			html`<ul class="items">
				${items.map(item => html`<li><bdi>${item}</bdi></li>`)}
			</ul>`
		}`;

const signedSection = ({ transport, stop, pictures, when }, { task, result }) =>
	section(
		result.statement
			? "Signed for"
			: "As recorded now; no statement was stored with this signature",
		html`${readStatement(result.statement ?? statementOf(transport, stop)).map(fact)}
			<div class="signed">
				${picture(pictures.get(result.mediaIds[0]), "The signature")}
				<div>
					<p class="label">${apart(findingTitle({ task, result }))}</p>
					<p class="strong">${apart(result.signerName ?? "No name given")}</p>
					<p>${when(result.doneAt)}</p>
					${
						result.note &&
						html`<p class="label">Reservation</p>
							<p class="problem typed">${apart(result.note)}</p>`
					}
				</div>
			</div>`,
	);

const unsignedSection = ({ transport, stop }) => {
	const whyNot = findingsAt(stop)
		.filter(isSignature)
		.map(finding => ({ text: titledFinding(finding), isProblem: true }));
	return section(
		"As recorded, with no signature",
		[...readStatement(statementOf(transport, stop)), ...whyNot].map(fact),
	);
};

const datedList = (heading, findings, noteOn, style) =>
	findings.length > 0 &&
	section(
		heading,
		html`<ul class="dated">
			${findings.map(
				finding =>
					html`<li>
						<p class="strong">
							${apart(findingTitle(finding))}: ${apart(describeInFull(finding))}
						</p>
						<p class="muted">${noteOn(finding.result)}</p>
					</li>`,
			)}
		</ul>`,
		style,
	);

const laterChanges = ({ stop, when }) => {
	const changed = new Set(stop.changedAfterSigning);
	const takenBackAt = new Map(stop.takeBacks.map(({ targetId, at }) => [targetId, at]));
	return datedList(
		"Changed later, and not signed for",
		everyFinding(stop).filter(({ result }) => changed.has(result.id)),
		({ id, voided, replaces, doneAt }) =>
			voided
				? `Taken back ${when(takenBackAt.get(id))}`
				: `${replaces ? "Changed" : "Added"} ${when(doneAt)}`,
		"amber",
	);
};

/** What happened stays on the receipt, though the plan no longer asks for it. */
const earlierPlan = ({ stop, offPlan, when }) => {
	const troubled = new Set(stop.problems.map(({ resultId }) => resultId));
	const outdated = everyFinding(stop).filter(
		({ result }) => result.voided && troubled.has(result.id),
	);
	return datedList(
		`${OFF_PLAN} since`,
		[...outdated, ...(offPlan ? findingsAt(offPlan) : [])],
		({ doneAt }) => `Recorded ${when(doneAt)}`,
	);
};

const attemptTable = ({ transport, stop, names, when }) => {
	const attempts = attemptsAt(stop);
	const timeOf = visit =>
		visit?.at &&
		html`${when(visit.at)}${visit.enteredAt && html`<p class="muted">${BY_HAND}</p>`}`;
	const rowOf = (attempt, index) => {
		const { arrival, departure } = attempt;
		const {
			driverId = transport.driverId,
			driverName,
			vehicleId,
			unitIds = [],
		} = arrival;
		const ending = describeLeaving(attempt, index === attempts.length - 1);
		const minutes = arrival.at && departure && minutesBetween(arrival.at, departure.at);
		const truck = vehicleId && (names.vehicle(vehicleId) ?? vehicleId);
		const crew = [
			["Truck", truck],
			...unitIds.map(unitId => ["Coupled", unitId]),
			["Driver", names.driver(driverId) ?? driverName ?? driverId],
		].filter(([, name]) => name);
		return html`<tbody>
			<tr>
				${attempts.length > 1 && html`<td rowspan="2" class="strong">${index + 1}</td>`}
				<td>${timeOf(arrival)}</td>
				<td>${timeOf(departure) ?? "–"}</td>
				<td>${minutes >= 0 ? formatMinutes(minutes) : "–"}</td>
			</tr>
			<tr>
				<td colspan="3">
					${crew.map(([role, name]) => html`<span class="crew"><span class="muted">${role}</span> ${apart(name)}</span> `)}
					${ending && html`<p class="problem">${apart(ending)}</p>`}
				</td>
			</tr>
		</tbody>`;
	};
	return (
		attempts.length > 0 &&
		html`<section>
			<table>
				<thead>
					<tr>
						${attempts.length > 1 && html`<th>Attempt</th>`}
						<th>Arrived</th>
						<th>Departed</th>
						<th>On site</th>
					</tr>
				</thead>
				${attempts.map(rowOf)}
			</table>
		</section>`
	);
};

const photos = ({ stop, pictures }) => {
	const figures = evidenceAt(stop).map(
		({ id, caption }) =>
			html`<figure>
				${picture(pictures.get(id), caption)}
				<figcaption>${apart(caption)}</figcaption>
			</figure>`,
	);
	return (
		figures.length > 0 && section("Photos", html`<div class="photos">${figures}</div>`)
	);
};

/**
 * A stop's proof as a page that loads nothing, for the phone and the dispatcher alike.
 * `pictures` maps each of `receiptPictureIds` to a data or blob URI. `names.driver(id)` and
 * `names.vehicle(id)` answer a name and a plate.
 */
export const receiptHtml = ({ transport, stop, pictures, names }) => {
	const offPlan = offPlanAt(transport, stop);
	const when = time => formatInFull(time, stop.timeZone);
	const view = { transport, stop, offPlan, pictures, names, when };

	const isUnserved =
		stop.problems.some(({ kind }) => kind === "closed") && !wasLoaded(stop);
	const title = (TITLES[stop.kind] ?? ANY_STOP)[isUnserved ? "unserved" : "served"];
	const badges = [
		isUnserved
			? { label: "Not served", tone: "amber" }
			: stopState(withOffPlanProblems(view)),
		stop.changedAfterSigning.length > 0 && {
			label: "Changed after signing",
			tone: "amber",
		},
	].filter(Boolean);
	const signatures = signaturesAt(stop, offPlan);
	const recordId =
		(signatures.at(-1) ?? findingsAt(stop).at(-1))?.result.id ??
		attemptsAt(stop).at(-1)?.arrival.id;

	return String(
		html`<!doctype html>
			<html lang="en">
				<head>
					<meta charset="utf-8" />
					<meta name="viewport" content="width=device-width" />
					<title>${title}: ${stop.reference ?? stopTitle(stop)}</title>
					${RECEIPT_STYLE}
				</head>
				<body>
					<header>
						<div>
							<h1>${title}</h1>
							<p>${apart(stopTitle(stop), stop.reference, transportTitle(transport))}</p>
						</div>
						<div class="badges">
							${badges.map(({ label, tone }) => html`<p class="badge ${tone}">${label}</p>`)}
						</div>
					</header>
					${attemptTable(view)}
					${signatures.length > 0 ? signatures.map(signed => signedSection(view, signed)) : unsignedSection(view)}
					${laterChanges(view)} ${earlierPlan(view)} ${photos(view)}
					<footer>
						${apart(recordId && `Record ${recordId}`, `Transport ${transport.id}`, stop.id && `Stop ${stop.id}`)}
						<p>This is not an eCMR.</p>
					</footer>
				</body>
			</html>`,
	);
};
