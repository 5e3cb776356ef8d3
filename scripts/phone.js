import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { runService } from "../backend/runService.js";
import { FRONTEND } from "./runExpo.js";

const { url } = await runService({ HOST: "0.0.0.0" });
console.log("Others on this network can reach the service, over plain HTTP.\n");

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
const options = process.argv.length > 2 ? process.argv.slice(2) : ["--go"];
const metro = spawn(process.execPath, [expo, "start", ...options], {
	cwd: FRONTEND,
	stdio: "inherit",
	env: { EXPO_PUBLIC_DISPATCH_URL: url, EXPO_NO_TELEMETRY: "1", ...process.env },
});

metro.on("exit", code => process.exit(code ?? 1));
process.on("exit", () => metro.kill());
