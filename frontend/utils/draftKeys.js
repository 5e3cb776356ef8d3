/** The key of each form's draft. They are stored, so they must stay. */
export const DRAFT = {
	reject: transportId => ["reject", transportId],
	task: (transportId, taskId) => ["task", transportId, taskId],
	label: (transportId, taskId) => ["label", transportId, taskId],
	earlierTime: (place, step) => ["earlier time", place, step],
	block: (place, taskId) => ["block", place, taskId],
	code: place => ["code", place],
	acceptLabel: (place, code) => ["accept label", place, code.slice(0, 100)],
	damage: (place, reportId) => ["damage", place, reportId],
	closeStop: place => ["close stop", place],
	depart: place => ["depart", place],
	leaveGoods: place => ["leave goods", place],
	status: () => ["status"],
	activity: statusId => ["activity", statusId],
	message: () => ["message"],
	refuel: (vehicleId, directiveId) => [
		"refuel",
		vehicleId,
		...(directiveId ? [directiveId] : []),
	],
	correctRefuel: refuelId => ["correct refuel", refuelId],
	couple: () => ["couple"],
};
