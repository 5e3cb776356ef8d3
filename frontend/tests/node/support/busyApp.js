// A process that saves and sends until it is killed, and prints each thing once it is saved.
// When its input ends, it stops saving and exits as soon as nothing is unsent.
import { randomUUID } from "node:crypto";
import { writeSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { createHttpApi } from "../../../services/httpApi.js";
import { sendMessage } from "../../../store/thunks/messageThunks.js";
import { logFixes } from "../../../store/thunks/positionThunks.js";
import { saveResult } from "../../../store/thunks/resultThunks.js";
import { launchDiskApp } from "./diskApp.js";
import { fixesFrom } from "./plans.js";

const FILE_BYTES = 200_000;
const FIXES_AT_ONCE = 7;
const { transportId, firstFixTime, address, ...settings } = JSON.parse(process.argv[2]);
const report = saved => writeSync(1, `${JSON.stringify(saved)}\n`);

const api = createHttpApi({ address });
const uploadMedia = (token, { resume, ...media }, signal) => {
	let isFirst = true;
	const pieceAt = offset => {
		if (isFirst && offset > 0) report({ resumedAt: offset });
		isFirst = false;
		return resume.pieceAt(offset);
	};
	return api.uploadMedia(token, { ...media, resume: { ...resume, pieceAt } }, signal);
};
const { dispatch, connection, files, unsent } = await launchDiskApp({
	...settings,
	api: { ...api, uploadMedia },
});

const saveWithFile = async (mark, actionFor) => {
	const id = randomUUID();
	const file = {
		id,
		name: id,
		fileName: "photo.jpg",
		mime: "image/jpeg",
		sizeBytes: FILE_BYTES,
	};
	await files.put(id, Buffer.alloc(FILE_BYTES, id));
	await dispatch(actionFor([file]));
	report({ mark, file });
};

let isWorking = true;
process.stdin.on("end", () => (isWorking = false)).resume();
// The driver taps Send now, so that a test need not sit out the waits between tries.
setInterval(connection.sendAll, 100);

for (let round = 0; isWorking; round++) {
	const [value, text] = ["result", "message"].map(
		kind => `${kind} ${round} of ${transportId}`,
	);
	const result = { taskId: "s1-1", fields: { value } };
	await saveWithFile(value, attached =>
		saveResult({ transportId, stopId: "s1" }, { ...result, files: attached }),
	);
	await saveWithFile(text, attached => sendMessage({ text, files: attached }));
	const fixes = fixesFrom(firstFixTime + round * FIXES_AT_ONCE * 30_000, FIXES_AT_ONCE);
	await dispatch(logFixes(fixes));
	for (const { time } of fixes) report({ mark: new Date(time).toISOString() });
	await sleep(20);
}
while (unsent() > 0) await sleep(20);
process.exit();
