import { taskTitle } from "../../../contract/words/results.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { Line } from "../Layout.js";

/** What a verdict lets the driver count with one tap, as `[label, task, scan, fields]`. */
const offerOf = verdict => {
	const { kind, task, twin, tasks, code } = verdict;
	if (twin) return ["Count another with this code", twin, verdict];
	if (kind === "taken") return ["Count this one instead", task, verdict];
	if (kind === "contents" && task) return ["Count it all the same", task, verdict];
	if (kind !== "ending" || tasks.length > 1) return undefined;
	const [torn] = tasks;
	return [
		`Count ${taskTitle(torn)}`,
		torn,
		{ ...verdict, code: torn.expectedCode },
		{ note: `Only its end was read: ${code}` },
	];
};

/** The answers to the scanner's last verdict, or else the ways on without the camera. */
export const ScanFooter = ({
	verdict,
	isEnough,
	onCount,
	onAccept,
	onExtra,
	onScanAgain,
	onType,
	onBlock,
	onContinue,
}) => {
	const button = (label, onPress, tone, icon) => (
		<Button {...{ label, onPress, tone, icon }} style={SHARE_WIDTH} />
	);
	const canStandIn = verdict?.candidates?.length > 0;
	if (verdict?.kind === "mismatch") {
		return (
			<Line wrap gap="sm">
				{canStandIn && button("Accept with a note", onAccept, "amber")}
				{button("Extra pallet", onExtra, "amber")}
				{button("Scan again", onScanAgain)}
			</Line>
		);
	}
	const [label, ...counted] = (verdict && offerOf(verdict)) ?? [];
	return (
		<Line wrap gap="sm">
			{label && button(label, () => onCount(...counted), "green")}
			{!label &&
				verdict?.kind === "contents" &&
				canStandIn &&
				button("Accept with a note", onAccept, "amber")}
			{button("Type code", onType, "blue", "keypad-outline")}
			{isEnough
				? button("Continue", onContinue)
				: button("Can't do this", onBlock, "grey")}
		</Line>
	);
};
