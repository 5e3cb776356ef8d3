import { isUtf8 } from "node:buffer";
import express from "express";
import JSON5 from "json5";
import multer from "multer";
import { Refusal, tooLarge } from "../../contract/dispatch/refusal.js";
import { LIMITS } from "../../contract/limits.js";

const FORM_OVERHEAD_BYTES = 64 * 1024;

const fileTooLarge = () => tooLarge("A file", LIMITS.fileBytes);

const notJson = error => new Refusal(400, `This is not valid JSON: ${error.message}`);

const BODY_OPTIONS = {
	limit: LIMITS.jsonBytes,
	// Any content type: tokens travel in a header, so another site's form gains nothing.
	type: () => true,
	verify: (_req, _res, bytes, charset) => {
		if (charset === "utf-8" && !isUtf8(bytes)) {
			throw new Refusal(400, "The text is not UTF-8. Save or send it as UTF-8.");
		}
	},
};

const bodyRefusal = error => {
	if (error.type === "entity.too.large") return tooLarge("JSON", LIMITS.jsonBytes);
	return error.type === "entity.parse.failed" ? notJson(error) : error;
};

const inPlainWords = parse => (req, res, next) =>
	parse(req, res, error => next(error && bodyRefusal(error)));

export const readJson = inPlainWords(express.json(BODY_OPTIONS));

const withoutFence = text => text.trim().replace(/^```\w*|```$/g, "");

/** JSON as people keep it: with comments, trailing commas, or in a Markdown fence. */
export const readPastedJson = [
	inPlainWords(express.text(BODY_OPTIONS)),
	(req, _res, next) => {
		const text = withoutFence(req.body ?? "");
		if (!text) throw new Refusal(400, "There is no JSON to send.");
		try {
			req.body = JSON5.parse(text);
		} catch (error) {
			const place = `at line ${error.lineNumber}, column ${error.columnNumber}`;
			throw notJson({
				message: error.message.replace(/^JSON5: (.*) at .*/s, `$1 ${place}`),
			});
		}
		next();
	},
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
