const TOKEN_KEY = "dispatcherToken";
const ANSWER_MS = 10_000;
const SLOWEST_BYTES_PER_MS = 12;

export const session = new EventTarget();
export const currentToken = () => sessionStorage.getItem(TOKEN_KEY);

export const setToken = token => {
	if (token) sessionStorage.setItem(TOKEN_KEY, token);
	else sessionStorage.removeItem(TOKEN_KEY);
	session.dispatchEvent(new Event("change"));
};

const NO_ANSWER = "The service does not answer. Check that it runs, then try again.";

// The time limit also covers the answer's body, which `read` takes in.
const exchange = async (path, { bytes = 0, signal, ...options }, read) => {
	const timeLimit = AbortSignal.timeout(
		Math.ceil(ANSWER_MS + bytes / SLOWEST_BYTES_PER_MS),
	);
	try {
		const response = await fetch(path, {
			...options,
			signal: AbortSignal.any([timeLimit, signal ?? timeLimit]),
		});
		const data = await (response.ok ? read(response) : response.json().catch(() => ({})));
		return { data, status: response.status, ok: response.ok, headers: response.headers };
	} catch {
		throw new Error(NO_ANSWER);
	}
};

/** Answers `{data, headers}`. A failure has a `status` if the service answered. */
export const request = async (
	method,
	path,
	{ read = response => response.json(), ...options } = {},
) => {
	const token = currentToken();
	const headers = {
		...options.headers,
		...(token && { Authorization: `Bearer ${token}` }),
	};
	const reply = await exchange(path, { ...options, method, headers }, read);
	if (reply.ok) return reply;
	const { status, data } = reply;
	if (status === 401 && token && token === currentToken()) setToken(null);
	throw Object.assign(new Error(data.error ?? `The service answered ${status}.`), {
		status,
	});
};

/** `body` is text to send as it stands, or data to send as JSON. */
export const call = async (method, path, body, options) => {
	const text = typeof body === "object" ? JSON.stringify(body) : body;
	return (
		await request(method, `/dispatch/${path}`, {
			...options,
			body: text,
			bytes: text?.length,
		})
	).data;
};

export const get = (path, signal) => call("GET", path, undefined, { signal });

export const transportPath = id => `transports/${encodeURIComponent(id)}`;
export const driverPath = id => `drivers/${encodeURIComponent(id)}`;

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
