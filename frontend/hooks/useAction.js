import { useRef, useState } from "react";

/** Runs one thing at a time, and keeps its failure for the screen to show. */
export const useAction = () => {
	const running = useRef(false);
	const [state, setState] = useState({ busy: false, error: null });

	const run = async work => {
		if (running.current) return;
		running.current = true;
		setState({ busy: true, error: null });
		let error = null;
		try {
			await work();
		} catch (failure) {
			error = failure.message;
		}
		running.current = false;
		setState({ busy: false, error });
	};

	return { ...state, run };
};
