import assert from "node:assert/strict";
import { test } from "node:test";
import { simulate } from "./simulation/simulate.js";

const numRuns = Number(process.env.SCHEDULES ?? 150);
const seed = Number(process.env.SEED ?? 1);

test(`in ${numRuns} schedules of work and mishaps, all that was saved arrives once, and phone and service agree`, () =>
	simulate({ numRuns, seed }));

const FAULTS = {
	"a save that resolves before it is on disk": ({ storage }) => {
		const { multiSet } = storage;
		storage.multiSet = async pairs => {
			const written = multiSet(pairs);
			return pairs[0][0].startsWith("outbox/") ? void written.catch(() => {}) : written;
		};
	},

	"a resumed upload that sends the wrong bytes": phone => {
		phone.network = async (_operation, proceed, token, media, signal) => {
			if (!media?.resume?.partUrl) return proceed();
			const file = new File([Buffer.alloc(media.sizeBytes)], media.file.name);
			return proceed(token, { ...media, file }, signal);
		};
	},

	"an unreadable reply that counts as an acknowledgement": phone => {
		phone.network = (operation, proceed, _token, records) =>
			proceed().catch(error => {
				if (operation !== "sendRecords" || !/Wi-Fi/.test(error.message)) throw error;
				return records.map(({ id }) => ({ id, status: 200 }));
			});
	},
};

for (const [fault, plantFault] of Object.entries(FAULTS)) {
	test(`the simulation catches ${fault}`, () =>
		assert.rejects(
			simulate({ numRuns: 1000, seed: 1, plantFault, endOnFailure: true }),
			/was saved, and is not at dispatch|left its task|has changed/,
		));
}
