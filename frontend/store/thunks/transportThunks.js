import { standingVisit, stopOutcomes } from "../../../contract/apply/settleStop.js";
import { currentResult } from "../../../contract/results.js";
import { KIND } from "../../../contract/vocabulary.js";
import { openRequiredTasks, skippedStop } from "../../utils/rules/transportRules.js";
import { recentPosition, saveRecord, saveRecords } from "./recordThunks.js";
import { selectStop, selectTransport } from "../selectors/viewSelectors.js";

/* `place` is `{transportId, stopId}`. */

const idsOf = files => files.map(file => file.id);

// The revision tells dispatch which offer is meant, if the transport is offered again.
const decide =
	({ payload, ...record }) =>
	(dispatch, getState) => {
		const revision = selectTransport(getState(), payload.transportId)?.revision;
		return dispatch(saveRecord({ ...record, payload: { ...payload, revision } }));
	};

export const acceptTransport = transportId =>
	decide({ kind: KIND.accepted, payload: { transportId } });

export const rejectTransport = ({ id, transportId, reason }) =>
	decide({ id, kind: KIND.rejected, payload: { transportId, reason } });

const arrivalAt = (state, place, now) => {
	const transport = selectTransport(state, place.transportId);
	const outOfOrder = transport && skippedStop(transport, place.stopId) ? true : undefined;
	return {
		kind: KIND.arrived,
		payload: { ...place, ...recentPosition(state, now), outOfOrder },
	};
};

export const arriveAtStop =
	place =>
	(dispatch, getState, { clock }) =>
		dispatch(saveRecord(arrivalAt(getState(), place, clock.now())));

const blocksFor = (place, tasks, blockedReason) =>
	tasks.map(task => ({
		kind: KIND.result,
		payload: {
			...place,
			taskId: task.id,
			blockedReason,
			replaces: currentResult(task)?.id,
		},
	}));

export const blockTasks = (place, tasks, reason) =>
	saveRecords(blocksFor(place, tasks, reason));

/**
 * Leaves a stop. `reason` blocks each required task that is still open; with `closed`
 * it is also why the whole stop could not be done.
 */
export const departFromStop =
	(place, { id, reason, closed, files = [] } = {}) =>
	(dispatch, getState, { clock }) => {
		const state = getState();
		const stop = selectStop(state, place);
		const blocked =
			stop && reason ? blocksFor(place, openRequiredTasks(stop), reason) : [];
		const payload = {
			...place,
			...recentPosition(state, clock.now()),
			closedReason: closed ? reason : undefined,
			mediaIds: files.length > 0 ? idsOf(files) : undefined,
		};
		const hasArrived = !stop || standingVisit(stop, "arrived");
		return dispatch(
			saveRecords([
				...(hasArrived ? [] : [arrivalAt(state, place, clock.now())]),
				...blocked,
				{ id, kind: KIND.departed, payload, files },
			]),
		);
	};

export const undoStep = (place, step) => (dispatch, getState) => {
	const visit = standingVisit(selectStop(getState(), place), step);
	const payload = { ...place, step, targetId: visit.id, targetAt: visit.at };
	return dispatch(saveRecord({ kind: KIND.undone, payload }));
};

/**
 * A second result for a task is a correction, and names the first. `keptMediaIds` are
 * the first one's files that still belong.
 */
export const saveResult =
	(place, { id, taskId, fields, files = [], keptMediaIds = [] }) =>
	(dispatch, getState) => {
		const stop = selectStop(getState(), place);
		const task = stop?.tasks.find(({ id: candidate }) => candidate === taskId);
		const isSigned = task?.kind === "signature";
		const payload = {
			...place,
			taskId,
			...fields,
			mediaIds: [...keptMediaIds, ...idsOf(files)],
			replaces: task && currentResult(task)?.id,
			covers: isSigned ? stopOutcomes(stop).map(({ result }) => result.id) : undefined,
		};
		return dispatch(saveRecord({ id, kind: KIND.result, payload, files }));
	};

export const reportDamage = (
	place,
	{ id, value, replaces, files = [], keptMediaIds = [] },
) =>
	saveRecord({
		id,
		kind: KIND.damage,
		payload: { ...place, value, replaces, mediaIds: [...keptMediaIds, ...idsOf(files)] },
		files,
	});
