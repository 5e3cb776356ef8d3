import { randomInt } from "node:crypto";
import { z } from "zod";

// Typed on a phone, so there are no capitals and no look-alikes.
const LETTERS = "abcdefghjkmnpqrstuvwxyz23456789";

// bcrypt ignores the rest.
const MOST_BYTES = 72;

export const passwordSchema = z
	.string()
	.refine(password => password.trim() !== "", "is empty")
	.refine(
		password => Buffer.byteLength(password) <= MOST_BYTES,
		`is longer than ${MOST_BYTES} bytes`,
	);

const randomGroup = () =>
	Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join("");

export const randomPassword = () => Array.from({ length: 3 }, randomGroup).join("-");
