import { REASON } from "../../../contract/vocabulary.js";

/** The reasons that a driver can pick, each with its `reasonCode`. */
export const REASONS = {
	reject: {
		"Not enough driving time": "no_hours",
		"Wrong vehicle": "wrong_vehicle",
		"Can't make the time window": "no_time",
	},
	task: {
		"Nothing delivered": REASON.notDelivered,
		"Goods missing": REASON.missing,
		"Label unreadable": "unreadable",
		"Customer refused": REASON.refused,
		"Camera not working": "no_camera",
	},
	stop: {
		Closed: REASON.closed,
		"Nobody there": "nobody_there",
		Refused: REASON.refused,
		"No access": "no_access",
	},
	fate: { Refused: REASON.refused, Damaged: REASON.damaged, Missing: REASON.missing },
	label: { Relabelled: "relabelled", "Replacement goods": "replacement" },
};

/** A picked reason keeps its code while the driver adds to it. */
export const reasonCodeOf = (choices, text) =>
	Object.entries(choices).find(([picked]) => text.startsWith(picked))?.[1];
