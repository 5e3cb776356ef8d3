// A real JPEG of one grey pixel. The size that it stands for is in a comment at its start.
const PIXEL = Buffer.from(
	"/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
	"base64",
);
const COMMENT = 0xfffe;

export const writePicture = ({ width, height, label }) => {
	const text = Buffer.from(JSON.stringify({ width, height, label }));
	const head = Buffer.alloc(4);
	head.writeUInt16BE(COMMENT);
	head.writeUInt16BE(text.length + 2, 2);
	return Buffer.concat([PIXEL.subarray(0, 2), head, text, PIXEL.subarray(2)]);
};

/** Gives `{width, height, label}` back, or throws for any other file. */
export const readPicture = bytes => {
	const file = Buffer.from(bytes);
	return JSON.parse(file.subarray(6, 4 + file.readUInt16BE(4)));
};
