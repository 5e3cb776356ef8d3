import { KIND } from "../vocabulary.js";
import { addEntries, compact } from "./entries.js";

const messageOf = ({ id, at, payload, driverId }) =>
	compact({ ...payload, id, threadId: driverId, from: "driver", sentAt: at });

export const applyToMessages = (messages, records) => {
	const firstRead = new Map();
	for (const { at, payload } of records.filter(
		({ kind }) => kind === KIND.messagesRead,
	)) {
		for (const id of payload.messageIds) {
			if (!(firstRead.get(id) < at)) firstRead.set(id, at);
		}
	}
	const withReadTime = message => {
		const readAt = message.from === "dispatcher" && firstRead.get(message.id);
		return readAt && !(message.readAt <= readAt) ? { ...message, readAt } : message;
	};
	const sent = records.filter(({ kind }) => kind === KIND.message).map(messageOf);
	return addEntries(messages.map(withReadTime), sent, "sentAt");
};
