import { stopTitle, taskTitle } from "../../../contract/words/results.js";
import { taskParams } from "../routes.js";
import { stopAt } from "./transportRules.js";

const ofTask =
	name =>
	([transportId, taskId], { route }, transports) => {
		const stops = transports.find(({ id }) => id === transportId)?.stops ?? [];
		const stop = stops.find(({ tasks }) => tasks.some(({ id }) => id === taskId));
		const task = stop?.tasks.find(({ id }) => id === taskId) ?? route?.params.task;
		const stopKey = { transportId, stopId: stop?.id ?? route?.params.stopId };
		return (
			task && { name, title: taskTitle(task), stopKey, params: taskParams(stopKey, task) }
		);
	};

const ofStop =
	(name, title) =>
	([stopKey, reportId], { route }) => ({
		name,
		title,
		stopKey,
		reportId,
		params: route?.params ?? stopKey,
	});

const onScreen =
	(name, title) =>
	(_key, { route }) => ({ name, title, params: route?.params });

/* For each draft that holds a driver's work, by the first word of its key: the screen that it opens in. */
const SCREENS = {
	task: ofTask("Task"),
	label: ofTask("Label"),
	// A picked reason alone is not worth a question, but its photo is.
	block: ([stopKey, taskId], draft, transports) =>
		draft.files.length > 0 &&
		ofTask("Task")([stopKey.transportId, taskId], draft, transports),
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

/** A draft as `{id, title, about, route, stopKey?, reportId?}`, or nothing if it holds no work to save. */
export const unsavedWorkOf = ([kind, ...key], draft, transports) => {
	const { name, params, title, stopKey, reportId } =
		SCREENS[kind]?.(key, draft, transports) || {};
	if (!title) return [];
	const transport = transports.find(({ id }) => id === stopKey?.transportId);
	const about = stopKey && stopTitle(stopAt(transport, stopKey) ?? {});
	return [{ id: draft.id, title, about, stopKey, reportId, route: { name, params } }];
};
