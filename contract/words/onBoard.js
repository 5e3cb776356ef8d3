import { group } from "d3-array";
import { codesMatch } from "../codes/codesMatch.js";
import { cargoOf } from "../rules/goods.js";
import { linesAt } from "../rules/lines.js";
import { visitedPlace } from "../rules/place.js";
import { recordedStopWith } from "../rules/recordedStops.js";
import { say } from "./catalogue.js";
import { joined } from "./direction.js";
import { formatAmount } from "./numbers.js";
import { stopTitle } from "./results.js";

const NAMED_GOODS = 6;

/** One of `onBoard`. With neither a label nor an amount, it is all of the stop's goods. */
export const describeGoods = ({ taskId, code, number, unit }, transport, stop) => {
	if (number) return formatAmount(number, unit);
	const { label, expectedCode } = stop.tasks.find(({ id }) => id === taskId) ?? {};
	// A pallet that came in another's place goes by its own code.
	if (label && (!code || !expectedCode || codesMatch(expectedCode, code))) return label;
	if (taskId) return code ?? say("crew.aPallet");
	return code ?? cargoOf(transport, stop) ?? say("crew.theGoods");
};

export const listGoods = (goods, transport, stop, most = NAMED_GOODS) => {
	const named = (goods.length > 0 ? goods.slice(0, most) : [{}]).map(one =>
		describeGoods(one, transport, stop),
	);
	const more = goods.length - most;
	const list = joined(named, ", ");
	return more > 0 ? say("crew.andMore", { goods: list, more }) : list;
};

export const describeWhose = stop => {
	const place = visitedPlace(stop);
	return say("crew.whose", { context: place.kind, stop: stopTitle(place) });
};

/**
 * Of the `moves` of `goodsOf`: where goods went that this stop did not take, and whose it did.
 * With `inBrief`, which is for the crew, only the first few are named.
 */
export const describeReturns = (transport, moves, stop, { language, inBrief }) => {
	const own = moves.filter(move => [move.fromStopId, move.toStopId].includes(stop.id));
	const stopWith = id => recordedStopWith(transport, id).stop;
	const byWay = group(own, move => `${move.fromStopId}\n${move.toStopId}`);
	return [...byWay.values()].map(alike => {
		const stops = [alike[0].fromStopId, alike[0].toStopId].map(stopWith);
		const [from, to] = stops.map(one => stopTitle(visitedPlace(one), language));
		const codes = new Set(alike.map(({ code }) => code));
		const wasRefused = linesAt(stops[0]).some(
			line => codes.has(line.code) && line.refused,
		);
		const key = wasRefused ? "receipt.refusedAndReturned" : "receipt.returned";
		const goods = inBrief ? listGoods(alike, transport, stop) : joined([...codes], ", ");
		return say(key, { from, to, goods }, language);
	});
};
