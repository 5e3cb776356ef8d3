import { byTime, compareText } from "../contract/apply/entries.js";
import { directiveSchema } from "../contract/schemas/entities.js";
import { PAYLOADS } from "../contract/schemas/records.js";
import { timelineOf } from "../contract/timeline.js";
import { KIND } from "../contract/vocabulary.js";
import { ofDriver, OFFICE, ofVehicle } from "./audiences.js";
import { describeFiles, shareFile } from "./files.js";
import { alertDriver, requireDriver } from "./fleet.js";
import { publish } from "./publish.js";
import { positionOf } from "./publishRecords.js";
import { readOrRefuse } from "./refusal.js";

const send = (desk, driverId, list, entry) => {
	publish(desk, ofDriver(driverId), list, entry);
	alertDriver(desk, driverId, list, entry);
	return entry;
};

export const sendMessage = (desk, driverId, body) => {
	requireDriver(desk, driverId);
	const content = readOrRefuse(PAYLOADS[KIND.message], body);
	return send(desk, driverId, "messages", {
		...content,
		id: desk.newId(),
		threadId: driverId,
		from: "dispatcher",
		sentAt: desk.timeNow(),
		attachments: content.attachmentIds.map(id => shareFile(desk, driverId, id)),
	});
};

export const sendDirective = (desk, driverId, body) => {
	requireDriver(desk, driverId);
	const directive = readOrRefuse(directiveSchema, { id: desk.newId(), ...body });
	return send(desk, driverId, "directives", directive);
};

export const getRecords = (desk, driverId) =>
	desk.store.recordsOfDriver(requireDriver(desk, driverId).id);

/** What a driver has sent and been sent, oldest first; `last` shortens each list. */
export const getDriver = (desk, driverId, { last } = {}) => {
	const { store } = desk;
	const driver = requireDriver(desk, driverId);
	const own = list => store.list(ofDriver(driverId), list, { last });
	const made = kind => store.recordsOfDriver(driverId, { kind, last }).sort(byTime("at"));
	const onVehicles = (kind, list) =>
		made(kind).map(({ id, payload }) =>
			store.get(ofVehicle(payload.vehicleId), list, id),
		);

	const messages = own("messages");
	const refuels = [KIND.refuel, KIND.refuelCorrected]
		.flatMap(kind => onVehicles(kind, "refuels"))
		.sort((a, b) => compareText(a.at, b.at));
	return {
		...driver,
		statuses: timelineOf(own("statuses")),
		positions: made(KIND.position).map(positionOf),
		lastPosition: store.get(OFFICE, "lastPositions", driverId),
		messages,
		directives: own("directives"),
		refuels,
		couplings: onVehicles(KIND.coupled, "couplings"),
		files: describeFiles(desk, [
			...messages.flatMap(message => message.attachmentIds),
			...refuels.flatMap(refuel => refuel.receiptMediaId ?? []),
		]),
	};
};
