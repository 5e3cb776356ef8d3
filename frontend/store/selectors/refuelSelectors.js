import { createSelector } from "@reduxjs/toolkit";
import { byTime } from "../../../contract/apply/order.js";
import { withConsumption } from "../../utils/rules/refuelRules.js";
import { selectDriver, selectVehicleId } from "../slices/sessionSlice.js";
import { selectDirectives, selectRefuels } from "./viewSelectors.js";

const selectStanding = createSelector([selectRefuels], refuels =>
	refuels.filter(({ at, removal }) => at && !removal),
);

export const selectRefuelsOf = createSelector(
	[selectStanding, (_, vehicleId) => vehicleId],
	(refuels, vehicleId) => refuels.filter(refuel => refuel.vehicleId === vehicleId),
);

/**
 * The vehicle's refuels, and the driver's own on any other. Only the former have a
 * consumption, which takes everybody's fills.
 */
export const selectListedRefuels = createSelector(
	[selectStanding, selectVehicleId, state => selectDriver(state)?.id],
	(refuels, vehicleId, ownId) => {
		const marked = refuels.map(one => ({
			...one,
			isOwn: (one.driverId ?? ownId) === ownId,
		}));
		return [
			...withConsumption(marked.filter(one => one.vehicleId === vehicleId)),
			...marked.filter(one => one.vehicleId !== vehicleId && one.isOwn),
		].sort(byTime("at"));
	},
);

export const selectOwnRefuels = createSelector([selectListedRefuels], refuels =>
	refuels.filter(refuel => refuel.isOwn),
);

export const selectAdvice = createSelector(
	[selectDirectives, selectOwnRefuels],
	(directives, refuels) => {
		const followedIds = new Set(refuels.map(refuel => refuel.directiveId));
		return directives.map(one =>
			followedIds.has(one.id) ? { ...one, followed: true } : one,
		);
	},
);
