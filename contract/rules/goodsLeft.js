import { group } from "d3-array";
import { sumBy } from "es-toolkit";
import { attemptKeyOf, currentAttempt } from "../apply/attempts.js";
import { isOfEarlierOffer } from "../apply/makers.js";
import { unitKeyOf } from "./amounts.js";
import { tidy } from "./lines.js";
import { standingResults } from "./results.js";

/** What is unloaded elsewhere is off the truck until the stop is tried again, or the transport taken up anew. */
export const lessWhatWasLeft = (parts, transport) =>
	[...group(parts, ({ stop }) => stop)].flatMap(([stop, own]) => {
		const attempt = stop.goodsLeft?.length > 0 && currentAttempt(stop);
		// By its time too, since a driver who took the truck over names no attempt of the last one's.
		const leavings = standingResults(stop.goodsLeft ?? []).filter(
			left =>
				!attempt ||
				attemptKeyOf(stop, left) === attempt.key ||
				left.doneAt > attempt.departure?.at,
		);
		return leavings.reduce((aboard, left) => {
			const isTakenUp =
				transport.status === "in_progress" && isOfEarlierOffer(stop, left);
			// A load's count may have been listed then, where a delivery's is now.
			const taskIds = new Set(aboard.map(({ line }) => line?.taskId));
			const named = new Set(
				left.goods.map(({ taskId }) => taskId).filter(id => id && taskIds.has(id)),
			);
			const keyOfGoods = goods =>
				goods.code ?? (named.has(goods.taskId) ? goods.taskId : unitKeyOf(goods));
			const gone = new Map(
				[...group(left.goods, keyOfGoods)].map(([key, alike]) => [
					key,
					sumBy(alike, ({ number = 1 }) => number),
				]),
			);
			return aboard.flatMap(part => {
				if (isTakenUp && !part.leftOver) return part;
				if (left.goods.length === 0) return [];
				const [key, number] = [keyOfGoods(part.line ?? {}), part.number ?? 1];
				const less = Math.min(gone.get(key) ?? 0, number);
				gone.set(key, gone.get(key) - less || 0);
				return less < number ? { ...part, number: tidy(number - less) } : [];
			});
		}, own);
	});
