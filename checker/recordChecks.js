import { randomUUID } from "node:crypto";
import { LIMITS } from "../contract/limits.js";
import { KIND } from "../contract/vocabulary.js";
import {
	expect,
	expectOnce,
	expectRefused,
	expectStored,
	skipUnless,
	worded,
} from "./expect.js";
import { named } from "./namedCalls.js";
import { MARK, newPicture, newRecord, PICTURE, trySocket } from "./testPhone.js";

const newMessage = fields =>
	newRecord(KIND.message, { text: `${MARK} ${randomUUID().slice(0, 8)} ✓`, ...fields });

// By its text, since a service that doubles a record may give the copy a new id.
const copiesOf = (message, { messages }) =>
	messages.filter(({ text }) => text === message.payload.text);

const expectRepeat = (what, result) =>
	expect(
		result.status === 200,
		`${what} got ${worded(result)}, not 200 (already stored).`,
	);

export const recordChecks = {
	"A stored record shows in the next /changes": async ({ phone }) => {
		const { cursor } = await phone.fetchAll();
		const message = newMessage();
		await phone.store(message);
		for (const since of [cursor, "a-cursor-that-was-never-given"]) {
			const copies = copiesOf(message, await phone.fetchAll(since));
			expectOnce(`With since=${since}, a new message`, copies);
			expect(copies[0].id === message.id, "A message must keep the id of its record.");
		}
	},

	"A record that is sent twice is stored once": async ({ phone }) => {
		const message = newMessage();
		await phone.store(message);
		const [again] = await phone.send(message);
		expectOnce(
			"A message that was sent twice",
			copiesOf(message, await phone.fetchAll()),
		);
		expectRepeat("A repeated record", again);
	},

	"A malformed record is refused alone": async ({ phone }) => {
		const [malformed, sound] = await phone.send(newRecord(KIND.result, {}), newMessage());
		expectRefused("A task.result with an empty payload", malformed);
		expectStored("The sound record after it", sound);
	},

	"A full batch is taken": async ({ phone }) => {
		const message = newMessage();
		await phone.store(...Array(LIMITS.batchRecords).fill(message));
		const copies = copiesOf(message, await phone.fetchAll());
		expectOnce("A message that was repeated within a batch", copies);
	},

	"A message by socket is acknowledged and stored once": async context => {
		const { token, phone, timeoutMs } = context;
		const { socket, outcome } = await trySocket(context, token);
		const message = newMessage();
		try {
			expect(outcome === "connected", `The socket was ${outcome} with a valid token.`);
			const result = await named("message:send", socket.sendMessage(message), timeoutMs);
			expect(result.id === message.id, "The acknowledgement must name the record's id.");
			expectStored("message:send", result);
		} finally {
			socket.close();
		}
		expectRepeat("The same message in POST /records", (await phone.send(message))[0]);
		expectOnce("A message sent both ways", copiesOf(message, await phone.fetchAll()));
	},

	"A message may come before its file, and a file twice": async ({
		api,
		token,
		phone,
	}) => {
		const fileId = randomUUID();
		const message = newMessage({ attachmentIds: [fileId] });
		expectStored(
			"A message whose file has not arrived yet",
			(await phone.send(message))[0],
		);
		const picture = newPicture("message", message.id, fileId);
		const first = await api.uploadMedia(token, picture);
		const again = await api.uploadMedia(token, picture);
		expect(again.remoteUrl === first.remoteUrl, "The same file got two remoteUrls.");
	},

	"A file comes back whole, and only with a token": async ({ api, token, download }) => {
		skipUnless(download, "There is no HTTP service to download from.");
		const file = await api.uploadMedia(token, newPicture("message"));
		const { url, headers } = api.mediaRequest(token, file);
		skipUnless(
			headers.Authorization,
			"remoteUrl is at another origin, which is not checked.",
		);
		const { status, data } = await download(url, headers);
		expect(status === 200, `GET ${url} got ${status} with the uploader's token.`);
		expect(PICTURE.equals(data), "The file came back with other bytes.");
		const open = await download(url, {});
		expect(open.status === 401, `GET ${url} with no token got ${open.status}, not 401.`);
	},
};
