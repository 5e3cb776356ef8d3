import assert from "node:assert/strict";
import { unreachableError } from "../../../../../contract/apiError.js";
import { inStatusOrder } from "../../../../../contract/apply/applyToStatuses.js";
import { leftOversOf, onBoardOf } from "../../../../../contract/rules/goods.js";
import { outcomeOf } from "../../../../../contract/rules/outcome.js";
import { latestOutcome } from "../../../../../contract/tests/latestOutcome.js";
import {
	selectOpenStatus,
	selectStatuses,
	selectTransport,
} from "../../../../store/selectors/viewSelectors.js";
import { leaveGoods } from "../../../../store/thunks/goodsThunks.js";
import { acceptTransport } from "../../../../store/thunks/transportThunks.js";
import { tryAgain } from "../../../../store/thunks/visitThunks.js";
import { canTryAgain, currentStop } from "../../../../utils/rules/transportRules.js";
import { createWorld, MINUTE, NOTHING_UNSENT, PLATFORMS } from "../../support/world.js";
import { auditOnBoard, auditOutcome, auditStatuses } from "./audit.js";
import { addReturns, OFFICE_MOVES, sendPlan } from "./office.js";
import {
	createDay,
	createDice,
	hasLabels,
	palletsAt,
	palletsFor,
	RETURNS,
	TRUCK,
	YARD,
} from "./physicalDay.js";
import { callAt } from "./visit.js";

const MOST_VISITS = 9;
const DRIVERS = ["paid", "noreject"];
const FAULTS = [{ loseReply: true }, { status: 500 }, { unreadable: true }];

/** The driver picks up a phone that has never been used. */
const takeNewPhone = async run => {
	const { world, day, tamper } = run;
	run.phone?.kill();
	const phone = (run.phone = world.addPhone());
	phone.network = async (operation, proceed, token, records, ...rest) => {
		if (!run.hasSignal) throw unreachableError();
		return operation === "sendRecords"
			? proceed(token, records.map(tamper), ...rest)
			: proceed();
	};
	await phone.launch();
	await phone.signIn(day.plan.driverId);
	await run.pass(1);
};

const catchUp = async run => {
	run.hasSignal = true;
	run.world.api.setFault();
	for (let round = 0; round < 2; round++) {
		run.phone.connection.wake();
		await run.pass(1);
	}
	assert.deepEqual(run.phone.counts(), NOTHING_UNSENT);
};

/** What can come between any two taps. */
const MISHAPS = {
	signalChanges: run => {
		run.hasSignal = !run.hasSignal;
		run.phone.connection.wake();
		return run.hasSignal ? "on" : "off";
	},
	serviceFails: ({ world, dice }) => {
		world.api.setFault({ ...dice.pick(FAULTS), times: 1 + dice.below(3) });
		return true;
	},
	appRestarts: async ({ phone }) => (await phone.launch(), true),
	...Object.fromEntries(
		Object.entries(OFFICE_MOVES).map(([name, move]) => [
			name,
			run => {
				const done = !run.isWithdrawn && move(run);
				if (done) sendPlan(run);
				return done;
			},
		]),
	),
};

const hasReturns = day => day.plan.stops.some(({ id }) => id === RETURNS);

/** What can happen on the road, once dispatch has all that the phone had. */
const TURNS = {
	newPhone: takeNewPhone,
	anotherDriverTakesTheTruck: async run => {
		if (hasReturns(run.day)) return;
		if (run.day.visits.length > 0) await auditPhone(run);
		run.day.plan.driverId = DRIVERS.find(id => id !== run.day.plan.driverId);
		run.isWithdrawn = false;
		sendPlan(run);
		await takeNewPhone(run);
	},
	withdrawn: async run => {
		if (run.isWithdrawn || run.day.visits.length === 0) return;
		run.world.dispatcher.withdraw("T1");
		run.isWithdrawn = hasReturns(run.day) || run.dice.oneIn(2);
		if (!run.isWithdrawn) sendPlan(run);
		await catchUp(run);
	},
};

const auditPhone = async run => {
	await catchUp(run);
	auditOnBoard(run.day, onBoardOf(run.shown(), run.world.clock.now));
};

