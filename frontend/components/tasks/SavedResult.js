import { useNavigation } from "@react-navigation/native";
import { describeFinding, dotted } from "../../../contract/words/results.js";
import { formatWhen } from "../../../contract/words/times.js";
import { useOutbox } from "../../hooks/useOutbox.js";
import { useTask } from "../../hooks/useTask.js";
import { Banner } from "../Banner.js";
import { SYNC_MARKS } from "../stop/SyncMark.js";

const Saved = () => {
	const { stop, findings } = useTask();
	const navigation = useNavigation();
	const { result } = findings.at(-1);
	const unsent = useOutbox().unsent.find(({ ids }) => ids.includes(result.id));
	const mark = unsent && SYNC_MARKS[unsent.syncState];
	const isRefused = unsent && unsent.syncState !== "pending";
	const lacks = unsent?.onlyFilesLeft ? "lacks a file of this" : "does not have this";
	return (
		<Banner
			tone={isRefused ? "red" : "blue"}
			icon={mark?.icon ?? "checkmark-circle-outline"}
			title={dotted(
				`Saved ${formatWhen(result.doneAt, undefined, stop?.timeZone)}`,
				mark?.label,
			)}
			lines={[
				...findings.map(finding =>
					dotted(
						describeFinding(finding),
						finding.result.driverName && `By ${finding.result.driverName}`,
					),
				),
				isRefused && dotted(`Dispatch ${lacks}`, unsent.failure),
				stop?.departedAt &&
					"Dispatch sees a change as made after Departed. That time stays.",
			]}
			action={
				isRefused && {
					label: "Open Outbox",
					onPress: () => navigation.navigate("Outbox"),
				}
			}
		/>
	);
};

/** What a form is about to correct, and whether dispatch has it. Two phones can each have saved a result. */
export const SavedResult = () => useTask().findings.length > 0 && <Saved />;
