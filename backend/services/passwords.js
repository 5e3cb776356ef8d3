import { randomInt } from "node:crypto";
import { z } from "zod";

// Typed on a phone, so there are no capitals and no look-alikes.
const LETTERS = "abcdefghjkmnpqrstuvwxyz23456789";

// bcrypt ignores the rest.
const MOST_BYTES = 72;
const FEWEST_CHARACTERS = 8;

export const passwordSchema = z
	.string()
	.refine(password => password.trim() !== "", { error: "is empty", abort: true })
	.refine(
		password => Buffer.byteLength(password) <= MOST_BYTES,
		`is longer than ${MOST_BYTES} bytes`,
	);

/** One that is already in use may be shorter. */
export const newPasswordSchema = passwordSchema.refine(
	password => [...password].length >= FEWEST_CHARACTERS,
	`must have at least ${FEWEST_CHARACTERS} characters`,
);

const randomGroup = () =>
	Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join("");

export const randomPassword = () => Array.from({ length: 3 }, randomGroup).join("-");
