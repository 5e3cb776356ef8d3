import { useEffect, useEffectEvent, useState } from "react";
import { LIMITS } from "../../contract/limits.js";
import { pickPhoto, recoverPhoto, takePhoto } from "../device/photos.js";

// iOS drops a camera that opens over a closing sheet, and a double tap would hit its shutter.
const SETTLE_MS = 350;
const LOST = "The app was closed while the camera was open. Take the photo again.";

/**
 * Photos for a draft. Android may end the app while its camera is open, so the draft
 * notes that a photo is awaited, and the photo is claimed when the form opens again.
 */
export const usePhotos = (
	draft,
	{ keptCount = 0, most = LIMITS.filesPerRecord, startAtOnce } = {},
) => {
	const [state, setState] = useState({});
	const isFull = draft.files.length + keptCount >= most;

	const keep = async photo => {
		if (photo?.uri)
			await draft.addFile({ ...photo, fileName: "photo.jpg", mime: "image/jpeg" });
		return photo;
	};

	const collect = (getPhoto, ifNone) =>
		getPhoto()
			.then(keep)
			.then(
				photo => setState({ denied: photo?.denied, error: photo ? undefined : ifNone }),
				error => setState({ error: error.message }),
			)
			.then(() => draft.set({ awaitsPhoto: false }));

	const open = getPhoto => async () => {
		await draft.set({ awaitsPhoto: true });
		await collect(getPhoto);
	};

	const start = useEffectEvent(() => {
		if (draft.values.awaitsPhoto) collect(recoverPhoto, LOST);
		else if (startAtOnce) open(takePhoto)();
	});
	useEffect(() => {
		const timer = setTimeout(() => start(), SETTLE_MS);
		return () => clearTimeout(timer);
	}, []);

	return { ...state, isFull, take: open(takePhoto), pick: open(pickPhoto) };
};
