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
import { usePlace } from "../hooks/usePlace.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useNextPlace, useTransport, useTransportVerbs } from "../hooks/useTransports.js";
import { taskParams } from "../utils/routes.js";
import {
	awaitsArrival,
	isAtStop,
	isBeingCorrected,
	isOurs,
	stopAt,
} from "../utils/rules/transportRules.js";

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
