import { useRef } from "react";
import { useMoment } from "./useMoment.js";

const SHOWN_MS = 2000;
const SEEN_FOR_MS = 1000;

/** Android reports one code a frame, so a label outside the picture can hide the one in it. */
export const useCloserHint = () => {
	const [isShown, setShown] = useMoment(SHOWN_MS);
	const seenAt = useRef(-Infinity);
	return {
		isShown,
		seen: () => {
			seenAt.current = performance.now();
			setShown(false);
		},
		unseen: () => setShown(performance.now() - seenAt.current > SEEN_FOR_MS),
	};
};
