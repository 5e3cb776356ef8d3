import { randomUUID } from "node:crypto";
import { CHANGE_LISTS } from "../contract/schemas/protocol.js";
import { isInPlan } from "../desk/audiences.js";
import { expect, expectUnauthorised, failureOf, lacksUnless } from "./expect.js";
import { minutesAgo, newPicture } from "./testPhone.js";

const BAD_TOKENS = Object.entries({
	"no token": undefined,
	"a made-up token": "made-up",
});

/** `calls` each take a token, and are named by their keys. */
const expectTokenNeeded = async calls => {
	for (const [what, token] of BAD_TOKENS)
		for (const [name, call] of Object.entries(calls))
			await expectUnauthorised(`${name} with ${what}`, call(token));
};

/** Makes a call that a service need not have. */
const ifServed = async (call, cost) => {
	const error = await failureOf(call);
	const isServed = ![404, 405, 501].includes(error?.status);
	lacksUnless(isServed, `${error?.call} is not served, so ${cost}.`);
	if (error) throw error;
};

export const accessChecks = {
	"A wrong password is refused": ({ api, credentials }) =>
		expectUnauthorised(
			"A sign-in with a wrong password",
			api.login({ ...credentials, password: randomUUID() }),
		),

	"Every call needs a token": ({ api, vehicleId }) =>
		expectTokenNeeded({
			"GET /changes": token => api.fetchChanges(token, { vehicleId }),
			"POST /records": token => api.sendRecords(token, []),
			"POST /media": token => api.uploadMedia(token, newPicture()),
		}),

	"The app can read all of /changes": async ({ phone }) => {
		const { unreadable } = await phone.fetchAll();
		const faults = unreadable
			.slice(0, 10)
			.map(({ list, id, error }) => `${list} ${id ?? ""}: ${error}`);
		expect(faults.length === 0, `The app leaves these out. ${faults.join(". ")}.`);
	},

	"The driver is sent only what is theirs and in their plan": async context => {
		const { phone, driver } = context;
		const changes = await phone.fetchAll();
		for (const { id, driverId = driver.id } of changes.transports)
			expect(driverId === driver.id, `Transport ${id} belongs to driver ${driverId}.`);
		for (const list of Object.keys(CHANGE_LISTS)) {
			const isAllowed = isInPlan(driver, list) || changes[list].length === 0;
			expect(isAllowed, `A basic driver was sent ${list}.`);
		}
	},

	"There is a socket, and it needs a token": async ({ api, token, phone }) => {
		const own = await phone.withSocket(token, state => state);
		expect(own !== "refused", "A socket with a valid token was refused.");
		lacksUnless(
			own === "connected",
			`No Socket.IO answers at ${api.address}/socket.io, so the app hears of new work only when it polls.`,
		);
		for (const [what, bad] of BAD_TOKENS)
			await phone.withSocket(bad, state =>
				expect(state === "refused", `A socket with ${what} was ${state}, not refused.`),
			);
	},

	"Temperatures can be fetched by date, with a token": async context => {
		const { api, token, vehicleId } = context;
		const lastDay = { vehicleId, from: minutesAgo(24 * 60), to: minutesAgo(0) };
		const fetchWith = given => api.fetchTemperatures(given, lastDay);
		await ifServed(fetchWith(token), "no report goes back further than a week");
		await expectTokenNeeded({ "GET /temperatures": fetchWith });
	},
};

export const lastCheck = {
	"Signing out ends the token": async ({ api, token, vehicleId }) => {
		await ifServed(api.logout(token), "a token outlives its sign-out");
		const fetching = api.fetchChanges(token, { vehicleId });
		await expectUnauthorised("GET /changes after signing out", fetching);
	},
};
