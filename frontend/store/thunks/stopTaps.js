import { applyRecords } from "../../../contract/applyRecords.js";
import { isClockWrong } from "../../../contract/clocks.js";
import { activityAfter } from "../../utils/rules/cargoRules.js";
import { ownAttempt, removedStopAt, stopAt } from "../../utils/rules/transportRules.js";
import { callsAround } from "../../utils/rules/visitTimes.js";
import { selectClockError } from "../selectors/clockSelectors.js";
import { selectTransport, selectTransports } from "../selectors/viewSelectors.js";
import { recentPosition, saveRecords } from "./recordThunks.js";
import { statusOpening } from "./statusThunks.js";

/** The stop as it is now, if the plan still has it, and `ids` for the payload of a record made there. */
export const readStopContext = (state, { transportId, stopId }) => {
	const transport = selectTransport(state, transportId);
	const stop = stopAt(transport, { stopId });
	const visited = stop ?? removedStopAt(transport, { stopId });
	const attempt = visited && ownAttempt(visited);
	const arrivalId = attempt?.arrival.follows && attempt.arrival.id;
	// Said here, a wrong clock is known with no signal too, and to a service that does not check.
	const errorMs = selectClockError(state);
	const clockErrorMs = isClockWrong(errorMs) ? errorMs : undefined;
	return {
		transport,
		stop,
		attempt,
		ids: { transportId, stopId, revision: transport?.revision, arrivalId, clockErrorMs },
	};
};

const stamped = ({ tappedAt, newId }, { id = newId(), at = tappedAt, ...record }) => ({
	...record,
	id,
	at,
});

/**
 * Saves the records that `make(context)` answers for one tap at a `{transportId, stopId}`.
 * They all get its time, by which an undo finds the status that a visit opened.
 */
export const onTap =
	(stopKey, make) =>
	async (dispatch, getState, { clock, newId }) => {
		const [state, now] = [getState(), clock.now()];
		const context = {
			...readStopContext(state, stopKey),
			state,
			now,
			tappedAt: new Date(now).toISOString(),
			position: recentPosition(state, now),
			newId,
			// Only when asked, since it reads every stop and a scan does not need it.
			get calls() {
				return callsAround(selectTransports(state), stopKey, now);
			},
		};
		const records = make(context).map(one => stamped(context, one));
		if (records.length > 0) await dispatch(saveRecords(records));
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
