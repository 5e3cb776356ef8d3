const UI = ["navigation", "screens", "components", "context"];

// Every folder may also import contract/, which imports nothing of ours.
const MAY_IMPORT = {
	...Object.fromEntries(UI.map(folder => [folder, [...UI, "hooks", "device", "utils"]])),
	hooks: ["store", "device", "utils"],
	background: ["store", "device"],
	store: ["outbox", "services", "device", "utils"],
	outbox: ["utils"],
	services: ["device", "utils"],
	device: ["utils"],
	utils: [],
};

export const layerZones = [
	{ target: "contract", from: ["frontend", "backend"] },
	{ target: "backend", from: "frontend" },
	{ target: "frontend", from: "backend" },
	...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
		target: `frontend/${folder}`,
		from: "frontend",
		except: [...new Set([folder, ...allowed, "assets", "node_modules"])],
		message: `${folder}/ may import only: ${[...allowed, "contract"].join(", ")}.`,
	})),
];
