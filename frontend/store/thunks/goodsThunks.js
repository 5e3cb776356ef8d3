import { group } from "d3-array";
import { pick } from "es-toolkit";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { activityAfter } from "../../utils/rules/cargoRules.js";
import { selectOpenStatus, selectTransports } from "../selectors/viewSelectors.js";
import { recentPosition } from "./recordThunks.js";
import { idsOf, readStopContext, takeBackOf } from "./stopRecords.js";
import { after, onTap, opening } from "./stopTaps.js";
import { statusRecords, undone } from "./visitStatuses.js";

/** A truck that was driving loaded drives on empty, if these records take the last goods off it. */
const drivingOn = (context, records) => {
	const { state, now, transport } = context;
	if (!transport || selectOpenStatus(state)?.activity !== ACTIVITY.drivingLoaded)
		return [];
	const others = selectTransports(state).filter(other => other !== transport);
	const activity = activityAfter(after(context, records).transport, others, now);
	return activity === ACTIVITY.drivingEmpty ? opening(context, activity) : [];
};

/** Says `where` some of a transport's `onBoard` goods were left. Each stop's are a record of their own. */
export const leaveGoods = (transportId, { id, goods, where, files = [] }) =>
	onTap({ transportId }, context => {
		const { state, now } = context;
		const records = [...group(goods, ({ stopId }) => stopId)].map(
			([stopId, own], index) => ({
				...(index === 0 && { id, files }),
				kind: KIND.goodsLeft,
				payload: {
					...readStopContext(state, { transportId, stopId }).ids,
					...recentPosition(state, now),
					goods: own
						.filter(one => one.code ?? one.number ?? one.taskId)
						.map(one => pick(one, ["taskId", "code", "number", "unit"])),
					where,
					mediaIds: idsOf(files),
				},
			}),
		);
		return [...records, ...drivingOn(context, records)];
	});

/** The goods never left the truck, so the status that their leaving opened goes too. */
export const takeBackLeaving = (place, left) =>
	onTap(place, context => [
		takeBackOf(context.ids, left),
		...statusRecords(context, undone, { visits: [{ at: left.doneAt }], calls: {} }),
	]);
