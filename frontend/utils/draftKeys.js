/** The first word of each draft's key. They are stored, so they must stay. */
export const FORM = {
	reject: "reject",
	task: "task",
	label: "label",
	earlierTime: "earlier time",
	block: "block",
	code: "code",
	acceptLabel: "accept label",
	damage: "damage",
	closeStop: "close stop",
	depart: "depart",
	status: "status",
	activity: "activity",
	message: "message",
	refuel: "refuel",
	correctRefuel: "correct refuel",
	couple: "couple",
};

/** The key of each form's draft. */
export const DRAFT = {
	reject: transportId => [FORM.reject, transportId],
	task: (transportId, taskId) => [FORM.task, transportId, taskId],
	label: (transportId, taskId) => [FORM.label, transportId, taskId],
	earlierTime: (place, step) => [FORM.earlierTime, place, step],
	block: (place, taskId) => [FORM.block, place, taskId],
	code: place => [FORM.code, place],
	acceptLabel: (place, code) => [FORM.acceptLabel, place, code.slice(0, 100)],
	damage: (place, reportId) => [FORM.damage, place, reportId],
	closeStop: place => [FORM.closeStop, place],
	depart: place => [FORM.depart, place],
	status: () => [FORM.status],
	activity: statusId => [FORM.activity, statusId],
	message: () => [FORM.message],
	refuel: vehicleId => [FORM.refuel, vehicleId],
	correctRefuel: refuelId => [FORM.correctRefuel, refuelId],
	couple: () => [FORM.couple],
};
