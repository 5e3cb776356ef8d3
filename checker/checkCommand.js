import { createInterface } from "node:readline/promises";
import axios from "axios";
import { createHttpApi } from "../frontend/services/httpApi.js";
import { runChecks } from "./runChecks.js";
import { MARK } from "./testPhone.js";

const LABELS = { passed: "ok", failed: "FAILED", skipped: "skipped", lacking: "lacks" };

const download = (url, headers) =>
	axios.get(url, { headers, responseType: "arraybuffer", validateStatus: null });

const announcement = ({ address, credentials, transportId, testVehicleId }) =>
	[
		`Checking ${address} as driver "${credentials.username}". Use a test driver.`,
		"This tries one wrong password, and will write:",
		`  - on transport ${transportId}, if nobody has begun it: the whole job with made-up results,\n` +
			"    then a second attempt, damage, undos and a rejection",
		`  - 3 messages that start with "${MARK}", a file of 3 MB and a few of one pixel`,
		"  - statuses that end as Off duty, unless the driver is on duty",
		testVehicleId &&
			`  - on vehicle ${testVehicleId}: a position at the transport's stop, a refuel that is then\n` +
				"    taken back, and trailer PROTOCOL-CHECK coupled and uncoupled",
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

/** Prints what it will write and then each check's verdict. Resolves true if none failed. */
export const checkCommand = async ({ ask, ...target }) => {
	console.log(`${announcement(target)}\n`);
	if (ask && !(await isAgreed())) return false;

	const counts = { passed: 0, failed: 0, skipped: 0, lacking: 0 };
	const api = { ...createHttpApi(target), download };
	for await (const { title, verdict, detail } of runChecks({ ...target, api })) {
		counts[verdict] += 1;
		console.log(`${LABELS[verdict].padEnd(8)} ${title}`);
		if (detail) console.log(`         ${detail}`);
	}
	const tally = Object.entries(counts).map(([verdict, count]) => `${count} ${verdict}`);
	console.log(`\n${tally.join(", ")}.`);
	return counts.failed === 0;
};
