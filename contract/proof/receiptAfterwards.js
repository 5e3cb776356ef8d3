import { goodsOf } from "../rules/goods.js";
import { linesAt } from "../rules/lines.js";
import {
	everyFinding,
	findingsAt,
	standingResults,
	troubledFindings,
} from "../rules/results.js";
import { waitsGivenSince } from "../rules/signedWait.js";
import { joined } from "../words/direction.js";
import { describeAmount } from "../words/goods.js";
import { formatAmount } from "../words/numbers.js";
import { describeReturns } from "../words/onBoard.js";
import { titledFinding } from "../words/trouble.js";
import { datedList } from "./receiptParts.js";
import { isSigned } from "./receiptPictures.js";
import { forSigner } from "./signersView.js";

/* What a receipt says of the time since the work was done or signed for. */

const unsigned = findings => forSigner(findings).filter(finding => !isSigned(finding));

export const laterChanges = ({ stop, signatures, statuses, language, tell, when }) => {
	const changed = new Set(stop.changedAfterSigning);
	const takeBacks = new Map(stop.takeBacks.map(one => [one.targetId, one]));
	const noted = (key, made) => tell(`receipt.${key}`, { time: when(made) });
	const amounts = forSigner(linesAt(stop).filter(line => !line.isLabel));
	const results = unsigned(everyFinding(stop))
		.filter(({ result }) => changed.has(result.id))
		.map(finding => {
			const { id, voided, replaces } = finding.result;
			const line = amounts.find(({ result }) => result?.id === id);
			return [
				line ? describeAmount(line, language).text : titledFinding(finding, language),
				voided
					? noted("takenBack", takeBacks.get(id))
					: noted(replaces ? "changed" : "added", finding.result),
			];
		});
	const byHand = (what, { enteredAt, clockErrorMs }) => [
		tell(`receipt.byHand.${what}`),
		noted("changed", { at: enteredAt, clockErrorMs }),
	];
	const signed = signatures.map(({ result }) => result);
	const times = [
		...stop.visits.filter(({ id }) => changed.has(id)).map(one => byHand(one.step, one)),
		...waitsGivenSince(stop, signed, statuses).map(status => byHand("waited", status)),
	];
	const names = signatures
		.filter(({ result }) => result.signedAt)
		.map(({ result, first: { signerName: name } }) => [
			tell(name ? "receipt.nameCorrected" : "receipt.nameAdded", { name }),
			noted("changed", result),
		]);
	return datedList(tell("receipt.later"), [...results, ...times, ...names], "amber");
};

/** What happened stays on the receipt, though the plan no longer asks for it. */
export const earlierPlan = ({ stop, offPlan, language, tell, when }) => {
	const outdated = troubledFindings(stop).filter(({ result }) => result.voided);
	return datedList(
		tell("receipt.offPlan"),
		unsigned([...outdated, ...(offPlan ? findingsAt(offPlan) : [])]).map(finding => [
			titledFinding(finding, language),
			when(finding.result),
		]),
	);
};

export const whereGoodsWent = ({ transport, stop, language, tell, when }) => {
	const returns = describeReturns(transport, goodsOf(transport).moves, stop, {
		language,
	});
	const named = ({ code, number, unit }) =>
		code ?? (number && formatAmount(number, unit, language));
	const left = standingResults(stop.goodsLeft).map(leaving => {
		const goods = joined(leaving.goods.map(named), ", ");
		const key = goods ? "receipt.left" : "receipt.allLeft";
		return [tell(key, { goods, where: leaving.where }), when(leaving)];
	});
	return datedList(tell("receipt.afterwards"), [...returns.map(text => [text]), ...left]);
};
