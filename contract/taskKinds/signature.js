export const isSignature = ({ kind }) => kind === "signature";

export const signature = {
	icon: "create-outline",
	problem: (_asked, { note }) => (note ? "remark" : undefined),
};
