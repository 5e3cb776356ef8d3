import { applyRecords } from "../../../contract/applyRecords.js";
import { activityAfter } from "../../utils/rules/cargoRules.js";
import { callsAround } from "../../utils/rules/visitTimes.js";
import { selectTransports } from "../selectors/viewSelectors.js";
import { recentPosition, saveRecords } from "./recordThunks.js";
import { statusOpening } from "./statusThunks.js";
import { readStopContext } from "./stopRecords.js";

const stamped = ({ tappedAt, newId }, { id = newId(), at = tappedAt, ...record }) => ({
	...record,
	id,
	at,
});

/**
 * Saves the records of one tap, which `make(context)` answers. They all get its time, by
 * which an undo finds the status that a visit opened.
 */
export const onTap =
	(place, make) =>
	async (dispatch, getState, { clock, newId }) => {
		const [state, now] = [getState(), clock.now()];
		const tappedAt = new Date(now).toISOString();
		const calls = callsAround(selectTransports(state), place, now);
		const tap = { state, now, tappedAt, position: recentPosition(state, now), newId };
		const records = make({ ...tap, ...readStopContext(state, place), calls });
		await dispatch(saveRecords(records.map(one => stamped(tap, one))));
	};

export const opening = ({ state, now, ids: { transportId } }, activity) =>
	activity ? statusOpening(state, now, { activity, transportId }) : [];

/** The transport as it will be with these records. */
export const transportAfter = (context, records) =>
	applyRecords(
		{ transports: [context.transport] },
		records.map(one => stamped(context, one)),
	).transports[0];

/** Driving loaded or empty, as the truck will be with these records. */
export const drivingAfter = (context, records) =>
	activityAfter(
		transportAfter(context, records),
		selectTransports(context.state),
		context.now,
	);
