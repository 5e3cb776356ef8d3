const PREFIX = "download-";
const FIRST_BYTES = 256;
const MARKUP_TYPE = /html|xml|svg/i;

export const downloadName = id => PREFIX + id;

export const isDownload = name => name.startsWith(PREFIX);

export const attachmentsOf = ({ attachmentIds, attachments }) =>
	attachmentIds.map(id => attachments.find(one => one.id === id) ?? { id });

/** A Wi-Fi sign-in page also comes with status 200. `part` is what came, like a Blob. */
export const isTheFile = async (part, { sizeBytes, mime = "", name = "" }) => {
	if (sizeBytes !== undefined) return part.size === sizeBytes;
	if (MARKUP_TYPE.test(mime || name.split(".").at(-1))) return true;
	const start = await part.slice(0, Math.min(part.size, FIRST_BYTES)).arrayBuffer();
	return !new TextDecoder().decode(start).trimStart().startsWith("<");
};
