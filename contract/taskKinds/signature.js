import { REASON } from "../vocabulary.js";

export const isSignature = ({ kind }) => kind === "signature";

export const signature = {
	icon: "create-outline",
	input: "signature",
	reasons: [REASON.unattended, REASON.wouldNotSign],
	problem: (_asked, { note }) => (note ? "remark" : undefined),
};
