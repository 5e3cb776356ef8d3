import { LIMITS } from "../contract/limits.js";
import { Refusal } from "./refusal.js";

const isContainer = value => typeof value === "object" && value !== null;

const isDeeperThan = (levels, value) =>
	isContainer(value) &&
	(levels === 0 || Object.values(value).some(part => isDeeperThan(levels - 1, part)));

export const refuseDeepNesting = input => {
	if (isDeeperThan(LIMITS.nesting, input)) {
		throw new Refusal(400, `The data is nested more than ${LIMITS.nesting} levels deep.`);
	}
};

/** Before any schema, which would keep a complaint about each entry that it can't read. */
export const refuseHugeLists = input => {
	const waiting = [input].filter(isContainer);
	let entries = 0;
	while (waiting.length > 0) {
		const container = waiting.pop();
		if (Array.isArray(container)) entries += container.length;
		if (entries > LIMITS.listEntries) {
			throw new Refusal(
				413,
				`The lists in one request may hold at most ${LIMITS.listEntries} entries together.`,
			);
		}
		for (const part of Object.values(container))
			if (isContainer(part)) waiting.push(part);
	}
};
