import { definedFields } from "../definedFields.js";
import { indexById } from "../indexById.js";
import { KIND, unitKey } from "../vocabulary.js";
import { byTime, earlier } from "./order.js";

const takeoverBy = ({ id, coupledAt, lat, lon, accuracyM, driverId, vehicleId }, ended) =>
	definedFields({
		id,
		at: coupledAt,
		lat,
		lon,
		accuracyM,
		driverId,
		takenBy: vehicleId === ended.vehicleId ? undefined : vehicleId,
	});

/**
 * A coupling's `uncoupling` is what ended it first: an uncoupling, or the unit's next
 * coupling, on whichever vehicle that was.
 */
export const applyToCouplings = (couplings, records) => {
	const byId = indexById(couplings);
	const merge = (id, fields) => byId.set(id, { id, ...byId.get(id), ...fields });
	for (const { id, kind, at, payload, driverId, clockErrorMs } of records) {
		if (kind === KIND.coupled) {
			merge(id, definedFields({ ...payload, driverId, clockErrorMs, coupledAt: at }));
			continue;
		}
		const { couplingId, vehicleId, unitId, ...position } = payload;
		const uncoupling = definedFields({ id, at, ...position, driverId, clockErrorMs });
		merge(couplingId, {
			uncoupling: earlier(byId.get(couplingId)?.uncoupling, uncoupling),
		});
	}

	const nextOfUnit = new Map();
	const withEnd = coupling => {
		const unit = coupling.unitId && unitKey(coupling.unitId);
		const next = unit && nextOfUnit.get(unit);
		nextOfUnit.set(unit, coupling);
		const uncoupling = earlier(coupling.uncoupling, next && takeoverBy(next, coupling));
		const [uncoupledAt] = [coupling.uncoupledAt, uncoupling?.at].filter(Boolean).sort();
		return uncoupling === coupling.uncoupling && uncoupledAt === coupling.uncoupledAt
			? coupling
			: definedFields({ ...coupling, uncoupling, uncoupledAt });
	};
	return [...byId.values()].sort(byTime("coupledAt")).reverse().map(withEnd).reverse();
};
