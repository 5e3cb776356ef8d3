import { group } from "d3-array";
import { findingsOf, isOpen, standingResults } from "../../../contract/rules/results.js";
import { dotted, problemName } from "../../../contract/words/results.js";
import { useUnsavedWork } from "../../hooks/useUnsavedWork.js";
import { labelTally, labelTasks } from "../../utils/rules/scanRules.js";
import { countOf } from "../../utils/words/countOf.js";
import { findingLook, taskIcon } from "../looks.js";
import { Row } from "../Row.js";
import { UnsavedMark } from "./UnsavedWork.js";

/** All of a stop's labels in one row, which opens the scanner and its list. */
export const LabelsRow = ({ stop, onOpen }) => {
	const unsaved = useUnsavedWork({ transportId: stop.transportId, stopId: stop.id });
	const labels = labelTasks(stop);
	const { done, asked } = labelTally(stop);
	const problems = [
		...labels.flatMap(findingsOf).flatMap(({ problem }) => problem || []),
		...standingResults(stop.extras).map(() => "extra"),
	];
	const kinds = group(problems, kind => kind);
	const isComplete =
		!labels.some(task => task.required && isOpen(task)) && !labels.every(isOpen);
	return (
		<Row
			{...(isComplete || kinds.size > 0
				? findingLook({ problem: kinds.size > 0 })
				: { icon: taskIcon(labels[0]), tone: "blue" })}
			title={`${done} of ${countOf(asked, "label")}`}
			detail={dotted(
				...[...kinds].map(([kind, { length }]) => `${problemName(kind)}: ${length}`),
				asked < labels.length && `Not loaded: ${labels.length - asked}`,
			)}
			onPress={onOpen && (() => onOpen(labels.find(isOpen) ?? labels[0]))}
		>
			{unsaved.some(({ route }) => route.name === "Label") && <UnsavedMark />}
		</Row>
	);
};
