import { useEffect, useState } from "react";
import { lifecycle } from "../device/lifecycle.js";
import { location } from "../device/location.js";
import { believe } from "../utils/rules/fixRules.js";
import { usePosition } from "./usePosition.js";

const LOST_AFTER_SECONDS = 10;
const LARGEST_RADIUS_METRES = 100;

/** The truck's position, each second. It is null before the first, and once it `isLost`. */
export const useLiveFix = () => {
	const { access } = usePosition();
	const [{ fix, isQuiet }, setLive] = useState({ fix: null });

	useEffect(() => {
		if (access !== "granted") return undefined;
		let quietSeconds = 0;
		let timer;
		// Counted, not timed: no fix comes behind another app, and that is no loss.
		const count = () => {
			if (lifecycle.isForeground() && (quietSeconds += 1) > LOST_AFTER_SECONDS)
				setLive(live => (live.isQuiet ? live : { ...live, isQuiet: true }));
			timer = setTimeout(count, 1000);
		};
		count();
		const stop = location.watch(found => {
			const next = believe(found, Date.now());
			if (!next || next.accuracyM > LARGEST_RADIUS_METRES) return;
			quietSeconds = 0;
			setLive({ fix: next });
		});
		return () => {
			clearTimeout(timer);
			stop();
		};
	}, [access]);

	const isLost = Boolean(fix) && (isQuiet || access !== "granted");
	return { fix: isLost ? null : fix, isLost };
};
