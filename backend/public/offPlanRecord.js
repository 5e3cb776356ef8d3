import { KIND } from "../../contract/vocabulary.js";
import { badge, card, line, lines, muted, strong } from "./parts.js";
import {
	resultEntry,
	stopName,
	taskName,
	undoEntry,
	UNPLANNED_DAMAGE,
	visitEntry,
} from "./recordEntries.js";

const STEPS = { [KIND.arrived]: "arrived", [KIND.departed]: "departed" };

const offPlanLine = (view, record) => {
	const { stops, removed, offPlan } = view.transport;
	const { kind, payload } = record;
	const made = { ...record, ...payload, step: payload.step ?? STEPS[kind] };
	const isNamedAs = field => offPlan.some(other => other.payload[field] === record.id);

	const task =
		payload.taskId &&
		(removed.tasks.find(({ id }) => id === payload.taskId) ?? {
			kind: "task",
			label: `Task ${payload.taskId}`,
		});
	const stopId = task?.stopId ?? payload.stopId;
	const stop = [...stops, ...removed.stops].find(({ id }) => id === stopId);
	const subject = kind === KIND.damage ? UNPLANNED_DAMAGE : task;

	const drawEntry = () => {
		if (subject)
			return resultEntry(view, subject, made, { isReplaced: isNamedAs("replaces") });
		if (kind === KIND.undone) return undoEntry(view, made);
		return visitEntry(view, made, isNamedAs("targetId"));
	};
	return line(
		[
			strong(subject ? taskName(subject) : "Times"),
			muted(stop ? stopName(stop) : stopId),
		],
		drawEntry(),
	);
};

export const offPlanCard = view =>
	view.transport.offPlan.length > 0 &&
	card(
		"Work outside the plan",
		muted([
			badge("amber", "Off plan"),
			" Done at stops or tasks that the plan no longer has.",
		]),
		lines(view.transport.offPlan.map(record => offPlanLine(view, record))),
	);
