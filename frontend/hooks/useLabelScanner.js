import { useEffect, useRef, useState } from "react";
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

const createScanner = ({ verbs, place, getLatest, setRemark }) => {
	const stopNow = () => verbs.readStop(place) ?? getLatest().stop;

	const remark = verdict => {
		const afterId = latestScan(stopNow())?.result.id;
		// A counted pallet in view must not wipe a warning that waits for an answer.
		const isWaiting = shown =>
			shown.kind && !PASSING.has(shown.kind) && shown.afterId === afterId;
		setRemark(shown =>
			PASSING.has(verdict.kind) && verdict.entry !== "typed" && isWaiting(shown)
				? shown
				: { ...verdict, afterId },
		);
	};

	const count = async (task, { code, entry, symbology }, { id, ...fields } = {}) => {
		await verbs.saveResult(place, {
			id,
			taskId: task.id,
			asked: task,
			fields: { value: code, entry, symbology, ...fields },
		});
		haptics.success();
		// Labels that were marked as not done are scanned one after another too.
		const isLeft = isOpen(task) ? isOpen : awaitsScan;
		const stop = verbs.readStop(place);
		if (!stop || !labelTasks(stop).some(isLeft)) getLatest().onComplete();
	};

	const session = createScanSession({
		clock: systemClock,
		judge: ({ code, ...read }) =>
			judgeScan(code, { stop: stopNow(), transports: verbs.readTransports(), ...read }),
		act: async verdict => {
			if (verdict.kind === "match" || verdict.kind === "free")
				return count(verdict.task, verdict);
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
 * `code` and `entry`, or `{kind: "counted" | "unsaved"}`. `onComplete` runs when no label is left.
 */
export const useLabelScanner = ({ place, stop, onComplete }) => {
	const verbs = useTransportVerbs();
	const scan = latestScan(stop);
	const [remark, setRemark] = useState({ afterId: scan?.result.id });
	const getLatest = useLatestCallback(() => ({ stop, onComplete }));
	const scanner = useRef(null);

	useEffect(() => {
		scanner.current = createScanner({ verbs, place, getLatest, setRemark });
		return scanner.current.session.reset;
	}, [verbs, place, getLatest]);

	// "Counted" is read off the saved result, so that it shows in the same frame as the count.
	const verdict =
		scan && scan.result.id !== remark.afterId
			? {
					kind: !scan.result.voided && "counted",
					task: scan.task,
					code: scan.result.value,
				}
			: remark;

	return {
		verdict: verdict.kind ? verdict : undefined,
		seen: (...args) => scanner.current.session.seen(...args),
		typed: code => scanner.current.session.typed(code),
		count: (...args) => scanner.current.count(...args),
		addExtra: ({ code, entry, symbology }) =>
			verbs.addExtraLabel(place, { value: code, entry, symbology }),
		scanAgain: () => {
			scanner.current.session.reset();
			setRemark({ afterId: scan?.result.id });
		},
	};
};
