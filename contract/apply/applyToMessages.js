import { unionBy } from "es-toolkit";
import { definedFields } from "../definedFields.js";
import { KIND } from "../vocabulary.js";
import { byTime } from "./order.js";

const messageOf = ({ id, at, payload, driverId }) =>
	definedFields({ ...payload, id, threadId: driverId, from: "driver", sentAt: at });

export const applyToMessages = (messages, records) => {
	const firstRead = new Map();
	for (const { at, payload } of records)
		for (const id of payload.messageIds ?? [])
			if (!(firstRead.get(id) < at)) firstRead.set(id, at);
	const withReadTime = message => {
		const readAt = message.from === "dispatcher" && firstRead.get(message.id);
		return readAt && !(message.readAt <= readAt) ? { ...message, readAt } : message;
	};
	const sent = records.filter(({ kind }) => kind === KIND.message).map(messageOf);
	const all = unionBy(messages.map(withReadTime), sent, ({ id }) => id);
	return all.length > messages.length ? all.sort(byTime("sentAt")) : all;
};
