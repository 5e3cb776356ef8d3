import { codesMatch, printableCode } from "../codes/codesMatch.js";
import { unitOf } from "../taskKinds/amount.js";
import { rulesOf, TASK } from "../taskKinds/kinds.js";
import { isNone, REASON } from "../vocabulary.js";
import { formatAmount } from "../words/numbers.js";
import { currentResult, findingsOf, isBlocked, standInOf } from "./results.js";

const STAYS_ON_BOARD = new Set([REASON.refused, REASON.notDelivered]);

const isClosed = stop => stop.problems.some(({ kind }) => kind === "closed");

const goodsAt = stop =>
	stop.tasks
		.filter(task => rulesOf(task).isGoods)
		.flatMap(task =>
			findingsOf(task).filter(({ result }) => result === currentResult(task)),
		);

const isAnyHandedOver = stop =>
	goodsAt(stop).some(({ result }) => !isBlocked(result) && !isNone(result));

/** Whether some attempt got as far as the goods, whatever is left to do there. */
export const wasServed = stop =>
	(stop.status === "done" && !isClosed(stop)) ||
	stop.attempts.some(({ departedAt, closedReason }) => departedAt && !closedReason);

export const wasLoaded = stop => wasServed(stop) || isAnyHandedOver(stop);

/**
 * The plan does not say which goods go where, so the order of its stops must. A leg is
 * `{loads, deliveries}`: some loads in a row, if any, and the stops up to the next load.
 */
export const legsOf = ({ stops }) => {
	const legs = [{ loads: [], deliveries: [] }];
	for (const stop of stops) {
		const isLoad = stop.kind === "load";
		if (isLoad && legs.at(-1).deliveries.length > 0)
			legs.push({ loads: [], deliveries: [] });
		legs.at(-1)[isLoad ? "loads" : "deliveries"].push(stop);
	}
	return legs;
};

const leftOf = (finding, isGivenUp, neverLoaded) => {
	const { task, result, problem } = finding;
	const asked = result.asked ?? task;
	const stays =
		STAYS_ON_BOARD.has(result.reasonCode) || (isGivenUp && problem === "blocked");
	if (!stays || !problem) return [];
	if (standInOf(finding)) return [standInOf(finding)];
	if (asked.kind === TASK.barcode)
		return neverLoaded.some(code => codesMatch(code, asked.expectedCode))
			? []
			: [asked.label ?? printableCode(asked.expectedCode ?? result.value ?? "A pallet")];
	const rest = Number((asked.expectedNumber - (result.number ?? 0)).toFixed(3));
	return rest > 0 ? [formatAmount(rest, unitOf(asked))] : [];
};

const leftAt = (transport, stop, neverLoaded) => {
	const items = goodsAt(stop).flatMap(finding =>
		leftOf(finding, isClosed(stop), neverLoaded),
	);
	return items.length === 0 && isClosed(stop) && !wasLoaded(stop)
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
	legsOf(transport).flatMap(({ loads, deliveries }) => {
		const troubled = deliveries.filter(
			stop => stop.problems.length > 0 && !stop.comeBack,
		);
		const isEmpty =
			loads.length > 0 && loads.every(stop => isClosed(stop) && !wasLoaded(stop));
		if (troubled.length === 0 || isEmpty) return [];
		const neverLoaded = loads
			.flatMap(goodsAt)
			.filter(({ result }) =>
				[REASON.refused, REASON.missing].includes(result.reasonCode),
			)
			.map(({ task }) => task.expectedCode);
		return troubled
			.map(stop => ({ stop, items: leftAt(transport, stop, neverLoaded) }))
			.filter(({ items }) => items.length > 0);
	});
