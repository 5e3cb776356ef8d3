import { countOf } from "./countOf.js";

const WITH_NOTHING_DUE = {
	sent: "Dispatch has everything",
	aside: "Nothing waiting to send",
};

/** `{syncState, title, detail?}` for the counts of what dispatch does not have. */
export const describeOutbox = counts => {
	const { syncState, waiting, failed, waitingPositions, failedPositions, setAside } =
		counts;
	const [title, ...rest] = [
		WITH_NOTHING_DUE[syncState],
		failed > 0 && `${failed} failed to send`,
		failedPositions > 0 && `${countOf(failedPositions, "position")} failed to send`,
		waiting > 0 && `${waiting} waiting to send`,
		waitingPositions > 0 && `${countOf(waitingPositions, "position")} waiting`,
		setAside > 0 && `${setAside} set aside`,
	].filter(Boolean);
	return { syncState, title, detail: rest.join(" · ") };
};

/** For a driver whose session has expired, with the counts of what they have not sent. */
export const describeExpiry = counts => {
	const unsent = [
		[counts.waiting + counts.failed, "record"],
		[counts.waitingPositions + counts.failedPositions, "position"],
	].flatMap(([count, noun]) => (count > 0 ? countOf(count, noun) : []));
	const consequence =
		unsent.length > 0
			? `Kept on this phone until you are back in: ${unsent.join(" and ")}.`
			: "Nothing reaches dispatch, or you, until you are back in.";
	return { title: "Sign in again", body: `Your session has ended. ${consequence}` };
};

/** A photo goes by its place in the record, which may also show photos of an earlier one. */
export const fileTitle = ({ payload }, { id, mime, fileName, isSignature }) => {
	if (isSignature) return "Signature";
	if (!mime?.startsWith("image/")) return fileName;
	const ids = payload.mediaIds ?? payload.attachmentIds ?? [];
	return ids.length > 1 ? `Photo ${ids.indexOf(id) + 1}` : "Photo";
};
