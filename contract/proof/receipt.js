import { attemptsAt } from "../apply/attempts.js";
import { byTime } from "../apply/entries.js";
import { signaturesOf } from "../apply/stopProblems.js";
import { problemWith, stopOutcomes } from "../results.js";
import { TASK } from "../taskKinds.js";
import { html } from "./html.js";
import { RECEIPT_STYLE } from "./receiptStyle.js";
import { readStatement, statementOf } from "./statement.js";
import { formatInFull } from "./times.js";
import {
	askedIn,
	describeLeaving,
	describeOutcome,
	dotted,
	outcomeTitle,
	stopTitle,
	transportTitle,
} from "./words.js";

const TITLES = { load: "Proof of collection", unload: "Proof of delivery" };

const signaturesAt = stop =>
	stop.tasks
		.flatMap(task => signaturesOf(task).map(result => ({ task, result })))
		.sort((a, b) => byTime("doneAt")(a.result, b.result));

/** The photos that go with a problem or with a stop that was not served, as `{id, caption}`. */
const evidenceAt = stop => [
	...stopOutcomes(stop)
		.filter(outcome => outcome.problem && askedIn(outcome).kind !== TASK.signature)
		.flatMap(outcome =>
			outcome.result.mediaIds.map(id => ({
				id,
				caption: `${outcomeTitle(outcome)}: ${describeOutcome(outcome)}`,
			})),
		),
	...attemptsAt(stop)
		.flatMap(attempt => attempt.departures)
		.flatMap(({ mediaIds = [], closedReason }) =>
			mediaIds.map(id => ({ id, caption: `Not served: ${closedReason}` })),
		),
];

/** The ids of the files that a stop's receipt shows. */
export const receiptPictureIds = stop => [
	...signaturesAt(stop).flatMap(({ result }) => result.mediaIds.slice(0, 1)),
	...evidenceAt(stop).map(({ id }) => id),
];

export const hasReceipt = stop => stopOutcomes(stop).length > 0;

const picture = (source, label) =>
	source
		? html`<img src="${source}" alt="${label}" />`
		: html`<p class="absent">This picture is not at hand.</p>`;

const statement = lines =>
	readStatement(lines).map(
		({ text, isProblem, items }) =>
			html`<p class="fact ${isProblem && "problem"} ${items.length > 0 && "heads"}">
					${isProblem && "! "}<bdi>${text}</bdi>
				</p>
				${
					items.length > 0 &&
					html`<ul class="items">
						${items.map(item => html`<li><bdi>${item}</bdi></li>`)}
					</ul>`
				}`,
	);

const signedSection = ({ transport, stop, pictures, when }, { task, result }) =>
	html`<section>
		<h2>
			${result.statement ? "Signed for" : "As recorded now; no statement was stored with this signature"}
		</h2>
		${statement(result.statement ?? statementOf(transport, stop))}
		<div class="signed">
			${picture(pictures.get(result.mediaIds[0]), "The signature")}
			<div>
				<p class="label">${outcomeTitle({ task, result })}</p>
				<p class="strong"><bdi>${result.signerName ?? "No name given"}</bdi></p>
				<p>${when(result.doneAt)}</p>
				${
					result.note &&
					html`<p class="label">Remark</p>
						<p class="problem"><bdi>${result.note}</bdi></p>`
				}
			</div>
		</div>
	</section>`;

const laterChanges = ({ stop, when }) => {
	const changed = new Set(stop.changedAfterSigning);
	const takenBackAt = new Map(stop.takeBacks.map(({ targetId, at }) => [targetId, at]));
	const changes = [
		...stop.tasks.flatMap(task =>
			task.results.map(result => ({ task, result, problem: problemWith(task, result) })),
		),
		...stop.damages.map(result => ({ result })),
		...stop.extras.map(result => ({ result, isExtra: true })),
	].filter(({ result }) => changed.has(result.id));
	const line = outcome => {
		const { id, voided, replaces, doneAt } = outcome.result;
		const what = voided ? "Taken back" : replaces ? "Changed" : "Added";
		return html`<li>
			<span class="strong"
				><bdi>${outcomeTitle(outcome)}: ${describeOutcome(outcome)}</bdi></span
			><br />${what} ${when(voided ? takenBackAt.get(id) : doneAt)}
		</li>`;
	};
	return (
		changes.length > 0 &&
		html`<section class="amber">
			<h2>Changed later, and not signed for</h2>
			<ul>
				${changes.map(line)}
			</ul>
		</section>`
	);
};

const attemptRows = ({ transport, stop, names, when }) => {
	const timeOf = visit =>
		visit?.at && html`${when(visit.at)}${visit.enteredAt && html`<br />Entered by hand`}`;
	return attemptsAt(stop).map((attempt, index, all) => {
		const {
			driverId = transport.driverId,
			driverName,
			vehicleId,
			unitIds = [],
		} = attempt.arrival;
		const ending = describeLeaving(attempt, index === all.length - 1);
		return html`<tr>
			<td>${timeOf(attempt.arrival)}</td>
			<td>
				${timeOf(attempt.departure)}${ending && html`<p class="problem"><bdi>${ending}</bdi></p>`}
			</td>
			<td>
				<bdi
					>${dotted(vehicleId && (names.vehicle(vehicleId) ?? vehicleId), ...unitIds)}</bdi
				>
			</td>
			<td><bdi>${names.driver(driverId) ?? driverName ?? driverId}</bdi></td>
		</tr>`;
	});
};

/**
 * A stop's proof as a page that loads nothing, for the phone and the dispatcher alike.
 * `pictures` maps each of `receiptPictureIds` to a data URI. `names.driver(id)` and
 * `names.vehicle(id)` answer a name and a plate.
 */
export const receiptHtml = ({ transport, stop, pictures, names }) => {
	const view = {
		transport,
		stop,
		pictures,
		names,
		when: time => formatInFull(time, stop.timeZone),
	};
	const title = TITLES[stop.kind] ?? "Proof of stop";
	const signatures = signaturesAt(stop);
	const evidence = evidenceAt(stop);
	const attempts = attemptRows(view);
	const isClean = stop.status === "done" && stop.problems.length === 0;
	const state =
		stop.status !== "done" ? "Not finished" : isClean ? "Done" : "Done, with problems";
	const recordId = (signatures.at(-1) ?? stopOutcomes(stop).at(-1))?.result.id;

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
							<p><bdi>${dotted(transportTitle(transport), stopTitle(stop))}</bdi></p>
						</div>
						<p class="badge ${!isClean && "amber"}">${state}</p>
					</header>
					${signatures.map(signed => signedSection(view, signed))}
					${
						signatures.length === 0 &&
						html`<section>
							<h2>As recorded, with no signature</h2>
							${statement(statementOf(transport, stop))}
						</section>`
					}
					${laterChanges(view)}
					${
						attempts.length > 0 &&
						html`<section class="whole">
							<table>
								<tr>
									<th>Arrived</th>
									<th>Departed</th>
									<th>Truck and trailer</th>
									<th>Driver</th>
								</tr>
								${attempts}
							</table>
						</section>`
					}
					${
						evidence.length > 0 &&
						html`<section>
							<h2>Photos</h2>
							${evidence.map(
								({ id, caption }) =>
									html`<figure>
										${picture(pictures.get(id), caption)}
										<figcaption><bdi>${caption}</bdi></figcaption>
									</figure>`,
							)}
						</section>`
					}
					<footer>
						${dotted(recordId && `Record ${recordId}`, `Transport ${transport.id}`, `Stop ${stop.id}`)}.
						This is not an eCMR.
					</footer>
				</body>
			</html>`,
	);
};
