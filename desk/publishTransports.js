import { group } from "d3-array";
import { isFinished } from "../contract/vocabulary.js";
import { ofDriver, OFFICE } from "./audiences.js";
import { publish, timingOf } from "./publish.js";
import { indexTransport, searchTransports } from "./search.js";
import { findOrder, viewOfOrder, wasMadeBefore } from "./transportViews.js";

/*
 * Working out a transport costs as much as it is long, so the driver's ordinary work does
 * not do it. Each such record is published alone, for the phone to apply, and the transport
 * is "unsettled" until someone needs its summary. What is published of a transport is only
 * a marker: the transport is worked out when a phone is sent it.
 */

/** Who has a transport, and under which offer: all that an arriving record needs. */
export const findOffer = ({ store }, id) => store.get(OFFICE, "offers", id);

export const summaryOf = transport => {
	const { id, reference, driverId, cargo, status, hasProblems, withdrawnAt } = transport;
	return {
		...{ id, reference, driverId, cargo, status, hasProblems, withdrawnAt },
		stopCount: transport.stops.length,
		stopsDone: transport.stops.filter(stop => stop.status === "done").length,
	};
};

const summarise = (desk, order, transport) => {
	const { store } = desk;
	const { id, driverId, createdAt } = transport;
	store.put(OFFICE, "summaries", id, summaryOf(transport), { at: createdAt });
	indexTransport(desk, order, transport);
	store.remove(OFFICE, "unsettled", id);
	const { currentUntil } = timingOf(desk, "transports", transport);
	store.setCurrentUntil(ofDriver(driverId), "transports", id, currentUntil);
};

/** Has the transport sent whole, and answers what the current driver is sent. */
export const publishTransport = (desk, order) => {
	const { transport, records } = viewOfOrder(desk, order);
	const { id, driverId, revision, withdrawnAt } = transport;
	const { offer, driverIds } = order;
	const marker = withdrawnAt
		? { id, withdrawnAt }
		: { id, revision, records: records.length };
	desk.store.put(OFFICE, "offers", id, { ...offer, driverId, driverIds, withdrawnAt });
	publish(desk, ofDriver(driverId), "transports", marker);
	summarise(desk, order, transport);
	return withdrawnAt ? marker : transport;
};

export const publishWork = (desk, records, driverId) => {
	for (const [id, work] of group(records, ({ payload }) => payload.transportId)) {
		const offer = findOffer(desk, id);
		if (work.some(record => record.late || wasMadeBefore(offer, record))) {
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
	// A phone may have let go of a finished transport, so one that is open again goes whole.
	const wasFinished = isFinished(desk.store.get(OFFICE, "summaries", id));
	if (wasFinished && !isFinished(transport)) publishTransport(desk, order);
	else summarise(desk, order, transport);
};

/** With no `driverId`, everyone's. */
export const settleTransports = (desk, driverId) => {
	for (const unsettled of desk.store.list(OFFICE, "unsettled"))
		if (!driverId || unsettled.driverId === driverId) settle(desk, unsettled.id);
};

export const settleBeforeReading = (desk, driverId) => {
	try {
		desk.store.transaction(() => settleTransports(desk, driverId));
	} catch (error) {
		// On a full disk, a summary that lags is better than no answer.
		console.error(`The transports' summaries are not up to date: ${error.message}`);
	}
};

export const listTransports = (desk, { last } = {}) => {
	settleBeforeReading(desk);
	return desk.store.list(OFFICE, "summaries", { last }).reverse();
};

export const findTransports = (desk, text) => {
	settleBeforeReading(desk);
	return searchTransports(desk, text);
};

/**
 * For one page: turns a stored marker or record into `{list, entry}` for the phone, or into
 * nothing where the transport that goes whole has it. A phone that does not say that it
 * `takesRecords` is sent the whole transport for each.
 */
export const createTransportReader = (desk, takesRecords) => {
	const sentWhole = new Set();

	const whole = id => {
		if (sentWhole.has(id)) return undefined;
		sentWhole.add(id);
		return {
			list: "transports",
			entry: viewOfOrder(desk, findOrder(desk, id)).transport,
		};
	};

	return ({ list, entry }) => {
		if (list === "transports")
			return entry.withdrawnAt ? { list, entry } : whole(entry.id);
		const id = entry.record.payload.transportId;
		const { revision, withdrawnAt } = findOffer(desk, id);
		if (revision !== entry.offered || withdrawnAt || sentWhole.has(id)) return undefined;
		return takesRecords ? { list, entry: entry.record } : whole(id);
	};
};
