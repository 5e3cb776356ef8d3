import { upperFirst } from "es-toolkit";
import { formatAmount } from "../../contract/words/numbers.js";
import { dotted } from "../../contract/words/results.js";
import { activityName } from "../../contract/words/states.js";
import { attachments } from "./attachments.js";
import { clockMark, coordinates, when } from "./marks.js";
import { box, line, row } from "./parts.js";
import { plateOf } from "./state.js";
import { badge, muted, paragraph, strong } from "./texts.js";

/* What a driver records between the stops, a line for each. */

const timedLine = (made, time, ...content) =>
	line(muted(when(time) ?? "Earlier"), box("entry", content, clockMark(made)));

export const statusLine = status =>
	timedLine(
		status,
		status.start,
		row(
			strong(activityName(status.activity)),
			!status.end && badge("green", "Now"),
			status.manual && badge("grey", "Manual"),
			status.replaces && badge("blue", "Correction"),
		),
		muted(dotted(status.end && `until ${when(status.end)}`, coordinates(status))),
		paragraph(status.note),
	);

export const refuelLine = ({ removal, dispute, ...refuel }, { refuels, files }) => {
	const isCorrected = refuels.some(({ replaces }) => replaces === refuel.id);
	const odometer = formatAmount(refuel.odometerKm, "km");
	const price = refuel.pricePerLitre && formatAmount(refuel.pricePerLitre, "a litre");
	return timedLine(
		refuel,
		refuel.at,
		row(
			strong(formatAmount(refuel.litres, "L"), removal && "void"),
			refuel.fullTank && badge("grey", "Full tank"),
			refuel.replaces && badge("blue", "Correction"),
			removal &&
				badge("amber", `${isCorrected ? "Corrected" : "Taken back"} ${when(removal.at)}`),
			dispute &&
				badge("amber", `Odometer disputed by ${dispute.driverId}, ${when(dispute.at)}`),
		),
		muted(dotted(plateOf(refuel.vehicleId), odometer, price, refuel.stationName)),
		refuel.receiptMediaId && attachments([refuel.receiptMediaId], files, "Receipt"),
	);
};

export const couplingLine = coupling => {
	const { unitType = "unit", unitId, uncoupledAt, uncoupling = {} } = coupling;
	const { takenBy } = uncoupling;
	const ending = takenBy ? `Taken over by ${plateOf(takenBy)}` : "Uncoupled";
	return timedLine(
		coupling,
		coupling.coupledAt,
		row(
			strong(`${upperFirst(unitType)} ${unitId}`),
			!uncoupledAt && badge("green", "Coupled"),
		),
		muted(dotted(plateOf(coupling.vehicleId), coordinates(coupling))),
		uncoupledAt &&
			muted(dotted(`${ending} ${when(uncoupledAt)}`, coordinates(uncoupling))),
		clockMark(uncoupling),
	);
};
