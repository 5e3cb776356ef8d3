import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { isOpen } from "../../contract/rules/results.js";
import { Frame } from "../components/Screen.js";
import { ArriveSheet } from "../components/stop/ArriveSheet.js";
import { Checklist } from "../components/stop/Checklist.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { StopFooter } from "../components/stop/StopFooter.js";
import { ForgottenDeparture, WorkBeganSheet } from "../components/stop/TimeSheets.js";
import { AddPage } from "../components/tasks/AddPage.js";
import { SavedMark } from "../components/tasks/SavedMark.js";
import { useGoodsInAdvance } from "../hooks/useGoodsInAdvance.js";
import { useStopKey } from "../hooks/useStopKey.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import {
	useNextStopKey,
	useTransport,
	useTransportVerbs,
} from "../hooks/useTransports.js";
import { taskParams } from "../utils/routes.js";
import {
	awaitsArrival,
	isAtStop,
	isBeingCorrected,
	isOurs,
	stopAt,
} from "../utils/rules/transportRules.js";

/** Opens a task, after the one question that it may need: whether the driver has arrived, or when a wait ended. */
const useTaskOpening = (transport, stop, stopKey) => {
	const navigation = useNavigation();
	const { readWaitToAskAbout } = useTransportVerbs();
	const [asked, setAsked] = useState(null);
	const [answeredWaitId, setAnsweredWaitId] = useState(null);
	const show = task => {
		setAsked(null);
		navigation.navigate("Task", taskParams(stopKey, task));
	};
	const openOnSite = task => {
		const wait = readWaitToAskAbout(stopKey);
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
		const sheet = {
			stopKey,
			onClose: () => setAsked(now => (now === asked ? null : now)),
		};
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
const useLeadingOn = (stop, stopKey) => {
	const { departFromStop } = useTransportVerbs();
	const next = useNextStopKey(stopKey);
	const [isLeaving, setLeaving] = useState(false);
	const hasLeft = isLeaving && !(stop && isAtStop(stop));
	if (hasLeft && !next) setLeaving(false);
	const depart = how => {
		setLeaving(true);
		return departFromStop(stopKey, how).catch(failure => {
			setLeaving(false);
			throw failure;
		});
	};
	return { next, depart, leadsOn: hasLeft && Boolean(next) };
};

export const StopScreen = ({ navigation, route }) => {
	useFixInAdvance();
	const stopKey = useStopKey(route);
	const transport = useTransport(stopKey.transportId);
	// The footer answers a tap at once; the long list follows a frame later.
	const listed = useDeferredValue(transport);
	const stop = stopAt(transport, stopKey);
	const { open, question } = useTaskOpening(transport, stop, stopKey);
	const { next, depart, leadsOn } = useLeadingOn(stop, stopKey);
	useGoodsInAdvance(transport, stop?.status === "done" && isAtStop(stop));
	if (leadsOn) return <SavedMark onShown={() => navigation.replace("Stop", next)} />;
	if (!stop) return <GoneScreen {...stopKey} />;
	return (
		<Frame
			footer={
				<StopFooter
					transport={transport}
					stop={stop}
					stopKey={stopKey}
					next={next}
					onOpenTask={open}
					onDepart={depart}
				/>
			}
		>
			<AddPage stopKey={stopKey} stop={stop} />
			<Checklist transport={listed} stopKey={stopKey} onOpenTask={open} />
			{question ?? <ForgottenDeparture stopKey={stopKey} />}
		</Frame>
	);
};
