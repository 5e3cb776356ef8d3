import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { Agent } from "node:http";
import axios from "axios";

const BOUNDARY = "dispatcher-client-boundary";

// Written out, because Jest's phone presets replace the global FormData.
const formOf = (fields, { bytes, name, mime }) => {
	const part = header =>
		`--${BOUNDARY}\r\nContent-Disposition: form-data; ${header}\r\n\r\n`;
	return Buffer.concat(
		[
			...Object.entries(fields).map(
				([key, value]) => `${part(`name="${key}"`)}${value}\r\n`,
			),
			part(`name="file"; filename="${name}"\r\nContent-Type: ${mime}`),
			bytes,
			`\r\n--${BOUNDARY}--\r\n`,
		].map(piece => Buffer.from(piece)),
	);
};

const withReason = error => {
	const { status, data } = error.response ?? {};
	const message = status ? `${status}: ${data.error ?? data}` : error.message;
	return Promise.reject(Object.assign(new Error(message), { status }));
};

/** A dispatcher, signed in to the bundled service. A refusal rejects with its `status`. */
export const signInDispatcher = async (url, password) => {
	const options = { baseURL: url, adapter: "http", proxy: false, httpAgent: new Agent() };
	const http = axios.create(options);
	http.interceptors.response.use(response => response.data, withReason);
	const credentials = { companyCode: "DEMO", username: "dispatch", password };
	const { token } = await http.post("/dispatch/login", credentials);
	http.defaults.headers.common.Authorization = `Bearer ${token}`;

	const at = (list, id, rest = "") =>
		`/dispatch/${list}/${encodeURIComponent(id)}${rest}`;

	return {
		token,
		putTransport: transport => http.put(at("transports", transport.id), transport),
		getTransport: id => http.get(at("transports", id)),
		withdraw: id => http.delete(at("transports", id)),
		sendMessage: (id, message) => http.post(at("drivers", id, "/messages"), message),
		sendDirective: (id, directive) =>
			http.post(at("drivers", id, "/directives"), directive),
		cancelDirective: (id, directiveId) =>
			http.delete(at("drivers", id, `/directives/${directiveId}`)),
		addTacho: (id, snapshots) => http.post(at("vehicles", id, "/tacho"), { snapshots }),
		addTemperatures: temperatures =>
			http.post("/dispatch/temperatures", { temperatures }),
		updateDriver: (id, fields) => http.put(at("drivers", id), fields),
		putVehicle: (id, fields) => http.put(at("vehicles", id), fields),
		getDriver: id => http.get(at("drivers", id)),
		records: id => http.get(at("drivers", id, "/records")),
		getMedia: id => http.get(`/media/${id}`, { responseType: "arraybuffer" }),

		/** Answers `{id, name, mime, sizeBytes, remoteUrl}`. */
		uploadFile: file => {
			const id = randomUUID();
			return http.post(
				"/media",
				formOf({ id, ownerType: "message", ownerId: id }, file),
				{
					headers: { "Content-Type": `multipart/form-data; boundary=${BOUNDARY}` },
				},
			);
		},
	};
};
