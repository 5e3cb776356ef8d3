import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { isOpen } from "../../contract/results.js";
import { haptics } from "../device/haptics.js";
import { systemClock } from "../device/systemClock.js";
import { judgeScan, labelTasks, latestScan } from "../utils/rules/scanRules.js";
import { createScanSession } from "../utils/rules/scanSession.js";
import { useTransportVerbs } from "./useTransports.js";

const createScanner = ({ verbs, place, correctedTaskId, getLatest, setRemark }) => {
	let correcting = correctedTaskId;

	const stopNow = () => verbs.readStop(place) ?? getLatest().stop;

	const remark = verdict => {
		const afterId = latestScan(stopNow())?.id;
		// A counted pallet in view must not wipe a warning that waits for an answer.
		const isWaiting = shown => shown?.kind === "mismatch" && shown.afterId === afterId;
		setRemark(shown =>
			verdict.kind === "repeat" && isWaiting(shown) ? shown : { ...verdict, afterId },
		);
	};

	const count = async (task, code, { id, ...fields } = {}) => {
		await verbs.saveResult(place, {
			id,
			taskId: task.id,
			fields: { value: code, ...fields },
		});
		if (task.id === correcting) correcting = undefined;
		haptics.success();
		const stop = verbs.readStop(place);
		if (!stop || !labelTasks(stop).some(isOpen)) getLatest().onComplete();
	};

	const session = createScanSession({
		clock: systemClock,
		judge: code =>
			judgeScan(code, {
				stop: stopNow(),
				transports: verbs.readTransports(),
				correcting,
			}),
		act: async verdict => {
			if (verdict.kind === "match" || verdict.kind === "free")
				return count(verdict.task, verdict.code);
			if (verdict.kind === "mismatch") haptics.warning();
			remark(verdict);
		},
		onFailure: (code, error) => {
			haptics.warning();
			remark({ kind: "unsaved", code, error: error.message });
		},
	});
	return { session, count };
};

/**
 * One scanner for all of a stop's labels. `verdict` is the last from `judgeScan` with its
 * `code`, or `{kind: "counted" | "unsaved"}`. `onComplete` runs when no label is left.
 */
export const useLabelScanner = ({ place, stop, correctedTaskId, onComplete }) => {
	const verbs = useTransportVerbs();
	const scan = latestScan(stop);
	const [remark, setRemark] = useState({ afterId: scan?.id });
	const getLatest = useLatestCallback(() => ({ stop, onComplete }));
	const scanner = useRef(null);

	useEffect(() => {
		scanner.current = createScanner({
			verbs,
			place,
			correctedTaskId,
			getLatest,
			setRemark,
		});
		return scanner.current.session.reset;
	}, [verbs, place, correctedTaskId, getLatest]);

	// "Counted" is read off the saved result, so that it shows in the same frame as the count.
	const verdict =
		scan && scan.id !== remark.afterId ? { kind: "counted", code: scan.value } : remark;

	return {
		verdict: verdict.kind && verdict,
		seen: (...args) => scanner.current.session.seen(...args),
		typed: code => scanner.current.session.typed(code),
		count: (...args) => scanner.current.count(...args),
		scanAgain: () => {
			scanner.current.session.reset();
			setRemark({ afterId: scan?.id });
		},
	};
};
