import { cameLate, isAnothers } from "../../../contract/apply/makers.js";
import { indexById } from "../../../contract/indexById.js";
import { isFinished } from "../../../contract/vocabulary.js";
import { stopTitle, transportTitle } from "../../../contract/words/results.js";
import { isOffer, isOurs } from "../rules/transportRules.js";
import { describePlanChanges, outlineOf } from "./planChanges.js";

/*
 * A plan's notice keeps the plan that the driver last saw, as `seen`, so that it tells the
 * difference from that however many changes come. With no `lines`, it is not shown.
 */

const planNoticeId = ({ id }) => `plan ${id}`;

const planNotice = (seen, transport) => ({
	id: planNoticeId(transport),
	transportId: transport.id,
	title: `${transportTitle(transport)} ${transport.withdrawnAt ? "was withdrawn" : "has changed"}`,
	lines: describePlanChanges(seen, transport),
	seen,
});

const lateWorkAt = stop =>
	[...stop.visits, ...stop.damages, ...stop.tasks.flatMap(task => task.results)].filter(
		entry => cameLate(entry) && isAnothers(stop, entry),
	);

/** A former driver who had no signal can have done the work already. */
const lateWorkNotice = (transport, before) => {
	const earlier = indexById(before.stops);
	const worked = transport.stops
		.filter(stop => stop !== earlier.get(stop.id))
		.map(stop => ({ stop, work: lateWorkAt(stop) }))
		.filter(
			({ stop, work }) =>
				work.length >
				(earlier.has(stop.id) ? lateWorkAt(earlier.get(stop.id)).length : 0),
		);
	if (worked.length === 0) return undefined;
	const nameIn = ({ work }) => work.at(-1).driverName ?? "Another driver";
	const isDoneByThem = transport.status === "done" && before.status !== "done";
	return {
		id: `late ${transport.id}`,
		transportId: transport.id,
		title: `${nameIn(worked[0])} has ${isDoneByThem ? "done" : "worked on"} ${transportTitle(transport)}`,
		lines: worked.map(one => `${nameIn(one)} was at ${stopTitle(one.stop)}.`),
	};
};

// A phone with no signal can miss the withdrawal between two offers.
const isNewOffer = (received, before) =>
	isOffer(received) &&
	(!before ||
		!isOurs(before) ||
		(!isOffer(before) && received.revision > before.revision));

/**
 * What a transport from dispatch tells the driver: `{news, notices, resolvedIds}`. `before`
 * is the phone's copy of it, if any; of a withdrawn one that it has no copy of, only the id comes.
 */
export const readTransportNews = (received, before, openNotices) => {
	const id = planNoticeId(received);
	const seen = openNotices.find(notice => notice.id === id)?.seen;
	const known = before ?? seen;
	if (isNewOffer(received, before))
		return {
			news: [{ kind: "transport", transport: received }],
			notices: [],
			resolvedIds: [id],
		};
	if (!known) return { news: [], notices: [], resolvedIds: [] };

	const transport = received.stops ? received : { ...known, ...received };
	const changes = describePlanChanges(known, transport);
	const notice =
		(changes.length > 0 || !before) && planNotice(seen ?? outlineOf(before), transport);
	const late = before && lateWorkNotice(transport, before);
	const lines = [...changes, ...(late?.lines ?? [])];
	return {
		news: lines.length > 0 ? [{ kind: "change", transport, lines }] : [],
		notices: [notice, late].filter(one => one?.lines?.length > 0),
		resolvedIds: notice ? [id] : [],
	};
};

/** The notices to keep for a driver whose copy goes, so that they hear of what changes meanwhile. */
export const noticesToHold = (transports, notices) => [
	...notices,
	...transports
		.filter(
			transport =>
				!isFinished(transport) &&
				!notices.some(({ id }) => id === planNoticeId(transport)),
		)
		.map(transport => planNotice(outlineOf(transport), transport)),
];
