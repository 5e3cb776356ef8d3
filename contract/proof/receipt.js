import { byTime } from "../apply/order.js";
import { metresBetween } from "../geo/geometry.js";
import { handoversAt } from "../rules/handover.js";
import { proofKindOf } from "../rules/outcome.js";
import { attemptPlace, hasPosition, visitedPlace } from "../rules/place.js";
import { recordedStopWith, withOffPlanWork } from "../rules/recordedStops.js";
import { askedIn, findingsAt, signaturesOf } from "../rules/results.js";
import { isSignature } from "../taskKinds/signature.js";
import { languageOf, say } from "../words/catalogue.js";
import { isolated, joined, withoutMarks } from "../words/direction.js";
import { formatDistance } from "../words/numbers.js";
import { dotted, findingTitle, stopTitle } from "../words/results.js";
import { formatRecorded } from "../words/times.js";
import { titledFinding } from "../words/trouble.js";
import { html } from "./html.js";
import { earlierPlan, laterChanges, whereGoodsWent } from "./receiptAfterwards.js";
import { attemptSections } from "./receiptAttempts.js";
import { details, fact, picture, section } from "./receiptParts.js";
import { photosAt } from "./receiptPictures.js";
import { RECEIPT_STYLE } from "./receiptStyle.js";
import { forSigner, unfailedFindingsAt } from "./signersView.js";
import { factsAt, readStatement } from "./statement.js";

const EXACT_METRES = 50;

/** With the tasks that dispatch has removed since. `first` is a signature before its name was corrected. */
const workAt = (transport, stop) => {
	const { offPlan } = recordedStopWith(transport, stop.id) ?? {};
	const whole = withOffPlanWork({ stop, offPlan });
	const signatures = forSigner(
		whole.tasks.flatMap(task => signaturesOf(task).map(result => ({ task, result }))),
	)
		.map(({ task, result }) => ({
			task,
			result,
			first: task.results.find(({ doneAt }) => doneAt === result.signedAt) ?? result,
		}))
		.sort((a, b) => byTime("doneAt")(a.first, b.first));
	return { offPlan, whole, signatures };
};

export const hasReceipt = stop => findingsAt(stop).length > 0;

/** The ids of the files that a stop's receipt shows. */
export const receiptPictureIds = (transport, stop) => {
	const { whole, signatures } = workAt(transport, stop);
	return [
		...signatures.flatMap(({ result }) => result.mediaIds.slice(0, 1)),
		...photosAt(whole).map(({ id }) => id),
	];
};

/** That of the last signature, or else the stop's. */
export const receiptLanguage = (transport, stop) =>
	languageOf(workAt(transport, stop).signatures.at(-1)?.result.language ?? stop.language);

/** Such as "Proof of delivery DN-17", to name a page or a file. */
export const receiptName = (
	transport,
	stop,
	language = receiptLanguage(transport, stop),
) => {
	const place = visitedPlace(stop);
	const title = say(`proof.${proofKindOf(transport, stop)}`, {}, language);
	return withoutMarks(`${title} ${place.reference ?? stopTitle(place, language)}`);
};

/** Among several attempts, a heading says which it is of. */
const headingOf = ({ attempts, tell }, attempt, heading) => {
	const number = attempts.length > 1 && attempts.indexOf(attempt) + 1;
	return dotted(number && tell("receipt.attempt", { number }), tell(heading));
};

const whereSigned = ({ stop, attemptOf, language, tell }, signature) => {
	if (!hasPosition(signature)) return undefined;
	const { lat, lon, accuracyM } = signature;
	const doubt = accuracyM > EXACT_METRES && formatDistance(accuracyM, language);
	const position = joined([`${lat.toFixed(5)}, ${lon.toFixed(5)}`, doubt], " ± ");
	const place = attemptPlace(stop, attemptOf(signature));
	if (!hasPosition(place)) return position;
	const distance = formatDistance(metresBetween(place, signature), language);
	return tell("receipt.fromAddress", { position, distance });
};

