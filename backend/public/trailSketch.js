import { frameAround, pathThrough } from "../../contract/geo/sketch.js";
import { el } from "./dom.js";

const SIZE = { width: 400, height: 180 };

/** Each position as `{x, y}` in the sketch, north up. */
export const sketchPoints = positions =>
	positions.map(frameAround(positions, SIZE).toScreen);

/** The positions' shape, ending in a dot. It needs no map service. */
export const trailSketch = positions => {
	const points = sketchPoints(positions);
	const { x, y } = points.at(-1);
	return el(
		"svg",
		{
			class: "trail",
			viewBox: `0 0 ${SIZE.width} ${SIZE.height}`,
			role: "img",
			"aria-label": `The last ${positions.length} positions`,
		},
		el("path", { d: pathThrough(points) }),
		el("circle", { cx: x, cy: y, r: 7 }),
	);
};
