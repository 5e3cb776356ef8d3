import { mkdtempSync } from "node:fs";
import path from "node:path";
import { openService } from "../runService.js";

const stops = new Map();

const start = async () => {
	const dataDir = mkdtempSync(path.join(process.env.DATA_DIR, "service-"));
	const { url, server } = await openService({ ...process.env, DATA_DIR: dataDir });
	const links = [];
	server.on("connection", link => links.push(link));
	// The database stays open, for a request that is still being answered.
	stops.set(url, () => {
		server.close();
		links.forEach(link => link.destroy());
	});
	return { url, dataDir };
};

process.on("message", async ({ stop }) =>
	process.send(stop ? { stopped: stops.get(stop)() } : await start()),
);
process.on("disconnect", () => process.exit());
