import { randomUUID } from "node:crypto";
import { isInPlan } from "../desk/audiences.js";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { expect, expectUnauthorised, lacksUnless } from "./expect.js";
import { newPicture, trySocket } from "./testPhone.js";

const DAY_MS = 86_400_000;
const BAD_TOKENS = { "no token": undefined, "a made-up token": "made-up" };

const lastDay = vehicleId => ({
	vehicleId,
	from: new Date(Date.now() - DAY_MS).toISOString(),
	to: new Date().toISOString(),
});

/** Makes a call that a service need not have. */
const ifServed = (call, cost) =>
	call.catch(error => {
		lacksUnless(
			![404, 405, 501].includes(error.status),
			`${error.call} is not served, so ${cost}.`,
		);
		throw error;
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
				"POST /records": () => api.sendRecords(token, []),
				"POST /media": () => api.uploadMedia(token, newPicture()),
			};
			for (const [name, call] of Object.entries(calls)) {
				await expectUnauthorised(`${name} with ${what}`, call());
			}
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

	"There is a socket, and it needs a token": async context => {
		const stateWith = async token => {
			const { socket, state } = await trySocket(context, token);
			socket.close();
			return state;
		};
		const own = await stateWith(context.token);
		expect(own !== "refused", "A socket with a valid token was refused.");
		lacksUnless(
			own === "connected",
			`No Socket.IO answers at ${context.api.address}/socket.io, so the app hears of new work only when it polls.`,
		);
		for (const [what, token] of Object.entries(BAD_TOKENS)) {
			const state = await stateWith(token);
			expect(state === "refused", `A socket with ${what} was ${state}, not refused.`);
		}
	},

	"Temperatures can be fetched by date, with a token": async ({
		api,
		token,
		vehicleId,
	}) => {
		const fetchWith = given => api.fetchTemperatures(given, lastDay(vehicleId));
		await ifServed(fetchWith(token), "no report goes back further than a week");
		for (const [what, bad] of Object.entries(BAD_TOKENS))
			await expectUnauthorised(`GET /temperatures with ${what}`, fetchWith(bad));
	},
};

export const lastCheck = {
	"Signing out ends the token": async ({ api, token, vehicleId }) => {
		await ifServed(api.logout(token), "a token outlives its sign-out");
		await expectUnauthorised(
			"GET /changes after signing out",
			api.fetchChanges(token, { vehicleId }),
		);
	},
};
