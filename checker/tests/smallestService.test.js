import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import axios from "axios";
import { latestOutcome } from "../../contract/tests/latestOutcome.js";
import { createHttpApi } from "../../frontend/services/httpApi.js";
import { selectTransport } from "../../frontend/store/selectors/viewSelectors.js";
import { blockTasks, saveResult } from "../../frontend/store/thunks/resultThunks.js";
import { openStatus } from "../../frontend/store/thunks/statusThunks.js";
import { acceptTransport } from "../../frontend/store/thunks/transportThunks.js";
import { arriveAtStop, departFromStop } from "../../frontend/store/thunks/visitThunks.js";
import { createNodePhone } from "../../frontend/tests/node/support/nodePhone.js";
import {
	createVirtualClock,
	MINUTE,
	NOTHING_UNSENT,
} from "../../frontend/tests/node/support/world.js";
import { blocksUnder, shortenLike } from "../../scripts/tests/docExamples.js";
import { createTestPhone, newPicture, newRecord, PICTURE } from "../testPhone.js";
import { verdictsOn } from "./services.js";
import { PLAN, SERVER, startSmallest } from "./startSmallest.js";

const STOP = { transportId: PLAN.id, stopId: "s1" };
const options = { timeout: 2 * MINUTE };

const download = (url, headers) =>
	axios.get(url, { headers, responseType: "arraybuffer", validateStatus: null });

const signIn = async (service, username) => {
	const api = createHttpApi({ address: service.url });
	const { token } = await api.login({
		...service.credentialsFor(username),
		companyCode: "demo",
	});
	const upload = file => api.uploadMedia(token, file);
	return { ...createTestPhone({ api: { ...api, download }, token }), upload };
};

/** The app's real runtime over HTTP. Its clock and the service's are one, which the test moves. */
const startPhones = (t, service) => {
	const clock = createVirtualClock(Date.parse("2030-05-17T08:00:00Z"));
	const http = createHttpApi({ address: service.url });
	const fetchChanges = async (...input) => ({
		...(await http.fetchChanges(...input)),
		serviceTime: clock.now,
	});
	const until = async (isMet, stepMs = 1) => {
		while (!isMet())
			await sleep(5, null, { signal: t.signal }).then(() => clock.tickAsync(stepMs));
	};
	const addPhone = async username => {
		const phone = createNodePhone({
			...{
				api: { ...http, fetchChanges },
				clock,
				newId: randomUUID,
				platform: "android",
			},
			credentialsFor: service.credentialsFor,
		});
		t.after(phone.kill);
		await phone.launch();
		await phone.signIn(username);
		const transport = () => phone.select(selectTransport, PLAN.id);
		await until(transport);
		const tap = async action => {
			await phone.dispatch(action);
			await until(() => phone.counts().waiting === 0);
		};
		return { ...phone, transport, tap };
	};
	return { clock, until, addPhone };
};

