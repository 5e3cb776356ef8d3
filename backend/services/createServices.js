import { randomUUID } from "node:crypto";
import { DEMO_COMPANY } from "../../desk/demoFleet.js";
import { createDesk } from "../../desk/desk.js";
import { beginRun, endRun } from "../../desk/runs.js";
import { tryToStore } from "../../desk/tryToStore.js";
import { closeDatabase, openDatabase } from "../config/database.js";
import { createAccountModel } from "../models/account.model.js";
import { createDeskStore } from "../models/deskStore.model.js";
import { createSettingModel } from "../models/setting.model.js";
import { createAuthService } from "./authService.js";
import { createMediaService } from "./mediaService.js";
import { createUploadStore } from "./uploadStore.js";

export const createServices = ({ DATA_DIR: dataDir, PASSWORD_COST }, sockets) => {
	const db = openDatabase(dataDir);
	const settings = createSettingModel(db);
	const store = createDeskStore(db, settings.get("storeId"));
	const service = { store, now: Date.now, newId: randomUUID };
	// On a full disk the run begins with the first write that works, and reads go on until then.
	let hasBegun = false;
	const transaction = work => {
		if (!hasBegun) store.transaction(() => beginRun(service));
		hasBegun = true;
		return store.transaction(work);
	};
	tryToStore("The time of this start", () => transaction(() => {}));
	const desk = createDesk({
		...service,
		store: { ...store, transaction },
		companyId: DEMO_COMPANY,
		onAlert: sockets.alertDriver,
		onChange: sockets.refreshDispatchers,
	});
	const auth = createAuthService({
		accounts: createAccountModel(db),
		settings,
		companyId: DEMO_COMPANY,
		passwordCost: PASSWORD_COST,
		onSessionEnd: sockets.endSession,
	});
	const media = createMediaService({ dataDir, desk });
	return {
		desk,
		auth,
		media,
		uploads: createUploadStore({ dataDir, desk, media }),
		transaction,
		close: () => {
			if (hasBegun) tryToStore("The time of this stop", () => endRun(service));
			closeDatabase(db);
		},
	};
};
