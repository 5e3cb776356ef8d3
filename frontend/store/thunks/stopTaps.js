import { applyRecords } from "../../../contract/applyRecords.js";
import { stopAt } from "../../utils/rules/transportRules.js";
import { callsAround } from "../../utils/rules/visitTimes.js";
import { selectTransports } from "../selectors/viewSelectors.js";
import { saveRecords } from "./recordThunks.js";
import { statusOpening } from "./statusThunks.js";
import { readStopContext } from "./stopRecords.js";

export const iso = time => new Date(time).toISOString();

/**
 * Saves the records of one tap, which `make(context)` answers. They all get its time, by
 * which an undo finds the status that a visit opened.
 */
export const onTap =
	(place, make) =>
	async (dispatch, getState, { clock, newId }) => {
		const [state, now] = [getState(), clock.now()];
		const calls = callsAround(selectTransports(state), place, now);
		const records = make({ ...readStopContext(state, place), calls, state, now, newId });
		await dispatch(saveRecords(records.map(one => ({ ...one, at: one.at ?? iso(now) }))));
	};

export const opening = ({ state, now, ids: { transportId } }, activity) =>
	activity ? statusOpening(state, now, { activity, transportId }) : [];

/** The transport and the stop as they will be with these records. */
export const after = ({ transport, ids, now, newId }, records) => {
	const made = records.map(one => ({
		...one,
		id: one.id ?? newId(),
		at: one.at ?? iso(now),
	}));
	const [changed] = applyRecords({ transports: [transport] }, made).transports;
	return { transport: changed, stop: stopAt(changed, ids) };
};
