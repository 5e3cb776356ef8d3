import { compact } from "../../../contract/apply/entries.js";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { isDriving, isPingDue } from "../../utils/rules/drivingRules.js";
import { phoneChanged } from "../slices/phoneSlice.js";
import { selectOwner, selectVehicleId } from "../slices/sessionSlice.js";
import { selectOpenStatus } from "../selectors/viewSelectors.js";

export const selectShouldTrack = state =>
	Boolean(selectVehicleId(state)) &&
	selectOpenStatus(state)?.activity !== ACTIVITY.offDuty;

// Five decimals are about a metre.
const rounded = (value, decimals) => value && Number(value.toFixed(decimals));

const pingOf = (fix, vehicleId) =>
	compact({
		vehicleId,
		lat: rounded(fix.lat, 5),
		lon: rounded(fix.lon, 5),
		speedKmh: rounded(fix.speedKmh, 0),
		heading: rounded(fix.heading, 0),
	});

/** Takes fixes as the phone delivers them, and keeps those that are due as pings. */
export const logFixes =
	fixes =>
	async (dispatch, getState, { writer, connection, newId }) => {
		const state = getState();
		if (fixes.length === 0 || !selectShouldTrack(state)) return;

		const activity = selectOpenStatus(state)?.activity;
		let { lastPingTime } = state.phone;
		const records = [];
		for (const fix of fixes) {
			if (!isPingDue(lastPingTime, fix.time, isDriving(activity, fix))) continue;
			lastPingTime = fix.time;
			records.push({
				id: newId(),
				kind: KIND.position,
				at: new Date(fix.time).toISOString(),
				payload: pingOf(fix, selectVehicleId(state)),
			});
		}
		dispatch(phoneChanged({ lastFix: fixes.at(-1), lastPingTime }));
		if (records.length === 0) return;
		await Promise.allSettled([writer.savePositions(selectOwner(state), records)]);
		connection.notify({ tryAtOnce: false });
	};

/** With `ask`, the driver is asked if they never have been. Answers the access. */
export const checkLocationAccess =
	({ ask } = {}) =>
	async (dispatch, _getState, { location }) => {
		let access = await location.access();
		if (ask && access === "undetermined") access = await location.requestAccess();
		dispatch(phoneChanged({ locationAccess: access }));
		return access;
	};

/** Gets a fix ready for the taps to come. Answers it, or null. `quickly` settles for a recent one. */
export const refreshFix =
	({ quickly } = {}) =>
	async (dispatch, _getState, { location }) => {
		if ((await dispatch(checkLocationAccess())) !== "granted") return null;
		const keep = fix => fix && dispatch(phoneChanged({ lastFix: fix })) && fix;
		const known = keep(await location.lastFix());
		return quickly && known ? known : (keep(await location.currentFix()) ?? known);
	};
