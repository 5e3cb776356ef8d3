import assert from "node:assert/strict";
import { test } from "node:test";
import { KIND } from "../../../contract/vocabulary.js";
import { playDay } from "./simulation/day/playDay.js";
import { createRuleFreeApi } from "./support/ruleFreeApi.js";

const DAYS = Number(process.env.SCHEDULES ?? 20);
const FIRST_DAY = Number(process.env.SEED ?? 1);

const playDays = async (first, count, options) => {
	for (let number = first; number < first + count; number++)
		await playDay(number, options);
};

test(`after each of ${DAYS} days, phone and dispatch say where each pallet is, who took it and how long the truck waited`, () =>
	playDays(FIRST_DAY, DAYS));

test("the same days are as true with a service that has no rules", () =>
	playDays(FIRST_DAY, DAYS, { createApi: createRuleFreeApi }));

test("so are days with a short load before a closed drop, a third driver's leftovers, and a drive to a drop that has no goods", async () => {
	for (const number of [645, 692, 861]) await playDay(number);
});

test("so are days on which a pallet stays in the yard through a further attempt and a new offer", async () => {
	for (const number of [119, 204, 464]) await playDay(number);
});

test("so are days on which a stop's goods are fetched from the yard, though one was never loaded", async () => {
	for (const number of [808, 954]) await playDay(number);
});

const planted = (kind, fault) => record =>
	record.kind === kind
		? { ...record, payload: { ...record.payload, ...fault(record.payload) } }
		: record;

const FAULTS = {
	"labels that read as delivered at a stop that refused them": [
		planted(KIND.departed, ({ stopId }) => ({
			keptTaskIds: [1, 2, 3].map(n => `${stopId}-P${stopId.at(-1)}-${n}`),
		})),
		/Pallets on board|labels handed over/,
	],
	"a returned pallet that stays on board": [
		planted(KIND.goodsLeft, () => ({ goods: [{ code: "another" }] })),
		/Pallets on board/,
	],
	"a visit that moves with its stop's new address": [
		planted(KIND.arrived, () => ({ place: undefined })),
		/place: 'Place/,
	],
	"a drive or a wait that begins only when it is tapped in": [
		planted(KIND.statusOpened, () => ({ start: undefined })),
		/driving_|waitedMin/,
	],
};

for (const [fault, [tamper, symptom]] of Object.entries(FAULTS))
	test(`the days catch ${fault}`, () =>
		assert.rejects(playDays(1, 100, { tamper }), ({ cause }) =>
			symptom.test(cause.message),
		));
