import { omit } from "es-toolkit";
import { createRuntime } from "../../../runtime/createRuntime.js";
import { selectOutboxCounts } from "../../../store/selectors/outboxSelectors.js";
import { logFixes } from "../../../store/thunks/positionThunks.js";
import { saveResult } from "../../../store/thunks/resultThunks.js";
import { pickVehicle, signIn } from "../../../store/thunks/sessionThunks.js";
import { createPhoneStorage } from "../../doubles/phoneStorage.js";
import { createLife } from "./life.js";
import { createAlertLog, createMemoryFiles, createMemoryVault } from "./memoryParts.js";
import { FIRST_STOP, fixesFrom } from "./plans.js";

const REQUESTS = ["login", "logout", "fetchChanges", "sendRecords"];

/**
 * The real runtime on a phone whose hardware is in memory. `phone.network`, if set, gets
 * each request as `(operation, proceed, ...arguments)` and answers in the API's place.
 */
export const createNodePhone = ({
	api,
	clock,
	newId,
	credentialsFor,
	platform,
	capBytes,
	giveWay,
}) => {
	let life;
	let lastFixTime = clock.now;

	const request =
		operation =>
		(...args) => {
			const proceed = (...changed) =>
				api[operation](...(changed.length ? changed : args));
			phone.requests.push({ operation, args, time: clock.now });
			return phone.network ? phone.network(operation, proceed, ...args) : proceed();
		};

	const apiFor = thisLife => ({
		...api,
		...Object.fromEntries(REQUESTS.map(name => [name, thisLife.mortal(request(name))])),
		// A kill can come between any two pieces of a file.
		uploadMedia: (token, { resume, ...media }, signal) => {
			const pieceAt = thisLife.mortal(resume.pieceAt);
			const onPartUrl = thisLife.whileAlive(resume.onPartUrl);
			const mortalMedia = { ...media, resume: { ...resume, pieceAt, onPartUrl } };
			return thisLife.mortal(request("uploadMedia"))(token, mortalMedia, signal);
		},
		openSocket: (token, listeners) => {
			const socket = thisLife.openSocket(api, token, {
				...listeners,
				onEvent: (...event) => phone.isSocketDeaf || listeners.onEvent(...event),
			});
			const send = record =>
				phone.isSocketDeaf ? new Promise(() => {}) : socket.sendMessage(record);
			return { ...socket, sendMessage: thisLife.mortal(send) };
		},
	});

	const phone = {
		storage: createPhoneStorage({ platform, capBytes }),
		vault: createMemoryVault(),
		files: createMemoryFiles(),
		alerts: createAlertLog(),
		requests: [],
		network: null,
		isSocketDeaf: false,
		areTimersFrozen: false,
		clockSkewMs: 0,

		kill: () => {
			life?.end();
			phone.storage = phone.storage.reopen();
		},

		/** Kills the app if it runs. Resolves once the new run has started. */
		launch: ({ onStorageStep } = {}) => {
			phone.kill();
			const { whileAlive, guard } = (phone.life = life = createLife());
			phone.storage.onStep = onStorageStep;
			const unlessFrozen = callback => () => phone.areTimersFrozen || callback();
			phone.runtime = createRuntime({
				api: apiFor(life),
				storage: phone.storage,
				vault: guard(phone.vault),
				files: guard(phone.files),
				alerts: phone.alerts,
				newId,
				giveWay,
				clock: {
					now: () => clock.now + phone.clockSkewMs,
					setTimeout: (callback, ms) =>
						clock.setTimeout(whileAlive(unlessFrozen(callback)), ms),
					clearTimeout: timer => timer && clock.clearTimeout(timer),
				},
			});
			phone.connection = phone.runtime.connection;
			return phone.runtime.started;
		},

		dispatch: action => phone.runtime.store.dispatch(action),
		select: (selector, ...args) => selector(phone.runtime.store.getState(), ...args),
		state: () => phone.runtime.store.getState(),
		counts: () => omit(phone.select(selectOutboxCounts), ["syncState", "setAside"]),
		requestsOf: operation => phone.requests.filter(one => one.operation === operation),

		signIn: async (username = "paid", { staySignedIn = true } = {}) => {
			await phone.dispatch(signIn({ ...credentialsFor(username), staySignedIn }));
			await phone.dispatch(pickVehicle("truck-1"));
		},

		/** A file whose bytes begin with its id. */
		keepFile: async ({ sizeBytes = 100, isSignature } = {}) => {
			const id = newId();
			const name = `${id}.jpg`;
			await phone.files.put(name, Buffer.alloc(sizeBytes, id));
			return { id, name, fileName: name, mime: "image/jpeg", sizeBytes, isSignature };
		},

		/** Saves a result for that task of the first stop, and answers its id. */
		saveResult: async (number, { id = newId(), files, ...fields } = {}) => {
			const result = {
				id,
				taskId: `s1-${number}`,
				fields: { value: "PAL", ...fields },
				files,
			};
			await phone.dispatch(saveResult(FIRST_STOP, result));
			return id;
		},

		drive: count => {
			const fixes = fixesFrom(lastFixTime, count);
			lastFixTime = fixes.at(-1).time;
			return phone.dispatch(logFixes(fixes));
		},

		storedRows: async () => phone.storage.multiGet(await phone.storage.getAllKeys()),
	};
	return phone;
};
