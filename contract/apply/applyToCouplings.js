import { definedFields } from "../definedFields.js";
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
	// By vehicle too, so that an uncoupling ends nothing on a vehicle that it does not name.
	const ofNoVehicle = new Set(
		couplings.filter(one => !one.vehicleId).map(({ id }) => id),
	);
	const keyOf = ({ vehicleId, id }) => (ofNoVehicle.has(id) ? id : `${vehicleId}\n${id}`);
	const byKey = new Map(couplings.map(coupling => [keyOf(coupling), coupling]));
	const merge = fields =>
		byKey.set(keyOf(fields), { ...byKey.get(keyOf(fields)), ...fields });
	for (const { id, kind, at, payload, driverId, clockErrorMs } of records) {
		if (kind === KIND.coupled) {
			merge(definedFields({ id, ...payload, driverId, clockErrorMs, coupledAt: at }));
			continue;
		}
		const { couplingId, vehicleId, unitId, ...position } = payload;
		const uncoupling = definedFields({ id, at, ...position, driverId, clockErrorMs });
		const ended = { id: couplingId, vehicleId };
		merge({
			...ended,
			uncoupling: earlier(byKey.get(keyOf(ended))?.uncoupling, uncoupling),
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
	const inOrder = [...byKey.keys()]
		.sort()
		.map(key => byKey.get(key))
		.sort(byTime("coupledAt"));
	return inOrder.reverse().map(withEnd).reverse();
};
