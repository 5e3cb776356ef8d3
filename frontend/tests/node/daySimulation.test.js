import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkAnyOrder } from "./simulation/day/anyOrder.js";
import { anyDay, playDay } from "./simulation/day/playDay.js";

const numRuns = Number(process.env.SCHEDULES ?? 30);
const seed = Number(process.env.SEED ?? 1);

const simulate = (play, options) =>
	fc.assert(fc.asyncProperty(anyDay, play), { includeErrorInReport: true, ...options });

test(`on ${numRuns} days with two drivers, three phones and a changing plan, each shows what happened, in any order of the records`, () =>
	simulate(async day => checkAnyOrder(await playDay(day), seed), { numRuns, seed }));

const without = field => record => ({
	...record,
	payload: { ...record.payload, [field]: undefined },
});

const FAULTS = {
	"a second attempt that merges with the first": day =>
		playDay(day, { tamper: without("follows") }),
	"a take-back or undo that names nothing": day =>
		playDay(day, { tamper: without("targetId") }),
	"a result that forgets what was asked": day =>
		playDay(day, { tamper: without("asked") }),
	"blocks that outlast their offer": async day =>
		checkAnyOrder(await playDay(day), 1, record => ({ ...record, earlierOffer: false })),
};

for (const [fault, play] of Object.entries(FAULTS)) {
	test(`the model catches ${fault}`, () =>
		assert.rejects(
			simulate(async day => void (await play(day)), {
				numRuns: 300,
				seed: 1,
				endOnFailure: true,
			}),
			/deep-equal/,
		));
}
