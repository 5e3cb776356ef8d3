import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { runExpo } from "./runExpo.js";

const PLATFORMS = ["ios", "android"];
const HERMES_COMPILERS = {
	"darwin arm64": "osx-bin/hermesc",
	"darwin x64": "osx-bin/hermesc",
	"linux x64": "linux64-bin/hermesc",
	"win32 x64": "win64-bin/hermesc.exe",
};

const compiler = HERMES_COMPILERS[`${process.platform} ${process.arch}`];

// Expo's own call also optimises, which takes ten times as long and refuses nothing more.
const compileWithHermes = bundle =>
	execFileSync(
		createRequire(import.meta.url).resolve(`hermes-compiler/hermesc/${compiler}`),
		["-O0", "-w", "-emit-binary", "-out", `${bundle}.hbc`, bundle],
	);

const outDir = fs.mkdtempSync(path.join(os.tmpdir(), "fleet-phones-"));
try {
	await runExpo([
		"export",
		...PLATFORMS.flatMap(platform => ["--platform", platform]),
		"--no-bytecode",
		"--no-minify",
		"--output-dir",
		outDir,
	]);
	const { fileMetadata } = JSON.parse(
		fs.readFileSync(path.join(outDir, "metadata.json")),
	);
	for (const platform of PLATFORMS) {
		if (compiler) compileWithHermes(path.join(outDir, fileMetadata[platform].bundle));
		console.log(`Bundled for ${platform}${compiler ? ", and compiled by Hermes" : ""}`);
	}
} finally {
	fs.rmSync(outDir, { recursive: true, force: true });
}
