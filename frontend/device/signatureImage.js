import { zlibSync } from "fflate";
import encodeChunks from "png-chunks-encode";
import { inTurns, mapInSteps } from "../../contract/steps.js";
import { giveWay } from "./giveWay.js";

// Strokes are kept in this box, whatever the pad's size, so turning the phone moves no ink.
export const PAD = { width: 600, height: 320 };

const LONG_SIDE = 600;
const PEN_RADIUS = 2;
const PEN_EDGE = PEN_RADIUS + 0.5;
// Two bits a pixel: black, white, and two greys for a smooth edge.
const BITS = 2;
const WHITE = 3;
const PER_BYTE = 4;

const blankSheet = (width, height) => {
	// Each row of a PNG starts with its filter, and 0 is none.
	const rowBytes = 1 + Math.ceil(width / PER_BYTE);
	const rows = new Uint8Array(rowBytes * height).fill(0xff);
	for (let y = 0; y < height; y++) rows[y * rowBytes] = 0;
	return { width, height, rowBytes, rows };
};

const darken = ({ rows, rowBytes }, x, y, shade) => {
	const at = y * rowBytes + 1 + Math.floor(x / PER_BYTE);
	const shift = (PER_BYTE - 1 - (x % PER_BYTE)) * BITS;
	const before = (rows[at] >> shift) & WHITE;
	if (shade < before) rows[at] -= (before - shade) << shift;
};

const reach = (a, b, size) => [
	Math.max(0, Math.floor(Math.min(a, b) - PEN_RADIUS)),
	Math.min(size - 1, Math.ceil(Math.max(a, b) + PEN_RADIUS)),
];

const drawSegment = (sheet, [x0, y0], [x1, y1]) => {
	const [dx, dy] = [x1 - x0, y1 - y0];
	const lengthSquared = dx * dx + dy * dy || 1;
	const [left, right] = reach(x0, x1, sheet.width);
	const [top, bottom] = reach(y0, y1, sheet.height);
	for (let y = top; y <= bottom; y++) {
		for (let x = left; x <= right; x++) {
			const along = ((x - x0) * dx + (y - y0) * dy) / lengthSquared;
			// No calls for the many pixels that stay white: a phone has no JIT to inline them.
			const nearest = along < 0 ? 0 : along > 1 ? 1 : along;
			const offX = x - x0 - nearest * dx;
			const offY = y - y0 - nearest * dy;
			const offSquared = offX * offX + offY * offY;
			if (offSquared > PEN_EDGE * PEN_EDGE) continue;
			const shade = WHITE - (PEN_EDGE - Math.sqrt(offSquared)) * WHITE;
			darken(sheet, x, y, shade < 0 ? 0 : Math.round(shade));
		}
	}
};

const toPng = ({ width, height, rows }) => {
	const header = new DataView(new ArrayBuffer(13));
	header.setUint32(0, width);
	header.setUint32(4, height);
	header.setUint8(8, BITS);
	return encodeChunks([
		{ name: "IHDR", data: new Uint8Array(header.buffer) },
		{ name: "IDAT", data: zlibSync(rows) },
		{ name: "IEND", data: new Uint8Array() },
	]);
};

/**
 * Draws the strokes, black on white. A snapshot of the pad would be many times larger,
 * and on a phone its callback may never come.
 */
export const exportSignature = async ({ strokes, width, height }) => {
	if (!(width > 0 && height > 0)) throw new Error("The signature pad has no size.");
	const scale = LONG_SIDE / Math.max(width, height);
	const sheet = blankSheet(Math.round(width * scale), Math.round(height * scale));
	const segments = strokes.flatMap(stroke => {
		const points = stroke.map(([x, y]) => [x * scale, y * scale]);
		return points.map((point, index) => [points[index - 1] ?? point, point]);
	});
	await inTurns(
		mapInSteps(segments, ([from, to]) => drawSegment(sheet, from, to)),
		giveWay,
	);
	const bytes = Array.from(toPng(sheet), byte => String.fromCharCode(byte));
	return { base64: btoa(bytes.join("")), mime: "image/png" };
};
