import { createSlice } from "@reduxjs/toolkit";

const MINUTE_MS = 60_000;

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
			const [lat, lon] = [payload.lat, payload.lon].map(
				degrees => Math.round(degrees * 10) / 10,
			);
			if (state.region?.lat !== lat || state.region.lon !== lon)
				state.region = { lat, lon };
			state.isTrailGapReported = false;
		},
		contactMade: (state, { payload: time }) => {
			state.contactTime = time - (time % MINUTE_MS);
		},
		trailGapReported: state => {
			state.isTrailGapReported = true;
		},
	},
});

export const lastKnownReducer = slice.reducer;
export const { seenAt, contactMade, trailGapReported } = slice.actions;
