import {
	ApiError,
	isRefusal,
	meaningOfStatus,
	reasonFor,
} from "../../../contract/apiError.js";

const FAULTS_THAT_MEAN_AN_OUTAGE = 3;

const verdictOn = result => {
	if (!result) return { later: "Dispatch did not confirm it." };
	const reason = () => reasonFor(result.status, result.error);
	const meaning = meaningOfStatus(result.status);
	if (meaning === "stored") return {};
	return meaning === "refused" ? { error: reason() } : { later: reason() };
};

/**
 * Sends records, and answers `{verdicts, failure?}`. A verdict is `{}` for stored,
 * `{error}` for refused or `{later}`; `failure` is what cut the sending short.
 *
 * A batch that is refused whole is halved until the record at fault stands alone. With
 * `suspectsRecord`, so is one that makes the service answer 500, or that a firewall stops
 * while it lets an empty batch through.
 */
export const sendBatch = async (records, { link, suspectsRecord }) => {
	const verdicts = {};
	const outageAt = Math.min(FAULTS_THAT_MEAN_AN_OUTAGE, records.length);
	let faultsInARow = 0;

	let emptyBatchPasses;
	const mayBeOneRecord = async ({ status, intercepted }) => {
		if (!intercepted) return status === 500;
		emptyBatchPasses ??= await link.sendRecords([]).then(() => true, isRefusal);
		return emptyBatchPasses;
	};

	const sendOrHalve = async batch => {
		try {
			const answered = await link.sendRecords(batch);
			// Some databases give a UUID back in capitals.
			const results = new Map(answered.map(one => [one.id.toLowerCase(), one]));
			if (!batch.some(({ id }) => results.has(id))) {
				throw new ApiError("Dispatch did not confirm what was sent.");
			}
			for (const { id } of batch) verdicts[id] = verdictOn(results.get(id));
			faultsInARow = 0;
		} catch (error) {
			const refused = isRefusal(error);
			if (!refused && !(suspectsRecord && (await mayBeOneRecord(error)))) throw error;
			if (batch.length > 1) {
				const middle = Math.ceil(batch.length / 2);
				await sendOrHalve(batch.slice(0, middle));
				return sendOrHalve(batch.slice(middle));
			}
			verdicts[batch[0].id] = refused
				? { error: error.message }
				: { later: error.message };
			if (!refused && ++faultsInARow >= outageAt) throw error;
		}
	};

	return sendOrHalve(records).then(
		() => ({ verdicts }),
		failure => ({ verdicts, failure }),
	);
};
