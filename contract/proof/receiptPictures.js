import { sortBy, uniqBy } from "es-toolkit";
import { attemptsAt } from "../apply/attempts.js";
import { askedIn, everyFinding, standingResults } from "../rules/results.js";
import { rulesOf } from "../taskKinds/kinds.js";
import { isSignature } from "../taskKinds/signature.js";
import { say } from "../words/catalogue.js";
import { findingTitle, reasonName } from "../words/results.js";
import { forSigner } from "./signersView.js";

// Mail adds a third, and many servers take no more than 10 MB.
export const PICTURES_BYTES = 7_000_000;

/** How to shrink a picture until it has its share of that. Print needs pixels more than colours. */
export const SHRINKING_STEPS = [
	{ scale: 1, compress: 0.4 },
	{ scale: 0.8, compress: 0.3 },
	{ scale: 0.5, compress: 0.3 },
];

export const isSigned = finding =>
	isSignature(askedIn(finding)) && !finding.result.blockedReason;

/** A stop's photos, as `{id, title, made, mayBePaper}`. A signature's first picture is its ink. */
export const photosAt = (stop, language) => {
	const troubled = new Set(stop.problems.map(({ resultId }) => resultId));
	const findings = forSigner(everyFinding(stop)).filter(
		({ result }) =>
			result.mediaIds.length > 0 && (!result.voided || troubled.has(result.id)),
	);
	const titled = key => made => ({ made, title: say(key, {}, language) });
	const sets = [
		...findings.map(finding => ({
			made: finding.result,
			ids: finding.result.mediaIds.slice(isSigned(finding) ? 1 : 0),
			title:
				(isSignature(askedIn(finding)) &&
					reasonName(finding.result.reasonCode, language)) ||
				findingTitle(finding, language),
			mayBePaper: rulesOf(askedIn(finding)).input === "photos",
		})),
		...attemptsAt(stop)
			.flatMap(({ departures }) => departures)
			.map(titled("receipt.onLeaving")),
		...standingResults(stop.goodsLeft).map(titled("receipt.whereLeft")),
	];
	const photos = sets.flatMap(({ made, ids = made.mediaIds ?? [], ...set }) =>
		ids.map(id => ({ id, made, ...set })),
	);
	// The small ones may still fit the first page.
	return sortBy(
		uniqBy(photos, ({ id }) => id),
		[({ mayBePaper }) => Number(Boolean(mayBePaper))],
	);
};
