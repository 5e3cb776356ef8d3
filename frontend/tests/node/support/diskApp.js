import { randomUUID } from "node:crypto";
import { createRuntime } from "../../../runtime/createRuntime.js";
import { selectUnsent } from "../../../store/selectors/outboxSelectors.js";
import { selectVehicleId } from "../../../store/slices/sessionSlice.js";
import { pickVehicle, signIn } from "../../../store/thunks/sessionThunks.js";
import { systemClock } from "../../../device/systemClock.js";
import { openDiskFiles, openDiskStorage, openDiskVault } from "./diskParts.js";
import { createAlertLog } from "./memoryParts.js";

/** The real runtime in real time, with its data in `folder`. It signs `paid` in. */
export const launchDiskApp = async ({ folder, api, password }) => {
	const storage = openDiskStorage(folder);
	const files = openDiskFiles(folder);
	const { store, started, connection } = createRuntime({
		api,
		storage,
		vault: openDiskVault(storage),
		files,
		clock: systemClock,
		newId: randomUUID,
		alerts: createAlertLog(),
	});
	await started;
	if (!selectVehicleId(store.getState())) {
		await store.dispatch(
			signIn({ companyCode: "DEMO", username: "paid", password, staySignedIn: true }),
		);
		await store.dispatch(pickVehicle("truck-1"));
	}
	const unsent = () => selectUnsent(store.getState()).length;
	return { dispatch: store.dispatch, connection, files, unsent };
};
