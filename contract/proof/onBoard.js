import { isBlocked, outcomesOf } from "../results.js";
import { rulesOf, TASK, unitOf } from "../taskKinds.js";
import { REASON } from "../vocabulary.js";
import { formatAmount } from "./format.js";
import { printableCode } from "./words.js";

const STAYS_ON_BOARD = new Set([REASON.refused, REASON.notDelivered]);

const leftOf = ({ task, result, problem }, isGivenUp) => {
	const asked = result.asked ?? task;
	const stays =
		STAYS_ON_BOARD.has(result.reasonCode) || (isGivenUp && problem === "blocked");
	if (!stays || !problem || !rulesOf(asked).isGoods) return [];
	if (asked.kind === TASK.barcode)
		return [
			asked.label ?? printableCode(asked.expectedCode ?? result.value ?? "A pallet"),
		];
	const rest = Number((asked.expectedNumber - (result.number ?? 0)).toFixed(3));
	return rest > 0 ? [formatAmount(rest, unitOf(asked))] : [];
};

const leftAt = (transport, stop) => {
	if (stop.kind === "load" || stop.comeBack || stop.problems.length === 0) return [];
	const isGivenUp = stop.problems.some(({ kind }) => kind === "closed");
	const outcomes = stop.tasks.flatMap(outcomesOf);
	const items = outcomes.flatMap(outcome => leftOf(outcome, isGivenUp));
	const isAnyHandedOver = outcomes.some(
		({ task, result }) => rulesOf(task).isGoods && !isBlocked(result),
	);
	return items.length === 0 && isGivenUp && !isAnyHandedOver
		? [cargoOf(transport, stop) ?? "The goods"]
		: items;
};

/** The stop's own goods. The transport's cargo is that only if no other stop shares it. */
export const cargoOf = ({ stops, cargo }, stop) => {
	const others = stops.filter(({ id }) => id !== stop.id);
	const isOpposite = other => stop.kind && other.kind && other.kind !== stop.kind;
	const hasItAll =
		others.every(isOpposite) || (others.length === 1 && !(stop.kind && others[0].kind));
	return stop.cargo ?? ((hasItAll && cargo) || undefined);
};

/** What refusals and given-up deliveries have left on the truck, as `{stop, items}`. */
export const stillOnBoard = transport =>
	transport.stops
		.map(stop => ({ stop, items: leftAt(transport, stop) }))
		.filter(({ items }) => items.length > 0);