const signedSection = (view, { task, result, first }) => {
	const { transport, stop, attemptOf, language, tell, when } = view;
	const lines = result.statement ?? factsAt(transport, stop, { language });
	const heading = result.statement ? "receipt.signedFor" : "receipt.noStatement";
	return section(
		headingOf(view, attemptOf(result), heading),
		html`<div lang="${result.statement ? languageOf(result.language) : language}">
				${readStatement(lines).map(fact)}
			</div>
			${result.note && fact({ text: tell("result.reservation", { note: result.note }), isProblem: true })}
			<div class="signed">
				${picture(view, result.mediaIds[0], tell("kind.signature"))}
				<div>
					<h2>${findingTitle({ task, result }, language)}</h2>
					<strong>${isolated(result.signerName) ?? tell("receipt.noName")}</strong>
					<p>${when({ ...first, doneAt: result.signedAt ?? result.doneAt })}</p>
					${details(view, { signedAt: whereSigned(view, first) })}
				</div>
			</div>`,
		"statement",
	);
};

/** For a last attempt that nobody signed for. Why it failed, if it did, is told with its times. */
const unsignedSection = view => {
	const { transport, stop, current, attemptOf, signatures, signedLines, language } = view;
	if (signatures.some(({ result }) => attemptOf(result) === current)) return undefined;
	const whyNot = forSigner(unfailedFindingsAt(stop))
		.filter(finding => isSignature(askedIn(finding)) && finding.problem === "blocked")
		.map(finding => ({ text: titledFinding(finding, language), isProblem: true }));
	const facts = readStatement(factsAt(transport, stop, { language })).filter(
		({ text, isProblem }) => isProblem || !signedLines.has(text),
	);
	const told = [...facts, ...whyNot].map(fact);
	const heading = headingOf(view, current, "receipt.unsigned");
	return told.length > 0 && section(heading, html`<div>${told}</div>`, "statement");
};

const figure = (view, { id, title, made, mayBePaper }) =>
	html`<figure class="${mayBePaper && "paper"}">
		<figcaption><strong>${title}</strong> <small>${view.when(made)}</small></figcaption>
		<div>${picture(view, id, title)}</div>
	</figure>`;

/**
 * A stop's proof as a page that loads nothing, for the phone and the dispatcher alike.
 *
 *   pictures  maps each of `receiptPictureIds` to a data or blob URI
 *   names     `driver(id)` and `vehicle(id)` answer a name and a plate
 *   statuses  the driver's, for the wait
 *   language  the frame's. A statement stays as it was signed
 */
export const receiptHtml = given => {
	const { transport, stop, pictures, names, statuses = [] } = given;
	const language = languageOf(given.language ?? receiptLanguage(transport, stop));
	const { attempts, current, attemptOf } = handoversAt(stop);
	const work = workAt(transport, stop);
	const { signatures } = work;
	const tell = (key, values) => say(key, values, language);
	const view = {
		...{ transport, stop, pictures, names, statuses, language, tell },
		...{ attempts, current, attemptOf, ...work },
		signedLines: new Set(signatures.flatMap(({ result }) => result.statement ?? [])),
		when: ({ doneAt, at = doneAt, clockErrorMs }) =>
			formatRecorded({ at, clockErrorMs }, stop.timeZone, language),
	};
	const { reference = transport.reference } = visitedPlace(stop);
	const recordId =
		(signatures.at(-1) ?? findingsAt(stop).at(-1))?.result.id ?? current?.arrival.id;
	const changes = laterChanges(view);
	const photos = photosAt(work.whole, language);
	const isClean = !changes && stop.problems.length === 0 && attempts.length <= 1;

	return String(
		html`<!doctype html>
			<html lang="${language}">
				<head>
					<meta charset="utf-8" />
					<meta name="viewport" content="width=device-width" />
					<title>${receiptName(transport, stop, language)}</title>
					${RECEIPT_STYLE}
				</head>
				<body class="${isClean && photos.length === 1 && "lone"}">
					<header>
						<h1>${tell(`proof.${proofKindOf(transport, stop)}`)}</h1>
						${changes && html`<p class="badge">${tell("receipt.changedAfterSigning")}</p>`}
					</header>
					${details(view, {
						carrier: transport.carrier,
						customer: stop.customer ?? transport.customer,
						transport: reference !== transport.reference && transport.reference,
					})}
					${signatures.map(signature => signedSection(view, signature))}
					${unsignedSection(view)} ${changes}
					<main>
						<aside>
							${attemptSections(view)} ${whereGoodsWent(view)} ${earlierPlan(view)}
							<footer>
								${dotted(
									tell("receipt.notEcmr"),
									recordId && tell("receipt.recordId", { id: recordId }),
									tell("receipt.transportId", { id: transport.id }),
									stop.id && tell("receipt.stopId", { id: stop.id }),
								)}
							</footer>
						</aside>
						${photos.map(photo => figure(view, photo))}
					</main>
				</body>
			</html>`,
	);
};
