import assert from "node:assert/strict";
import fc from "fast-check";
import { unreachableError } from "../../../../../contract/apiError.js";
import { selectTransport } from "../../../../store/selectors/viewSelectors.js";
import { createWorld, SECOND, NOTHING_UNSENT, PLATFORMS } from "../../support/world.js";
import { asShown } from "./asShown.js";
import { DISPATCH_MOVES, DRIVERS, FIRST_PLANS, planFor } from "./dispatchMoves.js";
import { choose, driverMove } from "./driverMoves.js";
import { truthOf } from "./model.js";

const MOST_STEPS = 40;
// The first driver has two phones.
const OWNERS = [DRIVERS[0], DRIVERS[0], DRIVERS[1]];
const LINKS = ["on", "on", "off", "off", "sendOnly"];
const FAULTS = [{ loseReply: true }, { status: 500 }, { unreadable: true }];

/** A phone with a link of its own, and what the model says that it knows and has not sent. */
const addSeat = async (world, driver, tamper) => {
	const phone = world.addPhone();
	const seat = { phone, driver, link: "on", unsent: [], knows: null };
	phone.network = async (operation, proceed, token, records, ...rest) => {
		const isSending = operation === "sendRecords";
		if (seat.link !== "on" && !(isSending && seat.link === "sendOnly"))
			throw unreachableError();
		return isSending && tamper ? proceed(token, records.map(tamper), ...rest) : proceed();
	};
	await phone.launch();
	await phone.signIn(driver);
	return seat;
};

const hasTheJob = ({ driver, knows }) => knows?.holder === driver && !knows.isWithdrawn;

const STEPS = {
	drive: async ({ seats, world, log }, who, a, b) => {
		const seat = choose(seats.filter(hasTheJob), who);
		const move = seat && driverMove(seat.knows, world.clock.now, a, b);
		if (!move) return;
		log.push(
			`phone ${seats.indexOf(seat)} ${move.name} ${move.deeds.map(({ stopId, task, said }) => [stopId, task?.id, said].join(" "))}`,
		);
		await Promise.all([seat.phone.dispatch(move.tap), world.pass()]);
		seat.unsent.push(...move.deeds);
		seat.knows = { ...seat.knows, deeds: [...seat.knows.deeds, ...move.deeds] };
	},

	dispatch: ({ day, world: { dispatcher }, log }, _who, a, b) => {
		const name = choose(
			[...Object.keys(DISPATCH_MOVES), "reassign", "reassign", "changeTask"],
			b,
		);
		const { offer } = day;
		Object.assign(day, DISPATCH_MOVES[name](day, a, b >> 4));
		log.push(`${name} ${JSON.stringify(day.stops)}`);
		if (name === "withdraw" || name === "offerAgain") dispatcher.withdraw("T1");
		if (name === "withdraw") return;
		const { revision } = dispatcher.putTransport(planFor(day));
		if (day.offer > offer) day.offeredIn = revision;
	},

	changeLink: ({ seats, log }, who, a) => {
		choose(seats, who).link = choose(LINKS, a);
		log.push(`links ${seats.map(seat => seat.link)}`);
	},

	restart: ({ seats, log }, who) => {
		log.push(`phone ${who % seats.length} restarts`);
		return choose(seats, who).phone.launch();
	},
};

/** The first round of sending and fetching can meet a fault or a kill. */
const exchange = async ({ world, seats, day }, mishap) => {
	const linked = seats.filter(seat => seat.link !== "off");
	const round = () => {
		for (const { phone } of linked) phone.connection.wake();
		return world.pass(20 * SECOND);
	};
	const { phone: victim } = choose(seats, mishap);
	let stepsToLive = 1 + (mishap % 7);
	if (mishap < 30)
		world.api.setFault({ ...choose(FAULTS, mishap >> 2), times: 1 + (mishap % 4) });
	else if (mishap < 50) victim.life.onStep = () => --stepsToLive === 0 && victim.kill();
	await round();
	world.api.setFault();
	victim.life.onStep = null;
	if (!victim.life.isAlive) await victim.launch();
	if (mishap < 50) await round();

	const sent = linked.flatMap(seat => seat.unsent.splice(0));
	for (const deed of sent) {
		day.deeds.push(deed);
		if (deed.driver !== day.holder) day.late.add(deed);
	}
	day.deeds.sort((a, b) => a.tapped - b.tapped);
	const fetching = seats.filter(({ link }) => link === "on");
	for (const seat of fetching) {
		if (sent.length > 0) seat.phone.connection.wake();
		seat.knows = { ...day, deeds: [...day.deeds], late: new Set(day.late) };
	}
	await world.pass();
};

const check = ({ world, seats, day }) => {
	assert.deepEqual(asShown(world.dispatcher.getTransport("T1")), truthOf(day));
	for (const { phone, knows } of seats.filter(hasTheJob))
		assert.deepEqual(asShown(phone.select(selectTransport, "T1")), truthOf(knows));
};

/**
 * Plays a day on three phones and a service, and after each step holds each of them against
 * the model. `tamper(record)` changes what the phones send. Answers the day and its world.
 */
export const playDay = async ({ platform, plan, links, steps }, { tamper } = {}) => {
	const world = createWorld({ platform });
	const day = {
		stops: FIRST_PLANS[plan],
		holder: DRIVERS[0],
		offer: 1,
		deeds: [],
		late: new Set(),
	};
	world.dispatcher.putTransport(planFor(day));
	const run = { world, day, seats: [], log: [] };
	for (const driver of OWNERS) run.seats.push(await addSeat(world, driver, tamper));

	const setLinks = linkOf => run.seats.forEach((seat, n) => (seat.link = linkOf(n)));
	try {
		await exchange(run, 99);
		setLinks(n => links[n]);
		run.log.push(`links ${links}`);
		for (const [name, who, a, b, mishap] of steps) {
			await STEPS[name](run, who, a, b);
			await exchange(run, mishap);
			check(run);
		}
		setLinks(() => "on");
		await exchange(run, 99);
		check(run);
	} catch (error) {
		throw new Error(`${run.log.join("\n")}\n${error.message}`, { cause: error });
	}
	for (const { phone } of run.seats) assert.deepEqual(phone.counts(), NOTHING_UNSENT);
	return run;
};

const any = (...values) => fc.noBias(fc.constantFrom(...values));
const upTo = max => fc.noBias(fc.nat(max));

export const anyDay = fc.record({
	platform: any(...PLATFORMS),
	plan: upTo(FIRST_PLANS.length - 1),
	links: fc.tuple(...OWNERS.map(() => any(...LINKS))),
	steps: fc.array(
		fc.tuple(
			any(
				...Array(11).fill("drive"),
				...Array(3).fill("dispatch"),
				...Array(3).fill("changeLink"),
				"restart",
			),
			upTo(5),
			upTo(959),
			upTo(959),
			upTo(199),
		),
		{ maxLength: MOST_STEPS, size: "max" },
	),
});
