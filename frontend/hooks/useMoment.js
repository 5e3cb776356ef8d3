import { useEffect, useState } from "react";

/** Like `useState(false)`, but true lasts only for `ms`. */
export const useMoment = ms => {
	const [isOn, setOn] = useState(false);
	useEffect(() => {
		const timer = isOn && setTimeout(() => setOn(false), ms);
		return () => clearTimeout(timer);
	}, [isOn, ms]);
	return [isOn, setOn];
};
