import fs from "node:fs";
import path from "node:path";
import { memoize } from "es-toolkit";

const LOCAL_IMPORT = /\b(?:from |import[ (])"(\.[^"]*)"/g;

const fileNamed = (name, importer) => {
	const file = path.resolve(path.dirname(importer), name);
	return path.extname(file) ? file : `${file}.js`;
};

// An editor keeps ESLint running while files change.
const versionOf = file =>
	`${file} ${fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs}`;

const importsOf = memoize(
	file => {
		const text = fs.existsSync(file) ? fs.readFileSync(file, "utf8") : "";
		return [...text.matchAll(LOCAL_IMPORT)].map(([, name]) => fileNamed(name, file));
	},
	{ getCacheKey: versionOf },
);

/** As import/no-cycle, which took most of the lint's time and passes over a bare `import "…"`. */
export const noCycle = {
	create: ({ filename, cwd, report }) => {
		const seen = new Set();
		const wayBackFrom = file => {
			if (file === filename) return [];
			if (seen.has(file)) return undefined;
			seen.add(file);
			for (const next of importsOf(file)) {
				const rest = wayBackFrom(next);
				if (rest) return [path.relative(cwd, file), ...rest];
			}
			return undefined;
		};
		return {
			"Literal.source[value=/^\\./]": node => {
				const way = wayBackFrom(fileNamed(node.value, filename));
				if (way) report({ node, message: `Import cycle through ${way.join(", ")}.` });
			},
		};
	},
};
