import { isUtf8 } from "node:buffer";
import { setImmediate as nextTurn } from "node:timers/promises";
import { promisify } from "node:util";
import express from "express";
import JSON5 from "json5";
import pLimit from "p-limit";
import { LIMITS } from "../../contract/limits.js";
import { refuseDeepNesting, refuseHugeLists } from "../../desk/inputSize.js";
import { Refusal, tooLarge } from "../../desk/refusal.js";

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

/** Middleware that sets `req.body` to what `read` makes of its text. */
const readWith = read => async (req, res, next) => {
	await promisify(bodyAsText)(req, res).catch(error => {
		throw error.status === 413 ? tooLarge("JSON", LIMITS.jsonBytes) : error;
	});
	req.body = await read(req.body ?? "", req);
	next();
};

const parsed = (text, parser = JSON) => {
	if (!text.trim()) throw new Refusal(400, "There is no JSON in the request.");
	try {
		return parser.parse(text);
	} catch ({ message }) {
		const cause = message.replace(
			/^JSON5: (.*) at (\d+):(\d+)$/s,
			"$1 at line $2, column $3",
		);
		throw new Refusal(400, `This is not valid JSON: ${cause}`);
	}
};

const sized = body => {
	refuseDeepNesting(body);
	refuseHugeLists(body);
	return body;
};

export const readJson = readWith(text => sized(parsed(text)));

const inLine = pLimit(1);

/**
 * Lets one batch through in each turn of the event loop, so that other calls are served
 * while a fleet reconnects. It waits as text, which is far smaller. The desk sizes it.
 */
export const readBatch = readWith(text => inLine(nextTurn).then(() => parsed(text)));

/** JSON as people keep it: with comments, trailing commas, or in a Markdown fence. */
export const readPastedJson = readWith((text, req) => {
	// With spaces, so that a place in `req.pasted` is the same place in what was typed.
	req.pasted = text
		.trimEnd()
		.replace(/^\s*```\w*|```$/g, fence => fence.replace(/\S/g, " "));
	return sized(parsed(req.pasted, JSON5));
});
