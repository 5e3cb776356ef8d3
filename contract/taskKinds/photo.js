export const photo = {
	icon: "camera-outline",
	problem: (_asked, { mismatch }) => (mismatch ? "mismatch" : undefined),
};
