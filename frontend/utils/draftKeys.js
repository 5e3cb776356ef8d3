/** The key of each form's draft. They are stored, so they must stay. */
export const DRAFT = {
	reject: transportId => ["reject", transportId],
	task: (transportId, taskId) => ["task", transportId, taskId],
	label: (transportId, taskId) => ["label", transportId, taskId],
	earlierTime: (stopKey, step) => ["earlier time", stopKey, step],
	block: (stopKey, taskId) => ["block", stopKey, taskId],
	code: stopKey => ["code", stopKey],
	acceptLabel: (stopKey, code) => ["accept label", stopKey, code.slice(0, 100)],
	damage: (stopKey, reportId) => ["damage", stopKey, reportId],
	closeStop: stopKey => ["close stop", stopKey],
	depart: stopKey => ["depart", stopKey],
	leaveGoods: stopKey => ["leave goods", stopKey],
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
