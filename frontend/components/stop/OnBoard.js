import { stopTitle } from "../../../contract/words/results.js";
import { Banner } from "../Banner.js";

const NAMED_ITEMS = 6;

const describeLeft = ({ stop, items }) => {
	const more = items.length - NAMED_ITEMS;
	return `For ${stopTitle(stop)}: ${items.slice(0, NAMED_ITEMS).join(", ")}${more > 0 ? ` and ${more} more` : ""}`;
};

/** `left` is from `stillOnBoard`. */
export const OnBoard = ({ left }) =>
	left.length > 0 && (
		<Banner icon="cube-outline" title="Still on board" lines={left.map(describeLeft)} />
	);
