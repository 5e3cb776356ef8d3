import { createSlice } from "@reduxjs/toolkit";

/**
 * `account` is `{owner, address, driver, vehicles, vehicleId}` while someone is signed
 * in. The token is never here.
 */
const initialState = { account: null, companyCode: "", expired: false };

const slice = createSlice({
	name: "session",
	initialState,
	reducers: {
		signedIn: (state, { payload: { account, companyCode } }) => {
			Object.assign(state, { account, companyCode, expired: false });
		},
		signedOut: (state, { payload }) => {
			Object.assign(state, { account: null, expired: Boolean(payload?.expired) });
		},
		accountChanged: (state, { payload }) => {
			Object.assign(state.account, payload);
		},
	},
});

export const sessionReducer = slice.reducer;
export const { signedIn, signedOut, accountChanged } = slice.actions;

export const selectAccount = state => state.session.account;
export const selectOwner = state => state.session.account?.owner;
export const selectDriver = state => state.session.account?.driver;
export const selectVehicleId = state => state.session.account?.vehicleId;
export const selectIsPaid = state => selectDriver(state)?.tier === "paid";
