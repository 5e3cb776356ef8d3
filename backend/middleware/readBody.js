import { isUtf8 } from "node:buffer";
import path from "node:path";
import { unescape } from "node:querystring";
import express from "express";
import JSON5 from "json5";
import multer from "multer";
import { LIMITS } from "../../contract/limits.js";
import { refuseDeepNesting, refuseHugeLists } from "../../desk/inputSize.js";
import { Refusal, tooLarge } from "../../desk/refusal.js";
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

const checkSize = (req, _res, next) => {
	refuseDeepNesting(req.body);
	refuseHugeLists(req.body);
	next();
};

export const readJson = [readText, parseWith(JSON.parse), checkSize];

/** A batch waits as text, which is far smaller than its parsed form. The desk sizes it. */
export const readJsonInTurn = () => [readText, takeTurns(), parseWith(JSON.parse)];

// With spaces, so that a place in `req.pasted` is the same place in what was typed.
const blankOutFence = (req, _res, next) => {
	req.body = req.pasted = req.body
		?.trimEnd()
		.replace(/^\s*```\w*|```$/g, fence => fence.replace(/\S/g, " "));
	next();
};

/** JSON as people keep it: with comments, trailing commas, or in a Markdown fence. */
export const readPastedJson = [
	readText,
	blankOutFence,
	parseWith(JSON5.parse),
	checkSize,
];

const formRefusal = error => {
	if (error.code === "LIMIT_FILE_SIZE") return fileTooLarge();
	const isOurFault = error.syscall !== undefined;
	return isOurFault
		? error
		: new Refusal(400, `The form can't be read: ${error.message}`);
};

// React Native percent-encodes a file's name. One that it would spell otherwise is as meant.
const nameAsOnPhone = sent => {
	const decoded = unescape(sent);
	return encodeURIComponent(decoded) === sent ? path.win32.basename(decoded) : sent;
};

/** Streams the form's `file` to a random name in `folder`, and sets `req.file`. */
export const readUpload = folder => {
	const parseForm = multer({
		dest: folder,
		defParamCharset: "utf8",
		limits: {
			fileSize: LIMITS.fileBytes,
			files: 1,
			fields: 20,
			fieldNestingDepth: 0,
			fieldSize: 1024,
		},
	}).single("file");

	return (req, res, next) => {
		if (req.get("Content-Length") > LIMITS.fileBytes + FORM_OVERHEAD_BYTES) {
			throw fileTooLarge();
		}
		parseForm(req, res, error => {
			if (req.file && req.session.role === "driver") {
				req.file.originalname = nameAsOnPhone(req.file.originalname);
			}
			next(error && formRefusal(error));
		});
	};
};
