import { useEffect, useRef, useState } from "react";
import { haptics } from "../device/haptics.js";
import { judgeScan, labelTasks } from "../utils/scanRules.js";
import { createScanSession } from "../utils/scanSession.js";
import { systemClock } from "../utils/systemClock.js";
import { isOpen } from "../utils/transportRules.js";
import { useTransportVerbs } from "./useTransports.js";

const createScanner = ({ verbs, place, correctedTaskId, getLatest, show }) => {
	let correcting = correctedTaskId;

	const finishIfComplete = () => {
		const stop = verbs.readStop(place);
		if (!stop || !labelTasks(stop).some(isOpen)) getLatest().onComplete();
	};

	const count = async (task, code, { id, ...fields } = {}) => {
		await verbs.saveResult(place, {
			id,
			taskId: task.id,
			fields: { value: code, ...fields },
		});
		if (task.id === correcting) correcting = undefined;
		haptics.success();
		show({ kind: "counted", task, code });
		finishIfComplete();
	};

	const act = async verdict => {
		if (verdict.kind === "match" || verdict.kind === "free")
			return count(verdict.task, verdict.code);
		if (verdict.kind === "mismatch") haptics.warning();
		// A counted pallet in view must not wipe a warning that waits for an answer.
		show(shown =>
			verdict.kind === "repeat" && shown?.kind === "mismatch" ? shown : verdict,
		);
	};

	const onFailure = (code, error) => {
		haptics.warning();
		show({ kind: "unsaved", code, error: error.message });
	};

	const judge = code =>
		judgeScan(code, {
			stop: verbs.readStop(place) ?? getLatest().stop,
			transports: verbs.readTransports(),
			correcting,
		});

	return {
		session: createScanSession({ judge, act, onFailure, clock: systemClock }),
		count,
	};
};

/**
 * One scanner for all of a stop's labels. `verdict` is the last from `judgeScan` with its
 * `code`, or `{kind: "counted" | "unsaved"}`. `onComplete` runs when no label is left.
 */
export const useLabelScanner = ({ place, stop, correctedTaskId, onComplete }) => {
	const verbs = useTransportVerbs();
	const [verdict, setVerdict] = useState(null);
	const latest = useRef(null);
	const scanner = useRef(null);

	useEffect(() => {
		latest.current = { stop, onComplete };
	});

	useEffect(() => {
		const getLatest = () => latest.current;
		scanner.current = createScanner({
			verbs,
			place,
			correctedTaskId,
			getLatest,
			show: setVerdict,
		});
		return scanner.current.session.reset;
	}, [verbs, place, correctedTaskId]);

	return {
		verdict,
		seen: (...args) => scanner.current.session.seen(...args),
		typed: code => scanner.current.session.typed(code),
		count: (...args) => scanner.current.count(...args),
		scanAgain: () => {
			scanner.current.session.reset();
			setVerdict(null);
		},
	};
};
