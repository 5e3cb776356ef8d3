import { selectOwnFile } from "../selectors/outboxSelectors.js";

const DOWNLOAD_PREFIX = "download-";

/** The name on this phone of a file `{id, remoteUrl?}`, after downloading it if need be. */
export const obtainFile =
	media =>
	async (_dispatch, getState, { files, connection }) => {
		const own = selectOwnFile(getState(), media.id);
		if (own && (await files.exists(own.name))) return own.name;

		const name = DOWNLOAD_PREFIX + media.id;
		if (await files.exists(name)) return name;
		try {
			await files.download(await connection.currentLink().mediaRequest(media), name);
		} catch (cause) {
			throw new Error("The file can't be fetched now. Try again when you have signal.", {
				cause,
			});
		}
		return name;
	};

export const dropDownloads =
	() =>
	async (_dispatch, _getState, { files }) => {
		const names = await files.list();
		await Promise.all(
			names.filter(name => name.startsWith(DOWNLOAD_PREFIX)).map(files.remove),
		);
	};
