import { difference, union } from "es-toolkit";
import { cameLate, isAnothers } from "../../../contract/apply/makers.js";
import { isOfferedAgain } from "../../../contract/apply/mergeTransport.js";
import { indexById } from "../../../contract/indexById.js";
import { isFinished } from "../../../contract/vocabulary.js";
import { isolated } from "../../../contract/words/direction.js";
import { stopTitle, transportTitle } from "../../../contract/words/results.js";
import { isOffer, isOurs } from "../rules/transportRules.js";
import { describePlanChanges, outlineOf } from "./planChanges.js";

const planNoticeId = ({ id }) => `plan ${id}`;

const whatBecameOf = ({ isLost, withdrawnAt }) => {
	if (isLost) return "is missing at dispatch";
	return withdrawnAt ? "was withdrawn" : "has changed";
};

const planNotice = (transport, lines) => ({
	id: planNoticeId(transport),
	transportId: transport.id,
	title: `${transportTitle(transport)} ${whatBecameOf(transport)}`,
	lines,
});

const lateWorkAt = stop =>
	[...stop.visits, ...stop.damages, ...stop.tasks.flatMap(task => task.results)].filter(
		entry => cameLate(entry) && isAnothers(stop, entry),
	);

/** A former driver who had no signal can have done the work already. */
const lateWorkNotice = (transport, before) => {
	const earlier = indexById(before.stops);
	const hasMoreLateWork = stop => {
		const old = earlier.get(stop.id);
		return stop !== old && lateWorkAt(stop).length > (old ? lateWorkAt(old).length : 0);
	};
	const worked = transport.stops.filter(hasMoreLateWork);
	if (worked.length === 0) return undefined;
	const nameAt = stop => isolated(lateWorkAt(stop).at(-1).driverName) ?? "Another driver";
	const isDoneByThem = transport.status === "done" && before.status !== "done";
	return {
		id: `late ${transport.id}`,
		transportId: transport.id,
		title: `${nameAt(worked[0])} has ${isDoneByThem ? "done" : "worked on"} ${transportTitle(transport)}`,
		lines: worked.map(stop => `${nameAt(stop)} was at ${stopTitle(stop)}.`),
	};
};

// A phone with no signal can miss the withdrawal between two offers.
const isNewOffer = (transport, before) =>
	isOffer(transport) && (!before || !isOurs(before) || isOfferedAgain(before, transport));

/** A driver who knew that it was not theirs needs only the alert of a new offer. */
const standingLine = (transport, known, isNew) => {
	if (isNew) {
		const isAnew =
			known.status &&
			isOurs(known) &&
			(!isOffer(known) || isOfferedAgain(known, transport));
		return isAnew && "Dispatch has offered it to you anew.";
	}
	if (transport.withdrawnAt || transport.isLost) return undefined;
	return known.withdrawnAt
		? "It is yours again."
		: known.isLost && "Dispatch has it again.";
};

/**
 * What a transport from dispatch tells the driver: `{news, notices, resolvedIds}`. It is held
 * against what they were last shown: `before`, the phone's copy, or else a held notice's `seen`.
 */
export const readTransportNews = (received, before, openNotices) => {
	const id = planNoticeId(received);
	const open = openNotices.find(notice => notice.id === id);
	const known = before ?? open?.seen;
	const isNew = isNewOffer(received, before);
	const offers = isNew ? [{ kind: "transport", transport: received }] : [];
	if (!known) return { news: offers, notices: [], resolvedIds: isNew ? [id] : [] };

	const transport = received.stops ? received : { ...known, ...received };
	const changes = [
		standingLine(transport, known, isNew) || [],
		describePlanChanges(known, transport),
	].flat();
	const late = before && lateWorkNotice(transport, before);
	const lines = [...changes, ...(late?.lines ?? [])];
	const isRewritten = changes.length > 0 || isNew || !before;
	// The way back to the old plan is told in just the lines that no longer hold.
	const stillTrue = () =>
		!open || Boolean(transport.withdrawnAt) !== Boolean(known.withdrawnAt)
			? []
			: difference(open.lines, describePlanChanges(transport, known));
	const notice = isRewritten && planNotice(transport, union(stillTrue(), changes));
	return {
		news: isNew || lines.length === 0 ? offers : [{ kind: "change", transport, lines }],
		notices: [notice, late].filter(one => one?.lines?.length > 0),
		resolvedIds: notice ? [id] : [],
	};
};

/**
 * The notices to keep for a driver whose copy goes. Each open transport has one, with its
 * plan as `seen`, so that they hear of what changes meanwhile. With no `lines`, it is not shown.
 */
export const noticesToHold = (transports, notices) => {
	const byId = indexById(notices);
	for (const transport of transports.filter(one => !isFinished(one))) {
		const notice = byId.get(planNoticeId(transport)) ?? planNotice(transport, []);
		byId.set(notice.id, { ...notice, seen: outlineOf(transport) });
	}
	return [...byId.values()];
};
