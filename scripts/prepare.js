import { buildWebIfNeeded } from "./buildWeb.js";

// npm runs this for a pack and for an install from git, and both must carry the app.
// After `npm ci` it can wait for `npm start`.
if (process.env.npm_command !== "ci") {
	await buildWebIfNeeded({ onBuild: () => console.error("Building the browser app…") });
}
