/** The values are stored, with an open form and in notifications, so they must stay. */
export const ROUTE = {
	signIn: "SignIn",
	vehicle: "Vehicle",
	home: "Home",
	changeVehicle: "ChangeVehicle",
	location: "Location",
	outbox: "Outbox",
	transports: "Transports",
	transport: "Transport",
	stop: "Stop",
	task: "Task",
	label: "Label",
	damage: "Damage",
	closeStop: "CloseStop",
	leaveGoods: "LeaveGoods",
	picture: "Picture",
	truckNavigation: "TruckNavigation",
	status: "Status",
	activityLog: "ActivityLog",
	activityForm: "ActivityForm",
	messages: "Messages",
	refuel: "Refuel",
	refuelForm: "RefuelForm",
	trailers: "Trailers",
	couple: "Couple",
	tachograph: "Tachograph",
	temperature: "Temperature",
	settings: "Settings",
};

/** The task's plan travels along, so that its form still works if dispatch removes it meanwhile. */
export const taskParams = (
	place,
	{ results, askedAgain, handedOverBefore, ...task },
) => ({
	...place,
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
