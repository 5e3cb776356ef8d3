const TOKEN_KEY = "dispatcherToken";

export const session = new EventTarget();
export const currentToken = () => sessionStorage.getItem(TOKEN_KEY);

export const setToken = token => {
	if (token) sessionStorage.setItem(TOKEN_KEY, token);
	else sessionStorage.removeItem(TOKEN_KEY);
	session.dispatchEvent(new Event("change"));
};

export const request = async (method, path, body) => {
	const token = currentToken();
	const headers = token ? { Authorization: `Bearer ${token}` } : {};
	const response = await fetch(path, { method, headers, body }).catch(() => {
		throw new Error("The service can't be reached. Check that it runs, then try again.");
	});
	if (response.ok) return response;
	if (response.status === 401 && token && token === currentToken()) setToken(null);
	const reply = await response.json().catch(() => ({}));
	throw new Error(reply.error ?? `The service answered ${response.status}.`);
};

/** `body` is text to send as it stands, or data to send as JSON. */
export const call = async (method, path, body) => {
	const text = typeof body === "object" ? JSON.stringify(body) : body;
	return (await request(method, `/dispatch/${path}`, text)).json();
};

export const transportPath = id => `transports/${encodeURIComponent(id)}`;
export const driverPath = id => `drivers/${encodeURIComponent(id)}`;

// crypto.randomUUID is missing on a plain-HTTP page.
const newUuid = () =>
	"xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
		(crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
	);

/** Answers the file's id. */
export const upload = async (file, driverId) => {
	const form = new FormData();
	const fields = { id: newUuid(), ownerType: "thread", ownerId: driverId, file };
	Object.entries(fields).forEach(([name, value]) => form.append(name, value));
	await request("POST", "/media", form);
	return fields.id;
};
