import { REASON } from "../vocabulary.js";

export const photo = {
	icon: "camera-outline",
	input: "photos",
	reasons: [REASON.noCamera, "not_allowed"],
};
