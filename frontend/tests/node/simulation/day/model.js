/*
 * What happened on a day, worked out from what people did. It follows docs/stop-records.md,
 * reads no record, and shares no code with the app.
 *
 * A `day` is what one party knows: `{stops, holder, offer, deeds, late}`. A stop is
 * `{id, tasks}`, and a task `{id, kind, want?}`. `offer` counts the offers, and `late` holds
 * the deeds that reached dispatch while another driver had the transport. A deed is
 * `{did, driver, offer, stopId, tapped}` and, by what was done:
 *
 *   accept
 *   arrive  `attempt` (the driver's count at this stop), `time`, `after` (an earlier attempt)
 *   leave   `attempt`, `time`, `closed`, `comeBack`, `afar`
 *   retry   `leave`
 *   answer  `attempt`, `task` as it was shown, `said`, and the `leave` that blocked it
 *   strike  `targets`, which are undone, taken back or corrected
 */

const NOT_DONE = ["blocked", "refused"];
const GOODS = ["barcode", "quantity"];

const byTime = (a, b) => a.time - b.time;
const isPast = (day, deed) => deed.driver !== day.holder || deed.offer < day.offer;
const yieldsTo = (day, deed, other) => day.late.has(deed) && deed.driver !== other.driver;

export const isIn = (attempt, deed) =>
	deed.driver === attempt?.driver && deed.attempt === attempt.attempt;

const isStruck = (day, deed) =>
	day.deeds.some(other => other.targets?.includes(deed) && !yieldsTo(day, other, deed));

const standing = (day, stopId, did) =>
	day.deeds.filter(
		deed => deed.stopId === stopId && deed.did === did && !isStruck(day, deed),
	);

const attemptsAt = (day, stopId) => {
	const all = standing(day, stopId, "arrive").sort(byTime);
	const firsts = all.filter(
		arrival => all.find(other => isIn(arrival, other)) === arrival,
	);
	const attempts = firsts.map(first => {
		const leaves = standing(day, stopId, "leave").filter(leave => isIn(first, leave));
		const last = leaves.at(-1);
		const onSite = leaves.findLast(leave => !leave.afar);
		const isRetried = day.deeds.some(
			deed => deed.did === "retry" && deed.leave === last && !day.late.has(deed),
		);
		return {
			...first,
			isLate: day.late.has(first),
			arrivals: all.filter(arrival => isIn(first, arrival)),
			leaves,
			left: leaves.toSorted(byTime)[0]?.time,
			ending: onSite && !onSite.closed ? onSite : last,
			comeBack: Boolean(last?.comeBack) || isRetried,
		};
	});
	const [seen, ordered] = [new Set(), []];
	const place = attempt => {
		if (!attempt || seen.has(attempt)) return;
		seen.add(attempt);
		place(attempts.find(other => isIn(attempt.after, other)));
		ordered.push(attempt);
	};
	attempts.forEach(place);
	return ordered;
};

const isThisOffers = (day, attempt) => attempt?.arrivals.some(deed => !isPast(day, deed));

const currentOf = (day, attempts) => {
	const isHolders = attempt => attempt.driver === day.holder;
	return (
		attempts.findLast(attempt => isThisOffers(day, attempt)) ??
		attempts.findLast(one => isHolders(one) || !one.isLate || !attempts.some(isHolders))
	);
};

const fits = (task, { task: asked }) =>
	asked.kind === task.kind && (task.kind !== "barcode" || asked.want === task.want);

const troubleWith = ({ task, said }) => {
	if (NOT_DONE.includes(said)) return said;
	if (task.kind === "barcode" && said !== task.want) return "mismatch";
	if (task.kind === "quantity" && said !== task.want) return "amount";
	return said === "dent" ? "damage" : undefined;
};

/** The answers that count for a task, and those set aside because it now asks for another thing. */
const answersTo = (day, stopId, task, current) => {
	const stillBlocks = answer =>
		!isPast(day, answer) &&
		!(answer.leave && isStruck(day, answer.leave)) &&
		(!isThisOffers(day, current) || isIn(current, answer));
	const given = standing(day, stopId, "answer")
		.filter(answer => answer.task.id === task.id)
		.filter(answer => !NOT_DONE.includes(answer.said) || stillBlocks(answer));
	const fitting = given.filter(answer => fits(task, answer));
	const isTooLateToRedo = current?.left && !current.comeBack && fitting.length === 0;
	const kept = isTooLateToRedo ? given : fitting;
	return {
		answers: kept.filter(
			answer => !kept.some(other => !day.late.has(other) && yieldsTo(day, answer, other)),
		),
		outdated: given.filter(answer => !kept.includes(answer)),
	};
};

