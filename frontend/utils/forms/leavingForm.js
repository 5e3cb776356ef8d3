import { z } from "zod";
import { typedNumber, typedText } from "./formFields.js";
import { numberAsTyped } from "./readNumber.js";

/** The draft's field for how much of one of the `choices` was left. */
export const amountField = ({ id }) => `amount ${id}`;

/** All of it, until the driver types less. */
export const amountLeft = (choice, values) =>
	values[amountField(choice)] ?? numberAsTyped(choice.one.number);

/** All goods start as picked, so the draft keeps those that are `staying`. */
export const pickedIn = (choices, { staying }) => {
	const stays = new Set(staying);
	return choices.filter(({ id }) => !stays.has(id));
};

/** `choices` are `{id, one}`, for each one of `onBoard`. Answers `{where, goods}`. */
export const leavingForm = (choices, values) => {
	const picked = pickedIn(choices, values);
	const amounts = picked
		.filter(({ one }) => one.number)
		.map(choice => [
			amountField(choice),
			typedNumber({ max: choice.one.number }).prefault(amountLeft(choice, values)),
		]);
	const pickOne =
		choices.length > 0 ? "Pick what you left." : "Nothing of this is on board any more.";
	return z
		.object({
			where: typedText.min(1, "Say where the goods are, or who has them."),
			staying: z.any().refine(() => picked.length > 0, pickOne),
			...Object.fromEntries(amounts),
		})
		.transform(read => ({
			where: read.where,
			goods: picked.map(choice => ({ ...choice.one, number: read[amountField(choice)] })),
		}));
};
