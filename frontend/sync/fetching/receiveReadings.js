import { readChanges } from "../../../contract/schemas/protocol.js";
import { selectServiceTime } from "../../store/selectors/clockSelectors.js";
import { selectAccount } from "../../store/slices/sessionSlice.js";
import { announceNews } from "../../store/thunks/alertThunks.js";
import { receiveChanges } from "./receiveChanges.js";

/** Takes readings that came by socket. The next fetch brings whatever is missed here. */
export const receiveReadings =
	event =>
	async (dispatch, getState, { clock, commit }) => {
		const { vehicleId, uploadUrl } = selectAccount(getState());
		if (!vehicleId || String(event?.vehicleId) !== vehicleId) return;
		const { tachoSnapshots, temperatures } = event;
		const { value } = readChanges({
			cursor: "none",
			uploadUrl,
			tachoSnapshots,
			temperatures,
		});
		if (!value) return;
		const serviceTime = selectServiceTime(getState(), clock.now());
		dispatch(receiveChanges({ ...value, serviceTime }));
		await Promise.allSettled([dispatch(announceNews([])), commit("copy")]);
	};
