import { choose } from "./driverMoves.js";

export const DRIVERS = ["paid", "noreject"];

const TASKS = [
	{ kind: "barcode", want: "P1" },
	{ kind: "quantity", want: 10 },
	{ kind: "signature" },
	{ kind: "damage" },
	{ kind: "barcode", want: "P2" },
	{ kind: "quantity", want: 8 },
];
const TASK_IDS = ["t0", "t1", "t2", "t3"];
const STOP_IDS = ["s1", "s2"];

const taskOf = (slot, sort) => ({ id: TASK_IDS[slot], ...TASKS[sort] });

export const FIRST_PLANS = [
	[
		[0, 2],
		[1, 3],
	],
	[[1, 2, 3], []],
	[[0], [1]],
	[[3]],
].map(stops =>
	stops.map((slots, index) => ({
		id: STOP_IDS[index],
		tasks: slots.map(slot => taskOf(slot, slot)),
	})),
);

/** The plan as dispatch sends it. */
export const planFor = ({ holder, stops }) => ({
	id: "T1",
	driverId: holder,
	stops: stops.map(({ id, tasks }, index) => ({
		...{ id, seq: index + 1, address: "Dock Road", lat: 53.5, lon: 9.9 },
		tasks: tasks.map(({ want, ...task }) => ({
			...task,
			[task.kind === "barcode" ? "expectedCode" : "expectedNumber"]: want,
		})),
	})),
});

const without = (stops, taskId) =>
	stops.map(stop => ({ ...stop, tasks: stop.tasks.filter(({ id }) => id !== taskId) }));

const offeredTo = (day, holder) => ({ holder, offer: day.offer + 1, isWithdrawn: false });

const edit = change => (day, a, b) => ({
	stops: change(day.stops, a, b),
	...(day.isWithdrawn && offeredTo(day, day.holder)),
});

/** Each answers what it changes of the day. */
export const DISPATCH_MOVES = {
	changeTask: edit((stops, a, b) => {
		const changed = taskOf(a % TASK_IDS.length, b % TASKS.length);
		return stops.map(stop => ({
			...stop,
			tasks: stop.tasks.map(task => (task.id === changed.id ? changed : task)),
		}));
	}),
	removeTask: edit((stops, a) => without(stops, choose(TASK_IDS, a))),
	addOrMoveTask: edit((stops, a, b) => {
		const task = taskOf(a % TASK_IDS.length, a % TASK_IDS.length);
		return without(stops, task.id).map((stop, index) =>
			index === b % stops.length ? { ...stop, tasks: [...stop.tasks, task] } : stop,
		);
	}),
	removeOrAddStop: edit((stops, a) =>
		stops.length > 1
			? [choose(stops, a)]
			: [...stops, { id: STOP_IDS.find(id => id !== stops[0].id), tasks: [] }],
	),
	reassign: day =>
		offeredTo(
			day,
			DRIVERS.find(driver => driver !== day.holder),
		),
	withdraw: () => ({ isWithdrawn: true }),
	offerAgain: day => offeredTo(day, day.holder),
};
