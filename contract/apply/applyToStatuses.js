import { definedFields } from "../definedFields.js";
import { indexById } from "../indexById.js";
import { KIND } from "../vocabulary.js";
import { byTime, compareText } from "./order.js";

const eventOf = ({ id, kind, at, payload, driverId, clockErrorMs }) =>
	definedFields({
		start: at,
		...payload,
		enteredAt: payload.start < at ? at : undefined,
		outcome: undefined,
		id,
		driverId,
		clockErrorMs,
		manual: kind === KIND.statusEntered,
	});

/** An event comes after the one that it `follows`, even if the clock went back. */
const ranksOf = byId => {
	const ranks = new Map();
	for (const event of [...byId.values()].sort(byTime("start"))) {
		const chain = new Set();
		let link = event;
		while (link?.start && !ranks.has(link.id) && !chain.has(link)) {
			chain.add(link);
			link = byId.get(link.follows);
		}
		let rank = ranks.get(link?.id) ?? -Infinity;
		for (const { id, start } of [...chain].reverse()) {
			rank = Math.max(rank + 1, Date.parse(start));
			ranks.set(id, rank);
		}
	}
	return ranks;
};

export const inStatusOrder = events => {
	const ranks = ranksOf(indexById(events));
	const rankOf = event => ranks.get(event.id) ?? 0;
	return [...events].sort((a, b) => rankOf(a) - rankOf(b) || compareText(a.id, b.id));
};

/** Takes one driver's events. Each picked status ends where the next one starts. */
export const applyToStatuses = (statuses, records) => {
	const byId = indexById(statuses);
	const merge = (id, fields) => byId.set(id, { id, ...byId.get(id), ...fields });
	for (const record of records) {
		const removedId = record.payload.targetId ?? record.payload.replaces;
		if (removedId) merge(removedId, { removed: true });
		if (record.kind !== KIND.statusRemoved) merge(record.id, eventOf(record));
	}

	let nextStart;
	const withEnd = event => {
		if (event.manual) return event;
		if (event.removed) return definedFields({ ...event, end: undefined });
		const end = nextStart && (nextStart > event.start ? nextStart : event.start);
		nextStart = event.start;
		return end === event.end ? event : definedFields({ ...event, end });
	};
	return inStatusOrder([...byId.values()])
		.reverse()
		.map(withEnd)
		.reverse();
};
