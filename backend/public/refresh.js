import { delay, noop } from "es-toolkit";
import { call, driverPath, get, loadPlan, transportPath } from "./api.js";
import { currentRoute } from "./route.js";
import { currentToken, state, update } from "./state.js";

export const ROWS_AT_FIRST = 500;
// More is fetched than is shown, which tells whether there is more.
const ROWS_BEYOND = 100;

// A search reads every transport, and a busy fleet has the page refresh all the time.
const SEARCH_AGAIN_MS = 10_000;

const LONGEST_REST_MS = 3000;
// Between loads in a row, a page rests this many times as long, or it could keep the service busy.
const REST_FACTOR = 5;

const newestQuery = () =>
	`?last=${Math.max(ROWS_AT_FIRST, ...Object.values(state.rowsAsked)) + ROWS_BEYOND}`;

const search = async signal => {
	const { query: q, found } = state;
	if (!q) return undefined;
	if (q === found?.q && Date.now() - found.at < SEARCH_AGAIN_MS) return found;
	const answer = await get(`transports?${new URLSearchParams({ q })}`, signal);
	return { ...answer, q, at: Date.now() };
};

// Each adds to `state.opened` through `show`.
const LOADERS = {
	send: (_id, _signal, show) => show(),

	// Only on opening, since a change is sent against the version that it began from.
	change: async (id, signal, show) =>
		state.opened ?? show({ plan: await loadPlan(id, signal) }),

	transport: async (id, signal, show) => {
		show({ record: await get(`${transportPath(id)}/record`, signal) });
		show({ trail: await get(`${transportPath(id)}/trail`, signal) });
	},

	driver: async (id, signal, show) => {
		show({ driver: await get(driverPath(id) + newestQuery(), signal) });
		const mark = state.overview.unread.find(({ driverId }) => driverId === id);
		// If this fails, as on a full disk, the messages merely stay unread.
		if (mark && !document.hidden)
			await call("POST", `${driverPath(id)}/read`, mark, { signal }).catch(() => {});
	},
};

const load = async (signal, withOverview) => {
	const route = currentRoute();
	if (withOverview) {
		const overview = await get(`overview${newestQuery()}`, signal);
		update({ overview, found: await search(signal) });
	}
	await LOADERS[route.view](route.id, signal, loaded =>
		update({ opened: { ...state.opened, ...route, ...loaded } }),
	);
};

let loading;
let isStale = false;
let isOverviewStale = false;

/** Loads the open view again, until the service answers. Calls that come meanwhile share one more load. */
export const refreshView = async () => {
	isStale = true;
	if (loading) return;
	while (isStale && currentToken()) {
		const withOverview = isOverviewStale || !state.overview;
		isStale = isOverviewStale = false;
		loading = new AbortController();
		const { signal } = loading;
		const started = performance.now();
		const failure = await load(signal, withOverview).catch(error => error);
		const mayPass = Boolean(failure) && !(failure.status < 500);
		isStale ||= mayPass;
		isOverviewStale ||= mayPass && withOverview;
		if (!signal.aborted) update({ isLoading: false, failure });
		const restMs = mayPass ? Infinity : (performance.now() - started) * REST_FACTOR;
		if (isStale) await delay(Math.min(restMs, LONGEST_REST_MS), { signal }).catch(noop);
	}
	loading = undefined;
};

export const refresh = () => {
	isOverviewStale = true;
	refreshView();
};

/** For what the dispatcher asks, which waits for no load that is under way. */
export const askFor = changes => {
	Object.assign(state, changes);
	loading?.abort();
	refresh();
};

/** Opens the view in the address. The overview stays, since its changes are announced. */
export const openView = () => {
	loading?.abort();
	update({ opened: undefined, dialog: undefined, isLoading: true, failure: undefined });
	refreshView();
};
