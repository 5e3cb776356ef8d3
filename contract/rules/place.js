import { pick } from "es-toolkit";
import { currentAttempt } from "../apply/attempts.js";
import { definedFields } from "../definedFields.js";
import { metresBetween } from "../geo/geometry.js";

const NAMING_FIELDS = ["name", "address", "reference", "cargo"];
const MOVED_METRES = 500;

// Other systems write 0, 0 for an address that they could not find.
export const hasPosition = ({ lat, lon }) =>
	lat !== undefined && lon !== undefined && (lat !== 0 || lon !== 0);

/** What an arrival keeps of its stop, so that no later plan moves what happened there. */
export const placeOf = stop =>
	definedFields(pick(stop, [...NAMING_FIELDS, "lat", "lon", "kind"]));

/** Nothing for an attempt that was recorded before arrivals kept their place. */
export const keptPlace = attempt => attempt?.arrivals.find(({ place }) => place)?.place;

export const attemptPlace = (stop, attempt) => keptPlace(attempt) ?? placeOf(stop);

export const visitedPlace = stop => attemptPlace(stop, currentAttempt(stop));

/** How the plan differs by now from where an attempt was made. A position that alone was mended is no change. */
export const placeChange = (stop, attempt) => {
	const place = keptPlace(attempt);
	// A stop that the plan no longer has is known by its arrivals alone.
	if (!place || stop.address === undefined) return undefined;
	const fields = NAMING_FIELDS.filter(field => place[field] !== stop[field]);
	const isMoved =
		[place, stop].every(hasPosition) && metresBetween(place, stop) > MOVED_METRES;
	return fields.length > 0 ? { fields, isMoved } : undefined;
};
