import { normaliseCode } from "../../../contract/vocabulary.js";
import { metresBetween } from "../../../contract/geo/geometry.js";

const AT_STATION_M = 500;

export const isExpired = (directive, now) =>
	Boolean(directive.cancelled) || Date.parse(directive.validUntil) < now;

/** `followed` is set once the driver has refuelled as it says. */
export const isStillAdvised = (directive, now) =>
	!directive.followed && !isExpired(directive, now);

export const directiveAt = (directives, fix) =>
	directives.find(directive => fix && metresBetween(fix, directive) <= AT_STATION_M);

/** The station field may say more, such as the pump. */
export const directiveNamed = (directives, typed) =>
	directives.find(({ stationName }) =>
		normaliseCode(typed).includes(normaliseCode(stationName)),
	);
