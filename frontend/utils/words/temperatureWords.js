import { formatInFull } from "../../../contract/words/times.js";

export const formatCelsius = celsius => `${celsius.toFixed(1).replace("-0.0", "0.0")} °C`;

/** What a reader must know about the truck of one of a period's legs. */
export const truckNote = ({ legs, isTruckAssumed }, index) => {
	if (isTruckAssumed) {
		return "The transport's record names no truck. This is the one picked on the driver's phone.";
	}
	if (index === 0) return undefined;
	const [from, to] = [legs[index].from, legs[index - 1].to].map(time =>
		formatInFull(time),
	);
	return from === to
		? `The truck was changed on ${from}.`
		: `The truck was changed between ${from} and ${to}. Both trucks' readings are given for that time.`;
};
