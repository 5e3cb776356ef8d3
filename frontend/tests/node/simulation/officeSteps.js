import { DAY, MINUTE } from "../support/world.js";

const YEAR = 365 * DAY;
const DISPATCHERS_DOINGS = ["putTransport", "withdraw", "sendMessage"];

const choose = (list, n) => list[n % list.length];

/** From the first backup on, what the dispatcher does is noted, to be done again after a restore. */
const openOffice = run => {
	const office = { log: [], backups: [], doings: { ...run.dispatcher } };
	for (const name of DISPATCHERS_DOINGS) {
		run.dispatcher[name] = (...args) => {
			const made = office.doings[name](...args);
			office.log.push([name, name === "sendMessage" ? [args[0], made] : args]);
			return made;
		};
	}
	// A full phone gives up what it has sent, so a restore could then lose it for good.
	const { failStorage } = run;
	failStorage({ steps: 0 });
	run.failStorage = failure => failStorage({ ...failure, isFull: false });
	return office;
};

export const OFFICE_MISHAPS = {
	backUp: (run, a) => {
		const office = (run.office ??= openOffice(run));
		if (a % 2) run.api.restart();
		office.backups.push({ restore: run.api.backUp(), logLength: office.log.length });
	},

	restore: (run, a) => {
		if (!run.office) return;
		const { backups, log, doings } = run.office;
		const { restore, logLength } = choose(backups, a);
		backups.length = (a % backups.length) + 1;
		restore();
		for (const [name, args] of log.slice(logLength)) doings[name](...args);
	},

	restartService: ({ api }) => api.restart(),

	setClock: ({ phone }, a) => {
		phone.clockSkewMs = choose([-YEAR, -DAY, -MINUTE, 0, 0, 12 * MINUTE, DAY, YEAR], a);
	},
};

export const OFFICE_WEIGHTS = { backUp: 2, restore: 2, setClock: 2 };
