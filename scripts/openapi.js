import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { format, resolveConfig } from "prettier";
import { LIMITS } from "../contract/limits.js";
import { componentSchemas, refTo } from "./openapiSchemas.js";

export const OPENAPI_FILE = fileURLToPath(
	new URL("../docs/openapi.json", import.meta.url),
);

const MB = 1024 * 1024;
const TIME = { type: "string", format: "date-time" };

const json = name => ({ "application/json": { schema: refTo(name) } });
const body = content => ({ required: true, content });
const reply = (description, name) => ({ description, content: json(name) });
const failure = description => reply(description, "Failure");
const query = (name, description, more) => ({
	name,
	in: "query",
	description,
	schema: { type: "string" },
	...more,
});
const required = true;

const operation = (operationId, summary, { responses, ...rest }) => ({
	operationId,
	summary,
	...rest,
	responses: {
		401: failure(
			"The token is missing or no longer valid. The app signs the driver out.",
		),
		429: failure("Later. The app retries, honouring Retry-After."),
		...responses,
	},
});

const UPLOAD = {
	allOf: [refTo("MediaFields")],
	required: ["file"],
	properties: {
		file: {
			description: "Its bytes. A phone percent-encodes the filename.",
			type: "string",
			contentMediaType: "application/octet-stream",
		},
	},
};

const PATHS = {
	"/auth/login": {
		post: operation("login", "Sign a driver in", {
			security: [],
			requestBody: body(json("Credentials")),
			responses: {
				200: reply("Signed in.", "LoginReply"),
				401: failure("The company code, username or password is wrong."),
			},
		}),
	},
	"/auth/logout": {
		post: operation("logout", "End the token", {
			responses: { 200: { description: "The token has stopped working." } },
		}),
	},
	"/changes": {
		get: operation("fetchChanges", "Fetch what has changed since a cursor", {
			description: "With no cursor, or an unknown one, answer all that is current.",
			parameters: [
				query("since", "The last answer's cursor."),
				query("vehicleId", "The truck that the driver has picked."),
				query("history", "The last history that the phone saw."),
				query("records", "Always true: the app applies records itself.", {
					schema: { type: "boolean" },
				}),
			],
			responses: { 200: reply("One page. The app asks again while `more`.", "Changes") },
		}),
	},
	"/temperatures": {
		get: operation("fetchTemperatures", "Fetch a vehicle's readings in a range", {
			parameters: [
				query("vehicleId", "The truck.", { required }),
				query("from", "The range's start.", { required, schema: TIME }),
				query("to", "Its end.", { required, schema: TIME }),
			],
			responses: { 200: reply("The readings, both ends included.", "TemperaturesReply") },
		}),
	},
	"/records": {
		post: operation("sendRecords", "Store what the driver has done", {
			requestBody: body(json("Batch")),
			responses: {
				200: reply(
					"Per record: 201 stored, 200 already stored, 4xx refused, 5xx try again.",
					"BatchReply",
				),
				413: failure(`The body is over ${LIMITS.jsonBytes / MB} MB.`),
			},
		}),
	},
	"/media": {
		post: operation("uploadMedia", "Store a photo, signature or file", {
			requestBody: body({ "multipart/form-data": { schema: UPLOAD } }),
			responses: {
				200: reply("This id was already stored.", "MediaReply"),
				201: reply("Stored.", "MediaReply"),
				413: failure(`The file is over ${LIMITS.fileBytes / MB} MB.`),
			},
		}),
	},
	"/media/{id}": {
		get: operation("downloadMedia", "Fetch a file that has no remoteUrl of its own", {
			parameters: [query("id", "The file's id.", { required, in: "path" })],
			responses: {
				200: { description: "The file's bytes.", content: { "*/*": {} } },
				404: failure("There is no such file, or this driver may not see it."),
			},
		}),
	},
};

export const openapiDocument = () => ({
	openapi: "3.1.0",
	info: {
		title: "Fleet Driver Dispatch protocol",
		version: "1",
		description:
			"What the app needs from a dispatch service. An optional field may also be null, " +
			"and unknown fields are ignored. Your ids may be text or whole numbers. integration.md has the rules.",
	},
	security: [{ token: [] }],
	paths: PATHS,
	components: {
		securitySchemes: { token: { type: "http", scheme: "bearer" } },
		schemas: componentSchemas(),
	},
});

if (process.argv[1] === fileURLToPath(import.meta.url)) {
	const options = { ...(await resolveConfig(OPENAPI_FILE)), filepath: OPENAPI_FILE };
	writeFileSync(OPENAPI_FILE, await format(JSON.stringify(openapiDocument()), options));
}
