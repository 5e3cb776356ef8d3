import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { stillOnBoard } from "../../contract/rules/goods.js";
import { isOpen } from "../../contract/rules/results.js";
import { TASK } from "../../contract/taskKinds/kinds.js";
import { dotted, transportTitle } from "../../contract/words/results.js";
import { endsOfGroup, Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { ArriveSheet } from "../components/stop/ArriveSheet.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { LabelsRow } from "../components/stop/LabelsRow.js";
import { Notices } from "../components/stop/Notices.js";
import { OnBoard } from "../components/stop/OnBoard.js";
import { StopCard } from "../components/stop/StopCard.js";
import { StopExceptions } from "../components/stop/StopExceptions.js";
import { StopFooter } from "../components/stop/StopFooter.js";
import { StopProblems } from "../components/stop/StopProblems.js";
import { StopReports } from "../components/stop/StopReports.js";
import { StopStatus } from "../components/stop/StopStatus.js";
import { TaskRow } from "../components/stop/TaskRow.js";
import { SectionLabel } from "../components/Text.js";
import { usePlace } from "../hooks/usePlace.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useTransport } from "../hooks/useTransports.js";
import { ROUTE, taskParams } from "../utils/routes.js";
import { awaitsArrival, isDone, isOurs, stopAt } from "../utils/rules/transportRules.js";

const LABELS = { id: "all labels", isLabels: true };

const rowsOf = stop => {
	const first = stop.tasks.find(task => task.kind === TASK.barcode);
	return stop.tasks.flatMap(task =>
		task === first ? LABELS : task.kind === TASK.barcode ? [] : task,
	);
};

const describeProgress = ({ tasks }) => {
	const answered = tasks.filter(task => !isOpen(task));
	const notDone = answered.filter(task => !isDone(task)).length;
	return dotted(
		"Tasks",
		`${answered.length - notDone} of ${tasks.length} done`,
		notDone > 0 && `${notDone} not done`,
	);
};

const Checklist = ({ transport, place }) => {
	const navigation = useNavigation();
	const [taskBeforeArrival, setTaskBeforeArrival] = useState(null);
	const { transportId } = place;
	const stop = stopAt(transport, place);
	if (!stop) return null;

	const canWork = transport.status !== "new" && transport.status !== "rejected";
	const mustArrive = awaitsArrival(stop) && isOurs(transport);
	const show = task => {
		setTaskBeforeArrival(null);
		navigation.navigate(ROUTE.task, taskParams(place, task));
	};
	const open = task =>
		mustArrive && isOpen(task) ? setTaskBeforeArrival(task) : show(task);
	const onOpen = canWork ? open : undefined;
	const rows = rowsOf(stop);

	const above = (
		<>
			<Notices transportId={transportId} />
			{canWork && stop.arrivedAt && !stop.inherited && <StopStatus stop={stop} />}
			<StopCard transport={transport} stop={stop} />
			<StopProblems stop={stop} />
			<OnBoard left={stillOnBoard(transport).filter(left => left.stop === stop)} />
			{rows.length > 0 && <SectionLabel>{describeProgress(stop)}</SectionLabel>}
		</>
	);
	const below = (
		<>
			<StopReports stop={stop} place={place} />
			{canWork && <StopExceptions stop={stop} place={place} />}
			<Row
				icon="map-outline"
				title="All stops and route"
				detail={transportTitle(transport)}
				onPress={() =>
					navigation.navigate(ROUTE.transport, { transportId }, { pop: true })
				}
			/>
		</>
	);

	return (
		<>
			<List
				grouped
				data={rows}
				initialNumToRender={6}
				above={above}
				below={below}
				renderItem={({ item, index }) =>
					item.isLabels ? (
						<LabelsRow stop={stop} onOpen={onOpen} {...endsOfGroup(index, rows.length)} />
					) : (
						<TaskRow
							transportId={transportId}
							task={item}
							onOpen={onOpen}
							{...endsOfGroup(index, rows.length)}
						/>
					)
				}
			/>
			{taskBeforeArrival && (
				<ArriveSheet
					transport={transport}
					place={place}
					onArrived={() => show(taskBeforeArrival)}
					onSkip={() => show(taskBeforeArrival)}
					onClose={() => setTaskBeforeArrival(null)}
				/>
			)}
		</>
	);
};

export const StopScreen = ({ route }) => {
	useFixInAdvance();
	const place = usePlace(route);
	const transport = useTransport(place.transportId);
	// The footer answers a tap at once; the long list follows a frame later.
	const listed = useDeferredValue(transport);
	const stop = stopAt(transport, place);
	if (!stop) return <GoneScreen {...place} />;
	return (
		<Frame footer={<StopFooter transport={transport} stop={stop} place={place} />}>
			<Checklist transport={listed} place={place} />
		</Frame>
	);
};
