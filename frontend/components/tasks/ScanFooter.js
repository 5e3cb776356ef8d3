import { taskTitle } from "../../../contract/words/results.js";
import { useTask } from "../../hooks/useTask.js";
import { Button, Buttons } from "../Button.js";

/** What a verdict lets the driver count with one tap: the button's label, and what it counts differently. */
const offerOf = ({ kind, task, twin, tasks, code }) => {
	if (twin) return { label: "Count another with this code", task: twin };
	if (kind === "taken") return { label: "Count this one instead" };
	if (kind === "contents" && task) return { label: "Count it all the same" };
	if (kind !== "ending" || tasks.length > 1) return undefined;
	const [torn] = tasks;
	const why = { note: `Only its end was read: ${code}` };
	return { label: `Count ${taskTitle(torn)}`, task: torn, code: torn.expectedCode, why };
};

/** The answers to the scanner's last verdict, or else the ways on without the camera. */
export const ScanFooter = ({ scanner, required, run, openSheet }) => {
	const { onSaved } = useTask();
	const { verdict } = scanner;
	const offer = offerOf(verdict);
	const count = () => run(() => scanner.count({ ...verdict, ...offer }));
	const addExtra = () => run(() => scanner.addExtra(verdict));
	const accept = () => openSheet({ accept: verdict });
	const type = () => openSheet("type");
	const block = () => openSheet({ block: required });
	return (
		<Buttons gap="sm">
			{offer && <Button tone="green" label={offer.label} onPress={count} />}
			{!offer && verdict.candidates?.length > 0 && (
				<Button tone="amber" label="Accept with a note" onPress={accept} />
			)}
			{verdict.kind === "mismatch" ? (
				<>
					<Button tone="amber" label="Extra pallet" onPress={addExtra} />
					<Button label="Scan again" onPress={scanner.scanAgain} />
				</>
			) : (
				<>
					<Button tone="blue" icon="keypad-outline" label="Type code" onPress={type} />
					{required.length > 0 ? (
						<Button tone="grey" label="Can't do this" onPress={block} />
					) : (
						<Button label="Continue" onPress={onSaved} />
					)}
				</>
			)}
		</Buttons>
	);
};
