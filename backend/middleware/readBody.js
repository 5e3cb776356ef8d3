import { isUtf8 } from "node:buffer";
import express from "express";
import JSON5 from "json5";
import multer from "multer";
import { Refusal, tooLarge } from "../../desk/refusal.js";
import { LIMITS } from "../../contract/limits.js";
import { takeTurns } from "./takeTurns.js";

const FORM_OVERHEAD_BYTES = 64 * 1024;

const fileTooLarge = () => tooLarge("A file", LIMITS.fileBytes);

const bodyAsText = express.text({
	limit: LIMITS.jsonBytes,
	// Any content type: tokens travel in a header, so another site's form gains nothing.
	type: () => true,
	verify: (_req, _res, bytes, charset) => {
		if (charset === "utf-8" && !isUtf8(bytes)) {
			throw new Refusal(400, "The text is not UTF-8. Save or send it as UTF-8.");
		}
	},
});

const readText = (req, res, next) =>
	bodyAsText(req, res, error =>
		next(error?.status === 413 ? tooLarge("JSON", LIMITS.jsonBytes) : error),
	);

const parseWith = parse => (req, _res, next) => {
	if (!req.body?.trim()) throw new Refusal(400, "There is no JSON in the request.");
	try {
		req.body = parse(req.body);
	} catch ({ message }) {
		const cause = message.replace(
			/^JSON5: (.*) at (\d+):(\d+)$/s,
			"$1 at line $2, column $3",
		);
		throw new Refusal(400, `This is not valid JSON: ${cause}`);
	}
	next();
};

export const readJson = [readText, parseWith(JSON.parse)];

/** A batch waits as text, which is far smaller than its parsed form. */
export const readJsonInTurn = () => [readText, takeTurns(), parseWith(JSON.parse)];

/** JSON as people keep it: with comments, trailing commas, or in a Markdown fence. */
export const readPastedJson = [
	readText,
	parseWith(text => JSON5.parse(text.trim().replace(/^```\w*|```$/g, ""))),
];

const formRefusal = error => {
	if (error.code === "LIMIT_FILE_SIZE") return fileTooLarge();
	const isOurFault = error.syscall !== undefined;
	return isOurFault
		? error
		: new Refusal(400, `The form can't be read: ${error.message}`);
};

/** Streams the form's `file` to a random name in `folder`, and sets `req.file`. */
export const readUpload = folder => {
	const parseForm = multer({
		dest: folder,
		defParamCharset: "utf8",
		limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: 1024 },
	}).single("file");

	return (req, res, next) => {
		if (req.get("Content-Length") > LIMITS.fileBytes + FORM_OVERHEAD_BYTES) {
			throw fileTooLarge();
		}
		parseForm(req, res, error => next(error && formRefusal(error)));
	};
};
