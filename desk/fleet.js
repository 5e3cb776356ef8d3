import { LIMITS } from "../contract/limits.js";
import { driverSchema, vehicleSchema } from "../contract/schemas/entities.js";
import { EVENT } from "../contract/vocabulary.js";
import { FLEET, isInPlan, ofDriver, OFFICE } from "./audiences.js";
import { publish } from "./publish.js";
import { readOrRefuse, Refusal } from "./refusal.js";

export const listDrivers = ({ store }) => store.list(OFFICE, "drivers");
export const listVehicles = ({ store }) => store.list(FLEET, "vehicles");

export const requireDriver = ({ store }, driverId) => {
	const driver = store.get(OFFICE, "drivers", driverId);
	if (!driver) throw new Refusal(404, `There is no driver "${driverId}".`);
	return driver;
};

export const requireVehicle = ({ store }, vehicleId) => {
	const vehicle = store.get(FLEET, "vehicles", vehicleId);
	if (!vehicle) throw new Refusal(404, `There is no vehicle "${vehicleId}".`);
	return vehicle;
};

/** Adds a driver, or changes the given fields of one. */
export const putDriver = ({ store, companyId }, id, fields) => {
	const unknown = Object.keys(fields)
		.find(field => !Object.hasOwn(driverSchema.out.shape, field))
		?.slice(0, LIMITS.nameLength);
	if (unknown !== undefined)
		throw new Refusal(400, `A driver has no field "${unknown}".`);
	const known = store.get(OFFICE, "drivers", id);
	const driver = readOrRefuse(driverSchema, { ...known, ...fields, id, companyId });
	store.put(OFFICE, "drivers", id, driver);
	return driver;
};

export const putVehicle = (desk, id, fields) => {
	const { companyId } = desk;
	const vehicle = readOrRefuse(vehicleSchema, { ...fields, id, companyId });
	publish(desk, FLEET, "vehicles", vehicle);
	return vehicle;
};

const EVENT_OF_LIST = {
	transports: EVENT.transport,
	messages: EVENT.message,
	directives: EVENT.directive,
};

/** Tells a driver of a new entry, unless their plan leaves its list out. */
export const alertDriver = (desk, driverId, list, entry) => {
	if (isInPlan(requireDriver(desk, driverId), list))
		desk.alert(driverId, EVENT_OF_LIST[list], entry);
};

export const sendToDriver = (desk, driverId, list, entry) => {
	publish(desk, ofDriver(driverId), list, entry);
	alertDriver(desk, driverId, list, entry);
	return entry;
};
