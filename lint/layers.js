const FOR_THE_DRIVER = ["components", "context", "hooks", "device", "utils"];
const STATE = ["store/slices", "store/selectors"];

// Every folder may also import contract/, which imports nothing of ours.
const MAY_IMPORT = {
	navigation: ["screens", ...FOR_THE_DRIVER],
	screens: FOR_THE_DRIVER,
	components: FOR_THE_DRIVER,
	context: FOR_THE_DRIVER,
	hooks: ["store", "device", "utils"],
	background: ["runtime", "store", "device"],
	runtime: ["store", "sync", "services", "device", "utils"],
	sync: ["store", "utils"],
	store: ["sync/storage", "utils"],
	"sync/storage": ["utils"],
	services: ["device", "utils"],
	device: ["utils"],
	utils: [],
};

const FEATURES = ["stop", "tasks", "day"].map(folder => `frontend/components/${folder}`);

export const layerZones = [
	{ target: "contract", from: ["frontend", "backend", "desk"] },
	{ target: "desk", from: ["frontend", "backend"] },
	{ target: "backend", from: "frontend" },
	{ target: "frontend", from: "backend" },
	{ target: "frontend/!(services)/**", from: "desk" },
	{
		target: "frontend/components/*.js",
		from: FEATURES,
		message: "The kit knows no feature.",
	},
	{ target: STATE.map(folder => `frontend/${folder}`), from: "frontend/store/thunks" },
	...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
		target: `frontend/${folder}`,
		from: "frontend",
		except: [...new Set([folder, ...allowed, "app.json", "assets", "node_modules"])],
		message: `${folder}/ may import only: ${[...allowed, "contract"].join(", ")}.`,
	})),
];
