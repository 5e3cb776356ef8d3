import { once } from "es-toolkit";
import { currentAttempt } from "../apply/attempts.js";
import { definedFields } from "../definedFields.js";
import { isFinished } from "../vocabulary.js";
import { amountsAt, balancesOf, capped, unitKeyOf } from "./amounts.js";
import { lessWhatWasLeft } from "./goodsLeft.js";
import { wasServed } from "./handover.js";
import { followLabels } from "./labels.js";
import { legsOf, wasLoaded } from "./legs.js";
import { isHandedOver, linesAt, totalOf } from "./lines.js";
import { keptPlace } from "./place.js";

/*
 * The one fold that says where a transport's goods are. A part of the cargo is
 * `{stop, line?, number?, leftOver}`: it is for `stop`, and with no `line` it is all of that
 * stop's goods. It is left over when no stop is going to take it.
 */

const UNPLACED_GOODS_MS = 24 * 60 * 60 * 1000;

const isVisited = stop => stop.visits.length > 0 && Boolean(currentAttempt(stop));
const isGivenUp = stop => stop.status === "done" && !wasServed(stop);

/** A stop's labels and amounts may be the same goods, so where it has labels, those speak for both. */
const labelsElseAmounts = lines =>
	lines.some(line => line.isLabel) ? lines.filter(line => line.isLabel) : lines;

const loadedAt = stop => labelsElseAmounts(linesAt(stop).filter(isHandedOver));

const asLoaded = (loads, labels, only) =>
	loads.flatMap(load =>
		loadedAt(load).map(line => ({
			stop: labels.get(line)?.next?.stop ?? only ?? load,
			line,
			number: totalOf(line),
			leftOver: Boolean(only && isGivenUp(only)),
		})),
	);

const listsNoGoods = stop => linesAt(stop).every(line => !line.planned && !line.extra);

const namesAllItsGoods = stop => {
	const count = linesAt(stop).filter(line => line.isLabel && line.expectedCode).length;
	return (
		count > 0 && amountsAt(stop).every(line => line.isWeighed || line.planned <= count)
	);
};

/** Where labels name all of a stop's goods and one is not handed over, it is what the amounts lack too. */
const stayingAt = stop => {
	const lines = linesAt(stop);
	const staying = lines.filter(line => line.stays > 0);
	const isToldByLabels =
		staying.length > 0 &&
		lines.some(line => line.isLabel && !isHandedOver(line)) &&
		namesAllItsGoods(stop);
	return isToldByLabels
		? staying.filter(line => line.isLabel)
		: labelsElseAmounts(staying);
};

/** A label that a later stop asks for stays its refusing stop's, until that one has dealt with it. */
const isLabelAboard = ({ stop, line, from, next, isGone }, isLegAboard) => {
	if (next?.line.open === 0) return false;
	if (from && !from.isLoad) return line.open === 0;
	if (from && isHandedOver(from.line)) return true;
	// The driver's own word on this pallet outweighs what other stops say.
	if (isGone || from?.line.isShort)
		return Boolean(line.result && !line.result.departureId);
	return isLegAboard && (!from || isVisited(stop));
};

/** Where the loads counted fewer than these labels, nobody knows which of them are aboard. */
const countInPlaceOf = (staying, stop, balances) => {
	const count =
		staying[0]?.isLabel &&
		amountsAt(stop).find(
			line =>
				line.stays >= staying.length &&
				balances.get(unitKeyOf(line))?.aboard < staying.length,
		);
	return count ? [count] : undefined;
};

/** The deliveries say what is aboard for them. One that lists no goods has all that was loaded. */
const forLeg = ({ loads, deliveries }, { labels, balances, hasBegun }) => {
	const isLoaded = loads.length > 0 ? loads.some(wasLoaded) : hasBegun;
	// A driver who got as far as a delivery had its goods, unless the loads say otherwise.
	const mayBeLoaded = !loads.every(load => load.status === "done");
	return deliveries.flatMap(stop => {
		const isLegAboard = isLoaded || (mayBeLoaded && isVisited(stop));
		if (listsNoGoods(stop)) {
			if (!isLegAboard || wasServed(stop)) return [];
			const loaded = deliveries.length === 1 ? asLoaded(loads, labels, stop) : [];
			return loaded.length > 0 ? loaded : { stop, leftOver: isGivenUp(stop) };
		}
		const isGoingOn = stop.comeBack || stop.redirected;
		const staying = stayingAt(stop).filter(line =>
			line.isLabel
				? isLabelAboard(labels.get(line), isLegAboard)
				: isLegAboard || balances.has(unitKeyOf(line)),
		);
		return (countInPlaceOf(staying, stop, balances) ?? staying).map(line => ({
			stop,
			line,
			number: line.stays,
			leftOver: line.isShort && !isGoingOn,
		}));
	});
};

/**
 * What was loaded and no delivery asks for. A load's tasks may be for papers or empties too,
 * so this takes a sign: more came aboard than was planned, the plan has changed since, or
 * another pallet went in its place.
 */
const unaskedFor = (legs, { labels, balances }, transport) => {
	const lastVague = legs.findLastIndex(leg => !leg.deliveries.every(namesAllItsGoods));
	const unclaimed = legs
		.slice(lastVague + 1)
		.flatMap(({ loads }) => loads)
		.flatMap(stop => {
			const loaded = loadedAt(stop).filter(line => line.code);
			const rest = loaded.filter(line => !labels.get(line).next);
			return rest.length < loaded.length ? rest.map(line => ({ stop, line })) : [];
		});
	const surplus = [...balances.values()]
		.filter(one => one.surplus > 0)
		.map(one => ({ ...one.last, number: one.surplus }));
	const swappedOut = once(
		() =>
			new Set(
				[...labels.values()]
					.filter(({ from }) => from)
					.map(({ line }) => line.expectedCode),
			),
	);
	const hasSign = ({ line }) =>
		line.extra > 0 ||
		line.result?.revision < transport.revision ||
		swappedOut().has(line.code);
	return (unclaimed.length > 0 ? unclaimed : surplus)
		.filter(hasSign)
		.map(part => ({ ...part, leftOver: isFinished(transport) }));
};

