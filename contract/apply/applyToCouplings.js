import { KIND } from "../vocabulary.js";
import { byTime, compact, indexById } from "./entries.js";

/** Coupling a unit ends its earlier coupling, on whichever vehicle that was. */
export const applyToCouplings = (couplings, records) => {
	const byId = indexById(couplings);
	const merge = (id, fields) => byId.set(id, { id, ...byId.get(id), ...fields });
	for (const { id, kind, at, payload, driverId } of records) {
		if (kind === KIND.coupled) {
			merge(id, compact({ ...payload, driverId, coupledAt: at }));
			continue;
		}
		const uncoupling = compact({ id, at, lat: payload.lat, lon: payload.lon });
		const earlier = byId.get(payload.couplingId)?.uncoupling;
		if (!earlier || byTime("at")(uncoupling, earlier) < 0) {
			merge(payload.couplingId, { uncoupling });
		}
	}

	const nextCoupledAt = new Map();
	const withEnd = coupling => {
		const { unitId, coupledAt, uncoupledAt, uncoupling } = coupling;
		const ends = [uncoupledAt, uncoupling?.at, nextCoupledAt.get(unitId)];
		nextCoupledAt.set(unitId, coupledAt);
		const [end] = ends.filter(Boolean).sort();
		return end === uncoupledAt ? coupling : { ...coupling, uncoupledAt: end };
	};
	return [...byId.values()].sort(byTime("coupledAt")).reverse().map(withEnd).reverse();
};
