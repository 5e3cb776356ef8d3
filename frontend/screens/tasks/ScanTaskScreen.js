import { useNavigation } from "@react-navigation/native";
import { group } from "d3-array";
import { useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { findingsOf, isOpen, standingResults } from "../../../contract/rules/results.js";
import { Banner } from "../../components/Banner.js";
import { CameraBanner } from "../../components/day/PermissionBanners.js";
import { SCROLLING } from "../../components/FormScroll.js";
import { Frame, List } from "../../components/Screen.js";
import { BlockSheet } from "../../components/tasks/BlockTasks.js";
import { LabelRow } from "../../components/tasks/LabelRow.js";
import { ScanFooter } from "../../components/tasks/ScanFooter.js";
import { AcceptLabelSheet, TypeCodeSheet } from "../../components/tasks/ScanSheets.js";
import { TakeBackSheet } from "../../components/tasks/TakeBackSheet.js";
import { useCamera, Viewfinder } from "../../components/tasks/Viewfinder.js";
import { SectionLabel, Text } from "../../components/Text.js";
import { SPACE, TARGET } from "../../context/theme.js";
import { useScreenAwake } from "../../device/keepAwake.js";
import { useAction } from "../../hooks/useAction.js";
import { useLabelScanner } from "../../hooks/useLabelScanner.js";
import { useTask } from "../../hooks/useTask.js";
import { useStop } from "../../hooks/useTransports.js";
import { taskParams } from "../../utils/routes.js";
import { isNotLoaded, labelTally, labelTasks } from "../../utils/rules/scanRules.js";
import { describeVerdict } from "../../utils/words/scanVerdicts.js";

/** What is missing comes first, then what is wrong, then the rest. */
const listOf = stop => {
	const rank = task => {
		if (isOpen(task)) return "open";
		return isNotLoaded(task) || findingsOf(task).at(-1).problem ? "wrong" : "clean";
	};
	const ranked = group(labelTasks(stop), rank);
	const rows = name =>
		(ranked.get(name) ?? []).map(task => ({ id: `task ${task.id}`, task }));
	const extras = standingResults(stop.extras).map(extra => ({
		id: `extra ${extra.id}`,
		extra,
	}));
	return [...rows("open"), ...extras, ...rows("wrong"), ...rows("clean")];
};

export const ScanTaskScreen = () => {
	const { stopKey, stop: lastKnownStop, onSaved } = useTask();
	const navigation = useNavigation();
	const stop = useStop(stopKey) ?? lastKnownStop;
	useScreenAwake();
	const camera = useCamera();
	const action = useAction();
	const scanner = useLabelScanner({ stopKey, stop, onComplete: onSaved });
	// "type", {accept: verdict}, {block: tasks} or {extra: result}
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);

	const feedback = describeVerdict(scanner.verdict, stopKey);
	const { done, asked } = labelTally(stop);
	const missing = labelTasks(stop).filter(isOpen);
	// The count comes first; the list follows a frame later.
	const listed = listOf(useDeferredValue(stop));

	const open = ({ task, extra }) =>
		extra ? setSheet({ extra }) : navigation.navigate("Label", taskParams(stopKey, task));
	const afterBlocking = () => {
		close();
		if (missing.length === sheet?.block?.length) onSaved();
	};

	const footer = (
		<ScanFooter
			scanner={scanner}
			required={missing.filter(label => label.required)}
			run={action.run}
			openSheet={setSheet}
		/>
	);

	return (
		<Frame footer={footer} action={action}>
			<Viewfinder
				camera={camera}
				tone={feedback?.tone}
				onCode={(code, symbology) =>
					scanner.seen(code, { symbology, paused: Boolean(sheet) })
				}
				style={styles.camera}
			/>
			<ScrollView
				{...SCROLLING}
				style={styles.tally}
				contentContainerStyle={styles.tallyContent}
			>
				<Text variant="figure" aria-live="polite">
					{done} of {asked}
				</Text>
				{feedback && <Banner {...feedback} />}
			</ScrollView>
			<List
				grouped
				data={listed}
				above={
					<>
						{camera.denied && (
							<CameraBanner instead="Or type each code, or mark the labels as blocked." />
						)}
						<SectionLabel>
							{missing.length > 0 ? `${missing.length} still missing` : "Labels"}
						</SectionLabel>
					</>
				}
				initialNumToRender={5}
				style={styles.list}
				renderItem={({ item }) => (
					<LabelRow
						transportId={stopKey.transportId}
						task={item.task}
						extra={item.extra}
						onOpen={open}
					/>
				)}
			/>
			{sheet === "type" && <TypeCodeSheet onCode={scanner.typed} onClose={close} />}
			{sheet?.accept && (
				<AcceptLabelSheet
					verdict={sheet.accept}
					onAccept={scanner.count}
					onClose={close}
				/>
			)}
			{sheet?.block && (
				<BlockSheet tasks={sheet.block} onSaved={afterBlocking} onClose={close} />
			)}
			{sheet?.extra && (
				<TakeBackSheet
					finding={{ result: sheet.extra, isExtra: true }}
					onTaken={scanner.scanAgain}
					onClose={close}
				/>
			)}
		</Frame>
	);
};

const styles = StyleSheet.create({
	camera: { flex: 2, minHeight: TARGET.main + SPACE.sm },
	tally: { flexGrow: 0 },
	tallyContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
	list: { flexGrow: 2, flexBasis: 0, minHeight: TARGET.main },
});