test("it imports nothing from the project", () => {
	assert.doesNotMatch(readFileSync(SERVER, "utf8"), /from "(\.|@fleet|fleet)/);
});

test("it passes the checker, and lacks only what the docs call optional", async t => {
	const service = await startSmallest(t);
	const api = { ...createHttpApi({ address: service.url }), ...service };
	const { failed, lacking } = await verdictsOn(api, {
		credentials: service.credentialsFor("anna"),
		transportId: PLAN.id,
		download,
	});
	assert.deepEqual(failed, []);
	assert.match(
		lacking.join("\n"),
		/^No Socket.IO.*\nGET \/temperatures.*\nNo uploadUrl.*$/,
	);
});

test("what it has acknowledged outlasts a kill, and comes back page by page", async t => {
	const service = await startSmallest(t);
	const phone = await signIn(service, "anna");
	const records = Array.from({ length: 450 }, () =>
		newRecord("message.sent", { text: "Hi" }),
	);
	await phone.store(...records);
	await service.killAndStart();
	const ids = list => list.map(({ id }) => id);
	const all = await phone.fetchAll();
	assert.deepEqual(ids(all.records), ids(records));
	const { transports, records: more } = await phone.fetchAll(all.cursor);
	assert.deepEqual([transports, more], [[], []]);
	assert.deepEqual((await (await signIn(service, "ben")).fetchAll()).records, []);
});

test("a photo goes to another driver only once its transport does", async t => {
	const service = await startSmallest(t);
	const [anna, ben] = [await signIn(service, "anna"), await signIn(service, "ben")];
	const report = newRecord("damage.reported", { ...STOP, value: "Torn" });
	await anna.store(report);
	const photo = await anna.upload(
		newPicture({ ownerType: report.kind, ownerId: report.id }),
	);
	await assert.rejects(ben.expectFile(photo, PICTURE), /got 404/);
	service.putPlan({ ...PLAN, driverId: "ben" });
	await ben.expectFile(photo, PICTURE);
});

test("the app has the manual's bad day, and a new phone shows it", options, async t => {
	const service = await startSmallest(t);
	const { clock, until, addPhone } = startPhones(t, service);
	const phone = await addPhone("anna");
	const result = (taskId, fields, files) =>
		saveResult(STOP, { id: randomUUID(), taskId, fields, files });

	await phone.tap(acceptTransport(PLAN.id));
	await phone.tap(arriveAtStop(STOP));
	await phone.tap(openStatus({ activity: "waiting" }));
	clock.setSystemTime(clock.now + 35 * MINUTE);
	await phone.tap(openStatus({ activity: "unloading" }));
	const [pallet] = phone.transport().stops[0].tasks;
	await phone.tap(
		blockTasks(STOP, [pallet], { reason: "Refused", reasonCode: "refused" }),
	);
	await phone.tap(result("t2", { number: 17, unit: "crates", reasonCode: "missing" }));
	const signature = await phone.keepFile({ isSignature: true });
	await phone.tap(result("t3", { signerName: "Kim Berg" }, [signature]));
	await phone.tap(departFromStop(STOP));
	assert.deepEqual(phone.counts(), NOTHING_UNSENT);

	const [recordLines, outcomeText] = blocksUnder("A bad day");
	const { records } = await (await signIn(service, "anna")).fetchAll();
	let from = 0;
	for (const shown of recordLines
		.trim()
		.split("\n")
		.map(line => JSON.parse(line))) {
		const isShown = (one, at) =>
			at >= from && isDeepStrictEqual(shortenLike(shown, one), shown);
		from = records.findIndex(isShown) + 1;
		assert.ok(from > 0, `The app did not send ${JSON.stringify(shown)} next`);
	}
	const shown = JSON.parse(outcomeText);
	assert.deepEqual(shortenLike(shown, latestOutcome(records)), shown);
	await until(() => service.outcomes.at(-1)?.version === shown.version);
	assert.deepEqual(
		Object.keys(service.outcomes.at(-1)).sort(),
		Object.keys(shown).sort(),
	);

	const spare = await addPhone("anna");
	assert.equal(spare.transport().status, "done");
	await spare.tap(result("t2", { number: 18, unit: "crates" }));
	await until(() => service.outcomes.at(-1).version > shown.version);
	assert.equal(service.outcomes.at(-1).goods[1].handedOver, 18);
});

test(
	"a transport that is reassigned goes on from the first driver's work",
	options,
	async t => {
		const service = await startSmallest(t);
		const { clock, until, addPhone } = startPhones(t, service);
		const anna = await addPhone("anna");
		await anna.tap(acceptTransport(PLAN.id));
		await anna.tap(arriveAtStop(STOP));
		const formerDrivers = { anna: new Date(clock.now).toISOString() };
		service.putPlan({
			...PLAN,
			driverId: "ben",
			revision: 2,
			offerRevision: 2,
			formerDrivers,
		});
		await anna.tap(
			saveResult(STOP, { id: randomUUID(), taskId: "t1", fields: { value: "PAL-1" } }),
		);
		assert.deepEqual(anna.counts(), NOTHING_UNSENT);

		const { status, stops } = (await addPhone("ben")).transport();
		const [{ driverId, late }] = stops[0].tasks[0].results;
		assert.deepEqual([status, driverId, late], ["new", "anna", "reassigned"]);
		await until(() => anna.transport()?.withdrawnAt || !anna.transport(), 10_000);
	},
);
