import { getPosition } from "suncalc";

// Where the sun's centre is seen at sunrise and sunset. Unlike times of day, an altitude
// also answers in polar day and night.
const HORIZON_DEGREES = -0.35;

const isSunDown = ({ lat, lon }, time) =>
	getPosition(new Date(time), lat, lon).altitude < HORIZON_DEGREES;

export const isNight = ({ theme, position, time, systemIsDark }) => {
	if (theme !== "auto") return theme === "night";
	return position ? isSunDown(position, time) : systemIsDark;
};
