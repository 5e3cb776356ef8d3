import { stopTitle, taskTitle } from "../../../contract/words/results.js";
import { taskParams } from "../routes.js";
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

/* For each draft that holds a driver's work, by the first word of its key: the screen that it opens in. */
const SCREENS = {
	task: ofTask("Task"),
	label: ofTask("Label"),
	// A picked reason alone is not worth a question, but its photo is.
	block: ([place, taskId], draft, transports) =>
		draft.files.length > 0 &&
		ofTask("Task")([place.transportId, taskId], draft, transports),
	damage: ofStop("Damage", "Damage report"),
	"close stop": ofStop("CloseStop", "Can't do this stop"),
	"leave goods": ofStop("LeaveGoods", "Left it somewhere"),
	message: onScreen("Messages", "Message"),
	refuel: ([vehicleId, directiveId]) => ({
		name: "RefuelForm",
		title: "Refuel",
		params: { vehicleId, directiveId },
	}),
	"correct refuel": onScreen("RefuelForm", "Refuel correction"),
	couple: onScreen("Couple", "Coupling"),
	// Only its route has its day, and a draft of format 1 has none.
	activity: (key, draft) =>
		draft.route && onScreen("ActivityForm", "Activity record")(key, draft),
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
