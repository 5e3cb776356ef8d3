import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { isOpen } from "../../contract/rules/results.js";
import { haptics } from "../device/haptics.js";
import { systemClock } from "../device/systemClock.js";
import {
	awaitsScan,
	judgeScan,
	labelTasks,
	latestScan,
} from "../utils/rules/scanRules.js";
import { createScanSession } from "../utils/rules/scanSession.js";
import { useTransportVerbs } from "./useTransports.js";

const PASSING = new Set(["repeat", "contents"]);

// "Counted" is read off the saved result, so that it shows in the same frame as the count.
const verdictAfter = (scan, remark) => {
	if (!scan || scan.result.id === remark.afterId) return remark;
	return scan.result.voided
		? {}
		: { kind: "counted", task: scan.task, code: scan.result.value };
};

/**
 * One scanner for all of a stop's labels. `verdict` is the last from `judgeScan` with its
 * `code` and `entry`, `{kind: "counted" | "unsaved"}`, or empty. `onComplete` runs when no label is left.
 */
export const useLabelScanner = ({ stopKey, stop, onComplete }) => {
	const { readStop, readTransports, saveResult, addExtraLabel } = useTransportVerbs();
	const scan = latestScan(stop);
	const [remark, setRemark] = useState({ afterId: scan?.result.id });
	// Codes come faster than renders.
	const stopNow = useLatestCallback(() => readStop(stopKey) ?? stop);

	const show = verdict => {
		const afterId = latestScan(stopNow())?.result.id;
		// A counted pallet in view must not wipe a warning that waits for an answer.
		const isPassing = PASSING.has(verdict.kind) && verdict.entry !== "typed";
		const isWaiting = shown =>
			shown.kind && !PASSING.has(shown.kind) && shown.afterId === afterId;
		setRemark(shown => (isPassing && isWaiting(shown) ? shown : { ...verdict, afterId }));
	};

	const count = useLatestCallback(async ({ task, code, entry, symbology, id, why }) => {
		const fields = { value: code, entry, symbology, ...why };
		await saveResult(stopKey, { id, taskId: task.id, asked: task, fields });
		haptics.success();
		// Labels that were marked as not done are scanned one after another too.
		const isLeft = isOpen(task) ? isOpen : awaitsScan;
		const saved = readStop(stopKey);
		if (!saved || !labelTasks(saved).some(isLeft)) onComplete();
	});

	const [session] = useState(() =>
		createScanSession({
			clock: systemClock,
			judge: ({ code, ...read }) =>
				judgeScan(code, { stop: stopNow(), transports: readTransports(), ...read }),
			act: async verdict => {
				if (verdict.kind === "match" || verdict.kind === "free") return count(verdict);
				if (verdict.kind === "mismatch") haptics.warning();
				show(verdict);
			},
			onFailure: (code, error) => {
				haptics.warning();
				show({ kind: "unsaved", code, error: error.message });
			},
		}),
	);
	useEffect(() => session.reset, [session]);

	return {
		verdict: verdictAfter(scan, remark),
		seen: session.seen,
		typed: session.typed,
		count,
		addExtra: ({ code, entry, symbology }) =>
			addExtraLabel(stopKey, { value: code, entry, symbology }),
		scanAgain: () => {
			session.reset();
			setRemark({ afterId: scan?.result.id });
		},
	};
};
