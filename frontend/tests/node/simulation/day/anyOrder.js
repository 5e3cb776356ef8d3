import assert from "node:assert/strict";
import fc from "fast-check";
import { applyRecords, LIST_OF_KIND } from "../../../../../contract/applyRecords.js";
import { transportSchema } from "../../../../../contract/schemas/transports.js";
import { isDecision } from "../../../../../contract/vocabulary.js";
import { asShown } from "./asShown.js";
import { DRIVERS, planFor } from "./dispatchMoves.js";
import { truthOf } from "./model.js";

const DELIVERIES = 3;
const LARGEST_BATCH = 4;

/** The day's records, shuffled, repeated and cut into batches, must give what the model says. */
export const checkAnyOrder = (
	{ world: { dispatcher }, day },
	seed,
	tamper = record => record,
) => {
	const records = DRIVERS.flatMap(dispatcher.records)
		.filter(({ kind }) => LIST_OF_KIND[kind] === "transports")
		.map(record => ({ ...record, earlierOffer: record.payload.revision < day.offeredIn }))
		.filter(record => !(isDecision(record) && record.earlierOffer))
		.map(tamper);
	const twice = [...records, ...records];
	const anyOrder = fc.shuffledSubarray(twice, { minLength: twice.length });
	for (const order of fc.sample(anyOrder, { seed, numRuns: DELIVERIES })) {
		let data = { transports: [transportSchema.parse(planFor(day))] };
		while (order.length > 0)
			data = applyRecords(data, order.splice(0, 1 + (order.length % LARGEST_BATCH)));
		assert.deepEqual(asShown(data.transports[0]), truthOf(day));
	}
};
