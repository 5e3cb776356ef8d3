import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { countOf } from "../../../contract/words/numbers.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { ROUTE } from "../../utils/routes.js";
import {
	awaitsArrival,
	isAtStop,
	isPostponed,
	openRequiredTasks,
} from "../../utils/rules/transportRules.js";
import { REASONS } from "../../utils/words/reasons.js";
import { Row, RowGroup } from "../Row.js";
import { ReasonSheet } from "../tasks/Reason.js";
import { UnsavedMark, useUnsavedGuard } from "./UnsavedWork.js";
import { EarlierTimeSheet, STEP_NAMES, UndoSheet } from "./VisitSheets.js";

/** All that can go differently at a stop: damage, leaving early, closing it, and a tap that was wrong or late. */
export const StopExceptions = ({ stop, place }) => {
	const navigation = useNavigation();
	const { departFromStop } = useTransportVerbs();
	const unsaved = useUnsavedGuard(place);
	// "depart", "undo" or {earlier: step}
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);

	const openCount = openRequiredTasks(stop).length;
	const isHere = isAtStop(stop);
	const hasVisited = Boolean(stop.arrivedAt) && !stop.inherited;
	const step = stop.departedAt ? "departed" : "arrived";
	const isStarted = routeName =>
		unsaved.work.some(({ route, reportId }) => route.name === routeName && !reportId);
	const closeStop = params =>
		unsaved.beforeLeaving(
			() => navigation.navigate(ROUTE.closeStop, { ...place, ...params }),
			ROUTE.closeStop,
		);
	const earlierRow = earlier => (
		<Row
			icon="time-outline"
			tone="grey"
			title={`${STEP_NAMES[earlier]} earlier`}
			detail="Give the time by hand"
			onPress={() =>
				earlier === "departed" && isHere
					? unsaved.beforeLeaving(() => setSheet({ earlier }))
					: setSheet({ earlier })
			}
		/>
	);

	return (
		<>
			<RowGroup label="If things go wrong">
				<Row
					icon="warning-outline"
					tone="amber"
					title="Report damage"
					onPress={() => navigation.navigate(ROUTE.damage, place)}
				>
					{isStarted(ROUTE.damage) && <UnsavedMark />}
				</Row>
				{isHere && openCount > 0 && (
					<Row
						icon="exit-outline"
						tone="amber"
						title="Departed"
						detail={`With ${countOf(openCount, "task")} open`}
						onPress={() => unsaved.beforeLeaving(() => setSheet("depart"))}
					/>
				)}
				{(stop.status !== "done" || isHere) && (
					<Row
						icon="close-circle-outline"
						tone="red"
						title="Can't do this stop"
						detail="Closed, nobody there or refused"
						onPress={() => closeStop()}
					>
						{isStarted(ROUTE.closeStop) && <UnsavedMark />}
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
				{(hasVisited || awaitsArrival(stop)) && earlierRow("arrived")}
				{hasVisited && !(isHere && openCount > 0) && earlierRow("departed")}
				{hasVisited && (
					<Row
						icon="arrow-undo-outline"
						tone="grey"
						title={`Undo ${STEP_NAMES[step]}`}
						onPress={() => setSheet("undo")}
					/>
				)}
			</RowGroup>
			{sheet === "depart" && (
				<ReasonSheet
					title="Why are tasks open?"
					text={`Dispatch will see ${countOf(openCount, "task")} as not done, with this reason.`}
					choices={REASONS.task}
					draftKey={DRAFT.depart(place)}
					confirm={{ label: "Depart anyway" }}
					onSave={(why, { id }) => departFromStop(place, { id, ...why })}
					onClose={close}
				/>
			)}
			{sheet === "undo" && (
				<UndoSheet stop={stop} place={place} step={step} onClose={close} />
			)}
			{sheet?.earlier && (
				<EarlierTimeSheet
					stop={stop}
					place={place}
					step={sheet.earlier}
					onClose={close}
				/>
			)}
			{unsaved.sheet}
		</>
	);
};
