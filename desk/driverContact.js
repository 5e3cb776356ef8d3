import { inStatusOrder } from "../contract/apply/applyToStatuses.js";
import { byTime } from "../contract/apply/order.js";
import { PAYLOADS } from "../contract/schemas/records.js";
import { timelineOf } from "../contract/timeline.js";
import { KIND } from "../contract/vocabulary.js";
import { ofDriver, OFFICE, ofVehicle } from "./audiences.js";
import { describeFiles, shareFile } from "./files.js";
import { listDrivers, requireDriver, sendToDriver } from "./fleet.js";
import { positionOf } from "./publishRecords.js";
import { readOrRefuse } from "./refusal.js";
import { listQuerySchema, optionalIdSchema, readMarkSchema } from "./requests.js";

const wordsOf = ({ text, attachmentIds, position }) =>
	JSON.stringify([text, attachmentIds, position]);

/** A message that is sent again under its `id`, as after a lost reply, stays one. */
export const sendMessage = (desk, driverId, body) => {
	requireDriver(desk, driverId);
	const content = readOrRefuse(PAYLOADS[KIND.message], body);
	const { id = desk.newId() } = readOrRefuse(optionalIdSchema, body);
	const known = desk.store.get(ofDriver(driverId), "messages", id);
	if (known && wordsOf(known) === wordsOf(content)) return known;
	return sendToDriver(desk, driverId, "messages", {
		...content,
		id: known ? desk.newId() : id,
		threadId: driverId,
		from: "dispatcher",
		sentAt: desk.timeNow(),
		attachments: content.attachmentIds.map(fileId => shareFile(desk, driverId, fileId)),
	});
};

/** Each driver's last message to arrive, where no dispatcher has seen it yet. */
export const listUnread = desk =>
	listDrivers(desk).flatMap(({ id: driverId }) => {
		const [last] = desk.store.records({ driverId, kind: KIND.message }, 1);
		const isUnread = last && last.id !== desk.store.get(OFFICE, "readMarks", driverId);
		return isUnread ? { driverId, messageId: last.id } : [];
	});

export const markRead = (desk, driverId, body) => {
	requireDriver(desk, driverId);
	const mark = readOrRefuse(readMarkSchema, body);
	desk.store.put(OFFICE, "readMarks", driverId, mark.messageId);
	return mark;
};

/** What a driver has sent and been sent, oldest first; `last` shortens each list. */
export const getDriver = (desk, driverId, query = {}) => {
	const { store } = desk;
	const { last } = readOrRefuse(listQuerySchema, query);
	const driver = requireDriver(desk, driverId);
	const own = list => store.list(ofDriver(driverId), list, { last });
	const made = kind => store.records({ driverId, kind }, last).sort(byTime("at"));

	const messages = own("messages");
	const refuels = own("refuels");
	const asRecord = payload => ({
		payload,
		driverId: payload.from !== "dispatcher" && driverId,
	});
	return {
		...driver,
		statuses: timelineOf(inStatusOrder(own("statuses"))),
		positions: made(KIND.position).map(positionOf),
		lastPosition: store.get(OFFICE, "lastPositions", driverId),
		messages,
		directives: own("directives"),
		refuels,
		couplings: made(KIND.coupled).map(({ id, payload }) =>
			store.get(ofVehicle(payload.vehicleId), "couplings", id),
		),
		files: describeFiles(desk, [...messages, ...refuels].map(asRecord)),
	};
};
