import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { isOpen } from "../../../contract/results.js";
import { useScreenAwake } from "../../device/keepAwake.js";
import { useAction } from "../../hooks/useAction.js";
import { useLabelScanner } from "../../hooks/useLabelScanner.js";
import { useStop } from "../../hooks/useTransports.js";
import { isScanned, labelTasks } from "../../utils/rules/scanRules.js";
import { describeOutcome, taskTitle } from "../../utils/words/transportWords.js";
import { Banner } from "../Banner.js";
import { Button, SHARE_WIDTH } from "../Button.js";
import { CameraBanner } from "../day/PermissionBanners.js";
import { Icon } from "../Icon.js";
import { Line } from "../Layout.js";
import { endsOfGroup, Row } from "../Row.js";
import { Frame, List } from "../Screen.js";
import { SectionLabel, Text } from "../Text.js";
import { BlockSheet } from "./BlockTasks.js";
import { ScanFeedback, VERDICT_TONES } from "./ScanFeedback.js";
import { AcceptLabelSheet, TypeCodeSheet } from "./ScanSheets.js";
import { useCamera, Viewfinder } from "./Viewfinder.js";

const MissingLabel = ({ task, onBlock, first, last }) => {
	const detail = [task.label && task.expectedCode, !task.required && "Optional"];
	return (
		<Row
			title={taskTitle(task)}
			detail={detail.filter(Boolean).join(" · ")}
			accessibilityHint="Marks it as blocked"
			trailing={<Icon name="ban-outline" tone="muted" />}
			onPress={() => onBlock([task])}
			first={first}
			last={last}
		/>
	);
};

export const ScanTaskScreen = ({
	place,
	stop: lastKnownStop,
	task,
	earlier,
	onSaved,
}) => {
	const stop = useStop(place) ?? lastKnownStop;
	useScreenAwake();
	const camera = useCamera();
	const action = useAction();
	const [isCorrection] = useState(Boolean(earlier));
	const { verdict, seen, typed, count, scanAgain } = useLabelScanner({
		place,
		stop,
		correctedTaskId: isCorrection ? task.id : undefined,
		onComplete: onSaved,
	});
	// "type", {accept: verdict} or {block: tasks}
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);
	const block = tasks => setSheet({ block: tasks });

	// The compiler leaves these two out, and a deferred value must keep its identity.
	const labels = useMemo(() => labelTasks(stop), [stop]);
	const missing = useMemo(() => labels.filter(isOpen), [labels]);
	// The count comes first; the list follows a frame later.
	const listed = useDeferredValue(missing);
	const stillRequired = missing.filter(label => label.required);
	const isEnough = stillRequired.length === 0;
	const blockTheRest = () => block(isEnough ? [task] : stillRequired);

	const afterBlocking = () => {
		close();
		if (missing.every(label => sheet.block.some(({ id }) => id === label.id))) onSaved();
	};

	const footer = (
		<Line wrap>
			{verdict?.kind === "mismatch" ? (
				<>
					{verdict.candidates.length > 0 && (
						<Button
							tone="amber"
							label="Accept with a note"
							onPress={() => setSheet({ accept: verdict })}
							style={SHARE_WIDTH}
						/>
					)}
					<Button label="Scan again" onPress={scanAgain} style={SHARE_WIDTH} />
				</>
			) : (
				<>
					<Button
						tone="blue"
						icon="keypad-outline"
						label="Type code"
						onPress={() => setSheet("type")}
						style={SHARE_WIDTH}
					/>
					{isEnough && <Button label="Continue" onPress={onSaved} style={SHARE_WIDTH} />}
					{(!isEnough || isCorrection) && (
						<Button
							tone="grey"
							label="Can't do this"
							onPress={blockTheRest}
							style={SHARE_WIDTH}
						/>
					)}
				</>
			)}
		</Line>
	);

	const above = (
		<>
			<Text variant="figure" aria-live="polite">
				{labels.filter(isScanned).length} of {labels.length}
			</Text>
			{verdict && (
				<ScanFeedback
					verdict={verdict}
					place={place}
					onCountTwin={() => action.run(() => count(verdict.twin, verdict.code))}
				/>
			)}
			{camera.denied && (
				<CameraBanner instead="Or type each code, or mark the labels as blocked." />
			)}
			{isCorrection && !verdict && (
				<Banner
					tone="blue"
					title={`Scan ${taskTitle(task)} anew`}
					lines={[describeOutcome({ task, result: earlier })]}
				/>
			)}
			{missing.length > 0 && <SectionLabel>Still missing</SectionLabel>}
		</>
	);

	return (
		<Frame footer={footer} error={action.error}>
			<Viewfinder
				camera={camera}
				tone={VERDICT_TONES[verdict?.kind]}
				onCode={code => seen(code, { paused: Boolean(sheet) })}
				style={styles.camera}
			/>
			<List
				grouped
				data={listed}
				above={above}
				initialNumToRender={4}
				style={styles.list}
				renderItem={({ item, index }) => (
					<MissingLabel
						task={item}
						onBlock={block}
						{...endsOfGroup(index, listed.length)}
					/>
				)}
			/>
			{sheet === "type" && <TypeCodeSheet place={place} onCode={typed} onClose={close} />}
			{sheet?.accept && (
				<AcceptLabelSheet
					place={place}
					code={sheet.accept.code}
					candidates={sheet.accept.candidates}
					onAccept={count}
					onClose={close}
				/>
			)}
			{sheet?.block && (
				<BlockSheet
					place={place}
					tasks={sheet.block}
					onSaved={afterBlocking}
					onClose={close}
				/>
			)}
		</Frame>
	);
};

const styles = StyleSheet.create({
	camera: { flex: 2 },
	list: { flexGrow: 3, flexBasis: 0 },
});
