import { formatAmount } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { activityName } from "../../contract/words/states.js";
import { attachments } from "./attachments.js";
import { el, onSubmit } from "./dom.js";
import { cancelDirective } from "./driverForms.js";
import { newestOf } from "./paging.js";
import {
	badge,
	capitalised,
	card,
	clockMark,
	coordinates,
	empty,
	facts,
	line,
	lines,
	mapLink,
	muted,
	notice,
	row,
	strong,
	tierBadge,
	typed,
	when,
} from "./parts.js";
import { trailSketch } from "./trailSketch.js";

const ROWS_SHOWN = 50;

const pagedLines = (name, entries, draw, emptyText) => {
	const [shown, more] = newestOf(name, entries.toReversed(), ROWS_SHOWN);
	return [lines(shown.map(draw), emptyText), more];
};

const clockRow = made => made?.clockErrorMs && row(clockMark(made));

const timedLines = (name, entries, timeField, draw) =>
	pagedLines(
		name,
		entries,
		each =>
			line(
				muted(when(each[timeField])),
				el("div", { class: "entry" }, draw(each), clockRow(each)),
			),
		`No ${name} yet.`,
	);

export const drawDriverHeading = driver =>
	row(
		el("h2", {}, driver.name),
		tierBadge(driver),
		muted(`${driver.allowRouteReject ? "May" : "May not"} reject transports`),
	);

export const drawMessages = ({ messages, files }) => {
	const bubble = ({ from, text, attachmentIds, position, sentAt, readAt }) => {
		const progress = readAt ? `read ${when(readAt)}` : "not read yet";
		return el(
			"li",
			{ class: `bubble ${from}` },
			typed(text),
			position && el("p", {}, "Position ", mapLink(position)),
			attachments(attachmentIds, files, "Attached picture"),
			muted(dotted(capitalised(from), when(sentAt), from === "dispatcher" && progress)),
		);
	};
	const [shown, more] = newestOf("messages", messages.toReversed());
	return messages.length > 0
		? [more, el("ol", {}, shown.reverse().map(bubble))]
		: empty("No messages yet.");
};

const directiveLine = (
	driverId,
	{ id, stationName, maxLitres, validUntil, cancelled },
) => {
	const cancelling = el(
		"form",
		{},
		el("p", { class: "error", role: "alert" }),
		el("button", { "aria-label": `Cancel the directive for ${stationName}` }, "Cancel"),
	);
	onSubmit(cancelling, () => cancelDirective(driverId, id));
	const isOver = cancelled || new Date(validUntil) < new Date();
	return line(
		muted(`until ${when(validUntil)}`),
		strong(dotted(stationName, `up to ${formatAmount(maxLitres, "L")}`)),
		isOver ? badge("grey", cancelled ? "Cancelled" : "Expired") : cancelling,
	);
};

export const drawDirectives = ({ id, directives, tier }) => [
	tier === "basic" &&
		notice("amber", "This driver's basic plan has no directives, so none is sent."),
	pagedLines("directives", directives, directive => directiveLine(id, directive)),
];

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
					clockRow(lastPosition),
					trailSketch(positions),
				]
			: empty("No position yet."),
	);

const statusEntry = status => [
	row(
		strong(activityName(status.activity)),
		!status.end && badge("green", "Now"),
		status.manual && badge("grey", "Manual"),
	),
	muted(dotted(status.end && `until ${when(status.end)}`, coordinates(status))),
	typed(status.note),
];

export const drawDriverLog = ({ driver, vehicles }) => {
	const plateOf = id => vehicles.find(vehicle => vehicle.id === id)?.plate ?? id;

	const isCorrected = ({ id }) => driver.refuels.some(({ replaces }) => replaces === id);

	const refuelEntry = ({ removal, dispute, ...refuel }) => [
		row(
			el(removal ? "s" : "strong", {}, formatAmount(refuel.litres, "L")),
			refuel.fullTank && badge("grey", "Full tank"),
			refuel.replaces && badge("blue", "Correction"),
			removal &&
				badge(
					"amber",
					`${isCorrected(refuel) ? "Corrected" : "Taken back"} ${when(removal.at)}`,
				),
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
		refuel.receiptMediaId &&
			attachments([refuel.receiptMediaId], driver.files, "Receipt"),
	];

	const describeEnd = (at, { takenBy, ...uncoupling } = {}) =>
		dotted(
			takenBy
				? `Taken over by ${plateOf(takenBy)} on ${when(at)}`
				: `Uncoupled ${when(at)}`,
			coordinates(uncoupling),
		);

	const couplingEntry = ({ unitType, unitId, vehicleId, uncoupledAt, ...coupling }) => [
		row(
			strong(`${capitalised(unitType)} ${unitId}`),
			!uncoupledAt && badge("green", "Coupled"),
		),
		muted(dotted(plateOf(vehicleId), coordinates(coupling))),
		uncoupledAt &&
			row(
				muted(describeEnd(uncoupledAt, coupling.uncoupling)),
				clockMark(coupling.uncoupling),
			),
	];

	return [
		positionCard(driver),
		card("Trail", timedLines("statuses", driver.statuses, "start", statusEntry)),
		card("Refuels", timedLines("refuels", driver.refuels, "at", refuelEntry)),
		card(
			"Couplings",
			timedLines("couplings", driver.couplings, "coupledAt", couplingEntry),
		),
	];
};
