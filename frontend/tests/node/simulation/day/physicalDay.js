import fc from "fast-check";

/*
 * A day as it is in the world, which knows nothing of the app or its records.
 *
 *   pallets  {code, forStop, at}. `at` is DEPOT, TRUCK, NOWHERE or YARD, or else the visit that took it
 *   visits   {stopId, place, arrivedAt, departedAt, waitedMin, signer, isLoadedAfter}, in order
 *   plan     the dispatcher's, which says of each stop how its goods are listed
 */

export const [DEPOT, TRUCK, NOWHERE, YARD] = ["depot", "truck", "nowhere", "yard"];
export const LOAD = "load";
export const RETURNS = "returns";

const THROWS = 2000;
const LISTINGS = ["labels", "labels", "count", "both", "both", "nothing"];

export const createDice = seed => {
	const throws = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: THROWS });
	const below = limit => throws.pop() % limit;
	return {
		below,
		oneIn: count => below(count) === 0,
		pick: list => list[below(list.length)],
		some: list => list.filter(() => below(2) === 0),
	};
};

export const hasLabels = ({ tasks }) => tasks.some(({ kind }) => kind === "barcode");
export const hasCount = ({ tasks }) => tasks.some(({ kind }) => kind === "quantity");

/** Places are 50 km apart. */
export const placeNumber = number => ({
	name: `Place ${number}`,
	address: `${number} Dock Road`,
	reference: `DN-${number}`,
	lat: 48 + number * 0.45,
	lon: 9,
});

export const stopFor = (id, kind, place, pallets, listing, isSigned) => ({
	id,
	kind,
	...place,
	tasks: [
		...(["labels", "both"].includes(listing) ? pallets : []).map(({ code }) => ({
			id: `${id}-${code}`,
			kind: "barcode",
			expectedCode: code,
		})),
		...(["count", "both"].includes(listing)
			? [
					{
						id: `${id}-count`,
						kind: "quantity",
						expectedNumber: pallets.length,
						unit: "pallets",
					},
				]
			: []),
		...(isSigned || listing === "nothing"
			? [{ id: `${id}-sign`, kind: "signature" }]
			: []),
	],
});

export const createDay = dice => {
	const pallets = [];
	const drops = Array.from({ length: 1 + dice.below(3) }, (_, index) => {
		const id = `drop${index + 1}`;
		const own = Array.from({ length: 1 + dice.below(3) }, (_, number) => ({
			code: `P${index + 1}-${number + 1}`,
			forStop: id,
		}));
		pallets.push(...own);
		return stopFor(
			id,
			"unload",
			placeNumber(index + 1),
			own,
			dice.pick(LISTINGS),
			!dice.oneIn(4),
		);
	});
	const load =
		!dice.oneIn(4) &&
		stopFor(LOAD, "load", placeNumber(0), pallets, dice.pick(LISTINGS), false);

	// Nobody could tell from the papers which drop lacks a pallet that neither side names.
	const isTraceable = ({ forStop }) => {
		const drop = drops.find(({ id }) => id === forStop);
		return [hasLabels, drops.length === 1 && hasCount].some(
			lists => lists && lists(load) && lists(drop),
		);
	};
	for (const pallet of pallets) {
		const isMissing =
			load && pallet !== pallets[0] && isTraceable(pallet) && dice.oneIn(6);
		pallet.at = isMissing ? NOWHERE : load ? DEPOT : TRUCK;
	}
	return {
		pallets,
		visits: [],
		toFetch: new Map(),
		places: drops.length + 1,
		plan: { id: "T1", driverId: "paid", stops: load ? [load, ...drops] : drops },
	};
};

export const palletsAt = (day, where) => day.pallets.filter(({ at }) => at === where);

/** The pallets that a stop is about. */
export const palletsFor = (day, stop) =>
	day.pallets.filter(({ code, forStop }) =>
		stop.id === RETURNS
			? stop.tasks.some(({ expectedCode }) => expectedCode === code)
			: stop.id === LOAD || forStop === stop.id,
	);
