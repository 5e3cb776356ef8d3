import { LIMITS } from "../../../contract/limits.js";
import { KIND } from "../../../contract/vocabulary.js";
import { saveRecord, saveRecords } from "./recordThunks.js";
import { selectUnreadIds } from "../selectors/viewSelectors.js";

export const sendMessage = ({ id, text, files = [], position }) =>
	saveRecord({
		id,
		kind: KIND.message,
		payload: {
			text,
			position,
			attachmentIds: files.map(file => file.id),
			attachments: files.map(file => ({ ...file, name: file.fileName })),
		},
		files,
	});

export const markMessagesRead = () => (dispatch, getState) => {
	const unread = [...selectUnreadIds(getState())];
	const records = [];
	while (unread.length > 0) {
		const messageIds = unread.splice(0, LIMITS.batchRecords);
		records.push({ kind: KIND.messagesRead, payload: { messageIds } });
	}
	return dispatch(saveRecords(records));
};
