import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useCalls } from "../../hooks/useTransports.js";
import {
	awaitsArrival,
	isAtStop,
	isPostponed,
} from "../../utils/rules/transportRules.js";
import { Row, RowGroup } from "../Row.js";
import { UnsavedMark, useUnsavedGuard } from "./UnsavedWork.js";
import { CorrectionsSheet } from "./VisitSheets.js";

/** All that can go differently at a stop: damage, closing it, and a tap that was wrong or late. */
export const StopExceptions = ({ stop, stopKey }) => {
	const navigation = useNavigation();
	const unsaved = useUnsavedGuard(stopKey);
	const { next } = useCalls(stopKey);
	const [isCorrecting, setCorrecting] = useState(false);

	const hasVisited = Boolean(stop.arrivedAt) && !stop.inherited;
	const isStarted = routeName =>
		unsaved.work.some(({ route, reportId }) => route.name === routeName && !reportId);
	const closeStop = params => {
		const routeName = "CloseStop";
		const goOn = () => navigation.navigate(routeName, { ...stopKey, ...params });
		unsaved.beforeLeaving(goOn, routeName);
	};

	return (
		<>
			<RowGroup label="If things go wrong">
				<Row
					icon="warning-outline"
					tone="amber"
					title="Report damage"
					onPress={() => navigation.navigate("Damage", stopKey)}
				>
					{isStarted("Damage") && <UnsavedMark />}
				</Row>
				{(isAtStop(stop) ? !next : stop.status !== "done") && (
					<Row
						icon="close-circle-outline"
						tone="red"
						title="Can't do this stop"
						detail="Closed, nobody there or refused"
						onPress={() => closeStop()}
					>
						{isStarted("CloseStop") && <UnsavedMark />}
					</Row>
				)}
				{isPostponed(stop) && (
					<Row
						icon="close-circle-outline"
						tone="red"
						title="Not going back"
						detail="Give it up from where you are"
						onPress={() => closeStop({ fromAfar: true })}
					/>
				)}
				{(hasVisited || awaitsArrival(stop)) && (
					<Row
						icon="time-outline"
						tone="grey"
						title={hasVisited ? "Correct times or undo" : "Arrived earlier"}
						onPress={() => setCorrecting(true)}
					/>
				)}
			</RowGroup>
			{isCorrecting && (
				<CorrectionsSheet
					stop={stop}
					stopKey={stopKey}
					onClose={() => setCorrecting(false)}
				/>
			)}
			{unsaved.sheet}
		</>
	);
};
