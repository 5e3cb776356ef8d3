import { createSlice } from "@reduxjs/toolkit";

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
	},
});

export const SETTING_NAMES = Object.keys(initialState);
export const settingsReducer = slice.reducer;
export const { settingsChanged } = slice.actions;
