import { formatWhen } from "../../../contract/proof/times.js";
import { describeOutcome, dotted } from "../../../contract/proof/words.js";
import { Banner } from "../Banner.js";

/** What a form is about to correct. Two phones can each have saved a result. */
export const SavedResult = ({ stop, outcomes }) =>
	outcomes.length > 0 && (
		<Banner
			tone="blue"
			icon="checkmark-circle-outline"
			title={`Saved ${formatWhen(outcomes.at(-1).result.doneAt, undefined, stop.timeZone)}`}
			lines={[
				...outcomes.map(outcome =>
					dotted(
						describeOutcome(outcome),
						outcome.result.driverName && `By ${outcome.result.driverName}`,
					),
				),
				stop.departedAt &&
					"Dispatch sees a change as made after Departed. That time stays.",
			]}
		/>
	);
