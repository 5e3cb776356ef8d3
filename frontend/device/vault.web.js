import { createStore, del, get, set } from "idb-keyval";

// A browser has no keychain. This is private to the page's origin, and no more.
const secrets = createStore("fleet-driver-vault", "secrets");
const KEY = "session";

export const vault = {
	read: async () => (await get(KEY, secrets)) ?? null,
	write: text => set(KEY, text, secrets),
	clear: () => del(KEY, secrets),
};
