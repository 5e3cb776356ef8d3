import fc from "fast-check";
import { ACTIVITY } from "../../../../contract/vocabulary.js";
import {
	selectCoupledUnits,
	selectTransports,
	selectUnreadIds,
} from "../../../store/selectors/viewSelectors.js";
import { markMessagesRead, sendMessage } from "../../../store/thunks/messageThunks.js";
import { retryFailed } from "../../../store/thunks/recordThunks.js";
import { saveResult } from "../../../store/thunks/resultThunks.js";
import { signOut } from "../../../store/thunks/sessionThunks.js";
import { openStatus } from "../../../store/thunks/statusThunks.js";
import {
	acceptTransport,
	rejectTransport,
} from "../../../store/thunks/transportThunks.js";
import {
	coupleUnit,
	logRefuel,
	uncoupleUnit,
} from "../../../store/thunks/vehicleThunks.js";
import {
	arriveAtStop,
	departFromStop,
	undoStep,
} from "../../../store/thunks/visitThunks.js";
import { planOf } from "../support/plans.js";
import { SECOND } from "../support/world.js";
import { LINK_MISHAPS, LINK_WEIGHTS, UPLOAD_WORK } from "./linkSteps.js";
import { OFFICE_MISHAPS, OFFICE_WEIGHTS } from "./officeSteps.js";

export const DRIVERS = ["paid", "noreject"];
export const TRANSPORT_IDS = ["T1", "T2"];

const choose = (list, n) => list[n % list.length];

const FAULTS = [
	{ offline: true },
	{ loseReply: true },
	{ unreadable: true },
	{ status: 500 },
	{ status: 503, only: ["uploadMedia"] },
	{ status: 429, retryAfterMs: 20 * SECOND },
	{ status: 400, only: ["sendRecords", "uploadMedia", "sendMessage"] },
	{ delayMs: 3 * SECOND },
	{ replyDelayMs: 15 * SECOND },
	{ replyDelayMs: 40 * SECOND, only: ["fetchChanges"] },
	{ replyDelayMs: 8 * SECOND, loseReply: true },
];

const atStop = act => (run, a, b) => {
	const transport = choose(run.phone.select(selectTransports), a);
	if (!transport) return undefined;
	const stop = choose(transport.stops, b);
	return act(run, { transportId: transport.id, stopId: stop.id }, stop, a + b);
};

const onDuty = act => (run, a, b) =>
	run.isOnDuty() ? act(run, a, b) : run.signIn(choose(DRIVERS, a));

const DRIVER = {
	...UPLOAD_WORK,
	decide: atStop((run, { transportId }, _stop, n) =>
		run.tap(
			n % 3
				? acceptTransport(transportId)
				: rejectTransport({ transportId, reason: "Too far" }),
		),
	),
	arrive: atStop((run, stopKey, stop) =>
		run.tap(stop.arrivedAt ? undoStep(stopKey, "arrived") : arriveAtStop(stopKey)),
	),
	depart: atStop((run, stopKey) =>
		run.submit(
			form => departFromStop(stopKey, { ...form, reason: "Nobody there" }),
			[{}],
		),
	),
	result: atStop((run, stopKey, stop, n) => {
		// iOS stores a row with a long note in another way.
		const fields = { value: `code ${run.newId()}`, note: "n".repeat(n % 2 ? 1500 : 1) };
		const taskId = choose(stop.tasks, n).id;
		const files = choose([[], [{}], [{ isSignature: true }], [{}, {}], []], n);
		return run.submit(form => saveResult(stopKey, { ...form, taskId, fields }), files);
	}),
	status: (run, a) =>
		run.tap(openStatus({ activity: choose(Object.values(ACTIVITY), a) })),
	message: (run, a) => run.submit(form => sendMessage({ ...form, text: `text ${a}` })),
	read: run =>
		run.tap((dispatch, getState) =>
			dispatch(markMessagesRead(selectUnreadIds(getState()))),
		),
	refuel: (run, a) => {
		const fields = { litres: a + 1, odometerKm: 1000, fullTank: true };
		return run.submit(form => logRefuel({ ...form, fields }), [{}]);
	},
	couple: (run, a) => {
		const coupled = choose(run.phone.select(selectCoupledUnits), a);
		const unit = { unitId: choose(["U1", "U2"], a), unitType: "trailer" };
		return run.tap(coupled && a % 2 ? uncoupleUnit(coupled) : coupleUnit(unit));
	},
	drive: (run, a) => run.drive(choose([1, 2, 15, 110], a)),
	retry: run => void run.phone.dispatch(retryFailed()),
	signOut: run => void run.phone.dispatch(signOut()),
};

const STEPS = {
	...Object.fromEntries(Object.entries(DRIVER).map(([name, act]) => [name, onDuty(act)])),

	...LINK_MISHAPS,
	...OFFICE_MISHAPS,

	changePlan: ({ dispatcher }, a, b) => {
		const id = choose(TRANSPORT_IDS, a);
		const driverId =
			b % 4 ? dispatcher.getTransport(id).driverId : choose(DRIVERS, b / 4);
		dispatcher.putTransport(
			planOf({ id, driverId, stops: 1 + (a % 3), tasks: choose([1, 2, 12], b) }),
		);
	},
	withdraw: ({ dispatcher }, a) => dispatcher.withdraw(choose(TRANSPORT_IDS, a)),
	writeToDriver: ({ dispatcher }, a) =>
		dispatcher.sendMessage(choose(DRIVERS, a), { text: "Call" }),

	breakNetwork: ({ api }, a, b) =>
		api.setFault({ ...choose(FAULTS, a), ...(b % 2 && { times: 1 + (b % 5) }) }),
	mendNetwork: ({ api, phone }, a) => {
		api.setFault();
		if (a % 2) [false, true].forEach(phone.connection.networkChanged);
	},
	expireTokens: ({ api }) => api.expireTokens(),
	foreground: ({ phone }) => void phone.connection.wake(),
	backgroundTask: ({ phone }) => void phone.connection.exchange(),

	failStorage: (run, a, b) =>
		run.failStorage({
			after: a % 12,
			steps: choose([1, 1, 2, 5, 40], b),
			isFull: b % 7 === 0,
		}),
	slowStorage: (run, a) => run.slowStorage(choose([0, 1, 300], a)),
	kill: ({ phone }) => phone.kill(),
	killSoon: (run, a, b) => run.killAfter(1 + (a % choose([6, 20, 60], b))),
};

const WEIGHTS = {
	...LINK_WEIGHTS,
	...OFFICE_WEIGHTS,
	result: 5,
	breakNetwork: 3,
	mendNetwork: 2,
	failStorage: 3,
	killSoon: 3,
	drive: 2,
	changePlan: 2,
};
const PAUSES_MS = [0, 0, 1, 1, 1, 400, 6 * SECOND, 12 * SECOND, 70 * SECOND];

/** `[name, a, b, pauseMs]`. A step does not wait for the one before it to finish. */
export const anyStep = fc.tuple(
	fc.noBias(
		fc.constantFrom(
			...Object.keys(STEPS).flatMap(name => Array(WEIGHTS[name] ?? 1).fill(name)),
		),
	),
	fc.noBias(fc.nat(419)),
	fc.noBias(fc.nat(419)),
	fc.noBias(fc.constantFrom(...PAUSES_MS)),
);

export const takeStep = (run, [name, a, b]) => STEPS[name](run, a, b);
