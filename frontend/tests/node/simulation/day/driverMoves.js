import { currentResult } from "../../../../../contract/rules/results.js";
import { selectStop } from "../../../../store/selectors/viewSelectors.js";
import { saveResult, takeBack } from "../../../../store/thunks/resultThunks.js";
import { acceptTransport } from "../../../../store/thunks/transportThunks.js";
import {
	arriveAtStop,
	backdateStep,
	departFromStop,
	tryAgain,
	undoStep,
} from "../../../../store/thunks/visitThunks.js";
import { isIn, stopOn, truthOf } from "./model.js";

/*
 * What a driver can do at a stop, going by what the model says that their phone knows.
 * Each move is `{tap, deeds}`: the app's action, and the same in the model's terms.
 */

const EARLIER_MS = 7000;

export const choose = (list, n) => list[n % list.length];

const SAYINGS = {
	barcode: ({ want }) => [want, want, want, "P3", "refused"],
	quantity: ({ want }) => [want, want, 8, "none"],
	damage: () => ["none", "dent"],
	signature: () => ["signed"],
};

const fieldsFor = said => {
	if (said === "refused") return { blockedReason: "Refused", reasonCode: said };
	if (said === "signed") return { signerName: said };
	return typeof said === "number" ? { number: said } : { value: said };
};

const shown = ({ id, kind, want }) => ({ id, kind, want });

const retrying = ({ own, deed }) =>
	own?.ending ? [deed("retry", { leave: own.leaves.at(-1) })] : [];

const arriving = (scene, time = scene.now) => {
	const last = scene.stop.attempts.findLast(({ driver }) => driver === scene.day.holder);
	const after = last ?? scene.stop.attempts.findLast(({ left }) => left);
	let attempt = 0;
	for (let one = after; one; one = one.after)
		if (one.driver === scene.day.holder) attempt++;
	return [...retrying(scene), scene.deed("arrive", { attempt, after, time })];
};

const leave = (scene, { closed, comeBack, afar }) => {
	const { day, planned, place, own, isHere, deed, now } = scene;
	const before = isHere || afar ? [] : arriving(scene);
	const { attempt } = before.at(-1) ?? own;
	const going = deed("leave", { attempt, time: now, closed, comeBack, afar });
	const { tasks } = stopOn({ ...day, deeds: [...day.deeds, ...before] }, planned);
	const blocks = tasks
		.filter(task => task.isOpen && !comeBack)
		.map(task =>
			deed("answer", { attempt, task: shown(task), said: "blocked", leave: going }),
		);
	const reason = closed ?? "No time";
	return {
		tap: departFromStop(place, {
			reason,
			closed: Boolean(closed),
			comeBack,
			fromAfar: afar,
		}),
		deeds: [...before, ...blocks, going],
	};
};

/** Each attempt's signature is its own, so a new one leaves the earlier attempts' alone. */
const settledBy = ({ kind, answers, isOpen }) =>
	isOpen
		? []
		: answers.filter(answer => kind !== "signature" || isIn(answers.at(-1), answer));

const answer = ({ place, own, deed }, task, n) => {
	const said = choose(SAYINGS[task.kind](task), n);
	const targets = settledBy(task);
	const [{ task: asked, said: saidBefore } = {}] = targets;
	const isUnchanged =
		targets.length === 1 &&
		saidBefore === said &&
		asked.kind === task.kind &&
		(task.kind !== "barcode" || asked.want === task.want);
	return {
		tap: saveResult(place, { taskId: task.id, fields: fieldsFor(said) }),
		deeds: isUnchanged
			? []
			: [
					deed("strike", { targets }),
					deed("answer", { attempt: own.attempt, task: shown(task), said }),
				],
	};
};

const isAhead = ({ stop, own }) =>
	stop.status === "pending" || (stop.status === "arrived" && !own);

