import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pLimit from "p-limit";
import { signInDispatcher } from "./dispatcherClient.js";
import { inBackend, PASSWORD, TEST_ENV } from "./startService.js";

const startHost = () => {
	const folder = mkdtempSync(path.join(tmpdir(), "dispatch-"));
	const child = fork(inBackend("tests/serviceHost.js"), {
		env: { ...process.env, ...TEST_ENV, DATA_DIR: folder, DEMO_PASSWORD: PASSWORD },
		execArgv: [],
		stdio: ["ignore", "ignore", "pipe", "ipc"],
	});
	const ended = once(child, "exit");
	let errors = "";
	child.stderr.on("data", text => (errors += text));
	const inTurn = pLimit(1);

	return {
		ask: message =>
			inTurn(async () => {
				child.send(message);
				const [answer] = await Promise.race([
					once(child, "message"),
					ended.then(() =>
						Promise.reject(new Error(`The services have ended: ${errors}`)),
					),
				]);
				return answer;
			}),
		end: async () => {
			child.kill();
			await ended;
			rmSync(folder, { recursive: true, force: true });
		},
	};
};

/**
 * Starts new, empty services in one process, since loading the code is most of a start. A test
 * that kills or configures its service needs `startService`. Call `end` after the last test.
 */
export const shareProcess = () => {
	let host;
	return {
		start: async () => {
			host ??= startHost();
			const { url, dataDir } = await host.ask({});
			return {
				url,
				port: Number(url.split(":").at(-1)),
				password: PASSWORD,
				dataDir,
				dispatcher: await signInDispatcher(url, PASSWORD),
				stop: () => host.ask({ stop: url }),
			};
		},
		end: () => host?.end(),
	};
};
