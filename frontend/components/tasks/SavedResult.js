import { describeFinding, dotted } from "../../../contract/words/results.js";
import { formatWhen } from "../../../contract/words/times.js";
import { Banner } from "../Banner.js";

/** What a form is about to correct. Two phones can each have saved a result. */
export const SavedResult = ({ stop, findings }) =>
	findings.length > 0 && (
		<Banner
			tone="blue"
			icon="checkmark-circle-outline"
			title={`Saved ${formatWhen(findings.at(-1).result.doneAt, undefined, stop.timeZone)}`}
			lines={[
				...findings.map(finding =>
					dotted(
						describeFinding(finding),
						finding.result.driverName && `By ${finding.result.driverName}`,
					),
				),
				stop.departedAt &&
					"Dispatch sees a change as made after Departed. That time stays.",
			]}
		/>
	);
