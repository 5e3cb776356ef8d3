import { stopTitle, taskTitle } from "../../../contract/proof/words.js";
import { ROUTE, taskParams } from "../routes.js";
import { stopAt } from "./transportRules.js";

const ofTask = (transports, transportId, taskId, route) => {
	const stops = transports.find(({ id }) => id === transportId)?.stops ?? [];
	const stop = stops.find(({ tasks }) => tasks.some(({ id }) => id === taskId));
	const task = stop?.tasks.find(({ id }) => id === taskId) ?? route?.params.task;
	const place = { transportId, stopId: stop?.id ?? route?.params.stopId };
	return task && { title: taskTitle(task), place, params: taskParams(place, task) };
};

/* For each draft that holds a driver's work, by the first word of its key: the form that it opens in. */
const FORMS = {
	task: ([transportId, taskId], { route }, transports) => ({
		name: ROUTE.task,
		...ofTask(transports, transportId, taskId, route),
	}),
	label: ([transportId, taskId], { route }, transports) => ({
		name: ROUTE.label,
		...ofTask(transports, transportId, taskId, route),
	}),
	damage: ([place, reportId], { route }) => ({
		name: ROUTE.damage,
		title: "Damage report",
		place,
		reportId,
		params: route?.params ?? place,
	}),
	"close stop": ([place], { route }) => ({
		name: ROUTE.closeStop,
		title: "Can't do this stop",
		place,
		params: route?.params ?? place,
	}),
	message: () => ({ name: ROUTE.messages, title: "Message" }),
	refuel: (_, { route }) => ({
		name: ROUTE.refuelForm,
		title: "Refuel",
		params: route?.params,
	}),
};

/** A draft as `{id, title, about, route, place?, reportId?}`, or nothing if it holds no work to save. */
export const unsavedWorkOf = ([kind, ...key], draft, transports) => {
	const { name, params, title, place, reportId } =
		FORMS[kind]?.(key, draft, transports) ?? {};
	if (!title) return [];
	const transport = transports.find(({ id }) => id === place?.transportId);
	const about = place && stopTitle(stopAt(transport, place) ?? {});
	return [{ id: draft.id, title, about, place, reportId, route: { name, params } }];
};
