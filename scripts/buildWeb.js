import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { FRONTEND, runExpo } from "./runExpo.js";

const STAMP = ".sources";
const NOT_SOURCE = /^(\..*|jest\..*|android|dist|ios|node_modules|plugins|tests)$/;
const INPUTS = [FRONTEND, path.join(FRONTEND, "../contract")];

const filesIn = entry =>
	fs.statSync(entry).isDirectory()
		? fs
				.readdirSync(entry)
				.filter(name => !NOT_SOURCE.test(name))
				.sort()
				.flatMap(name => filesIn(path.join(entry, name)))
		: [entry];

const hashSources = () =>
	INPUTS.flatMap(filesIn)
		.reduce(
			(hash, file) =>
				hash.update(path.relative(FRONTEND, file)).update(fs.readFileSync(file)),
			createHash("sha256"),
		)
		.digest("hex");

const isBuiltFrom = (sources, outDir) => {
	const stamp = path.join(outDir, STAMP);
	return fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === sources;
};

/**
 * Builds the browser app, which talks to the service that serves it, and resolves with its
 * folder. Files are only added there, so a page that is open keeps working.
 */
export const buildWebIfNeeded = async ({
	outDir = path.join(FRONTEND, "dist"),
	onBuild,
} = {}) => {
	const sources = hashSources();
	if (isBuiltFrom(sources, outDir)) return outDir;
	onBuild?.();
	const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "fleet-web-"));
	try {
		await runExpo(["export", "--platform", "web", "--output-dir", scratch]);
		if (!isBuiltFrom(sources, outDir)) {
			fs.cpSync(scratch, outDir, { recursive: true });
			fs.writeFileSync(path.join(outDir, STAMP), sources);
		}
	} finally {
		fs.rmSync(scratch, { recursive: true, force: true });
	}
	return outDir;
};

if (process.argv[1] === fileURLToPath(import.meta.url)) {
	const outDir = await buildWebIfNeeded({
		outDir: process.argv[2] && path.resolve(process.argv[2]),
		onBuild: () => console.log("Building the browser app…"),
	});
	console.log(`The browser app is in ${outDir}`);
}
