import { read } from "../contract/read.js";

/** A request that dispatch turns down. `message` is a sentence for whoever sent it. */
export class Refusal extends Error {
	constructor(status, message) {
		super(message);
		this.name = "Refusal";
		this.status = status;
	}
}

export const readOrRefuse = (schema, input) => {
	const { value, error } = read(schema, input);
	if (error) throw new Refusal(400, error);
	return value;
};

export const wrongSignIn = () =>
	new Refusal(401, "The company code, username or password is wrong.");

export const notSignedIn = () => new Refusal(401, "Sign in again.");

export const tooLarge = (what, limitBytes) =>
	new Refusal(413, `${what} may be at most ${limitBytes / 1024 / 1024} MB.`);
