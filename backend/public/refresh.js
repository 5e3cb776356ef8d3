import { call, currentToken, driverPath, transportPath } from "./api.js";
import { byId, el, redraw } from "./dom.js";
import {
	drawDirectives,
	drawDriverHeading,
	drawDriverLog,
	drawMessages,
} from "./driverRecord.js";
import { showJson } from "./forms.js";
import { drawOverview } from "./overview.js";
import { currentRoute, showOnly } from "./route.js";
import { drawTransport } from "./transportRecord.js";

const NEWEST = "?last=500";

// The first choice is a driver who can try every feature.
const freedomOf = ({ tier, allowRouteReject }) =>
	(tier === "paid") * 2 + allowRouteReject;

const driverOptions = drivers =>
	[...drivers]
		.sort((a, b) => freedomOf(b) - freedomOf(a))
		.map(({ id, name }) => el("option", { value: id }, `${name} (${id})`));

const VIEWS = {
	send: {
		draw: ({ drivers }) =>
			redraw(byId("send-sample").elements.driverId, drivers, driverOptions),
	},

	change: {
		path: id => `${transportPath(id)}/plan`,
		// Only on opening, so that a refresh never overwrites what is being typed.
		draw: (_fleet, plan, isOpening) => isOpening && showJson("change-json", plan),
	},

	transport: {
		path: transportPath,
		draw: ({ drivers, vehicles }, transport) =>
			redraw(byId("transport"), { transport, drivers, vehicles }, data =>
				drawTransport(data, { onWithdraw: () => byId("withdraw").showModal() }),
			),
	},

	driver: {
		path: id => driverPath(id) + NEWEST,
		draw: ({ vehicles }, driver) => {
			const { messages, files } = driver;
			const thread = byId("driver-messages");
			redraw(byId("driver-heading"), driver, drawDriverHeading);
			redraw(byId("driver-directives"), driver, drawDirectives);
			redraw(byId("driver-log"), { driver, vehicles }, drawDriverLog);
			if (redraw(thread, { messages, files }, drawMessages)) {
				thread.scrollTop = thread.scrollHeight;
			}
		},
	},
};

let shownHash;

const load = async () => {
	const { hash } = location;
	const { view, id } = currentRoute();
	const { path, draw } = VIEWS[view];
	const overview = await call("GET", `overview${NEWEST}`);
	redraw(byId("overview"), { ...overview, hash }, drawOverview);
	const detail = path && (await call("GET", path(id)));
	if (hash !== location.hash) return;

	const vehicles = overview.vehicles.map(vehicle => ({
		id: vehicle.id,
		plate: vehicle.plate,
	}));
	showOnly(view);
	draw({ drivers: overview.drivers, vehicles }, detail, hash !== shownHash);
	shownHash = hash;
};

let isLoading = false;
let isStale = false;

/** Loads and draws the page again. Calls that come meanwhile share one more load. */
export const refresh = async () => {
	isStale = true;
	if (isLoading) return;
	isLoading = true;
	while (isStale && currentToken()) {
		isStale = false;
		const failure = await load().catch(error => error);
		byId("page-error").textContent = failure?.message ?? "";
	}
	isLoading = false;
};
