import { definedFields } from "../definedFields.js";
import { indexById } from "../indexById.js";
import { KIND } from "../vocabulary.js";
import { byTime, earlier } from "./order.js";

const refuelOf = ({
	id,
	at,
	payload: { refuelledAt, ...fields },
	driverId,
	clockErrorMs,
}) => definedFields({ ...fields, id, at: refuelledAt ?? at, driverId, clockErrorMs });

/** The refuel that a record corrects, takes back or disputes. */
export const amendedRefuelId = ({ payload }) => payload.targetId ?? payload.replaces;

/** A correction is a refuel of its own. The one that it `replaces` stays, with a `removal`. */
export const applyToRefuels = (refuels, records) => {
	if (records.length === 0) return refuels;
	const byId = indexById(refuels);
	for (const record of records) {
		const { id, kind, at, driverId } = record;
		if (kind === KIND.refuel || kind === KIND.refuelCorrected) {
			if (!byId.get(id)?.at) byId.set(id, { ...byId.get(id), ...refuelOf(record) });
		}
		const targetId = amendedRefuelId(record);
		if (!targetId) continue;
		const target = byId.get(targetId) ?? { id: targetId };
		const mark = kind === KIND.odometerDisputed ? "dispute" : "removal";
		const made = earlier(target[mark], definedFields({ id, at, driverId }));
		byId.set(targetId, { ...target, [mark]: made });
	}
	return [...byId.values()].sort(byTime("at"));
};
