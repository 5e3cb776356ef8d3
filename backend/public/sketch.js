import { html, svg } from "lit-html";
import { frameAround, pathThrough } from "../../contract/geo/sketch.js";

const SIZE = { width: 600, height: 400 };
// With more, numbered pins would hide each other and the lines.
const NUMBERED_PINS = 40;

/** The trail over the planned line, with `pins` on top. It needs no map service. */
export const sketch = (label, { planned = [], driven }, pins) => {
	const all = [...pins, ...planned, ...driven.flatMap(({ points }) => points)];
	if (all.length === 0) return undefined;
	const { toScreen } = frameAround(all, SIZE);
	const path = (style, points) =>
		svg`<path class=${style} d=${pathThrough(points.map(toScreen))} />`;
	const isNumbered = pins.length <= NUMBERED_PINS;
	const pin = ({ number, tone, ...point }) => {
		const { x, y } = toScreen(point);
		const text = isNumbered ? svg`<text x=${x} y=${y}>${number}</text>` : "";
		return svg`<g class=${tone}><circle cx=${x} cy=${y} r=${isNumbered ? 11 : 4} />${text}</g>`;
	};
	const viewBox = `0 0 ${SIZE.width} ${SIZE.height}`;
	return html`<svg class="sketch inset" viewBox=${viewBox} role="img" aria-label=${label}>
		${planned.length > 0 ? path("planned", planned) : ""}
		${driven.map(({ isGap, points }) => path(isGap ? "gap" : "driven", points))}
		${pins.toReversed().map(pin)}
	</svg>`;
};

/** Says what the sketch's lines of this `style` are. */
export const legendKey = (style, text) =>
	html`<span
		><svg width="36" height="10"><path class=${style} d="M4 5H26" /></svg>${text}</span
	>`;
