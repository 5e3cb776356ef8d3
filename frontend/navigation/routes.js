/** The task's plan travels along, so that its form still works if dispatch removes it meanwhile. */
export const taskRoute = (place, { results, ...task }) => ["Task", { ...place, task }];

// A relaunch returns to these, with what was typed.
export const FORM_ROUTES = new Set([
	"Task",
	"Damage",
	"CloseStop",
	"RefuelForm",
	"ActivityForm",
	"Couple",
]);
