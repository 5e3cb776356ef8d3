import { group, rollup, sum } from "d3-array";
import { isOfEarlierOffer } from "../apply/makers.js";
import { REASON } from "../vocabulary.js";
import { unitKeyOf } from "./amounts.js";
import { tidy } from "./lines.js";
import { standingResults } from "./results.js";

/** The driver's last word on these goods at an attempt since. What a departure blocks says nothing new. */
const wordSince = ({ line }, left) =>
	(line?.task?.results ?? [line?.result]).findLast(
		result =>
			result?.doneAt > left.doneAt &&
			result.arrivalId !== left.arrivalId &&
			!result.departureId &&
			result.voided !== "takenBack",
	);

const isBackOnBoard = (part, left, { status }) => {
	const { stop, line, leftOver } = part;
	const word = wordSince(part, left);
	// A count that found some missing has taken those off already, while it stands.
	if (word) return word.reasonCode !== REASON.missing || word === line.result;
	// What was unloaded because the transport was taken away is collected by whoever takes it up.
	const isTakenUp =
		(status === "in_progress" && !leftOver) || stop.arrivedAt > left.doneAt;
	return left.late && isOfEarlierOffer(stop, left) && isTakenUp;
};

const less = (parts, left, transport) => {
	// A load's count may have been listed then, where a delivery's is now.
	const listed = new Set(parts.map(({ line }) => line?.taskId));
	const named = new Set(
		left.goods.map(one => one.taskId).filter(id => id && listed.has(id)),
	);
	const keyOf = goods =>
		goods.code ?? (named.has(goods.taskId) ? goods.taskId : unitKeyOf(goods));
	const gone = rollup(left.goods, alike => sum(alike, one => one.number ?? 1), keyOf);
	return parts.flatMap(part => {
		if (isBackOnBoard(part, left, transport)) return part;
		if (left.goods.length === 0) return [];
		const [key, number] = [keyOf(part.line ?? {}), part.number ?? 1];
		const off = Math.min(gone.get(key) ?? 0, number);
		gone.set(key, gone.get(key) - off || 0);
		return off < number ? { ...part, number: tidy(number - off) } : [];
	});
};

/** What was unloaded elsewhere is off the truck until it is seen to be back. Arriving again does not show that. */
export const lessWhatWasLeft = (parts, transport) =>
	[...group(parts, ({ stop }) => stop)].flatMap(([stop, own]) =>
		standingResults(stop.goodsLeft).reduce(
			(rest, left) => less(rest, left, transport),
			own,
		),
	);
