import { spawn } from "node:child_process";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { signInDispatcher } from "./dispatcherClient.js";

export const PASSWORD = "test-password";
export const TEST_ENV = {
	HOST: "127.0.0.1",
	PORT: "0",
	DEMO_READINGS: "false",
	PASSWORD_COST: "4",
};

// Jest loads this file too, and has no import.meta.
export const inBackend = (name, folder = process.cwd()) => {
	const file = path.join(folder, "backend", name);
	if (existsSync(file)) return file;
	if (folder === path.dirname(folder)) throw new Error("Run tests inside the project.");
	return inBackend(name, path.dirname(folder));
};

const running = new Set();
process.on("exit", () => running.forEach(child => child.kill("SIGKILL")));

// No file can grow past the limit, which is how a full disk looks to the service.
const withFileLimit = bytes => [
	"sh",
	"-c",
	`ulimit -f ${bytes / 512} && exec "$@"`,
	"sh",
];

/** Resolves once the service listens. Rejects with what it printed if it ends first. */
export const spawnService = (env, { diskBytes } = {}) => {
	const [command, ...args] = [
		...(diskBytes ? withFileLimit(diskBytes) : []),
		process.execPath,
		inBackend("server.js"),
	];
	const child = spawn(command, args, {
		// Away from the project, so that a developer's .env plays no part.
		cwd: tmpdir(),
		env: { ...process.env, ...TEST_ENV, ...env },
		stdio: ["ignore", "pipe", "pipe"],
	});
	running.add(child);
	const ended = new Promise(resolve => child.once("close", resolve));
	ended.then(() => running.delete(child));
	const end = signal => {
		child.kill(signal);
		return ended;
	};

	let output = "";
	return new Promise((resolve, reject) => {
		const collect = text => {
			output += text;
			const url = /(http:\S+)\/dispatcher\/[^]*Data is kept/.exec(output)?.[1];
			if (url) resolve({ url, pid: child.pid, end, output: () => output });
		};
		[child.stdout, child.stderr].forEach(stream => stream.on("data", collect));
		ended.then(code => reject(new Error(`The service ended with ${code}: ${output}`)));
	});
};

/**
 * The bundled service as a child process, with the demo fleet and nothing else. `stop`
 * also removes the data, unless the caller chose `dataDir`. `kill` leaves it.
 */
export const startService = async ({
	dataDir: givenDir,
	port = 0,
	env,
	diskBytes,
} = {}) => {
	const dataDir = givenDir ?? mkdtempSync(path.join(tmpdir(), "dispatch-"));
	const password = env?.DEMO_PASSWORD ?? PASSWORD;
	const { url, pid, end, output } = await spawnService(
		{
			DATA_DIR: dataDir,
			PORT: String(port),
			DEMO_PASSWORD: password,
			...env,
		},
		{ diskBytes },
	);

	return {
		url,
		port: Number(url.split(":").at(-1)),
		password,
		dataDir,
		pid,
		output,
		dispatcher: await signInDispatcher(url, password),
		kill: () => end("SIGKILL"),
		stop: async () => {
			await end("SIGTERM");
			if (!givenDir) rmSync(dataDir, { recursive: true, force: true });
		},
	};
};
