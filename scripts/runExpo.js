import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const FRONTEND = fileURLToPath(new URL("../frontend", import.meta.url));

/** Runs Expo offline and without a phone's settings. Rejects with all that it printed. */
export const runExpo = async (args, { cwd = FRONTEND } = {}) => {
	const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
	const inherited = Object.entries(process.env).filter(
		([name]) => !name.startsWith("EXPO_PUBLIC_"),
	);
	const env = {
		...Object.fromEntries(inherited),
		CI: "1",
		EXPO_NO_DOTENV: "1",
		EXPO_NO_TELEMETRY: "1",
		EXPO_OFFLINE: "1",
	};
	await promisify(execFile)(process.execPath, [cli, ...args], {
		cwd,
		env,
		maxBuffer: Infinity,
	}).catch(({ stdout, stderr }) => {
		throw new Error(`expo ${args[0]} failed:\n${stdout}${stderr}`);
	});
};
