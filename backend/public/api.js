import { currentToken, setToken } from "./state.js";

const ANSWER_MS = 10_000;
const SLOWEST_BYTES_PER_MS = 12;

const noAnswer = () => {
	throw new Error("The service does not answer. Check that it runs, then try again.");
};

/** Answers `{data, headers}`. A failure has a `status` if the service answered. */
export const request = async (method, path, options) => {
	const { bytes = 0, read = response => response.json(), signal, ...init } = options;
	const token = currentToken();
	const limit = AbortSignal.timeout(Math.ceil(ANSWER_MS + bytes / SLOWEST_BYTES_PER_MS));
	const response = await fetch(path, {
		...init,
		method,
		headers: { ...init.headers, ...(token && { Authorization: `Bearer ${token}` }) },
		signal: AbortSignal.any([limit, signal ?? limit]),
	}).catch(noAnswer);
	const { ok, status, headers } = response;
	if (ok) return { data: await read(response).catch(noAnswer), headers };
	const { error } = await response.json().catch(() => ({}));
	if (status === 401 && token && token === currentToken()) setToken(null);
	throw Object.assign(new Error(error ?? `The service answered ${status}.`), { status });
};

/** `content` is text to send as it stands, or data to send as JSON. */
export const call = async (method, path, content, options) => {
	const body = typeof content === "object" ? JSON.stringify(content) : content;
	const sent = { ...options, body, bytes: body?.length };
	return (await request(method, `/dispatch/${path}`, sent)).data;
};

export const get = (path, signal) => call("GET", path, undefined, { signal });

export const transportPath = id => `transports/${encodeURIComponent(id)}`;
export const driverPath = id => `drivers/${encodeURIComponent(id)}`;

export const planText = plan => JSON.stringify(plan, null, 2);

export const loadPlan = async (id, signal) => {
	const path = `/dispatch/${transportPath(id)}/plan`;
	const { data, headers } = await request("GET", path, { signal });
	return { text: planText(data), version: headers.get("ETag") };
};

// crypto.randomUUID is missing on a plain-HTTP page.
export const newUuid = () =>
	"xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
		(crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
	);

/** Answers the file's id. */
export const upload = async (file, driverId) => {
	const form = new FormData();
	const fields = { id: newUuid(), ownerType: "thread", ownerId: driverId, file };
	Object.entries(fields).forEach(([name, value]) => form.append(name, value));
	await request("POST", "/media", { body: form, bytes: file.size });
	return fields.id;
};
