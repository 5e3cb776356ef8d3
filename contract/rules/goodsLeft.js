import { group, rollup, sum } from "d3-array";
import { weakMapMemoize } from "reselect";
import { isOfEarlierOffer } from "../apply/makers.js";
import { REASON } from "../vocabulary.js";
import { unitKeyOf } from "./amounts.js";
import { handoversAt } from "./handover.js";
import { isHandedOver, linesAt, tidy } from "./lines.js";
import { standingResults } from "./results.js";

const codesLeftAt = weakMapMemoize(stop => {
	const goods = standingResults(stop.goodsLeft).flatMap(left => left.goods);
	return new Set(goods.map(({ code }) => code));
});

export const wasLeft = ({ stop, line }) => codesLeftAt(stop).has(line.code);

/** What the driver has said of a line's goods. What a departure blocks says nothing new. */
const reportsOn = line =>
	(line?.task?.results ?? [line?.result]).filter(
		result => result && !result.departureId && result.voided !== "takenBack",
	);

export const wasSeen = line =>
	reportsOn(line).some(({ reasonCode }) => reasonCode !== REASON.missing);

/** The last one at an attempt since the leaving. */
const reportSince = ({ stop, line }, left) =>
	reportsOn(line).findLast(
		result =>
			result.doneAt > left.doneAt &&
			!(handoversAt(stop).attemptOf(result)?.arrival.at <= left.doneAt),
	);

/** Takes a leaving's goods off the parts, but for those that `isBack`. */
const less = (parts, left, isBack = () => false) => {
	// A load's count may have been listed then, where a delivery's is now.
	const listed = new Set(parts.map(({ line }) => line?.taskId));
	const named = new Set(
		left.goods.map(one => one.taskId).filter(id => id && listed.has(id)),
	);
	const keyOf = goods =>
		goods.code ?? (named.has(goods.taskId) ? goods.taskId : unitKeyOf(goods));
	const gone = rollup(left.goods, alike => sum(alike, one => one.number ?? 1), keyOf);
	return parts.flatMap(part => {
		if (isBack(part)) return part;
		if (left.goods.length === 0) return [];
		const [key, number] = [keyOf(part.line ?? {}), part.number ?? 1];
		const off = Math.min(gone.get(key) ?? 0, number);
		gone.set(key, gone.get(key) - off || 0);
		return off < number ? { ...part, number: tidy(number - off) } : [];
	});
};

/** Whether a leaving took the last that the truck had for a stop. */
const wasAllItHad = (stop, parts, left, labels) => {
	const aboard = new Set(parts.map(({ line }) => line));
	const wentSince = label =>
		label.next || (isHandedOver(label.line) && reportSince(label, left));
	const others = linesAt(stop)
		.filter(line => line.isLabel && !aboard.has(line))
		.map(line => labels.get(line))
		.filter(label => !wasLeft(label));
	return less(parts, left).length === 0 && !others.some(wentSince);
};

const afterLeaving = (stop, parts, left, { status, labels }) => {
	const cameAgain = stop.arrivedAt > left.doneAt;
	// Nobody drives to a stop with nothing for it.
	const isFetched = cameAgain && wasAllItHad(stop, parts, left, labels);
	// What was unloaded because the transport was taken away is collected by whoever takes it up.
	const isTakenUp = ({ leftOver }) =>
		left.late &&
		isOfEarlierOffer(stop, left) &&
		(cameAgain || (status === "in_progress" && !leftOver));
	return less(parts, left, part => {
		const report = reportSince(part, left);
		// A count that found some missing has taken those off already, while it stands.
		if (report)
			return report.reasonCode !== REASON.missing || report === part.line.result;
		return isFetched || isTakenUp(part);
	});
};

/** What was unloaded elsewhere is off the truck until something shows that it is back. */
export const lessWhatWasLeft = (parts, { status }, labels) =>
	[...group(parts, ({ stop }) => stop)].flatMap(([stop, own]) =>
		standingResults(stop.goodsLeft).reduce(
			(rest, left) => afterLeaving(stop, rest, left, { status, labels }),
			own,
		),
	);
