const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest");

const COMPILERS = ["@babel/core", "babel-preset-expo", "babel-plugin-react-compiler"];
const NOT_PLAIN_COMMONJS = /^(import|export)\b|@flow|jest\.mock/m;
const LOOK_EVERY_MS = 10;
const LOOKS = 1000;

const hash = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const sleep = ms => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

const runsAsItIs = (source, file) =>
	/node_modules.*\.js$/.test(file) && !NOT_PLAIN_COMMONJS.test(source);

// On a cold cache, all workers ask for the same files in the same order.
const sharedBetweenWorkers = (file, compile) => {
	const claim = `${file}.claim`;
	const isClaimed = () => !fs.existsSync(file) && fs.existsSync(claim);
	for (let look = 0; look < LOOKS && isClaimed(); look++) sleep(LOOK_EVERY_MS);
	if (fs.existsSync(file)) return JSON.parse(fs.readFileSync(file));

	const draft = `${file}.${process.pid}`;
	fs.writeFileSync(claim, "");
	try {
		const compiled = compile();
		fs.writeFileSync(draft, JSON.stringify(compiled));
		fs.renameSync(draft, file);
		return compiled;
	} finally {
		fs.rmSync(claim, { force: true });
	}
};

/** babel-jest, but a file is compiled once for both platforms, and only if it needs to be. */
exports.createTransformer = options => {
	// Metro also tells the preset which files are libraries, and those skip the React Compiler.
	const [forLibrary, forApp] = [true, false].map(isNodeModule =>
		babelJest.createTransformer({
			...options,
			caller: { ...options.caller, isNodeModule },
		}),
	);
	const { platform, ...caller } = options.caller;
	const setUp = hash(
		JSON.stringify(caller),
		...[__filename, options.configFile].map(file => fs.readFileSync(file)),
		...COMPILERS.map(name => require(`${name}/package.json`).version),
	);

	// Outside a release build, this is all that Expo's preset fills in by platform.
	const getCacheKey = (source, file, { instrument }) =>
		hash(setUp, file, source, instrument, source.includes("EXPO_OS") && platform);

	return {
		canInstrument: true,
		getCacheKey,
		process: (source, file, context) => {
			if (runsAsItIs(source, file)) return { code: source };
			const babel = file.includes("node_modules") ? forLibrary : forApp;
			const folder = path.join(context.config.cacheDirectory, "compiled-once");
			fs.mkdirSync(folder, { recursive: true });
			return sharedBetweenWorkers(
				path.join(folder, getCacheKey(source, file, context)),
				() => babel.process(source, file, context),
			);
		},
	};
};
