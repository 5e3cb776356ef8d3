import { setTimeout as sleep } from "node:timers/promises";
import { mapValues } from "es-toolkit";

const NAMES = {
	login: () => "POST /auth/login",
	logout: () => "POST /auth/logout",
	fetchChanges: () => "GET /changes",
	fetchTemperatures: () => "GET /temperatures",
	sendRecords: () => "POST /records",
	download: url => `GET ${url}`,
	uploadMedia: (_token, { uploadUrl }) =>
		uploadUrl ? `The upload to ${uploadUrl}` : "POST /media",
};

/** The call's outcome within the time limit. A failure has the name as its `call`. */
export const named = (call, outcome, timeoutMs) => {
	const silence = sleep(timeoutMs, undefined, { ref: false }).then(() => {
		throw new Error(`No whole answer came within ${timeoutMs / 1000} s.`);
	});
	return Promise.race([outcome, silence]).catch(error => {
		throw Object.assign(error, { call });
	});
};

export const withNamedCalls = (api, timeoutMs) =>
	mapValues(api, (operation, key) =>
		NAMES[key]
			? (...input) => named(NAMES[key](...input), operation(...input), timeoutMs)
			: operation,
	);
