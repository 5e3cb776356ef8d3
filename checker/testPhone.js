import { randomBytes, randomUUID } from "node:crypto";
import { chunk } from "es-toolkit";
import { applyRecords } from "../contract/applyRecords.js";
import { LIMITS } from "../contract/limits.js";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { KIND } from "../contract/vocabulary.js";
import { expect, expectStored, skipUnless } from "./expect.js";

const MOST_PAGES = 1000;

export const MARK = "Protocol check";

// A PNG of one grey pixel.
export const PICTURE = Buffer.from(
	"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==",
	"base64",
);

// As large as a photo. A PNG's reader ignores what follows its end.
export const PHOTO = Buffer.concat([PICTURE, randomBytes(3_000_000)]);

let lastMs = 0;

// No two records share a time, just as no two taps do.
export const nextTime = () =>
	new Date((lastMs = Math.max(lastMs + 1, Date.now()))).toISOString();

export const newRecord = (kind, payload) => ({
	id: randomUUID(),
	kind,
	at: nextTime(),
	payload,
});

export const minutesAgo = minutes =>
	new Date(Date.now() - minutes * 60_000).toISOString();

export const newPicture = (fields, bytes = PICTURE) => ({
	id: randomUUID(),
	ownerType: KIND.message,
	ownerId: randomUUID(),
	...fields,
	file: new File([bytes], "check.png", { type: "image/png" }),
});

/** Does what the app does with a sign-in, and fails in plain words. */
export const createTestPhone = ({ api, token, vehicleId, timeoutMs }) => {
	const fetchAll = async since => {
		const all = { cursor: since, more: true };
		const lists = [...Object.keys(CHANGE_LISTS), "unreadable"];
		for (let pages = 0; all.more; pages++) {
			expect(pages < MOST_PAGES, `/changes still says "more" after ${MOST_PAGES} pages.`);
			const query = { since: all.cursor, vehicleId, records: true };
			const page = await api.fetchChanges(token, query);
			for (const list of lists) all[list] = (all[list] ?? []).concat(page[list]);
			Object.assign(all, { cursor: page.cursor, more: page.more });
		}
		return all;
	};

	const view = async () => {
		const { records, transports, statuses, refuels } = await fetchAll();
		const plans = transports.filter(({ stops }) => stops);
		return applyRecords({ statuses, refuels, transports: plans }, records);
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

	const store = async (...records) => {
		for (const batch of chunk(records, LIMITS.batchRecords)) {
			const results = await send(...batch);
			results.forEach((result, index) => expectStored(batch[index].kind, result));
		}
	};

	const fetchFile = async file => {
		skipUnless(api.download, "There is no HTTP service to download from.");
		const { url, headers } = api.mediaRequest(token, file);
		return { ...(await api.download(url, headers)), url, headers };
	};

	const expectFile = async (file, bytes) => {
		const { url, headers, status, data } = await fetchFile(file);
		expect(status === 200, `GET ${url} got ${status} with the uploader's token.`);
		expect(bytes.equals(data), "The file came back with other bytes.");
		// A link at another origin carries no token.
		if (!headers.Authorization) return;
		const open = await api.download(url, {});
		expect(open.status === 401, `GET ${url} with no token got ${open.status}, not 401.`);
	};

	/** `check` gets the socket's state, which is `connected`, `refused`, `absent` or `silent`, and the socket. */
	const withSocket = async (socketToken, check) => {
		let socket;
		const state = await new Promise(resolve => {
			setTimeout(resolve, timeoutMs, "silent").unref();
			socket = api.openSocket(socketToken, {
				onConnect: () => resolve("connected"),
				onDrop: () => resolve("absent"),
				onRefused: () => resolve("refused"),
			});
		});
		try {
			return await check(state, socket);
		} finally {
			socket.close();
		}
	};

	return { fetchAll, view, send, store, fetchFile, expectFile, withSocket };
};
