import { groupBy } from "../../../contract/apply/entries.js";
import { countOf } from "../../../contract/proof/format.js";
import { dotted, problemName } from "../../../contract/proof/words.js";
import { isOpen, outcomesOf, standingResults } from "../../../contract/results.js";
import { isScanned, labelTasks } from "../../utils/rules/scanRules.js";
import { outcomeLook, taskIcon } from "../looks.js";
import { Row } from "../Row.js";

/** All of a stop's labels in one row, which opens the scanner and its list. */
export const LabelsRow = ({ stop, onOpen, first, last }) => {
	const labels = labelTasks(stop);
	const problems = labels
		.flatMap(outcomesOf)
		.map(({ problem }) => problem)
		.filter(Boolean);
	const kinds = groupBy(
		[...problems, ...standingResults(stop.extras).map(() => "extra")],
		kind => kind,
	);
	const isDone =
		!labels.some(task => task.required && isOpen(task)) && !labels.every(isOpen);
	return (
		<Row
			{...(isDone || kinds.size > 0
				? outcomeLook({ problem: kinds.size > 0 })
				: { icon: taskIcon(labels[0]), tone: "blue" })}
			title={`${labels.filter(isScanned).length} of ${countOf(labels.length, "label")}`}
			detail={dotted(
				...[...kinds].map(([kind, { length }]) => `${problemName(kind)}: ${length}`),
			)}
			onPress={onOpen && (() => onOpen(labels.find(isOpen) ?? labels[0]))}
			first={first}
			last={last}
		/>
	);
};
