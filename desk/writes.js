export { cancelDirective, sendDirective } from "./directives.js";
export { markRead, sendMessage } from "./driverContact.js";
export { addFile } from "./files.js";
export { putDriver, putVehicle } from "./fleet.js";
export { addTacho, addTemperatures } from "./readings.js";
export { receiveMessage, receiveRecords } from "./receiveRecords.js";
export { putTransport, withdrawTransport } from "./transportOrders.js";
