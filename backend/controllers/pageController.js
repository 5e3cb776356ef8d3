import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const ENTRY = fileURLToPath(new URL("../public/main.js", import.meta.url));

// In memory, so that a read-only install and a full disk serve the page too.
const bundle = async () => {
	const { outputFiles } = await build({
		entryPoints: [ENTRY],
		bundle: true,
		format: "esm",
		minify: true,
		write: false,
	});
	return outputFiles[0].text;
};

let script;

/** The dispatcher page's script with all that it imports, built when first asked for. */
export const servePageScript = async (_req, res) => {
	script ??= await bundle();
	res.type("js").send(script);
};
