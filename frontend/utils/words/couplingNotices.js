import { indexById } from "../../../contract/indexById.js";
import { formatDay, formatTime } from "../../../contract/words/times.js";
import { UNIT_TYPES } from "../rules/unitRules.js";

// A service need not say what ended a coupling.
const isLost = ({ uncoupledAt, uncoupling }, before) =>
	uncoupling
		? uncoupling.takenBy && !before.uncoupling?.takenBy
		: uncoupledAt && !before.uncoupledAt;

/** A notice for each unit that has left the truck with no word from this phone. */
export const lostUnitNotices = (received, shown, vehicles) => {
	const known = indexById(shown);
	return received
		.filter(
			coupling => known.has(coupling.id) && isLost(coupling, known.get(coupling.id)),
		)
		.map(({ id, unitType, unitId, uncoupledAt, uncoupling }) => {
			const taker = vehicles.find(vehicle => vehicle.id === uncoupling?.takenBy);
			const when = `${formatDay(uncoupledAt)}, ${formatTime(uncoupledAt)}`;
			return {
				id: `coupling ${id}`,
				title: `${UNIT_TYPES[unitType]} ${unitId} is no longer coupled`,
				lines: [
					taker
						? `${taker.plate} took it over on ${when}.`
						: `It was uncoupled on ${when}.`,
					"If it is still with you, couple it again.",
				],
			};
		});
};
