import { without } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import useLatestCallback from "use-latest-callback";
import { LIMITS } from "../../contract/limits.js";
import { pickPhoto, recoverPhoto, takePhoto } from "../device/photos.js";

// The second tap of a double tap would hit the camera's shutter.
const SETTLE_MS = 350;

const recoverOrExplain = async () => {
	const photo = await recoverPhoto();
	if (photo) return photo;
	throw new Error("The app was closed while the camera was open. Take the photo again.");
};

/**
 * Photos for a draft, after those in its `keptMediaIds`, which a correction carries over.
 * One that was awaited when the app ended is claimed as the form opens.
 * `onTaken` follows a photo that the driver has confirmed in the camera.
 */
export const usePhotos = (
	draft,
	{ most = LIMITS.filesPerRecord, startAtOnce, onTaken } = {},
) => {
	const add = getPhoto => draft.addFile(getPhoto, { isPhoto: true });
	const tell = useLatestCallback(file => file && onTaken?.());
	const take = () => add(takePhoto).then(tell);

	const claim = useEffectEvent(() => {
		if (draft.values.awaitsPhoto && draft.arriving.length === 0)
			add(recoverOrExplain).then(tell);
	});
	const start = useEffectEvent(() => {
		if (startAtOnce && !draft.isStarted && !draft.failure) take();
	});
	useEffect(() => {
		claim();
		const timer = setTimeout(() => start(), SETTLE_MS);
		return () => clearTimeout(timer);
	}, []);

	const { keptMediaIds = [] } = draft.values;
	const kept = keptMediaIds.map(id => ({
		media: { id },
		onRemove: () => draft.set({ keptMediaIds: without(keptMediaIds, id) }),
	}));
	const added = [...draft.files, ...draft.arriving].map(file => ({
		media: { id: file.id, keptAs: file.name },
		isArriving: !file.name,
		onRemove: () => draft.removeFile(file),
	}));
	const pictures = [...kept, ...added];
	return {
		...draft.failure,
		pictures,
		count: pictures.length,
		isFull: pictures.length >= most,
		take,
		pick: () => add(pickPhoto),
	};
};
