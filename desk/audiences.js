// Every stored entry has one audience, which decides whose /changes it appears in.
export const OFFICE = "office";
export const FLEET = "fleet";
export const ofDriver = driverId => `driver:${driverId}`;
export const ofVehicle = vehicleId => `vehicle:${vehicleId}`;

const PAID_LISTS = new Set(["transports", "records", "directives", "tachoSnapshots"]);

export const isInPlan = (driver, list) => driver.tier === "paid" || !PAID_LISTS.has(list);
