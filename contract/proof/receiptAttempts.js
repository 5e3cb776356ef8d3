import { isEqual, pick } from "es-toolkit";
import { attemptPlace, placeChange, visitedPlace } from "../rules/place.js";
import { windowAt } from "../rules/punctuality.js";
import { timeOnSite } from "../rules/timeOnSite.js";
import { joined } from "../words/direction.js";
import { formatMinutes } from "../words/numbers.js";
import { describeLeaving, dotted, reasonName } from "../words/results.js";
import { formatRecorded, formatWindowInFull } from "../words/times.js";
import { html } from "./html.js";
import { details, fact, section } from "./receiptParts.js";
import { describeArrival } from "./statement.js";

const placeNamed = ({ name, address, reference }) =>
	joined([name, address, reference], ", ");

const notesOn = ({ stop, language, tell }, attempt, isLast) => {
	const reason = !attempt.leaving?.closedReason && reasonName(attempt.failure, language);
	const ending = dotted(
		reason && tell("result.notServed", { reason }),
		describeLeaving(attempt, isLast, language),
	);
	const { fields, isMoved } = (isLast && placeChange(stop, attempt)) || {};
	const plan = fields && joined(Object.values(pick(stop, fields)), ", ");
	const change = isMoved ? "receipt.planMoved" : "receipt.planChanged";
	return [
		ending && fact({ text: ending, isProblem: true }),
		plan && fact({ text: tell(change, { plan }), isProblem: isMoved }),
	];
};

const crewOf = ({ transport, names }, arrival) => {
	const { driverId = transport.driverId, driverName, vehicleId, unitIds = [] } = arrival;
	return {
		truck: vehicleId && (names.vehicle(vehicleId) ?? vehicleId),
		coupled: joined(unitIds, ", "),
		driver: names.driver(driverId) ?? driverName ?? driverId,
	};
};

/** Each attempt's times and crew, less what a statement above has said already. */
export const attemptSections = view => {
	const { stop, attempts, statuses, language, tell, signedLines } = view;
	const windows = attempts.map(({ arrival }) =>
		formatWindowInFull(windowAt(stop, arrival), language),
	);
	return attempts.map((attempt, index) => {
		const { arrival, departure } = attempt;
		const timeOf = visit => visit?.at && formatRecorded(visit, stop.timeZone, language);
		const isSignedFor =
			arrival.at && signedLines.has(describeArrival(arrival, stop.timeZone, language));
		const stay = timeOnSite(attempt, statuses, { stop });
		const lasted = minutes => {
			const duration = formatMinutes(minutes, language);
			if (!stay.isOpenEnded) return duration;
			return minutes > 0 && !isSignedFor && tell("time.atLeast", { duration });
		};
		const place = attemptPlace(stop, attempt);
		return section(
			tell(attempts.length > 1 ? "receipt.attempt" : "receipt.visit", {
				number: index + 1,
			}),
			html`${notesOn(view, attempt, index === attempts.length - 1)}
			${details(view, {
				place:
					!attempt.isSigned && !isEqual(place, visitedPlace(stop)) && placeNamed(place),
				window: windows[index] !== windows[index - 1] && windows[index],
				arrived: !isSignedFor && timeOf(arrival),
				departed: timeOf(departure),
				onSite: arrival.at && lasted(stay.onSiteMin),
				waiting: stay.waitedMin > 0 && lasted(stay.waitedMin),
				...crewOf(view, arrival),
			})}`,
		);
	});
};
