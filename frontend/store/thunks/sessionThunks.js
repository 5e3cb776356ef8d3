import { withTimeout } from "es-toolkit";
import { read } from "../../../contract/read.js";
import { credentialsSchema } from "../../../contract/schemas/protocol.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { describeExpiry } from "../../utils/words/outboxWords.js";
import { throwSaveFailure } from "../../utils/words/saveFailure.js";
import { selectCountsLeftBehind } from "../selectors/outboxSelectors.js";
import { selectIsOffDuty, selectIsShiftHere } from "../selectors/shiftSelectors.js";
import { copyEmptied } from "../slices/copySlice.js";
import { phoneChanged } from "../slices/phoneSlice.js";
import {
	accountChanged,
	selectAccount,
	selectVehicleId,
	signedIn,
	signedOut,
} from "../slices/sessionSlice.js";
import { settingsChanged } from "../slices/settingsSlice.js";
import { presentAlert } from "./alertThunks.js";
import { claimCopy } from "./claimCopy.js";
import { retryFailed } from "./recordThunks.js";
import { openStatus } from "./statusThunks.js";

const LAST_SEND_MS = 4000;

/** The outbox, the drafts and the open status all stay. */
export const endSession =
	({ expired } = {}) =>
	(dispatch, getState, { connection, tokens, commit, alerts }) => {
		connection.close();
		dispatch(signedOut({ expired }));
		dispatch(phoneChanged({ fetchError: null, lastPingTime: null, sweptAt: 0 }));
		// Sending and tracking have stopped, and the phone may be in a pocket.
		const tellDriver = async () => {
			await alerts.clear();
			if (!expired) return;
			const words = describeExpiry(selectCountsLeftBehind(getState()));
			await dispatch(presentAlert({ ...words, summary: words.title }));
		};
		return Promise.allSettled([
			tellDriver(),
			tokens.forget(),
			commit("session"),
			commit("drafts"),
		]);
	};

export const restoreSession =
	() =>
	async (dispatch, getState, { api, connection, tokens }) => {
		const { settings } = getState();
		const account = selectAccount(getState());

		const mayResume = account && account.address === api.address && settings.staySignedIn;
		// A read that throws means a locked phone, not a missing token.
		const token = mayResume
			? await tokens.read(account.owner).catch(() => undefined)
			: null;
		if (token === null) return dispatch(endSession({ expired: mayResume }));

		await dispatch(claimCopy(account.owner)).catch(() => dispatch(copyEmptied()));
		connection.open({ owner: account.owner, token });
	};

const explainRefusal = error => {
	if (error.status === 401) return "The company code, username or password is wrong.";
	if (error.status === 429) return "Too many tries. Wait a few minutes, then try again.";
	return error.message;
};

export const signIn =
	({ staySignedIn, ...typed }) =>
	async (dispatch, _getState, { api, connection, tokens, commit, alerts }) => {
		const { value: credentials, error } = read(credentialsSchema, typed);
		if (error) throw new Error(error);
		const { token, driver, vehicles, uploadUrl } = await api
			.login(credentials)
			.catch(cause => {
				throw new Error(explainRefusal(cause), { cause });
			});

		const { address } = api;
		const owner = JSON.stringify([address, driver.companyId, driver.id]);
		await dispatch(claimCopy(owner))
			.then(() => (staySignedIn ? tokens.keep(owner, token) : tokens.forget()))
			.catch(throwSaveFailure);
		const { username, companyCode } = credentials;
		const account = { owner, address, username, driver, vehicles, uploadUrl };
		dispatch(settingsChanged({ staySignedIn }));
		dispatch(signedIn({ account, companyCode }));
		connection.open({ owner, token });
		await Promise.allSettled([
			alerts.clear(),
			dispatch(retryFailed()),
			commit("settings"),
			commit("session"),
		]);
	};

/** Unless `offDuty` says otherwise, it ends only a shift that this phone runs. */
export const signOut =
	({ offDuty } = {}) =>
	async (dispatch, getState, { api, connection }) => {
		const link = connection.currentLink();
		const state = getState();
		const endsShift = (offDuty ?? selectIsShiftHere(state)) && !selectIsOffDuty(state);
		if (endsShift && selectVehicleId(state)) {
			// A full phone must not keep a driver signed in on a shared device.
			await dispatch(openStatus({ activity: ACTIVITY.offDuty })).catch(() => {});
		}
		await withTimeout(connection.sendAll, LAST_SEND_MS).catch(() => {});
		const token = await link?.getToken().catch(() => null);
		if (connection.currentLink() !== link) return;
		await dispatch(endSession());
		if (token) api.logout(token).catch(() => {});
	};

export const pickVehicle =
	vehicleId =>
	(dispatch, _getState, { connection, commit }) => {
		dispatch(accountChanged({ vehicleId }));
		// A page that is still on its way would be taken for this vehicle's.
		connection.fetchNow({ afresh: true });
		return Promise.allSettled([commit("session")]);
	};

export const setStaySignedIn =
	staySignedIn =>
	async (dispatch, _getState, { connection, tokens, commit }) => {
		const link = connection.currentLink();
		const token = await link.getToken();
		await (staySignedIn ? tokens.keep(link.owner, token) : tokens.forget());
		dispatch(settingsChanged({ staySignedIn }));
		await commit("settings");
	};
