import { signaturesAt } from "../../../contract/rules/results.js";
import { waitsGivenSince } from "../../../contract/rules/signedWait.js";
import { describeProblem } from "../../../contract/words/results.js";
import { useStatuses } from "../../hooks/useStatuses.js";
import {
	isBeingCorrected,
	isPostponed,
	openRequiredTasks,
} from "../../utils/rules/transportRules.js";
import { countOf } from "../../utils/words/countOf.js";
import { Banner } from "../Banner.js";

const NAMED_PROBLEMS = 5;

export const StopProblems = ({ stop }) => {
	const { problems, changedAfterSigning } = stop;
	const waits = waitsGivenSince(stop, signaturesAt(stop), useStatuses().statuses);
	const changes = changedAfterSigning.length + waits.length;
	const named = problems.slice(0, NAMED_PROBLEMS).map(one => describeProblem(stop, one));
	const more = problems.length - named.length;
	const open = isPostponed(stop) && !stop.comeBack ? openRequiredTasks(stop) : [];
	const remedy = isBeingCorrected(stop)
		? "Put it right from where you are."
		: "Tap Arrived when you are there again.";
	return (
		<>
			{open.length > 0 && (
				<Banner
					title={`${countOf(open.length, "task")} open since you left`}
					lines={[remedy]}
				/>
			)}
			{problems.length > 0 && (
				<Banner
					title={countOf(problems.length, "problem")}
					lines={[...named, more > 0 && `And ${more} more below`]}
				/>
			)}
			{changes > 0 && (
				<Banner
					title="Changed after signing"
					lines={[
						`${countOf(changes, "change")} not signed for. Dispatch sees this. Get a new signature if the signer is still there.`,
					]}
				/>
			)}
		</>
	);
};
