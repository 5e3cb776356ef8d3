import { frameAround, pathThrough } from "../../contract/geo/sketch.js";
import { el } from "./dom.js";

const SIZE = { width: 600, height: 400 };
// With more, numbered pins would hide each other and the lines.
const NUMBERED_PINS = 40;

/** The trail over the planned line, with `pins` for the stops. It needs no map service. */
export const routeSketch = ({ planned, driven }, pins) => {
	const { toScreen } = frameAround(
		[...pins, ...planned, ...driven.flatMap(({ points }) => points)],
		SIZE,
	);
	const path = (style, points) =>
		el("path", { class: style, d: pathThrough(points.map(toScreen)) });
	const isNumbered = pins.length <= NUMBERED_PINS;
	const pin = ({ number, tone, ...point }) => {
		const { x, y } = toScreen(point);
		return el(
			"g",
			{ class: tone },
			el("circle", { cx: x, cy: y, r: isNumbered ? 11 : 4 }),
			isNumbered && el("text", { x, y }, number ?? "–"),
		);
	};
	return el(
		"svg",
		{
			class: "sketch",
			viewBox: `0 0 ${SIZE.width} ${SIZE.height}`,
			role: "img",
			"aria-label": "The way that was driven, over the planned line and the stops",
		},
		planned.length > 0 && path("planned", planned),
		driven.map(({ isGap, points }) => path(isGap ? "gap" : "driven", points)),
		pins.toReversed().map(pin),
	);
};