const problemsOf = (task, closure) => {
	const done = task.answers.filter(({ said }) => !NOT_DONE.includes(said));
	return [
		...task.answers
			.filter(answer => !(closure && answer.leave))
			.map(answer => troubleWith(answer) ?? (!fits(task, answer) && "changed")),
		...task.outdated
			.map(troubleWith)
			.filter(kind => !["blocked", "mismatch"].includes(kind)),
		done.some(a => done.some(b => a.task.kind === b.task.kind && a.said !== b.said)) &&
			"conflict",
	].filter(Boolean);
};

export const stopOn = (day, { id, tasks: planned }) => {
	const attempts = attemptsAt(day, id);
	const current = currentOf(day, attempts);
	const answered = planned.map(task => ({
		...task,
		...answersTo(day, id, task, current),
	}));

	const handsOverGoods = answered.some(
		({ kind, answers }) =>
			GOODS.includes(kind) &&
			answers.some(
				answer =>
					isIn(current, answer) &&
					!(current.leaves[0]?.tapped < answer.tapped) &&
					![...NOT_DONE, "none"].includes(answer.said),
			),
	);
	const mustSignAgain = attempts.length > 1 && handsOverGoods;
	const tasks = answered.map(task => ({
		...task,
		isOpen: !task.answers.some(
			answer => !(task.kind === "signature" && mustSignAgain) || isIn(current, answer),
		),
	}));

	const isWorkLeft = tasks.some(task => task.isOpen);
	const { ending } = current ?? {};
	const closure = ending?.closed && !isPast(day, ending);
	const statusNow = () => {
		if (!current) return "pending";
		if (!ending) return isWorkLeft || tasks.length === 0 ? "arrived" : "done";
		return isWorkLeft || current.comeBack || (ending.closed && !closure)
			? "pending"
			: "done";
	};
	const problems = [
		...(closure ? ["closed"] : []),
		...tasks.flatMap(task => problemsOf(task, closure)),
	];
	return { id, status: statusNow(), attempts, current, tasks, problems };
};

/** Trouble at a stop or with a task that the plan no longer has there. */
const hasTroubleOffPlan = day =>
	[...new Set(day.deeds.map(deed => deed.stopId))].some(id => {
		const planned = day.stops.find(stop => stop.id === id)?.tasks ?? [];
		const gone = day.deeds
			.filter(
				({ stopId, task }) =>
					stopId === id && task && !planned.some(one => one.id === task.id),
			)
			.map(({ task }) => [task.id, task]);
		return stopOn(day, { id, tasks: [...new Map(gone).values()] }).problems.length > 0;
	});

const iso = time => time && new Date(time).toISOString();

/** In the form of `asShown`. */
export const truthOf = day => {
	const stops = day.stops.map(stop => stopOn(day, stop));
	const isAccepted = day.deeds.some(deed => deed.did === "accept" && !isPast(day, deed));
	const statusNow = () => {
		if (stops.every(stop => stop.status === "done")) return "done";
		if (stops.some(stop => isThisOffers(day, stop.current))) return "in_progress";
		if (!isAccepted) return "new";
		return stops.some(stop => stop.current?.driver === day.holder)
			? "in_progress"
			: "accepted";
	};
	return {
		status: statusNow(),
		hasProblems: stops.some(stop => stop.problems.length > 0) || hasTroubleOffPlan(day),
		stops: stops.map(({ id, status, attempts, current, tasks, problems }) => ({
			id,
			status,
			times: [iso(current?.time), iso(current?.left)],
			attempts: attempts.map(({ time, left, ending }) => [
				iso(time),
				iso(left),
				ending?.closed,
			]),
			tasks: tasks.map(({ isOpen, answers }) => [
				isOpen,
				...answers.map(({ said }) => said),
			]),
			problems: problems.sort(),
		})),
	};
};
