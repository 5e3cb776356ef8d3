import { useEffect, useEffectEvent } from "react";
import { onBoardOf } from "../../contract/rules/goods.js";
import { linesAt } from "../../contract/rules/lines.js";

const AFTER_DRAWING_MS = 200;
const STOPS_AT_A_TIME = 10;

/**
 * Departed asks what is on board. That is remembered, so once a stop `isDone` it is worked out
 * here, and the tap does not wait for it. On a long round the stops are read a few at a time.
 */
export const useGoodsInAdvance = (transport, isDone) => {
	const readFrom = useEffectEvent(index => {
		const stops = transport?.stops.slice(index, index + STOPS_AT_A_TIME) ?? [];
		for (const stop of stops) linesAt(stop);
		if (stops.length === 0 && transport && isDone) onBoardOf(transport, Date.now());
		return stops.length;
	});
	const finished = isDone && transport;
	useEffect(() => {
		const read = index => {
			const count = readFrom(index);
			if (count > 0) timer = setTimeout(read, 0, index + count);
		};
		let timer = setTimeout(read, AFTER_DRAWING_MS, 0);
		return () => clearTimeout(timer);
	}, [finished]);
};