/** With no stop left to do, what becomes of the goods that nobody took. Answers whether the day goes on. */
const dealWithTheRest = async run => {
	const { day, dice, tap } = run;
	await auditPhone(run);
	if (!run.isWithdrawn && currentStop(run.shown())) return true;
	const goods = leftOversOf(run.shown(), run.world.clock.now);
	auditOnBoard(day, goods);
	if (goods.length === 0 || dice.oneIn(5)) return false;

	if (!run.isWithdrawn && !hasReturns(day) && dice.oneIn(2)) {
		const stop = run.shown().stops.find(({ id }) => id === goods[0].stopId);
		assert.ok(canTryAgain(stop), `${stop.id} does not offer Try again`);
		const spare = goods.slice(1).find(one => one.code && one.stopId === stop.id);
		// Only a stop that lists its labels lets the driver say that one did not come.
		if (spare && hasLabels(stop)) {
			day.pallets.find(({ code }) => code === spare.code).at = YARD;
			await tap(
				`leaves ${spare.code}`,
				leaveGoods("T1", { goods: [spare], where: YARD }),
			);
		} else if (!palletsFor(day, stop).some(({ at }) => at === YARD)) {
			await run.pass(25);
			const overnight = palletsFor(day, stop).filter(({ at }) => at === TRUCK);
			for (const pallet of overnight) pallet.at = YARD;
			day.toFetch.set(stop.id, overnight);
			const all = goods.filter(({ stopId }) => stopId === stop.id);
			await tap("leaves them all", leaveGoods("T1", { goods: all, where: YARD }));
		}
		await tap("Try again", tryAgain({ transportId: "T1", stopId: stop.id }));
		return true;
	}
	if (!run.isWithdrawn && dice.oneIn(2) && addReturns(run)) {
		run.log("returns added");
		await catchUp(run);
		return true;
	}
	run.hasSignal = dice.oneIn(2);
	await run.pass(25);
	for (const pallet of palletsAt(day, TRUCK)) pallet.at = YARD;
	await tap("Left it somewhere", leaveGoods("T1", { goods, where: YARD }));
	assert.notEqual(run.phone.select(selectOpenStatus)?.activity, "driving_loaded");
	return false;
};

const drive = async run => {
	const { day, dice } = run;
	let forgotten;
	const remember = async () => {
		await forgotten?.();
		forgotten = undefined;
	};
	while (day.visits.length < MOST_VISITS) {
		if (dice.oneIn(5)) {
			await remember();
			await catchUp(run);
			const turn = dice.pick(Object.keys(TURNS));
			run.log(turn);
			await TURNS[turn](run);
		}
		await run.meanwhile();
		const transport = run.shown();
		if (!transport.withdrawnAt && transport.status === "new")
			await run.tap("Accept", acceptTransport("T1"));
		const next = forgotten
			? run.shown().stops.find(stop => stop.status === "pending" && !stop.arrivedAt)
			: currentStop(run.shown());
		if (next && !run.isWithdrawn) forgotten = await callAt(run, next.id, forgotten);
		else if (forgotten) {
			await run.pass(15);
			await remember();
		} else if (!(await dealWithTheRest(run))) break;
	}
	await remember();
};

const audit = async run => {
	const { day, world } = run;
	await auditPhone(run);
	const records = DRIVERS.flatMap(id => world.dispatcher.records(id));
	const atDispatch = world.dispatcher.getTransport?.("T1");
	if (atDispatch) auditOnBoard(day, atDispatch.onBoard);
	const transport = run.shown();
	const isOwnDay = records.every(({ driverId }) => driverId === day.plan.driverId);
	const statuses = run.phone.select(selectStatuses);
	if (isOwnDay) auditStatuses(day, inStatusOrder(statuses));

	for (const stop of day.plan.stops) {
		const own = one => one.id === stop.id;
		const sent = latestOutcome(
			records.filter(({ payload }) => payload.outcome?.stopId === stop.id),
		);
		auditOutcome(day, stop, sent, { isOfLastPlan: false });
		if (atDispatch)
			auditOutcome(day, stop, atDispatch.stops.find(own).outcome, { isOfLastPlan: true });
		if (isOwnDay)
			auditOutcome(day, stop, outcomeOf(transport, transport.stops.find(own), statuses), {
				isOfLastPlan: true,
			});
	}
};

/**
 * Plays the day with this number, and holds the phone and dispatch against it at the end.
 * `tamper(record)` changes what the phone sends, and `createApi` is another service.
 */
export const playDay = async (number, { createApi, tamper = record => record } = {}) => {
	const dice = createDice(number);
	const world = createWorld({ platform: dice.pick(PLATFORMS), createApi });
	const story = [];
	const run = {
		...{ dice, world, tamper, day: createDay(dice), hasSignal: true },
		now: () => new Date(world.clock.now).toISOString(),
		log: text => story.push(`${run.now().slice(11, 16)} ${text}`),
		pass: minutes => world.pass(minutes * MINUTE),
		shown: () => run.phone.select(selectTransport, "T1"),
		tap: (text, action) => (run.log(text), run.phone.dispatch(action)),
		meanwhile: async () => {
			const name = dice.pick([...Object.keys(MISHAPS), "signalChanges"]);
			const done = dice.oneIn(2) && (await MISHAPS[name](run));
			if (done) run.log(`${name} ${done}`);
			await world.pass(0);
		},
	};
	try {
		story.push(JSON.stringify(run.day));
		sendPlan(run);
		await takeNewPhone(run);
		await drive(run);
		await audit(run);
	} catch (error) {
		throw new Error(`Day ${number}:\n${story.join("\n")}\n${error.message}`, {
			cause: error,
		});
	} finally {
		run.phone.kill();
	}
};
