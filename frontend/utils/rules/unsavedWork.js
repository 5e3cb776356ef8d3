import { stopTitle, taskTitle } from "../../../contract/words/results.js";
import { FORM } from "../draftKeys.js";
import { ROUTE, taskParams } from "../routes.js";
import { stopAt } from "./transportRules.js";

const ofTask =
	name =>
	([transportId, taskId], { route }, transports) => {
		const stops = transports.find(({ id }) => id === transportId)?.stops ?? [];
		const stop = stops.find(({ tasks }) => tasks.some(({ id }) => id === taskId));
		const task = stop?.tasks.find(({ id }) => id === taskId) ?? route?.params.task;
		const place = { transportId, stopId: stop?.id ?? route?.params.stopId };
		return (
			task && { name, title: taskTitle(task), place, params: taskParams(place, task) }
		);
	};

const ofStop =
	(name, title) =>
	([place, reportId], { route }) => ({
		name,
		title,
		place,
		reportId,
		params: route?.params ?? place,
	});

const onScreen =
	(name, title) =>
	(_key, { route }) => ({ name, title, params: route?.params });

/* For each draft that holds a driver's work: the screen that it opens in. */
const SCREENS = {
	[FORM.task]: ofTask(ROUTE.task),
	[FORM.label]: ofTask(ROUTE.label),
	// A picked reason alone is not worth a question, but its photo is.
	[FORM.block]: ([place, taskId], draft, transports) =>
		draft.files.length > 0 &&
		ofTask(ROUTE.task)([place.transportId, taskId], draft, transports),
	[FORM.damage]: ofStop(ROUTE.damage, "Damage report"),
	[FORM.closeStop]: ofStop(ROUTE.closeStop, "Can't do this stop"),
	[FORM.leaveGoods]: ofStop(ROUTE.leaveGoods, "Left it somewhere"),
	[FORM.message]: onScreen(ROUTE.messages, "Message"),
	[FORM.refuel]: ([vehicleId, directiveId]) => ({
		name: ROUTE.refuelForm,
		title: "Refuel",
		params: { vehicleId, directiveId },
	}),
	[FORM.correctRefuel]: onScreen(ROUTE.refuelForm, "Refuel correction"),
	[FORM.couple]: onScreen(ROUTE.couple, "Coupling"),
	// Only its route has its day, and a draft of format 1 has none.
	[FORM.activity]: (key, draft) =>
		draft.route && onScreen(ROUTE.activityForm, "Activity record")(key, draft),
};

/** A draft as `{id, title, about, route, place?, reportId?}`, or nothing if it holds no work to save. */
export const unsavedWorkOf = ([kind, ...key], draft, transports) => {
	const { name, params, title, place, reportId } =
		SCREENS[kind]?.(key, draft, transports) || {};
	if (!title) return [];
	const transport = transports.find(({ id }) => id === place?.transportId);
	const about = place && stopTitle(stopAt(transport, place) ?? {});
	return [{ id: draft.id, title, about, place, reportId, route: { name, params } }];
};
