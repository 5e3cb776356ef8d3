import { once, partition } from "es-toolkit";
import { weakMapMemoize } from "reselect";
import { currentAttempt } from "../apply/attempts.js";
import { DAY_MS } from "../clocks.js";
import { definedFields } from "../definedFields.js";
import { isFinished } from "../vocabulary.js";
import { amountsAt, balancesOf, capped, unitKeyOf } from "./amounts.js";
import { lessWhatWasLeft, wasLeft, wasSeen } from "./goodsLeft.js";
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

const isVisited = stop => stop.visits.length > 0 && Boolean(currentAttempt(stop));
const isGivenUp = stop => stop.status === "done" && !wasServed(stop);

const listsNoGoods = stop => linesAt(stop).every(line => !line.planned && !line.extra);

const namesAllItsGoods = stop => {
	const count = linesAt(stop).filter(line => line.isLabel && line.expectedCode).length;
	return (
		count > 0 && amountsAt(stop).every(line => line.isWeighed || line.planned <= count)
	);
};

const lacksOnlyMissingLabels = stop => {
	const rest = linesAt(stop).filter(line => line.isLabel && !isHandedOver(line));
	return rest.length > 0 && rest.every(line => line.missing) && namesAllItsGoods(stop);
};

/* A stop's labels and amounts may be the same goods, so only one of the two speaks for them. */

const loadedAt = stop => {
	const loaded = linesAt(stop).filter(isHandedOver);
	return loaded.some(line => line.isLabel) ? loaded.filter(line => line.isLabel) : loaded;
};

/** What a delivery has not taken, of the lines that `isAboard`. */
const stayingAt = (stop, isAboard, balances) => {
	const staying = linesAt(stop).filter(line => line.stays > 0);
	const [labels, amounts] = partition(staying, line => line.isLabel);
	if (labels.length === 0)
		return amounts.length > 0 && lacksOnlyMissingLabels(stop)
			? []
			: amounts.filter(isAboard);
	const named = labels.filter(isAboard);
	// Where the loads counted fewer than these labels, nobody knows which of them came.
	const fewer = amounts.find(
		line =>
			line.stays >= named.length && balances.get(unitKeyOf(line))?.aboard < named.length,
	);
	return fewer ? [fewer] : named;
};

const asLoaded = (loads, labels, only) =>
	loads.flatMap(load =>
		loadedAt(load).map(line => ({
			stop: labels.get(line)?.next?.stop ?? only ?? load,
			line,
			number: totalOf(line),
			leftOver: Boolean(only && isGivenUp(only)),
		})),
	);

/** A label that a later stop asks for stays its refusing stop's, until that one has dealt with it. */
const isPassedOn = ({ line, from }) => (wasLeft(from) ? wasSeen(line) : line.open === 0);

const isLabelAboard = (label, isLegAboard) => {
	const { stop, line, from, next, isGone } = label;
	if (next && isPassedOn(next)) return false;
	if (from && !from.isLoad) return isPassedOn(label);
	if (from && isHandedOver(from.line)) return true;
	// The driver's own word on this pallet outweighs what other stops say.
	if (isGone || from?.line.isShort)
		return Boolean(line.result && !line.result.departureId);
	return isLegAboard && (!from || isVisited(stop));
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
		const isAboard = line =>
			line.isLabel
				? isLabelAboard(labels.get(line), isLegAboard)
				: isLegAboard || balances.has(unitKeyOf(line));
		return stayingAt(stop, isAboard, balances).map(line => ({
			stop,
			line,
			number: line.stays,
			leftOver: line.isShort && !isGoingOn,
		}));
	});
};

/** The deliveries' labels that came from a load or a refusal. */
const followed = labels => [...labels.values()].filter(({ from }) => from);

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
	const askedFor = once(
		() => new Set(followed(labels).map(({ line }) => line.expectedCode)),
	);
	const hasSign = ({ line }) =>
		line.extra > 0 ||
		line.result?.revision < transport.revision ||
		askedFor().has(line.code);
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
	const loads = legs.flatMap(leg => leg.loads);
	const deliveries = legs.flatMap(leg => leg.deliveries);
	const loaded = loads.filter(wasLoaded);
	// Until a delivery is tried, the loads say best what is aboard.
	const isAsLoaded =
		legs[0].loads.length > 0 &&
		!deliveries.some(isVisited) &&
		loaded.every(stop => loadedAt(stop).length > 0);
	const only = deliveries.length === 1 && legs.length === 1 ? deliveries[0] : undefined;
	if (isAsLoaded) return asLoaded(loaded, labels, only);

	const delivering = legs.filter(leg => leg.deliveries.length > 0);
	const balances = balancesOf(delivering);
	const known = { labels, balances, hasBegun: [...loads, ...deliveries].some(isVisited) };
	const asked = delivering.flatMap(leg => forLeg(leg, known));
	return [
		...capped(asked, balances),
		...unaskedFor(delivering, known, transport),
		...collected(legs.at(-1), labels),
	];
};

const fold = weakMapMemoize(transport => {
	const legs = legsOf(transport);
	const labels = followLabels(legs);
	const parts = lessWhatWasLeft(partsAboard(transport, legs, labels), transport, labels);
	const onBoard = parts.map(({ stop, line, number, leftOver }) =>
		definedFields({
			stopId: stop.id,
			taskId: line?.taskId,
			code: line?.code,
			number: line && !line.isLabel ? number : undefined,
			unit: line?.unit,
			leftOver: Boolean(leftOver || transport.withdrawnAt),
		}),
	);
	return { onBoard, troubled: followed(labels).filter(({ from }) => from.line.isShort) };
});

/**
 * What one stop's problem with a label means for a later delivery that asks for it:
 *
 *   moves      labels that one stop refused and a later one took, as `{code, fromStopId, toStopId}`
 *   returning  the ids of the tasks whose label another stop refused
 *   notLoaded  the ids of the tasks whose label never came aboard
 */
export const goodsOf = weakMapMemoize(transport => {
	// A scan on a day with no problem does not wait for the fold.
	const troubled = transport.hasProblems ? fold(transport).troubled : [];
	const [neverAboard, refused] = partition(troubled, ({ from }) => from.isLoad);
	const taskIdsOf = labels => new Set(labels.map(({ line }) => line.taskId));
	return {
		moves: refused
			.filter(({ line }) => isHandedOver(line))
			.map(({ stop, line, from }) => ({
				code: line.code,
				fromStopId: from.stop.id,
				toStopId: stop.id,
			})),
		returning: taskIdsOf(refused),
		notLoaded: taskIdsOf(
			neverAboard.filter(({ line }) => !line.result || line.notLoaded),
		),
	};
});

/** Before arrivals kept their place, a driver could not say where goods were left, so those drop off after a day. */
const isForgotten = (transport, now) => {
	if (!isFinished(transport)) return false;
	const attempts = transport.stops.flatMap(stop => currentAttempt(stop) ?? []);
	const isRecent = ({ arrival, departure = arrival }) =>
		now - Date.parse(departure.at) <= DAY_MS;
	return attempts.length > 0 && !attempts.some(keptPlace) && !attempts.some(isRecent);
};

/** All that is on the truck, as `{stopId, taskId?, code?, number?, unit?, leftOver}`. */
export const onBoardOf = (transport, now) =>
	isForgotten(transport, now) ? [] : fold(transport).onBoard;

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
