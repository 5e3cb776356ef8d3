import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { runExpo } from "./runExpo.js";

const PLATFORMS = ["ios", "android"];
// On Linux, Hermes's compiler is published for x64 only.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

const outDir = fs.mkdtempSync(path.join(os.tmpdir(), "fleet-phones-"));
try {
	await runExpo([
		"export",
		...PLATFORMS.flatMap(platform => ["--platform", platform]),
		...(hasHermesCompiler ? [] : ["--no-bytecode"]),
		"--output-dir",
		outDir,
	]);
	const { fileMetadata } = JSON.parse(
		fs.readFileSync(path.join(outDir, "metadata.json")),
	);
	for (const platform of PLATFORMS) {
		const { size } = fs.statSync(path.join(outDir, fileMetadata[platform].bundle));
		console.log(`Bundled for ${platform}: ${(size / 1e6).toFixed(1)} MB`);
	}
} finally {
	fs.rmSync(outDir, { recursive: true, force: true });
}