const MOVES = {
	accept: ({ day, deed }) =>
		truthOf(day).status === "new" && {
			tap: acceptTransport("T1"),
			deeds: [deed("accept")],
		},

	arrive: (scene, n) => {
		const time = scene.now - (n % 4 ? 0 : EARLIER_MS);
		const at = n % 4 ? undefined : new Date(time).toISOString();
		return (
			isAhead(scene) && {
				tap: arriveAtStop(scene.place, { at }),
				deeds: arriving(scene, time),
			}
		);
	},

	doNextTask: (scene, n) => {
		const task = scene.stop.tasks.find(({ isOpen }) => isOpen);
		return scene.isHere && task && answer(scene, task, n);
	},

	correct: (scene, n) => {
		const task = choose(scene.stop.tasks, n);
		return scene.own && task && answer(scene, task, n >> 2);
	},

	takeBack: ({ stop, own, place, deed }, n) => {
		const task = choose(
			stop.tasks.filter(({ isOpen }) => !isOpen),
			n,
		);
		const tap = (dispatch, getState) => {
			const { tasks } = selectStop(getState(), place);
			return dispatch(
				takeBack(place, currentResult(tasks.find(({ id }) => id === task.id))),
			);
		};
		return own && task && { tap, deeds: [deed("strike", { targets: settledBy(task) })] };
	},

	depart: scene => scene.isHere && leave(scene, {}),
	giveUp: scene => (scene.isHere || isAhead(scene)) && leave(scene, { closed: "Shut" }),
	comeBackLater: scene =>
		(scene.isHere || isAhead(scene)) && leave(scene, { closed: "Lunch", comeBack: true }),
	giveUpFromAfar: scene =>
		scene.own?.left && isAhead(scene) && leave(scene, { closed: "Too late", afar: true }),

	tryAgain: scene =>
		scene.own?.left &&
		scene.stop.status === "done" && {
			tap: tryAgain(scene.place),
			deeds: retrying(scene),
		},

	undoArrived: ({ stop, own, isHere, place, deed }, n) => {
		if (!isHere) return false;
		const withResults = n % 2 === 0;
		const answers = stop.tasks
			.flatMap(task => task.answers)
			.filter(one => withResults && isIn(own, one));
		return {
			tap: undoStep(place, "arrived", { withResults }),
			deeds: [deed("strike", { targets: [...own.arrivals, ...answers] })],
		};
	},

	undoDeparted: ({ own, place, deed }) => {
		if (!own?.left) return false;
		const last = own.leaves.at(-1);
		const cameInOneTap =
			own.ending.closed &&
			own.arrivals.every(({ tapped }) => tapped >= own.leaves[0].tapped);
		const targets = last.afar
			? [last]
			: [...own.leaves, ...(cameInOneTap ? own.arrivals : [])];
		return { tap: undoStep(place, "departed"), deeds: [deed("strike", { targets })] };
	},

	giveEarlierTime: ({ own, place, deed }) => {
		if (!own || own.left - EARLIER_MS < own.time) return false;
		const { attempt, after, ending, comeBack } = own;
		const time = (own.left ?? own.time) - EARLIER_MS;
		return {
			tap: backdateStep(
				place,
				ending ? "departed" : "arrived",
				new Date(time).toISOString(),
			),
			deeds: [
				ending
					? deed("leave", { attempt, time, closed: ending.closed, comeBack })
					: deed("arrive", { attempt, time, after }),
			],
		};
	},
};

const WEIGHTS = { arrive: 4, doNextTask: 7, depart: 2, correct: 2 };

/** One of the moves that the driver who has the transport can make now, with its `name`. */
export const driverMove = (day, now, a, b) => {
	const planned = choose([day.stops[0], ...day.stops], a);
	const stop = stopOn(day, planned);
	const own = stop.current?.driver === day.holder ? stop.current : undefined;
	const scene = {
		...{ day, now, planned, stop, own },
		isHere: Boolean(own) && !own.left,
		place: { transportId: "T1", stopId: stop.id },
		deed: (did, fields) => ({
			did,
			driver: day.holder,
			offer: day.offer,
			stopId: stop.id,
			tapped: now,
			...fields,
		}),
	};
	const moves = Object.entries(MOVES).flatMap(([name, make]) => {
		const move = make(scene, a >> 2);
		return move ? Array(WEIGHTS[name] ?? 1).fill({ name, ...move }) : [];
	});
	return choose(moves, b);
};
