import { createInterface } from "node:readline/promises";
import axios from "axios";
import { createHttpApi } from "../frontend/services/httpApi.js";
import { runChecks } from "./runChecks.js";
import { MARK } from "./testPhone.js";

const LABELS = {
	passed: "ok     ",
	failed: "FAILED ",
	skipped: "skipped",
	lacking: "lacks  ",
};

const download = (url, headers) =>
	axios.get(url, {
		headers,
		responseType: "arraybuffer",
		validateStatus: null,
	});

const announcement = ({ address, credentials, testVehicleId }) =>
	[
		`Checking ${address} as driver "${credentials.username}". Use a test driver.`,
		"This tries one wrong password, and will write:",
		`  - 6 messages that start with "${MARK}", and up to 6 pictures of one pixel`,
		"  - 2 statuses, Break and then Off duty, unless the driver is on duty",
		"  - on the driver's first new transport that has a photo task and no work: the whole\n" +
			"    job with made-up results, then a second attempt, a take-back and an extra label",
		testVehicleId &&
			`  - on vehicle ${testVehicleId}: a position at 0, 0, a refuel that is then taken back,\n` +
				"    and trailer PROTOCOL-CHECK coupled and uncoupled",
	]
		.filter(Boolean)
		.join("\n");

const isAgreed = async () => {
	// As plain lines, so that Ctrl-C stays a signal. The end of the input means no.
	process.stdout.write("Go on? [y/N] ");
	for await (const answer of createInterface({ input: process.stdin, terminal: false })) {
		return /^y/i.test(answer.trim());
	}
	return false;
};

/** Prints what it will write and then each check's outcome. Resolves true if none failed. */
export const checkCommand = async ({ ask, ...target }) => {
	console.log(`${announcement(target)}\n`);
	if (ask && !(await isAgreed())) return false;

	const counts = { passed: 0, failed: 0, skipped: 0, lacking: 0 };
	const api = createHttpApi(target);
	for await (const { title, outcome, detail } of runChecks({
		...target,
		api,
		download,
	})) {
		counts[outcome] += 1;
		console.log(`${LABELS[outcome]}  ${title}`);
		if (detail) console.log(`         ${detail}`);
	}
	const tally = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
	console.log(`\n${tally.join(", ")}.`);
	return counts.failed === 0;
};
