import { createSlice } from "@reduxjs/toolkit";
import { pick } from "es-toolkit";

const initialState = {
	navType: "external",
	// Using such warnings is illegal in Germany, France and Switzerland, among others.
	radarWarnings: false,
	theme: "auto",
	voice: true,
	staySignedIn: true,
};

const slice = createSlice({
	name: "settings",
	initialState,
	reducers: {
		settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
		/** What can earn a fine, or silence a break alert, is each driver's own choice. */
		driverChanged: state => ({
			...state,
			...pick(initialState, ["radarWarnings", "voice"]),
		}),
	},
});

export const settingsReducer = slice.reducer;
export const { settingsChanged, driverChanged } = slice.actions;
