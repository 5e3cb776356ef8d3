import { pickBy } from "es-toolkit";
import { sampleTransport } from "../../backend/demo/sampleTransport.js";
import { readChanges } from "../../contract/schemas/protocol.js";
import { createFakeApi } from "../../frontend/services/fakeApi.js";
import { CHECKS, runChecks } from "../runChecks.js";

export const TRANSPORT = sampleTransport({ id: "T1", driverId: "paid" });

/** Applies the records, and sends whole transports and lists. */
export const workingService = () => {
	const api = createFakeApi();
	api.dispatcher.putTransport(TRANSPORT);
	const fetchChanges = async (token, { since, ...query }) => {
		const page = await api.fetchChanges(token, query);
		return { ...page, records: [] };
	};
	return { ...api, fetchChanges };
};

/** Knows no rules: it hands back the bare plan, and whatever it was sent. */
export const keepingService = () => {
	const api = createFakeApi();
	const kept = new Map();
	const keep = record => {
		const { id, kind, at, payload } = record;
		if (!payload) return 400;
		const known = kept.get(id);
		if (known) return known.kind === kind && known.at === at ? 200 : 409;
		const { transportId = TRANSPORT.id } = payload;
		if (/^t/.test(kind) && transportId !== TRANSPORT.id) return 403;
		kept.set(id, { ...record, driverId: "paid" });
		return 201;
	};
	return {
		...api,
		sendRecords: async (token, records) => {
			await api.sendRecords(token, []);
			return records.map(record => ({ id: record.id, status: keep(record) }));
		},
		fetchChanges: async token => ({
			...(await api.fetchChanges(token)),
			...readChanges({
				cursor: "all",
				transports: [TRANSPORT],
				records: [...kept.values()],
			}).value,
		}),
		openSocket: (_token, { onDrop }) => ({ close: () => {}, dropped: onDrop() }),
	};
};

/** `change(record)` answers what the service gets, or `{status}` to answer in its place. */
export const changingRecords = (api, change) => ({
	...api,
	sendRecords: async (token, records) => {
		const changed = structuredClone(records).map(change);
		const passed = changed.filter(({ status }) => !status);
		const results = await api.sendRecords(token, passed);
		return changed.map(({ status }, index) =>
			status ? { id: records[index].id, status } : results.shift(),
		);
	},
});

/** Runs the checks whose titles match, and answers the details of each verdict. */
export const verdictsOn = async (api, { titles = /./, ...options } = {}) => {
	const target = {
		api,
		credentials: api.credentialsFor("paid"),
		transportId: TRANSPORT.id,
		testVehicleId: "truck-1",
		...options,
	};
	const details = { passed: [], failed: [], lacking: [], skipped: [] };
	const checks = pickBy(CHECKS, (_check, title) => titles.test(title));
	for await (const { verdict, detail } of runChecks(target, checks))
		details[verdict].push(detail);
	return details;
};