/** A transport may end with a collection, whose goods then go where the plan does not say. */
const collected = ({ loads, deliveries }, labels) =>
	(deliveries.length === 0 ? loads : [])
		.filter(wasLoaded)
		.flatMap(stop => (loadedAt(stop).length > 0 ? asLoaded([stop], labels) : { stop }));

const partsAboard = (transport, legs, labels) => {
	const [loads, deliveries] = ["loads", "deliveries"].map(name =>
		legs.flatMap(leg => leg[name]),
	);
	const loaded = loads.filter(wasLoaded);
	// Until a delivery is tried, the loads say best what is aboard.
	const isAsLoaded =
		legs[0].loads.length > 0 &&
		!deliveries.some(isVisited) &&
		loaded.every(stop => loadedAt(stop).length > 0);
	if (isAsLoaded)
		return asLoaded(
			loaded,
			labels,
			deliveries.length === 1 && legs.length === 1 ? deliveries[0] : undefined,
		);

	const delivering = legs.filter(leg => leg.deliveries.length > 0);
	const known = {
		labels,
		balances: balancesOf(delivering),
		hasBegun: [...loads, ...deliveries].some(isVisited),
	};
	return [
		...capped(
			delivering.flatMap(leg => forLeg(leg, known)),
			known.balances,
		),
		...unaskedFor(delivering, known, transport),
		...collected(legs.at(-1), labels),
	];
};

const foldGoods = transport => {
	const legs = legsOf(transport);
	const labels = followLabels(legs);
	const followed = [...labels.values()].filter(({ from }) => from);
	return {
		onBoard: lessWhatWasLeft(partsAboard(transport, legs, labels), transport).map(
			({ stop, line, number, leftOver }) =>
				definedFields({
					stopId: stop.id,
					taskId: line?.taskId,
					code: line?.code,
					number: line && !line.isLabel ? number : undefined,
					unit: line?.unit,
					leftOver: Boolean(leftOver || transport.withdrawnAt),
				}),
		),
		moves: followed
			.filter(({ line, from }) => !from.isLoad && isHandedOver(line))
			.map(({ stop, line, from }) => ({
				code: line.code,
				fromStopId: from.stop.id,
				toStopId: stop.id,
			})),
		returning: new Set(
			followed.filter(({ from }) => !from.isLoad).map(({ line }) => line.taskId),
		),
		notLoaded: new Set(
			followed
				.filter(({ from }) => from.isLoad && from.line.isShort)
				.filter(({ line }) => !line.result || line.notLoaded)
				.map(({ line }) => line.taskId),
		),
	};
};

const folds = new WeakMap();
const UNTROUBLED = { moves: [], returning: new Set(), notLoaded: new Set() };

/**
 *   onBoard    all that is on the truck, as `{stopId, taskId?, code?, number?, unit?, leftOver}`
 *   moves      labels that one stop refused and a later one took, as `{code, fromStopId, toStopId}`
 *   returning  the ids of the deliveries' tasks whose label another stop refused
 *   notLoaded  the ids of the deliveries' tasks whose label never came aboard
 */
export const goodsOf = transport => {
	if (!folds.has(transport))
		folds.set(
			transport,
			once(() => foldGoods(transport)),
		);
	const fold = folds.get(transport);
	// A scan on a day with no problem does not wait for the fold.
	const ifTroubled = () => (transport.hasProblems ? fold() : UNTROUBLED);
	return {
		get onBoard() {
			return fold().onBoard;
		},
		get moves() {
			return ifTroubled().moves;
		},
		get returning() {
			return ifTroubled().returning;
		},
		get notLoaded() {
			return ifTroubled().notLoaded;
		},
	};
};

/** Before arrivals kept their place, a driver could not say where goods were left, so those drop off after a day. */
const isForgotten = (transport, now) => {
	if (!isFinished(transport)) return false;
	const attempts = transport.stops.flatMap(stop => currentAttempt(stop) ?? []);
	const times = attempts.map(
		({ arrival, departure = arrival }) => Date.parse(departure.at) || 0,
	);
	return (
		attempts.length > 0 &&
		!attempts.some(keptPlace) &&
		now - Math.max(...times) > UNPLACED_GOODS_MS
	);
};

export const onBoardOf = (transport, now) =>
	isForgotten(transport, now) ? [] : goodsOf(transport).onBoard;

/** What is on the truck with no stop to go to. */
export const leftOversOf = (transport, now) =>
	transport.hasProblems || isFinished(transport)
		? onBoardOf(transport, now).filter(({ leftOver }) => leftOver)
		: [];

/** The stop's own goods. The transport's cargo is that only if no other stop shares it. */
export const cargoOf = ({ stops, cargo }, stop) => {
	const others = stops.filter(({ id }) => id !== stop.id);
	const isOpposite = other => stop.kind && other.kind && other.kind !== stop.kind;
	const hasItAll =
		others.every(isOpposite) || (others.length === 1 && !(stop.kind && others[0].kind));
	return stop.cargo ?? ((hasItAll && cargo) || undefined);
};
