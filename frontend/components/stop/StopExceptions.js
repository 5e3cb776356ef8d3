import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { standingResults } from "../../../contract/results.js";
import { useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { ROUTE } from "../../utils/routes.js";
import { isAtStop, openRequiredTasks } from "../../utils/rules/transportRules.js";
import { countOf } from "../../utils/words/format.js";
import { describeOutcome } from "../../utils/words/transportWords.js";
import { Badges } from "../Badge.js";
import { Row, RowGroup } from "../Row.js";
import { ConfirmSheet } from "../Sheet.js";
import { REASONS, ReasonSheet } from "../tasks/Reason.js";
import { DeliveryBadge } from "./DeliveryBadge.js";

/** All that can go differently at a stop: damage, leaving early, closing it, and undoing a tap. */
export const StopExceptions = ({ stop, place }) => {
	const navigation = useNavigation();
	const { departFromStop, undoStep } = useTransportVerbs();
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);

	const openCount = openRequiredTasks(stop).length;
	const [step, stepName] = stop.departedAt
		? ["departed", "Departed"]
		: ["arrived", "Arrived"];

	return (
		<>
			<RowGroup label="Damage reports">
				{standingResults(stop.damages).map(report => (
					<Row
						key={report.id}
						icon="warning-outline"
						tone="amber"
						title={describeOutcome({ result: report })}
						onPress={
							stop.departedAt
								? undefined
								: () => navigation.navigate(ROUTE.damage, { ...place, report })
						}
					>
						<Badges>
							<DeliveryBadge recordId={report.id} />
						</Badges>
					</Row>
				))}
			</RowGroup>
			<RowGroup label="If things go wrong">
				<Row
					icon="warning-outline"
					tone="amber"
					title="Report damage"
					onPress={() => navigation.navigate(ROUTE.damage, place)}
				/>
				{isAtStop(stop) && openCount > 0 && (
					<Row
						icon="exit-outline"
						tone="amber"
						title="Departed"
						detail={`With ${countOf(openCount, "task")} open`}
						onPress={() => setSheet("depart")}
					/>
				)}
				{stop.status !== "done" && (
					<Row
						icon="close-circle-outline"
						tone="red"
						title="Can't do this stop"
						detail="Closed, nobody there or refused"
						onPress={() => navigation.navigate(ROUTE.closeStop, place)}
					/>
				)}
				{stop.arrivedAt && (
					<Row
						icon="arrow-undo-outline"
						tone="grey"
						title={`Undo ${stepName}`}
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
					onSave={(reason, { id }) => departFromStop(place, { id, reason })}
					onClose={close}
				/>
			)}
			{sheet === "undo" && (
				<ConfirmSheet
					title={`Undo ${stepName}?`}
					text="Your results stay. Dispatch sees the first time and that you undid it."
					confirm={{ label: "Undo" }}
					onConfirm={() => undoStep(place, step)}
					onClose={close}
				/>
			)}
		</>
	);
};
