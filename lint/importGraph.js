import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

const NOT_SOURCE = /^(\..*|android|data|dist|ios|node_modules)$/;
const IMPORTS_AND_EXPORTS = /^(import|export)\b[^;=(]*/gm;

const sourcesIn = folder =>
	fs
		.readdirSync(folder, { withFileTypes: true })
		.filter(({ name }) => !NOT_SOURCE.test(name))
		.flatMap(entry => {
			const file = path.join(folder, entry.name);
			return entry.isDirectory() ? sourcesIn(file) : file;
		})
		.filter(file => /\.c?js$/.test(file));

/**
 * Changes with any import, export or library. ESLint's cache goes by a file's own text and the
 * settings, so without this among them it would miss an export that another file has lost.
 */
export const hashImportGraph = root => {
	const hash = createHash("sha1");
	hash.update(fs.readFileSync(path.join(root, "package-lock.json")));
	for (const file of sourcesIn(root))
		hash.update(`${file}\n${fs.readFileSync(file, "utf8").match(IMPORTS_AND_EXPORTS)}`);
	return hash.digest("hex");
};
