import { useEffect, useEffectEvent } from "react";
import { linesAt } from "../../contract/rules/lines.js";

const AFTER_OPENING_MS = 400;
const STOPS_AT_A_TIME = 10;

/**
 * Departed asks what is on board, which reads every stop's lines. Those are remembered, so
 * on a long round they are read here, a few at a time, and the tap does not wait for them.
 */
export const useGoodsInAdvance = transport => {
	const stopsFrom = useEffectEvent(
		index => transport?.stops.slice(index, index + STOPS_AT_A_TIME) ?? [],
	);
	useEffect(() => {
		const read = index => {
			const stops = stopsFrom(index);
			for (const stop of stops) linesAt(stop);
			if (stops.length === STOPS_AT_A_TIME)
				timer = setTimeout(read, 0, index + stops.length);
		};
		let timer = setTimeout(read, AFTER_OPENING_MS, 0);
		return () => clearTimeout(timer);
	}, []);
};
