import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { activityAt } from "../../utils/rules/cargoRules.js";
import { selectOpenStatus, selectStatuses } from "../selectors/viewSelectors.js";
import { selectVehicleId } from "../slices/sessionSlice.js";
import { statusOpening } from "./statusThunks.js";

/* The status follows the stop. One that a visit opened starts at that visit's time. */

const openedBy = (state, visits) =>
	selectStatuses(state).filter(
		({ manual, start }) =>
			!manual && visits.some(({ at, enteredAt }) => start === at || start === enteredAt),
	);

// A status can't begin under one that the driver has set since.
const isFreeFrom = (state, time, own) =>
	selectStatuses(state).every(
		status =>
			status === own ||
			(own && status.start > own.start) ||
			(status.manual ? status.end : status.start) <= time,
	);

/** `at` is an earlier time that the driver gave. */
export const statusAfterVisit = (state, now, { activity, transportId, at }) => {
	const start = at && isFreeFrom(state, at) ? at : undefined;
	return activity ? statusOpening(state, now, { activity, transportId, start }) : [];
};

/** A stop that does not say what is done there only ends Off duty. */
export const activityOnArrival = (state, stop) =>
	(stop && activityAt(stop)) ??
	(selectOpenStatus(state)?.activity === ACTIVITY.offDuty ? ACTIVITY.waiting : undefined);

export const statusMoved = (state, visits, start) => {
	const status = openedBy(state, visits).at(-1);
	if (!status || !isFreeFrom(state, start, status)) return [];
	const { lat, lon, accuracyM, ...fields } = status;
	return [
		{ kind: KIND.statusOpened, payload: { ...fields, start, replaces: status.id } },
	];
};

/** The status before them then goes on. */
export const statusesTakenBack = (state, visits) =>
	openedBy(state, visits).map(({ id, vehicleId = selectVehicleId(state) }) => ({
		kind: KIND.statusRemoved,
		payload: { vehicleId, targetId: id },
	}));
