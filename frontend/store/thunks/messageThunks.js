import { chunk } from "es-toolkit";
import { CLOCK_TOLERANCE_MS } from "../../../contract/clocks.js";
import { LIMITS } from "../../../contract/limits.js";
import { KIND } from "../../../contract/vocabulary.js";
import { selectServiceTime } from "../selectors/clockSelectors.js";
import { selectMessages } from "../selectors/viewSelectors.js";
import { saveRecord, saveRecords } from "./recordThunks.js";

/** A thread mixes both sides' messages, so these go by the service's clock, and after all that the driver has seen. */
const timeInThread = (state, phoneTime) => {
	const now = selectServiceTime(state, phoneTime);
	const last = selectMessages(state).findLast(
		({ from, sentAt }) =>
			from === "dispatcher" || Date.parse(sentAt) < now + CLOCK_TOLERANCE_MS,
	);
	return new Date(last ? Math.max(now, Date.parse(last.sentAt) + 1) : now).toISOString();
};

export const sendMessage =
	({ id, text, files = [], position }) =>
	(dispatch, getState, { clock }) =>
		dispatch(
			saveRecord({
				id,
				kind: KIND.message,
				at: timeInThread(getState(), clock.now()),
				payload: {
					text,
					position,
					attachmentIds: files.map(file => file.id),
					attachments: files.map(file => ({ ...file, name: file.fileName })),
				},
				files,
			}),
		);

export const markMessagesRead = ids =>
	saveRecords(
		chunk(ids, LIMITS.batchRecords).map(messageIds => ({
			kind: KIND.messagesRead,
			payload: { messageIds },
		})),
	);
