import { cargoOf } from "../../../contract/rules/goods.js";
import { visitedPlace } from "../../../contract/rules/place.js";
import { formatAmount } from "../../../contract/words/numbers.js";
import { stopTitle } from "../../../contract/words/results.js";

const NAMED_GOODS = 6;

/** One of `onBoard`. With neither a label nor an amount, it is all of the stop's goods. */
export const describeGoods = ({ taskId, code, number, unit }, transport, stop) => {
	if (number) return formatAmount(number, unit);
	return code ?? (taskId ? "A pallet" : (cargoOf(transport, stop) ?? "The goods"));
};

export const listGoods = (goods, transport, stop) => {
	const named = (goods.length > 0 ? goods.slice(0, NAMED_GOODS) : [{}]).map(one =>
		describeGoods(one, transport, stop),
	);
	const more = goods.length - NAMED_GOODS;
	return `${named.join(", ")}${more > 0 ? ` and ${more} more` : ""}`;
};

export const describeWhose = stop => {
	const place = visitedPlace(stop);
	return `${place.kind === "load" ? "From" : "For"} ${stopTitle(place)}`;
};
