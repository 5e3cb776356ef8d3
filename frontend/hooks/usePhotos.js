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
 * Photos for a draft. One that was awaited when the app ended is claimed as the form opens.
 * `onTaken` follows a photo that the driver has confirmed in the camera.
 */
export const usePhotos = (
	draft,
	{ keptCount = 0, most = LIMITS.filesPerRecord, startAtOnce, onTaken } = {},
) => {
	const add = getPhoto =>
		draft.addFile(
			async () => {
				const photo = await getPhoto();
				return photo?.uri
					? { ...photo, fileName: "photo.jpg", mime: "image/jpeg" }
					: photo;
			},
			{ isPhoto: true },
		);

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

	const count = keptCount + draft.files.length + draft.arriving.length;
	return {
		...draft.failure,
		count,
		isFull: count >= most,
		take,
		pick: () => add(pickPhoto),
	};
};
