import { indexById } from "../../contract/indexById.js";
import { get } from "./api.js";
import { byId } from "./dom.js";

// A search reads every transport, and a busy fleet has the page refresh all the time.
const REPEAT_AFTER_MS = 10_000;

let last = {};

/** What the typed text finds, with the states in `transports` where those are newer. */
export const search = async (transports, signal) => {
	const q = byId("find").value.trim();
	if (q !== last.q || Date.now() - last.at > REPEAT_AFTER_MS) {
		const found = q && (await get(`transports?${new URLSearchParams({ q })}`, signal));
		last = { q, at: Date.now(), found };
	}
	if (!q) return undefined;
	const newer = indexById(transports);
	return {
		...last.found,
		transports: last.found.transports.map(({ matches, ...old }) => ({
			...(newer.get(old.id) ?? old),
			matches,
		})),
	};
};

export const forgetSearch = () => {
	byId("find").value = "";
	last = {};
};
