import { randomUUID } from "node:crypto";
import { LIMITS } from "../contract/limits.js";
import { KIND } from "../contract/vocabulary.js";
import {
	expect,
	expectRefused,
	expectStatus,
	expectStored,
	isRefused,
	lacksUnless,
	skipUnless,
} from "./expect.js";
import { entriesOf, expectBack } from "./losses.js";
import { createTestJob } from "./testJob.js";
import { MARK, newPicture, newRecord, nextTime, PHOTO } from "./testPhone.js";

// Just under 1 MB, however a service counts that.
const BATCH_BYTES = 990_000;

/** Stores the records and compares what comes back. `withoutAny` makes them an optional part. */
export const roundTrip = async ({ phone, job: { transport } }, records, withoutAny) => {
	const { cursor: since } = await phone.fetchAll();
	const results = await phone.send(...records);
	lacksUnless(
		!withoutAny || !results.every(isRefused),
		`${records[0].kind} is refused, so the driver sees it as failed to send.`,
	);
	results.forEach((result, index) => expectStored(records[index].kind, result));
	await expectBack(phone, records, { since, transport, withoutAny });
};

const countWork = async ({ phone, transportId }) => {
	const { transports, records } = await phone.fetchAll();
	const transport = transports.findLast(({ id }) => id === transportId) ?? {};
	const handedBack = records.filter(({ payload }) => payload.transportId === transportId);
	return Math.max(entriesOf(transport).length, handedBack.length);
};

export const deliveryCheck = {
	"A delivery is stored before its photo, and comes back": async context => {
		const job = await createTestJob(context);
		const { cursor: since } = await context.phone.fetchAll();
		await context.phone.store(...job.delivery);
		context.job = job;
		await expectBack(context.phone, job.delivery, { since, transport: job.transport });
	},
};

export const jobChecks = {
	"A photo of real size comes back whole, and only with a token": async context => {
		const { api, token, job, phone } = context;
		const owner = { ownerType: KIND.result, ownerId: job.delivery[2].id };
		const photo = newPicture({ id: job.photoId, ...owner }, PHOTO);
		const file = await api.uploadMedia(token, photo);
		const again = await api.uploadMedia(token, photo);
		expect(again.remoteUrl === file.remoteUrl, "The same file got two remoteUrls.");
		await phone.expectFile(file, PHOTO);
	},

	"A record that is sent twice is stored once": async context => {
		const before = await countWork(context);
		const results = await context.phone.send(...context.job.delivery);
		expect((await countWork(context)) === before, "Repeats are in /changes twice.");
		results.forEach(result => expectStatus("A repeated record", result, 200));
	},

	"Other work under a known id is refused": async ({ phone, job }) => {
		const [, arrival] = job.delivery;
		for (const change of [{ at: nextTime() }, { kind: KIND.departed }]) {
			const [result] = await phone.send({ ...arrival, ...change });
			expectStatus(`A known id with another ${Object.keys(change)}`, result, 409);
		}
	},

	"What is malformed or not the driver's is refused alone": async ({ phone, job }) => {
		const [malformed, foreign, sound] = await phone.send(
			newRecord(KIND.result),
			newRecord(KIND.accepted, { transportId: randomUUID() }),
			job.delivery[0],
		);
		expectRefused("A task.result with no payload", malformed);
		expectRefused("Accepting a made-up transport", foreign);
		expectStored("The sound record after them", sound);
	},

	"A batch of real size is taken": async context => {
		const report = length =>
			context.job.make(KIND.damage, { value: MARK.padEnd(length, ".") });
		const room = BATCH_BYTES / LIMITS.batchRecords - JSON.stringify(report(0)).length;
		const repeats = Array(LIMITS.batchRecords - 1).fill(report(Math.floor(room)));
		const before = await countWork(context);
		await roundTrip(context, [...repeats, report(LIMITS.textLength)]);
		expect((await countWork(context)) === before + 2, "Repeats in a batch are doubled.");
	},

	// Even a service that sends only a stop's times can show this, by leaving one out.
	"An undone departure does not come back": async ({ phone, job }) => {
		const [undo, departure] = job.secondThoughts;
		await phone.store(undo);
		const { transports } = await phone.view();
		await phone.store(departure);
		const { stops } = transports.findLast(({ id }) => id === job.transport.id);
		const { departedAt } = stops.find(({ id }) => id === undo.payload.stopId);
		expect(!departedAt, `After ${KIND.undone}, /changes still has the stop as departed.`);
	},

	"A bad day comes back with every field": context =>
		roundTrip(context, context.job.badDay()),

	"Goods that were left somewhere come back": context =>
		roundTrip(
			context,
			[context.job.full(KIND.goodsLeft, { arrivalId: context.job.delivery[1].id })],
			"They are not in /changes, so a new phone shows them as still on board.",
		),

	"An unknown cursor gets everything": ({ phone, job: { delivery, transport } }) =>
		expectBack(phone, delivery, { since: "never-given", transport }),

	"Records that are handed back name their driver": async ({ phone }) =>
		lacksUnless(
			(await phone.fetchAll()).records.every(({ driverId }) => driverId),
			"They have no driverId, so a reassigned transport shows another's work as one's own.",
		),

	"A rejection comes back": context => {
		skipUnless(context.driver.allowRouteReject, "This driver may not reject transports.");
		const rejection = context.job.full(KIND.rejected, { reasonCode: "no_time" });
		return roundTrip(context, [rejection]);
	},
};
