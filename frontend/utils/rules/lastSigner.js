import { greatest } from "d3-array";
import { millisecondsInHour } from "date-fns/constants";
import { metresBetween } from "../../../contract/geo/geometry.js";
import { hasPosition, visitedPlace } from "../../../contract/rules/place.js";
import { signaturesOf } from "../../../contract/rules/results.js";
import { isSignature } from "../../../contract/taskKinds/signature.js";
import { normaliseCode } from "../../../contract/vocabulary.js";

const SAME_PLACE_METRES = 100;
const SAME_SHIFT_MS = 12 * millisecondsInHour;

const isSamePlace = (a, b) =>
	[a, b].every(hasPosition)
		? metresBetween(a, b) <= SAME_PLACE_METRES
		: normaliseCode(a.address ?? "") === normaliseCode(b.address ?? "?");

/** Who last signed in this stop's place, as at the next shop of one warehouse. */
export const lastSignerAt = (stop, transports, now) => {
	const here = visitedPlace(stop);
	const isRecent = ({ signerName, doneAt }) =>
		signerName && now - Date.parse(doneAt) < SAME_SHIFT_MS;
	const signatures = transports
		.flatMap(({ stops }) => stops)
		.filter(other => other.arrivedAt && isSamePlace(here, visitedPlace(other)))
		.flatMap(({ tasks }) => tasks.filter(isSignature).flatMap(signaturesOf));
	return greatest(signatures.filter(isRecent), ({ doneAt }) => doneAt)?.signerName;
};
