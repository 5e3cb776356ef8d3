import { randomUUID } from "node:crypto";
import { isInPlan } from "../desk/audiences.js";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { expect, expectUnauthorised } from "./expect.js";
import { newPicture, trySocket } from "./testPhone.js";

const DAY_MS = 86_400_000;
const BAD_TOKENS = { "no token": undefined, "a made-up token": "made-up" };

const lastDay = vehicleId => ({
	vehicleId,
	from: new Date(Date.now() - DAY_MS).toISOString(),
	to: new Date().toISOString(),
});

export const accessChecks = {
	"A wrong password is refused": ({ api, credentials }) =>
		expectUnauthorised(
			"A sign-in with a wrong password",
			api.login({ ...credentials, password: randomUUID() }),
		),

	"Every call needs a token": async ({ api, vehicleId }) => {
		for (const [what, token] of Object.entries(BAD_TOKENS)) {
			const calls = {
				"GET /changes": () => api.fetchChanges(token, { vehicleId }),
				"GET /temperatures": () => api.fetchTemperatures(token, lastDay(vehicleId)),
				"POST /records": () => api.sendRecords(token, []),
				"POST /media": () => api.uploadMedia(token, newPicture("message")),
			};
			for (const [name, call] of Object.entries(calls)) {
				await expectUnauthorised(`${name} with ${what}`, call());
			}
		}
	},

	"The socket needs a token": async context => {
		for (const [what, token] of Object.entries(BAD_TOKENS)) {
			const { socket, outcome } = await trySocket(context, token);
			socket.close();
			expect(outcome === "refused", `A socket with ${what} was ${outcome}, not refused.`);
		}
	},

	"The app can read all of /changes": async ({ phone }) => {
		const { unreadable } = await phone.fetchAll();
		const faults = unreadable.map(
			({ list, id, error }) => `${list} ${id ?? ""}: ${error}`,
		);
		expect(
			faults.length === 0,
			`The app leaves these out. ${faults.slice(0, 10).join(". ")}.`,
		);
	},

	"The driver is sent only what is theirs and in their plan": async ({
		phone,
		driver,
	}) => {
		const changes = await phone.fetchAll();
		const other = changes.transports.find(
			({ driverId = driver.id }) => driverId !== driver.id,
		);
		expect(!other, `Transport ${other?.id} belongs to driver ${other?.driverId}.`);
		for (const list of Object.keys(CHANGE_LISTS)) {
			const isAllowed = isInPlan(driver, list) || changes[list].length === 0;
			expect(isAllowed, `A basic driver was sent ${list}.`);
		}
	},

	"Temperatures can be fetched by date": ({ api, token, vehicleId }) =>
		api.fetchTemperatures(token, lastDay(vehicleId)),
};

export const lastCheck = {
	"Signing out ends the token": async ({ api, token, vehicleId }) => {
		await api.logout(token);
		await expectUnauthorised(
			"GET /changes after signing out",
			api.fetchChanges(token, { vehicleId }),
		);
	},
};
