import express from "express";
import multer from "multer";
import { Refusal, tooLarge } from "../../contract/dispatch/refusal.js";
import { LIMITS } from "../../contract/limits.js";

const FORM_OVERHEAD_BYTES = 64 * 1024;

const fileTooLarge = () => tooLarge("A file", LIMITS.fileBytes);

// Any content type: tokens travel in a header, so another site's form gains nothing.
const parseJson = express.json({ limit: LIMITS.jsonBytes, type: () => true });

const jsonRefusal = error => {
	if (error.type === "entity.too.large") return tooLarge("JSON", LIMITS.jsonBytes);
	return error.type === "entity.parse.failed"
		? new Refusal(400, `This is not valid JSON: ${error.message}`)
		: error;
};

export const readJson = (req, res, next) =>
	parseJson(req, res, error => next(error && jsonRefusal(error)));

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
