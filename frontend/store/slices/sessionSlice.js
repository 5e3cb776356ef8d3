import { createSlice, original } from "@reduxjs/toolkit";
import { isEqual } from "es-toolkit";

/**
 * `account` is `{owner, address, username, driver, vehicles, vehicleId, uploadUrl}` while
 * someone is signed in. The token is never here. Once a session has `expired`, `lapsed`
 * holds what its driver should not have to enter again.
 */
const initialState = { account: null, companyCode: "", expired: false, lapsed: null };

const slice = createSlice({
	name: "session",
	initialState,
	reducers: {
		signedIn: ({ lapsed }, { payload: { account, companyCode } }) => {
			const kept = lapsed?.owner === account.owner ? lapsed.vehicleId : undefined;
			const vehicleId = account.vehicles.find(({ id }) => id === kept)?.id;
			return { ...initialState, account: { ...account, vehicleId }, companyCode };
		},
		signedOut: (state, { payload }) => {
			if (!state.account) return;
			const { owner, username, vehicleId } = state.account;
			const expired = Boolean(payload?.expired);
			const lapsed = expired ? { owner, username, vehicleId } : null;
			Object.assign(state, { account: null, expired, lapsed });
		},
		accountChanged: (state, { payload }) => {
			// Each fetch brings the account again, and only a change is worth a write.
			for (const [name, value] of Object.entries(payload))
				if (!isEqual(original(state).account[name], value)) state.account[name] = value;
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
