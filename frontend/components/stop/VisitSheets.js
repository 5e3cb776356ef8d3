import { useState } from "react";
import { isClosed, isFailing } from "../../../contract/rules/handover.js";
import { useCalls, useTransportVerbs } from "../../hooks/useTransports.js";
import { DRAFT } from "../../utils/draftKeys.js";
import {
	openRequiredTasks,
	recordedInAttempt,
} from "../../utils/rules/transportRules.js";
import { countOf } from "../../utils/words/countOf.js";
import { reasonsFor } from "../../utils/words/reasons.js";
import { SwitchRow } from "../ChoiceRows.js";
import { Row, RowGroup } from "../Row.js";
import { ConfirmSheet, Sheet } from "../Sheet.js";
import { ReasonSheet } from "../tasks/Reason.js";
import { KeptGoods } from "./KeptGoods.js";
import {
	ArrivedEarlierSheet,
	DepartedEarlierSheet,
	WorkBeganSheet,
} from "./TimeSheets.js";

const undoTitle = stop => (stop.departedAt ? "Undo Departed" : "Undo Arrived");

/** Undoes the stop's last step. */
export const UndoSheet = ({ stop, stopKey, onUndone, onClose }) => {
	const { undoStep } = useTransportVerbs();
	const [withResults, setWithResults] = useState(true);
	const step = stop.departedAt ? "departed" : "arrived";
	const saved = step === "arrived" ? recordedInAttempt(stop) : [];
	const opens =
		step === "departed" &&
		(isClosed(stop) || stop.problems.some(({ kind }) => kind === "blocked"));
	const undo = async () => {
		await undoStep(stopKey, step, { withResults: withResults && saved.length > 0 });
		onUndone?.();
	};
	return (
		<ConfirmSheet
			title={`${undoTitle(stop)}?`}
			text={`Dispatch sees the first time and that you undid it.${opens ? " What you left undone opens again." : ""}`}
			confirm={{ label: "Undo" }}
			onConfirm={undo}
			onClose={onClose}
		>
			{saved.length > 0 && (
				<SwitchRow
					title={`Also take back ${countOf(saved.length, "result")}`}
					detail="Leave this on if it was the wrong stop"
					value={withResults}
					onChange={setWithResults}
				/>
			)}
		</ConfirmSheet>
	);
};

/** Departed with required tasks open. */
export const DepartSheet = ({ stop, stopKey, onClose }) => {
	const { departFromStop } = useTransportVerbs();
	const open = openRequiredTasks(stop);
	const draftKey = DRAFT.depart(stopKey);
	const depart = (why, { id, files, values }) => {
		const keptTaskIds = isFailing(why.reasonCode) ? values.keptTaskIds : undefined;
		return departFromStop(stopKey, { id, files, ...why, keptTaskIds });
	};
	return (
		<ReasonSheet
			title="Why are tasks open?"
			text={`Dispatch will see ${countOf(open.length, "task")} as not done, with this reason.`}
			choices={reasonsFor(open, stop, { isLeaving: true })}
			draftKey={draftKey}
			confirm={{ label: "Depart anyway" }}
			onSave={depart}
			onClose={onClose}
			below={<KeptGoods stop={stop} draftKey={draftKey} isAsked={isFailing} />}
		/>
	);
};

/** The ways to put right a tap that was wrong, late or forgotten. */
export const CorrectionsSheet = sheet => {
	const { stop, stopKey, onClose } = sheet;
	const [picked, setPicked] = useState(null);
	const { own } = useCalls(stopKey);
	const call = stop.inherited ? undefined : own;
	if (!call || picked === "arrived") return <ArrivedEarlierSheet {...sheet} />;
	if (picked === "began") return <WorkBeganSheet {...sheet} />;
	if (picked === "departed")
		return <DepartedEarlierSheet call={call} onClose={onClose} />;
	if (picked === "undo") return <UndoSheet {...sheet} />;

	const row = (what, title, icon = "time-outline") => (
		<Row icon={icon} tone="grey" title={title} onPress={() => setPicked(what)} />
	);
	const mayHaveLeft = stop.departedAt || openRequiredTasks(stop).length === 0;
	return (
		<Sheet title="Correct times or undo" onClose={onClose}>
			<RowGroup>
				{row("arrived", "Arrived earlier")}
				{row("began", "Work began", "hourglass-outline")}
				{mayHaveLeft && row("departed", "Departed earlier")}
				{row("undo", undoTitle(stop), "arrow-undo-outline")}
			</RowGroup>
		</Sheet>
	);
};
