import {
	printableCode,
	stopNumber,
	stopTitle,
	taskTitle,
	transportTitle,
} from "../../utils/words/transportWords.js";
import { Banner } from "../Banner.js";

const describeHome = ({ transport, stop }, place) =>
	`It belongs to stop ${stopNumber(transport, stop.id)}, ${stopTitle(stop)}` +
	(transport.id === place.transportId ? "." : `, of ${transportTitle(transport)}.`);

const describeWanted = candidates => {
	if (candidates.length === 0) return "This stop needs no more labels.";
	const [{ expectedCode }] = candidates;
	return candidates.length === 1 && expectedCode
		? `Expected ${expectedCode}.`
		: "It is not on this stop's list.";
};

export const VERDICT_TONES = {
	counted: "green",
	repeat: "blue",
	mismatch: "amber",
	unsaved: "red",
};

/** What the scanner made of the last label. `onCountTwin` counts a repeat that is expected twice. */
export const ScanFeedback = ({ verdict, place, onCountTwin }) => {
	const { kind, task, twin, home, candidates, error } = verdict;
	const code = printableCode(verdict.code);
	const words = {
		counted: () => ({ title: `Scanned ${code}` }),
		unsaved: () => ({ title: error, lines: [`Scan ${code} again.`] }),
		repeat: () => ({
			title: `Already scanned: ${taskTitle(task)}`,
			lines: [twin && "Another item on the list has the same code."],
			action: twin && { label: "Count another with this code", onPress: onCountTwin },
		}),
		mismatch: () => ({
			title: `Wrong label: ${code}`,
			lines: [home ? describeHome(home, place) : describeWanted(candidates)],
		}),
	};
	return <Banner tone={VERDICT_TONES[kind]} {...words[kind]()} />;
};
