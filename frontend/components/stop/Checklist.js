import { useNavigation } from "@react-navigation/native";
import { isOpen } from "../../../contract/rules/results.js";
import { isLabel } from "../../../contract/taskKinds/barcode.js";
import { dotted, transportTitle } from "../../../contract/words/results.js";
import { isNotLoaded } from "../../utils/rules/scanRules.js";
import { awaitsArrival, isDone, stopAt } from "../../utils/rules/transportRules.js";
import { Row } from "../Row.js";
import { List } from "../Screen.js";
import { SectionLabel } from "../Text.js";
import { LabelsRow } from "./LabelsRow.js";
import { LastStop } from "./LastStop.js";
import { Notices } from "./Notices.js";
import { GoodsLeft, OnBoard } from "./OnBoard.js";
import { StopCard } from "./StopCard.js";
import { StopExceptions } from "./StopExceptions.js";
import { StopProblems } from "./StopProblems.js";
import { StopReports } from "./StopReports.js";
import { StopStatus } from "./StopStatus.js";
import { TaskRow } from "./TaskRow.js";

/** The first label's row stands for them all. */
const rowsOf = ({ tasks }) => {
	const first = tasks.find(isLabel);
	return tasks.filter(task => task === first || !isLabel(task));
};

const describeProgress = stop => {
	const tasks = stop.tasks.filter(task => !isNotLoaded(task));
	const answered = tasks.filter(task => !isOpen(task));
	const notDone = answered.filter(task => !isDone(task)).length;
	return dotted(
		"Tasks",
		`${answered.length - notDone} of ${tasks.length} done`,
		notDone > 0 && `${notDone} not done`,
	);
};

/** All that scrolls on the Stop screen: its tasks, between its card and its exceptions. */
export const Checklist = ({ transport, stopKey, onOpenTask }) => {
	const navigation = useNavigation();
	const { transportId } = stopKey;
	const stop = stopAt(transport, stopKey);
	if (!stop) return null;

	const canWork = transport.status !== "new" && transport.status !== "rejected";
	const onOpen = canWork ? onOpenTask : undefined;
	const rows = rowsOf(stop);
	const rowOf = ({ item }) =>
		isLabel(item) ? (
			<LabelsRow stop={stop} onOpen={onOpen} />
		) : (
			<TaskRow transportId={transportId} task={item} onOpen={onOpen} />
		);

	const above = (
		<>
			<Notices transportId={transportId} />
			{canWork && stop.arrivedAt && !stop.inherited && !stop.redirected && (
				<StopStatus stop={stop} stopKey={stopKey} />
			)}
			{canWork && awaitsArrival(stop) && <LastStop ahead={stopKey} />}
			<StopCard transport={transport} stop={stop} />
			<StopProblems stop={stop} />
			<OnBoard transport={transport} stopId={stop.id} />
			{rows.length > 0 && <SectionLabel>{describeProgress(stop)}</SectionLabel>}
		</>
	);
	const below = (
		<>
			<StopReports stop={stop} stopKey={stopKey} />
			<GoodsLeft transport={transport} stopId={stop.id} />
			{canWork && <StopExceptions stop={stop} stopKey={stopKey} />}
			<Row
				icon="map-outline"
				title="All stops and route"
				detail={transportTitle(transport)}
				onPress={() => navigation.navigate("Transport", { transportId }, { pop: true })}
			/>
		</>
	);

	return (
		<List
			grouped
			data={rows}
			initialNumToRender={6}
			above={above}
			below={below}
			renderItem={rowOf}
		/>
	);
};
