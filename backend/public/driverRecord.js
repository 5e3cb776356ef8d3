import { upperFirst } from "es-toolkit";
import { ref } from "lit-html/directives/ref.js";
import { formatAmount } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { activityName } from "../../contract/words/states.js";
import { attachments } from "./attachments.js";
import { cancelForm, directiveForm, messageForm } from "./driverForms.js";
import { newestOf } from "./paging.js";
import {
	badge,
	box,
	card,
	clockMark,
	coordinates,
	describeUncoupling,
	empty,
	facts,
	html,
	line,
	lines,
	mapLink,
	muted,
	notice,
	row,
	strong,
	tierBadge,
	typed,
	unitName,
	when,
} from "./parts.js";
import { sketch } from "./sketch.js";
import { plateOf } from "./state.js";

const ROWS_SHOWN = 50;

const pagedLines = (name, list, draw, emptyText) => {
	const [shown, more] = newestOf(name, list.toReversed(), ROWS_SHOWN);
	return [lines(shown.map(draw), emptyText), more];
};

const timedCard = (name, list, timeField, draw) => {
	const timed = one =>
		line(muted(when(one[timeField])), box("entry", draw(one), clockMark(one)));
	return card(upperFirst(name), pagedLines(name, list, timed, `No ${name} yet.`));
};

const bubble = ({ from, text, attachmentIds, position, sentAt, readAt }, files) => {
	const progress = readAt ? `read ${when(readAt)}` : "not read yet";
	const content = [
		typed(text),
		position && typed(["Position ", mapLink(position)]),
		attachments(attachmentIds, files, "Attached picture"),
		muted(dotted(upperFirst(from), when(sentAt), from === "dispatcher" && progress)),
	];
	return html`<li class="bubble ${from}">${content}</li>`;
};

const thread = ({ messages, files }) => {
	if (messages.length === 0) return empty("No messages yet.");
	const [shown, more] = newestOf("messages", messages.toReversed());
	const showNewest = element => {
		if (!element || element.dataset.newest === shown[0].id) return;
		element.dataset.newest = shown[0].id;
		queueMicrotask(() => (element.scrollTop = element.scrollHeight));
	};
	const bubbles = shown.toReversed().map(message => bubble(message, files));
	return html`<div
		class="thread"
		role="log"
		aria-label="Thread"
		tabindex="0"
		${ref(showNewest)}
	>
		${more}
		<ol>
			${bubbles}
		</ol>
	</div>`;
};

const directiveLine = (driver, directive) => {
	const { id, stationName, maxLitres, validUntil, cancelled } = directive;
	const refuel = driver.refuels.find(one => one.directiveId === id && !one.removal);
	const isOver = cancelled || new Date(validUntil) < new Date();
	const ending = refuel
		? badge("green", `Followed ${when(refuel.at)}`)
		: isOver && badge("grey", cancelled ? "Cancelled" : "Expired");
	return line(
		muted(`until ${when(validUntil)}`),
		strong(dotted(stationName, `up to ${formatAmount(maxLitres, "L")}`)),
		ending || cancelForm(driver.id, directive),
	);
};

const positionCard = ({ lastPosition, positions }) =>
	card(
		"Last position",
		lastPosition
			? [
					facts({
						Place: mapLink(lastPosition),
						Time: when(lastPosition.at),
						Speed:
							lastPosition.speedKmh >= 0 && `${Math.round(lastPosition.speedKmh)} km/h`,
					}),
					clockMark(lastPosition),
					sketch(
						`The last ${positions.length} positions`,
						{ driven: [{ points: positions }] },
						[{ ...positions.at(-1), tone: "blue" }],
					),
				]
			: empty("No position yet."),
	);

const statusEntry = status => [
	row(
		strong(activityName(status.activity)),
		!status.end && badge("green", "Now"),
		status.manual && badge("grey", "Manual"),
		status.replaces && badge("blue", "Correction"),
	),
	muted(dotted(status.end && `until ${when(status.end)}`, coordinates(status))),
	typed(status.note),
];

const refuelEntry = ({ refuels, files }, { removal, dispute, ...refuel }) => {
	const isCorrected = refuels.some(({ replaces }) => replaces === refuel.id);
	return [
		row(
			strong(formatAmount(refuel.litres, "L"), removal && "void"),
			refuel.fullTank && badge("grey", "Full tank"),
			refuel.replaces && badge("blue", "Correction"),
			removal &&
				badge("amber", `${isCorrected ? "Corrected" : "Taken back"} ${when(removal.at)}`),
			dispute &&
				badge("amber", `Odometer disputed by ${dispute.driverId}, ${when(dispute.at)}`),
		),
		muted(
			dotted(
				plateOf(refuel.vehicleId),
				formatAmount(refuel.odometerKm, "km"),
				refuel.pricePerLitre && formatAmount(refuel.pricePerLitre, "a litre"),
				refuel.stationName,
			),
		),
		refuel.receiptMediaId && attachments([refuel.receiptMediaId], files, "Receipt"),
	];
};

const couplingEntry = ({ uncoupling = {}, ...coupling }) => [
	row(strong(unitName(coupling)), !coupling.uncoupledAt && badge("green", "Coupled")),
	muted(dotted(plateOf(coupling.vehicleId), coordinates(coupling))),
	muted(
		dotted(describeUncoupling(coupling.uncoupledAt, uncoupling), coordinates(uncoupling)),
	),
	clockMark(uncoupling),
];

export const driverView = ({ driver }) => [
	row(
		html`<h2>${driver.name}</h2>`,
		tierBadge(driver),
		muted(`${driver.allowRouteReject ? "May" : "May not"} reject transports`),
	),
	box(
		"columns",
		box(
			"stack",
			card("Messages", thread(driver), messageForm(driver.id)),
			card(
				"Refuel directives",
				driver.tier === "basic" &&
					notice("amber", "This driver's basic plan has no directives, so none is sent."),
				pagedLines("directives", driver.directives, one => directiveLine(driver, one)),
				directiveForm(driver.id),
			),
		),
		box(
			"stack",
			positionCard(driver),
			timedCard("statuses", driver.statuses, "start", statusEntry),
			timedCard("refuels", driver.refuels, "at", one => refuelEntry(driver, one)),
			timedCard("couplings", driver.couplings, "coupledAt", couplingEntry),
		),
	),
];
