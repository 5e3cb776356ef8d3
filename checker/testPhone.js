import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { expect, expectStored } from "./expect.js";

const MOST_PAGES = 1000;

export const MARK = "Protocol check";

// A PNG of one grey pixel.
export const PICTURE = Buffer.from(
	"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==",
	"base64",
);

let lastMs = 0;

// No two records share a time, just as no two taps do.
const nextTime = () =>
	new Date((lastMs = Math.max(lastMs + 1, Date.now()))).toISOString();

export const newRecord = (kind, payload) => ({
	id: randomUUID(),
	kind,
	at: nextTime(),
	payload,
});

export const newPicture = (ownerType, ownerId = randomUUID(), id = randomUUID()) => ({
	id,
	ownerType,
	ownerId,
	file: new File([PICTURE], "check.png", { type: "image/png" }),
});

/** Resolves with the socket and whether it `connected`, was `refused` or stayed `silent`. */
export const trySocket = async ({ api, timeoutMs }, token) => {
	let socket;
	const answer = new Promise(resolve => {
		socket = api.openSocket(token, {
			onConnect: () => resolve("connected"),
			onRefused: () => resolve("refused"),
		});
	});
	const outcome = await Promise.race([
		answer,
		sleep(timeoutMs, "silent", { ref: false }),
	]);
	return { socket, outcome };
};

/** Does what the app does with a sign-in, and fails in plain words. */
export const createTestPhone = (api, { token }, vehicleId) => {
	const fetchAll = async since => {
		const all = { cursor: since, more: true };
		const lists = [...Object.keys(CHANGE_LISTS), "unreadable"];
		for (let pages = 0; all.more; pages++) {
			expect(pages < MOST_PAGES, `/changes still says "more" after ${MOST_PAGES} pages.`);
			const page = await api.fetchChanges(token, { since: all.cursor, vehicleId });
			for (const list of lists) all[list] = (all[list] ?? []).concat(page[list]);
			Object.assign(all, { cursor: page.cursor, more: page.more });
		}
		return all;
	};

	const send = async (...records) => {
		const results = await api.sendRecords(token, records);
		return records.map(({ id, kind }) => {
			const result = results.find(each => each.id === id);
			expect(
				result,
				`The answer of POST /records leaves out the id of a ${kind} record.`,
			);
			return result;
		});
	};

	const store = async (...records) =>
		(await send(...records)).forEach((result, index) =>
			expectStored(`A ${records[index].kind} record`, result),
		);

	return { fetchAll, send, store };
};
