import { byTime } from "./apply/order.js";

const OPEN = "~";

const laterPart = (status, after) => {
	const { lat, lon, accuracyM, ...rest } = status;
	return { ...rest, id: `${status.id}/${after.id}`, partOf: status.id, start: after.end };
};

const partsOf = (status, inside) => {
	const parts = [];
	let part = status;
	for (const manual of inside) {
		if (part.start < manual.start) parts.push({ ...part, end: manual.start });
		if (part.start < manual.end) part = laterPart(status, manual);
	}
	return part.start < (part.end ?? OPEN) ? [...parts, part] : parts;
};

/**
 * One driver's standing statuses as a day is read: a manual record takes its time out of
 * the picked status around it. A later part of that status names it in `partOf`.
 */
export const timelineOf = statuses => {
	const standing = statuses.filter(status => status.start && !status.removed);
	const manuals = standing.filter(status => status.manual).sort(byTime("start"));
	const picked = standing
		.filter(status => !status.manual)
		.flatMap(status => {
			const inside = manuals.filter(
				({ start, end }) => start < (status.end ?? OPEN) && end > status.start,
			);
			return inside.length > 0 ? partsOf(status, inside) : status;
		});

	// Picked statuses keep their order, which holds even where the clock went back.
	let placed = 0;
	const timeline = picked.flatMap(status => {
		const from = placed;
		while (manuals[placed]?.start < status.start) placed++;
		return [...manuals.slice(from, placed), status];
	});
	return [...timeline, ...manuals.slice(placed)];
};
