import {
	hasLabels,
	LOAD,
	palletsAt,
	placeNumber,
	RETURNS,
	stopFor,
	TRUCK,
} from "./physicalDay.js";

export const sendPlan = ({ day: { plan }, world }) =>
	world.dispatcher.putTransport({
		...plan,
		stops: plan.stops.map((stop, seq) => ({ ...stop, seq })),
	});

const hasReturns = ({ plan }) => plan.stops.some(({ id }) => id === RETURNS);

const changeDrop = ({ day, dice }, change) => {
	const drop = dice.pick(day.plan.stops.filter(({ id }) => id !== LOAD));
	day.plan.stops = day.plan.stops.map(stop =>
		stop === drop ? { ...stop, ...change(stop) } : stop,
	);
	return drop.id;
};

/** What a dispatcher may do at any moment. Each answers what it did, if it could. */
export const OFFICE_MOVES = {
	redirect: run =>
		!hasReturns(run.day) && changeDrop(run, () => placeNumber(run.day.places++)),

	mendAddress: run => changeDrop(run, ({ address }) => ({ address: `${address}a` })),
};

/** A stop at the depot for the labelled pallets that nobody took. */
export const addReturns = run => {
	const { day } = run;
	const pallets = palletsAt(day, TRUCK).filter(({ forStop }) =>
		hasLabels(day.plan.stops.find(({ id }) => id === forStop)),
	);
	if (pallets.length === 0 || hasReturns(day)) return false;
	day.plan.stops.push(
		stopFor(RETURNS, "unload", placeNumber(0), pallets, "labels", true),
	);
	return sendPlan(run);
};
