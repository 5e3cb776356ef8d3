import {
	attachmentsOf,
	downloadName,
	isDownload,
} from "../../utils/rules/downloadRules.js";
import { selectOwnFile } from "../selectors/outboxSelectors.js";
import { entriesOfList } from "../../sync/storage/copyLists.js";

const attachmentsInCopy = ({ copy }) =>
	entriesOfList(copy.messages, "messages").flatMap(attachmentsOf);

/** The name on this phone of a file `{id, remoteUrl?}`, after downloading it if need be. */
export const obtainFile =
	media =>
	async (_dispatch, getState, { files, connection }) => {
		const own = selectOwnFile(getState(), media.id);
		if (own && (await files.exists(own.name))) return own.name;

		const details = attachmentsInCopy(getState()).find(({ id }) => id === media.id);
		try {
			return await connection.download(details ?? media);
		} catch (cause) {
			throw new Error("The file can't be fetched now. Try again when you have signal.", {
				cause,
			});
		}
	};

/** A download stays for as long as its message does. */
export const dropStrayDownloads =
	() =>
	async (_dispatch, getState, { files }) => {
		const downloads = (await files.list()).filter(isDownload);
		const kept = new Set(attachmentsInCopy(getState()).map(({ id }) => downloadName(id)));
		await Promise.all(downloads.filter(name => !kept.has(name)).map(files.remove));
	};
