import { definedFields } from "../../../contract/definedFields.js";
import { ACTIVITY, KIND } from "../../../contract/vocabulary.js";
import { isDriving, isPingDue } from "../../utils/rules/drivingRules.js";
import { believe } from "../../utils/rules/fixRules.js";
import { selectOpenStatus } from "../selectors/viewSelectors.js";
import { seenAt, trailGapReported } from "../slices/lastKnownSlice.js";
import { phoneChanged } from "../slices/phoneSlice.js";
import { selectOwner, selectVehicleId } from "../slices/sessionSlice.js";
import { presentAlert } from "./alertThunks.js";

const STILL_NOW_MS = 10_000;

export const selectShouldTrack = state =>
	Boolean(selectVehicleId(state)) &&
	selectOpenStatus(state)?.activity !== ACTIVITY.offDuty;

// Five decimals are about a metre.
const rounded = (value, decimals) => value && Number(value.toFixed(decimals));

const pingOf = (fix, vehicleId) =>
	definedFields({
		vehicleId,
		lat: rounded(fix.lat, 5),
		lon: rounded(fix.lon, 5),
		speedKmh: rounded(fix.speedKmh, 0),
		heading: rounded(fix.heading, 0),
		accuracyM: fix.accuracyM,
	});

const keepFix = fix => dispatch => {
	dispatch(phoneChanged({ lastFix: fix }));
	dispatch(seenAt(fix));
};

/** Takes fixes as the phone reports them, and keeps those that are due as pings. */
export const logFixes =
	reported =>
	async (dispatch, getState, { writer, connection, newId, clock, commit }) => {
		const fixes = reported.flatMap(fix => believe(fix, clock.now()) ?? []);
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
		dispatch(phoneChanged({ lastPingTime }));
		dispatch(keepFix(fixes.at(-1)));
		if (records.length === 0) return;
		await Promise.allSettled([
			writer.savePositions(selectOwner(state), records),
			commit("lastKnown"),
		]);
		connection.notify({ tryAtOnce: false });
	};

const noteAccess =
	read =>
	async (dispatch, _getState, { location }) => {
		const locationAccess = await read(location);
		dispatch(phoneChanged({ locationAccess }));
		return locationAccess;
	};

/* Both answer the access, as device/location.js names it. */
export const checkLocationAccess = () => noteAccess(location => location.access());
export const askForLocation = () => noteAccess(location => location.requestAccess());

/** Gets a fix ready for the taps to come. Answers it, or null. `forNow` takes none that is old. */
export const refreshFix =
	({ forNow } = {}) =>
	async (dispatch, _getState, { location, clock }) => {
		if ((await dispatch(checkLocationAccess())) !== "granted") return null;
		const keep = found => {
			const fix = believe(found, clock.now());
			if (fix) dispatch(keepFix(fix));
			return fix;
		};
		const known = keep(await location.lastFix());
		if (forNow && Math.abs(clock.now() - known?.time) <= STILL_NOW_MS) return known;
		return keep(await location.currentFix()) ?? (forNow ? null : known);
	};

/** After a reboot, only the driver can start the tracking again. They are told once. */
export const reportTrailGap =
	() =>
	async (dispatch, getState, { commit }) => {
		if (!selectShouldTrack(getState()) || getState().lastKnown.isTrailGapReported) return;
		const fix = await dispatch(refreshFix());
		if (fix || getState().phone.locationAccess === "denied") return;
		dispatch(trailGapReported());
		await dispatch(
			presentAlert({
				title: "Open Fleet Driver",
				body: "You are on duty, and dispatch gets no position until you open the app.",
				summary: "Open Fleet Driver",
				route: { name: "Home" },
			}),
		);
		await commit("lastKnown");
	};
