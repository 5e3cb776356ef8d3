import { randomInt } from "node:crypto";
import bcrypt from "bcryptjs";
import { z } from "zod";

// Typed on a phone, so there are no capitals and no look-alikes.
const LETTERS = "abcdefghjkmnpqrstuvwxyz23456789";

export const passwordSchema = z
	.string()
	.min(1, "is empty")
	.refine(password => !bcrypt.truncates(password), "is longer than 72 bytes");

const randomGroup = () =>
	Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join("");

export const randomPassword = () => Array.from({ length: 3 }, randomGroup).join("-");
