import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { scratchDir } from "../../backend/tests/scratchDir.js";

const EXAMPLE = fileURLToPath(
	new URL("../../examples/smallest-service", import.meta.url),
);

export const SERVER = path.join(EXAMPLE, "server.js");
export const PLAN = JSON.parse(fs.readFileSync(path.join(EXAMPLE, "plans/4711.json")));

/** The example as a child process, in a folder of its own that has its plan. */
export const startSmallest = async (t, env) => {
	const cwd = scratchDir();
	fs.cpSync(path.join(EXAMPLE, "plans"), path.join(cwd, "plans"), { recursive: true });
	let child;
	const start = async (PORT = 0) => {
		child = spawn(process.execPath, [SERVER], {
			cwd,
			env: { PASSWORD: "secret", PORT, ...env },
		});
		createInterface(child.stdout).on("line", line =>
			service.outcomes.push(JSON.parse(line)),
		);
		const [said] = await once(child.stderr, "data");
		service.url = /^Listening on (\S+)/.exec(said)?.[1];
		if (!service.url) throw new Error(String(said));
	};
	const service = {
		outcomes: [],
		credentialsFor: username => ({ companyCode: "DEMO", username, password: "secret" }),
		putPlan: plan =>
			fs.writeFileSync(path.join(cwd, "plans", `${plan.id}.json`), JSON.stringify(plan)),
		killAndStart: async () => {
			child.kill("SIGKILL");
			await once(child, "close");
			await start(new URL(service.url).port);
		},
	};
	t.after(() => child.kill("SIGKILL"));
	await start();
	return service;
};
