import { group } from "d3-array";
import { transportIdOf } from "../../../contract/apply/applyToTransports.js";
import { mergeTransport } from "../../../contract/apply/mergeTransport.js";
import { indexById } from "../../../contract/indexById.js";
import { selectConfirmed } from "../../store/selectors/outboxSelectors.js";
import { selectCopiedTransports } from "../../store/selectors/viewSelectors.js";
import { onTheWire } from "../../store/slices/outboxRecords.js";
import { selectDriver } from "../../store/slices/sessionSlice.js";

/**
 * Steps that answer the page with each transport that it bears on made whole, and with the
 * `acknowledged` records among its own. Of a withdrawn transport that the phone has no copy
 * of, there is still only the id.
 */
export function* mergePage(state, page, acknowledged) {
	const { id: driverId } = selectDriver(state);
	const asOwn = record => ({ ...onTheWire(record), driverId });
	const records = page.records.map(record => ({ driverId, ...record }));
	const own = acknowledged.map(asOwn);
	const [recordsOf, ownOf] = [records, own].map(list => group(list, transportIdOf));
	const copied = indexById(selectCopiedTransports(state));
	// The last readable version of a transport stays in use.
	const outdated = page.unreadable
		.filter(({ list }) => list === "transports")
		.map(({ id }) => ({ id, outdated: true }));
	const told = indexById([...outdated, ...page.transports]);
	// Once another driver has used the phone, the copy no longer has the driver's work.
	const isAnyNew = page.transports.some(({ id }) => !copied.has(id));
	const confirmedOf = group(isAnyNew ? selectConfirmed(state) : [], transportIdOf);

	const transports = [];
	for (const id of new Set([...told.keys(), ...recordsOf.keys(), ...ownOf.keys()])) {
		const [known, word] = [copied.get(id), told.get(id)];
		const sent = word?.stops && word;
		if (!known && !sent) {
			if (word?.withdrawnAt) transports.push(word);
			continue;
		}
		const confirmed = known ? [] : (confirmedOf.get(id) ?? []).map(asOwn);
		transports.push(
			yield* mergeTransport({
				known: sent || !word ? known : { ...known, ...word },
				sent,
				records: recordsOf.get(id) ?? [],
				own: [...confirmed, ...(ownOf.get(id) ?? [])],
			}),
		);
	}
	return { ...page, transports, records: [...records, ...own] };
}
