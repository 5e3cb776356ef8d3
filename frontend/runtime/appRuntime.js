import { files } from "../device/files.js";
import { giveWay } from "../device/giveWay.js";
import { newId } from "../device/ids.js";
import { location } from "../device/location.js";
import { notifications } from "../device/notifications.js";
import { appVersion, serviceAddress } from "../device/settings.js";
import { speech } from "../device/speech.js";
import { storage } from "../device/storage.js";
import { systemClock } from "../device/systemClock.js";
import { vault } from "../device/vault.js";
import { createHttpApi } from "../services/httpApi.js";
import { createRuntime } from "./createRuntime.js";
import { followPhone } from "./followPhone.js";

/** The one runtime, shared by the screens and the background tasks. */
export const runtime = createRuntime({
	api: createHttpApi({
		address: serviceAddress.address,
		adapter: "xhr",
		appVersion,
		giveWay,
	}),
	storage,
	vault,
	files,
	clock: systemClock,
	newId,
	giveWay,
	location,
	alerts: {
		requestAccess: notifications.requestAccess,
		show: notifications.show,
		say: speech.say,
		clear: () => Promise.all([notifications.clear(), speech.stop()]),
	},
});

runtime.started.then(() => followPhone(runtime));
