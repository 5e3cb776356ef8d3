import { group } from "d3-array";
import { pick } from "es-toolkit";
import { transportIdOf } from "../contract/apply/applyToTransports.js";
import { onBoardOf } from "../contract/rules/goods.js";
import { isFinished, KIND } from "../contract/vocabulary.js";
import { ofDriver, OFFICE } from "./audiences.js";
import { publish, timingOf } from "./publish.js";
import { indexTransport } from "./search.js";
import { findOffer, findOrder, viewOfOrder, wasMadeBefore } from "./transportViews.js";

/*
 * Working out a transport costs as much as it is long, so the driver's ordinary work does
 * not do it. Each such record is published alone, for the phone to apply, and the transport
 * is "unsettled" until someone needs its summary. What is published of a transport is only
 * a marker: the transport is worked out when a phone is sent it.
 */

const summarise = (desk, order, transport) => {
	const { id, stops, createdAt } = transport;
	const summary = {
		...pick(transport, ["id", "reference", "driverId", "cargo"]),
		...pick(transport, ["status", "hasProblems", "withdrawnAt"]),
		stopCount: stops.length,
		stopsDone: stops.filter(stop => stop.status === "done").length,
	};
	desk.store.put(OFFICE, "summaries", id, summary, { at: createdAt });
	indexTransport(desk, order, transport);
	desk.store.remove(OFFICE, "unsettled", id);
};

const retimeMarker = (desk, transport) => {
	const { id, driverId } = transport;
	const { currentUntil } = timingOf(desk, "transports", transport);
	desk.store.setCurrentUntil(currentUntil, ofDriver(driverId), "transports", id);
};

/** Then it still goes whole once withdrawn. A driver who never took it on learns nothing of another's work. */
const leavesGoodsWithDriver = (desk, transport, records) =>
	records.some(
		({ driverId, kind }) => driverId === transport.driverId && kind !== KIND.rejected,
	) &&
	(onBoardOf(transport, desk.now()).length > 0 ||
		records.some(({ kind }) => kind === KIND.goodsLeft));

/** Has the transport sent whole, and answers what its driver is told. */
export const publishTransport = (desk, order) => {
	const { transport, records } = viewOfOrder(desk, order);
	const { id, driverId, revision, withdrawnAt } = transport;
	const { offer, driverIds } = order;
	const withdrawal = withdrawnAt && { id, withdrawnAt };
	const isBare = withdrawal && !leavesGoodsWithDriver(desk, transport, records);
	// A marker that has not changed is not sent again, and a withdrawal changes no revision.
	const whole = {
		id,
		revision,
		records: records.length,
		isWithdrawn: Boolean(withdrawnAt),
	};
	const marker = isBare ? withdrawal : whole;
	desk.store.put(OFFICE, "offers", id, { ...offer, driverId, driverIds, withdrawnAt });
	publish(desk, ofDriver(driverId), "transports", marker);
	retimeMarker(desk, transport);
	summarise(desk, order, transport);
	return withdrawal ?? transport;
};

export const publishWork = (desk, records, driverId) => {
	for (const [id, work] of group(records, transportIdOf)) {
		const offer = findOffer(desk, id);
		const isLate = offer.driverId !== driverId || offer.withdrawnAt;
		if (isLate || work.some(record => wasMadeBefore(offer, record))) {
			publishTransport(desk, findOrder(desk, id));
			continue;
		}
		desk.store.put(OFFICE, "unsettled", id, { id, driverId });
		for (const { id: recordId, kind, at, payload } of work) {
			const entry = {
				record: { id: recordId, kind, at, payload },
				offered: offer.revision,
			};
			publish(desk, ofDriver(driverId), "records", entry, recordId);
		}
	}
};

const settle = (desk, id) => {
	const order = findOrder(desk, id);
	const { transport } = viewOfOrder(desk, order);
	const wasFinished = isFinished(desk.store.get(OFFICE, "summaries", id));
	// A phone may have let go of a finished transport, so one that is open again goes whole.
	if (wasFinished && !isFinished(transport)) return publishTransport(desk, order);
	if (!wasFinished) retimeMarker(desk, transport);
	summarise(desk, order, transport);
};

/** With no `driverId`, everyone's. */
export const settleTransports = (desk, driverId) => {
	for (const unsettled of desk.store.list(OFFICE, "unsettled"))
		if (!driverId || unsettled.driverId === driverId) settle(desk, unsettled.id);
};

export const settleBeforeReading = (desk, driverId) =>
	desk.writeWhileReading(() => settleTransports(desk, driverId));

/**
 * For one page: turns a stored marker or record into what the phone gets, or into nothing
 * where the transport that goes whole has it. Other changes stay as they are.
 */
export const createTransportReader = desk => {
	const sentWhole = new Set();
	return ({ list, entry }) => {
		if (list === "records") {
			const id = transportIdOf(entry.record);
			const { revision, withdrawnAt, driverId } = findOffer(desk, id);
			if (revision !== entry.offered || withdrawnAt || sentWhole.has(id))
				return undefined;
			return { ...entry.record, driverId };
		}
		if (list !== "transports" || entry.withdrawnAt) return entry;
		sentWhole.add(entry.id);
		return viewOfOrder(desk, findOrder(desk, entry.id)).transport;
	};
};
