/** The task's plan travels along, so that its form still works if dispatch removes it meanwhile. */
export const taskParams = (
	stopKey,
	{ results, askedAgain, handedOverBefore, ...task },
) => ({
	...stopKey,
	task,
});

// A relaunch returns to these, with what was typed.
export const FORM_ROUTES = new Set([
	"Task",
	"Label",
	"Damage",
	"CloseStop",
	"LeaveGoods",
	"RefuelForm",
	"ActivityForm",
	"Couple",
]);
