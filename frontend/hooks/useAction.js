import { useRef, useState } from "react";

// A save is done in a moment, and a spinner for it would only flicker.
const BUSY_AFTER_MS = 200;

/** Runs one thing at a time, and keeps its failure for the screen to show. */
export const useAction = () => {
	const running = useRef(false);
	const [busy, setBusy] = useState(false);
	const [error, setError] = useState(null);

	const run = async work => {
		if (running.current) return;
		running.current = true;
		setError(null);
		const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
		try {
			await work();
		} catch (failure) {
			setError(failure.message);
		}
		clearTimeout(timer);
		running.current = false;
		setBusy(false);
	};

	return { busy, error, run };
};
