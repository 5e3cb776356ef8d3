#!/usr/bin/env node
import { parseArgs } from "node:util";

const USAGE = `Usage:
  fleet-driver-dispatch
      Starts the bundled dispatch service, with the app and the dispatcher page.
      It reads PORT, HOST, DATA_DIR and DEMO_PASSWORD.

  fleet-driver-dispatch check URL --company CODE --username NAME --transport ID [options]
      Checks a dispatch service against the protocol, as a test driver.
      --transport ID   A new test transport of that driver's. The check works on no other.
      --password TEXT  The driver's password. CHECK_PASSWORD keeps it off the command line.
      --vehicle ID     A test vehicle. Without one, no position, refuel or coupling is sent.
      --timeout N      Seconds to wait for each answer. The default is 20.
      --yes            Don't ask before writing.`;

const OPTIONS = {
	company: { type: "string" },
	username: { type: "string" },
	password: { type: "string" },
	transport: { type: "string" },
	vehicle: { type: "string" },
	timeout: { type: "string" },
	yes: { type: "boolean" },
	help: { type: "boolean", short: "h" },
};

const refuse = reason => {
	console.error(`${reason}\n\n${USAGE}`);
	process.exit(2);
};

const readArguments = () => {
	try {
		return parseArgs({ options: OPTIONS, allowPositionals: true });
	} catch (error) {
		return refuse(error.message);
	}
};

const start = async () => {
	const { buildWebIfNeeded } = await import("./buildWeb.js");
	const { runService } = await import("../backend/runService.js");
	await buildWebIfNeeded({
		onBuild: () => console.log("Building the browser app. This takes about a minute…"),
	});
	await runService();
};

const check = async (url, options) => {
	const { company, username, transport, vehicle, timeout, yes } = options;
	const password = options.password ?? process.env.CHECK_PASSWORD;
	if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
		refuse("check needs the service's address, such as https://dispatch.example.com.");
	}
	for (const [name, value] of Object.entries({
		company,
		username,
		password,
		transport,
	})) {
		if (!value) refuse(`check needs --${name}.`);
	}
	if (timeout !== undefined && !(timeout > 0 && timeout <= 3600)) {
		refuse("--timeout must be a number of seconds, up to 3600.");
	}
	process.on("SIGINT", () => process.exit(130));
	const { checkCommand } = await import("../checker/checkCommand.js");
	const hasPassed = await checkCommand({
		address: url.replace(/\/+$/, ""),
		credentials: { companyCode: company, username, password },
		transportId: transport.trim(),
		testVehicleId: vehicle,
		timeoutSeconds: timeout,
		ask: process.stdin.isTTY && !yes,
	});
	// A connection that hangs would keep the process alive.
	process.stdout.write("", () => process.exit(hasPassed ? 0 : 1));
};

const { values, positionals } = readArguments();
const [command, url] = positionals;

if (values.help) console.log(USAGE);
else if (command === "check") await check(url, values);
else if (command) refuse(`There is no command "${command}".`);
else if (Object.keys(values).length > 0) refuse("Only check takes options.");
else await start();
