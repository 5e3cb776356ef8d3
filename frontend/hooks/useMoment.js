import { useEffect, useState } from "react";

/** Like `useState(false)`, but what is set lasts only for `ms`. */
export const useMoment = ms => {
	const [value, setValue] = useState(false);
	useEffect(() => {
		const timer = value && setTimeout(() => setValue(false), ms);
		return () => clearTimeout(timer);
	}, [value, ms]);
	return [value, setValue];
};
