import { z } from "zod";
import { typedName } from "./formFields.js";

export const signInForm = z.object({
	companyCode: typedName.min(1, "Enter your company's code."),
	username: typedName.min(1, "Enter your username."),
	password: z.string().min(1, "Enter your password."),
	staySignedIn: z.boolean(),
});
