import { isEqual } from "es-toolkit";
import { secondOf } from "../clocks.js";
import { indexById } from "../indexById.js";
import { mapInSteps } from "../steps.js";
import { isDecision, KIND } from "../vocabulary.js";
import { keepingDone } from "./adoptTransport.js";
import { applyInSteps, isStatus } from "./applyToTransports.js";
import { recordsIn } from "./entries.js";
import { withLastOutcomes } from "./lastOutcome.js";
import { settleStop } from "./settleStop.js";
import { settleTransport } from "./settleTransport.js";

/** With no `offerRevision`, a service tells of a new offer only by calling the transport new. */
export const isOfferedAgain = (known, { offerRevision, revision, status }) =>
	offerRevision === undefined
		? status === "new" &&
			(Boolean(known.withdrawnAt) ||
				known.status === "rejected" ||
				(known.status !== "new" && revision > known.revision))
		: offerRevision > known.revision;

const answersThisOffer = ({ kind, payload }, { offerRevision, revision }) =>
	offerRevision === undefined
		? kind === KIND.accepted && !(payload.revision < revision)
		: !(payload.revision < offerRevision);

const likenessOf = record =>
	isDecision(record)
		? record.kind
		: `${record.kind} ${record.payload.stopId} ${secondOf(record.at)}`;

const opensWorkAgain = ({ kind, payload }) =>
	kind === KIND.undone || kind === KIND.reopened || payload.comeBack || payload.follows;

/** A service's "done" counts unless it has left out what made the work open again. */
const withoutStaleDone = (settle, entity, isOpenedAgain) => {
	if (!entity.closedByDispatch) return entity;
	const unclosed = { ...entity, closedByDispatch: undefined };
	return isOpenedAgain ? settle(unclosed) : keepingDone(settle, unclosed);
};

/**
 * A transport after a page of changes: `sent` if it came whole, or else the phone's `known`
 * one, with the page's `records`, the phone's `own` that dispatch has acknowledged, and all
 * that the phone showed before. A service that sends back less therefore undoes nothing.
 *
 * `leftOut` maps the id of each record that the service does not show to whether it has
 * been sent again for that.
 */
export function* mergeTransport({ known, sent, records, own }) {
	const base = sent ?? known;
	const theirs = yield* applyInSteps(base, records);
	const inBase = yield* recordsIn(base);
	const given = [
		...inBase.filter(({ id }) => base.leftOut?.[id] === undefined),
		...records,
	];
	const shown = new Set(
		yield* mapInSteps(given, record => record.id ?? likenessOf(record)),
	);
	const isShown = record => shown.has(record.id) || shown.has(likenessOf(record));

	const isNewOffer = sent && known && isOfferedAgain(known, theirs);
	const stillCounts = record =>
		!isDecision(record) ||
		isShown(record) ||
		theirs.withdrawnAt ||
		(!isNewOffer && answersThisOffer(record, theirs));
	// Whose a record is, and of which offer, the service knows best.
	const stamped = record => {
		const { id, kind, at, payload } = record;
		if (shown.has(id)) return { id, kind, at, payload };
		return isNewOffer ? { ...record, earlierOffer: true } : record;
	};
	const before = sent && known ? yield* recordsIn(known) : [];
	const remembered = [...before, ...own].filter(
		record => record.id && stillCounts(record),
	);
	const counted = (known?.stops ?? []).flatMap(({ id, lastOutcome }) =>
		sent && lastOutcome ? { stopId: id, ...lastOutcome } : [],
	);
	const merged = yield* applyInSteps(
		withLastOutcomes(theirs, counted),
		yield* mapInSteps(remembered, stamped),
	);

	const lacking = [...(sent ? [] : inBase), ...remembered].filter(
		record => !isStatus(record) && !isShown(record),
	);
	const reopened = new Set(
		lacking.filter(opensWorkAgain).map(({ payload }) => payload.stopId),
	);
	// The phone's own stop stands in for an equal one, so that nothing redraws or is stored for it.
	const knownStops = indexById(known?.stops ?? []);
	const stops = yield* mapInSteps(merged.stops, one => {
		const stop = withoutStaleDone(settleStop, one, reopened.has(one.id));
		return isEqual(stop, knownStops.get(stop.id)) ? knownStops.get(stop.id) : stop;
	});
	// A service says no more of a withdrawn transport, and nothing readable of an outdated one.
	const leftOut =
		lacking.length > 0 && !merged.withdrawnAt && !merged.outdated
			? Object.fromEntries(lacking.map(({ id }) => [id, known?.leftOut?.[id] ?? false]))
			: undefined;
	return withoutStaleDone(
		settleTransport,
		settleTransport({ ...merged, stops, leftOut }),
		reopened.size > 0,
	);
}
