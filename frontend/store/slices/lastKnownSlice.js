import { createSlice } from "@reduxjs/toolkit";
import { millisecondsInMinute } from "date-fns/constants";
import { round } from "es-toolkit";

/** What the next run of the app should know of this one. Each is coarse, so it is seldom written. */
const initialState = {
	// To about 10 km, which is enough for sunrise and sunset.
	region: null,
	contactTime: null,
	isTrailGapReported: false,
};

const slice = createSlice({
	name: "lastKnown",
	initialState,
	reducers: {
		seenAt: (state, { payload }) => {
			const [lat, lon] = [round(payload.lat, 1), round(payload.lon, 1)];
			if (state.region?.lat !== lat || state.region.lon !== lon)
				state.region = { lat, lon };
			state.isTrailGapReported = false;
		},
		contactMade: (state, { payload: time }) => {
			state.contactTime = time - (time % millisecondsInMinute);
		},
		trailGapReported: state => {
			state.isTrailGapReported = true;
		},
	},
});

export const lastKnownReducer = slice.reducer;
export const { seenAt, contactMade, trailGapReported } = slice.actions;
