import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { isOpen } from "../../contract/rules/results.js";
import { isLabel } from "../../contract/taskKinds/barcode.js";
import { dotted, transportTitle } from "../../contract/words/results.js";
import { Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { ArriveSheet } from "../components/stop/ArriveSheet.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { LabelsRow } from "../components/stop/LabelsRow.js";
import { LastStop } from "../components/stop/LastStop.js";
import { Notices } from "../components/stop/Notices.js";
import { GoodsLeft, OnBoard } from "../components/stop/OnBoard.js";
import { StopCard } from "../components/stop/StopCard.js";
import { StopExceptions } from "../components/stop/StopExceptions.js";
import { StopFooter } from "../components/stop/StopFooter.js";
import { StopProblems } from "../components/stop/StopProblems.js";
import { StopReports } from "../components/stop/StopReports.js";
import { StopStatus } from "../components/stop/StopStatus.js";
import { TaskRow } from "../components/stop/TaskRow.js";
import { ForgottenDeparture, WorkBeganSheet } from "../components/stop/TimeSheets.js";
import { AddPage } from "../components/tasks/AddPage.js";
import { SavedMark } from "../components/tasks/SavedMark.js";
import { SectionLabel } from "../components/Text.js";
import { useGoodsInAdvance } from "../hooks/useGoodsInAdvance.js";
import { usePlace } from "../hooks/usePlace.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useNextPlace, useTransport, useTransportVerbs } from "../hooks/useTransports.js";
import { taskParams } from "../utils/routes.js";
import { isNotLoaded } from "../utils/rules/scanRules.js";
import {
	awaitsArrival,
	isAtStop,
	isBeingCorrected,
	isDone,
	isOurs,
	stopAt,
} from "../utils/rules/transportRules.js";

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

const Checklist = ({ transport, place, onOpenTask }) => {
	const navigation = useNavigation();
	const { transportId } = place;
	const stop = stopAt(transport, place);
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
				<StopStatus stop={stop} place={place} />
			)}
			{canWork && awaitsArrival(stop) && <LastStop ahead={place} />}
			<StopCard transport={transport} stop={stop} />
			<StopProblems stop={stop} />
			<OnBoard transport={transport} stopId={stop.id} />
			{rows.length > 0 && <SectionLabel>{describeProgress(stop)}</SectionLabel>}
		</>
	);
	const below = (
		<>
			<StopReports stop={stop} place={place} />
			<GoodsLeft transport={transport} stopId={stop.id} />
			{canWork && <StopExceptions stop={stop} place={place} />}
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

/** Opens a task, after the one question that it may need: whether the driver has arrived, or when a wait ended. */
const useTaskOpening = (transport, stop, place) => {
	const navigation = useNavigation();
	const { readWaitToAskAbout } = useTransportVerbs();
	const [asked, setAsked] = useState(null);
	const [answeredWaitId, setAnsweredWaitId] = useState(null);
	const show = task => {
		setAsked(null);
		navigation.navigate("Task", taskParams(place, task));
	};
	const openOnSite = task => {
		const wait = readWaitToAskAbout(place);
		if (wait && wait.id !== answeredWaitId) setAsked({ task, wait });
		else show(task);
	};
	const open = useLatestCallback(task => {
		if (!isOpen(task)) show(task);
		else if (awaitsArrival(stop) && isOurs(transport) && !isBeingCorrected(stop))
			setAsked({ task });
		else openOnSite(task);
	});
	const ask = ({ task, wait }) => {
		const goOn = () => {
			setAnsweredWaitId(wait?.id);
			show(task);
		};
		// Closing one question leaves the one that it led to.
		const sheet = { place, onClose: () => setAsked(now => (now === asked ? null : now)) };
		return wait ? (
			<WorkBeganSheet {...sheet} stop={stop} onAnswered={goOn} />
		) : (
			<ArriveSheet
				{...sheet}
				transport={transport}
				onArrived={() => openOnSite(task)}
				onSkip={goOn}
			/>
		);
	};
	return { open, question: asked && ask(asked) };
};

/** Known from the tap on, so that the saved departure is drawn once, as the way to the `next` stop. */
const useLeadingOn = (stop, place) => {
	const { departFromStop } = useTransportVerbs();
	const next = useNextPlace(place);
	const [isLeaving, setLeaving] = useState(false);
	const hasLeft = isLeaving && !(stop && isAtStop(stop));
	if (hasLeft && !next) setLeaving(false);
	const depart = how => {
		setLeaving(true);
		return departFromStop(place, how).catch(failure => {
			setLeaving(false);
			throw failure;
		});
	};
	return { next, depart, leadsOn: hasLeft && Boolean(next) };
};

export const StopScreen = ({ navigation, route }) => {
	useFixInAdvance();
	const place = usePlace(route);
	const transport = useTransport(place.transportId);
	// The footer answers a tap at once; the long list follows a frame later.
	const listed = useDeferredValue(transport);
	const stop = stopAt(transport, place);
	const { open, question } = useTaskOpening(transport, stop, place);
	const { next, depart, leadsOn } = useLeadingOn(stop, place);
	useGoodsInAdvance(transport, stop?.status === "done" && isAtStop(stop));
	if (leadsOn) return <SavedMark onShown={() => navigation.replace("Stop", next)} />;
	if (!stop) return <GoneScreen {...place} />;
	return (
		<Frame
			footer={
				<StopFooter
					transport={transport}
					stop={stop}
					place={place}
					next={next}
					onOpenTask={open}
					onDepart={depart}
				/>
			}
		>
			<AddPage place={place} stop={stop} />
			<Checklist transport={listed} place={place} onOpenTask={open} />
			{question ?? <ForgottenDeparture place={place} />}
		</Frame>
	);
};
