import { group } from "d3-array";
import { pick } from "es-toolkit";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { selectOpenStatus } from "../selectors/viewSelectors.js";
import { idsOf, takeBackOf } from "./stopRecords.js";
import { drivingAfter, onTap, opening, readStopContext } from "./stopTaps.js";
import { statusRecords, undone } from "./visitStatuses.js";

/** Says `where` some of a transport's `onBoard` goods were left. Each stop's are a record of their own. */
export const leaveGoods = (transportId, { id, goods, where, files = [] }) =>
	onTap({ transportId }, context => {
		const { state, transport, position } = context;
		const records = [...group(goods, ({ stopId }) => stopId)].map(
			([stopId, own], index) => ({
				...(index === 0 && { id, files }),
				kind: KIND.goodsLeft,
				payload: {
					...readStopContext(state, { transportId, stopId }).ids,
					...position,
					goods: own
						.filter(one => one.code ?? one.number ?? one.taskId)
						.map(one => pick(one, ["taskId", "code", "number", "unit"])),
					where,
					mediaIds: idsOf(files),
				},
			}),
		);
		// A truck that was driving loaded drives on empty, if these were its last goods.
		const wasLoaded = selectOpenStatus(state)?.activity === ACTIVITY.drivingLoaded;
		const isEmptied =
			transport && wasLoaded && drivingAfter(context, records) === ACTIVITY.drivingEmpty;
		return isEmptied ? [...records, ...opening(context, ACTIVITY.drivingEmpty)] : records;
	});

/** The goods never left the truck, so the status that their leaving opened goes too. */
export const takeBackLeaving = (stopKey, left) =>
	onTap(stopKey, context => [
		takeBackOf(context.ids, left),
		...statusRecords(context, undone, { visits: [{ at: left.doneAt }], calls: {} }),
	]);
