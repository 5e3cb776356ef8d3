import { createSlice } from "@reduxjs/toolkit";

/** What holds for this run of the app only. None of it is stored. */
const initialState = {
	started: false,
	storageFailing: false,
	storageTooNew: false,
	unreadableRows: {},
	offline: false,
	fetchError: null,
	sweptAt: 0,
	locationAccess: null,
	lastFix: null,
	lastPingTime: null,
};

const slice = createSlice({
	name: "phone",
	initialState,
	reducers: {
		phoneChanged: (state, { payload }) => {
			Object.assign(state, payload);
		},
		rowsUnreadable: (state, { payload: { name, count } }) => {
			state.unreadableRows[name] = count;
		},
	},
});

export const phoneReducer = slice.reducer;
export const { phoneChanged, rowsUnreadable } = slice.actions;
