import { call, currentToken, driverPath, get, transportPath } from "./api.js";
import { byId, el, redraw } from "./dom.js";
import { showDraft } from "./drafts.js";
import {
	drawDirectives,
	drawDriverHeading,
	drawDriverLog,
	drawMessages,
} from "./driverRecord.js";
import { showLoaded, showLoading } from "./freshness.js";
import { drawOverview } from "./overview.js";
import { newestQuery, rowsAsked } from "./paging.js";
import { loadPlan, openChange } from "./planForms.js";
import { currentRoute, showOnly } from "./route.js";
import { forgetSearch, search } from "./search.js";
import { drawFirstScreen, drawRecord, RECORD_PARTS } from "./transportRecord.js";

const TITLE = document.title;
const DRAWN = [
	"overview",
	...RECORD_PARTS,
	"driver-heading",
	"driver-messages",
	"driver-directives",
	"driver-log",
];

// The first choice is a driver who can try every feature.
const freedomOf = ({ tier, allowRouteReject }) =>
	(tier === "paid") * 2 + allowRouteReject;

const driverOptions = drivers =>
	[...drivers]
		.sort((a, b) => freedomOf(b) - freedomOf(a))
		.map(({ id, name }) => el("option", { value: id }, `${name} (${id})`));

const askToWithdraw = id => {
	showDraft("confirm-withdraw", id).querySelector(".error").replaceChildren();
	byId("withdraw").showModal();
};

const drawThread = ({ id, messages, files }) => {
	const thread = byId("driver-messages");
	const newest = JSON.stringify([id, messages.at(-1)?.id]);
	redraw(thread, { messages, files, rows: rowsAsked() }, drawMessages);
	if (thread.dataset.newest !== newest) thread.scrollTop = thread.scrollHeight;
	thread.dataset.newest = newest;
};

const VIEWS = {
	send: {
		draw: ({ drivers }) =>
			redraw(byId("send-sample").elements.driverId, drivers, driverOptions),
	},

	change: {
		load: loadPlan,
		// Only on opening, so that a refresh never overwrites what is being typed.
		draw: (_fleet, plan, { id, isOpening }) => isOpening && openChange(id, plan),
	},

	transport: {
		load: (id, signal) => get(`${transportPath(id)}/record`, signal),
		draw: async (fleet, record, { id, isOpening, signal }) => {
			const actions = { onWithdraw: () => askToWithdraw(id) };
			if (isOpening) drawFirstScreen(fleet, record, actions);
			const trail = await get(`${transportPath(id)}/trail`, signal);
			drawRecord(fleet, record, trail, actions);
		},
	},

	driver: {
		load: (id, signal) => get(driverPath(id) + newestQuery(), signal),
		draw: ({ vehicles }, driver) => {
			const { id, directives, tier } = driver;
			const rows = rowsAsked();
			showDraft("send-message", id);
			showDraft("send-directive", id);
			redraw(byId("driver-heading"), driver, drawDriverHeading);
			redraw(byId("driver-directives"), { id, directives, tier, rows }, drawDirectives);
			redraw(byId("driver-log"), { driver, vehicles, rows }, drawDriverLog);
			drawThread(driver);
		},
	},
};

const showUnread = ({ length }) =>
	(document.title = length > 0 ? `(${length}) ${TITLE}` : TITLE);

const markRead = async (driverId, { unread }, signal) => {
	const mark = unread.find(each => each.driverId === driverId);
	if (mark && !document.hidden)
		await call("POST", `${driverPath(driverId)}/read`, mark, { signal });
};

let shownHash;

const load = async signal => {
	const { hash } = location;
	const { view, id } = currentRoute();
	const overview = await get(`overview${newestQuery()}`, signal);
	const found = await search(overview.transports, signal);
	redraw(byId("overview"), { ...overview, found, hash, rows: rowsAsked() }, drawOverview);
	showUnread(overview.unread);
	const detail = await VIEWS[view].load?.(id, signal);
	if (hash !== location.hash) return;

	const vehicles = overview.vehicles.map(vehicle => ({
		id: vehicle.id,
		plate: vehicle.plate,
	}));
	showOnly(view);
	const isOpening = hash !== shownHash;
	shownHash = hash;
	await VIEWS[view].draw({ drivers: overview.drivers, vehicles }, detail, {
		id,
		isOpening,
		signal,
	});
	if (view === "driver") await markRead(id, overview, signal);
};

let loading;
let isStale = false;

/** Loads and draws the page again. Calls that come meanwhile share one more load. */
export const refresh = async () => {
	isStale = true;
	if (loading) return;
	while (isStale && currentToken()) {
		isStale = false;
		loading = new AbortController();
		const failure = await load(loading.signal).catch(error => error);
		if (!loading.signal.aborted) showLoaded(failure);
	}
	loading = undefined;
};

/** Opens the view in the address, without waiting for a load that is under way. */
export const openView = () => {
	loading?.abort();
	shownHash = undefined;
	showOnly(undefined);
	showLoading();
	refresh();
};

/** Leaves nothing of the fleet on the page. */
export const clearViews = () => {
	showUnread([]);
	forgetSearch();
	for (const id of DRAWN) redraw(byId(id), null, () => []);
};
