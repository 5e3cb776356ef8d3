import fs from "node:fs/promises";
import bwip from "bwip-js";
import { PNG } from "pngjs";

const WIDTH = 1280;
const HEIGHT = 720;
const PAPER = 235;
const NO_COLOUR = 128;
const FRAMES_PER_SECOND = 1;

const drawFrame = async ({ text, symbology = "code128" }) => {
	const label = PNG.sync.read(
		await bwip.toBuffer({ bcid: symbology, text, scale: 4, backgroundcolor: "FFFFFF" }),
	);
	if (label.width > WIDTH || label.height > HEIGHT) {
		throw new Error(`The label "${text}" does not fit the camera's picture.`);
	}
	const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, NO_COLOUR).fill(
		PAPER,
		0,
		WIDTH * HEIGHT,
	);
	const corner = ((HEIGHT - label.height) >> 1) * WIDTH + ((WIDTH - label.width) >> 1);
	for (let y = 0; y < label.height; y++) {
		for (let x = 0; x < label.width; x++) {
			const grey = label.data[(y * label.width + x) * 4];
			frame[corner + y * WIDTH + x] = Math.min(PAPER, grey);
		}
	}
	return ["FRAME\n", frame];
};

/**
 * Writes a video for Chromium's camera, which shows each label for a second, over and over.
 * A label is its text (Code 128), or `{text, symbology}` with bwip-js's name for one.
 * Chromium reads the file anew each time that the camera opens.
 */
export const writeCameraFile = async (file, ...labels) => {
	const frames = await Promise.all(
		labels.map(label => drawFrame(label.text ? label : { text: label })),
	);
	const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
	await fs.writeFile(file, [header, ...frames.flat()]);
	return file;
};
