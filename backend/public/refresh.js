import { call, currentToken, driverPath, get, transportPath } from "./api.js";
import { newestQuery } from "./paging.js";
import { loadPlan } from "./planForms.js";
import { currentRoute } from "./route.js";
import { state, update } from "./state.js";

// A search reads every transport, and a busy fleet has the page refresh all the time.
const SEARCH_AGAIN_MS = 10_000;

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

/** Loads the open view again. Calls that come meanwhile share one more load. */
export const refreshView = async () => {
	isStale = true;
	if (loading) return;
	while (isStale && currentToken()) {
		const withOverview = isOverviewStale || Boolean(state.failure);
		isStale = isOverviewStale = false;
		loading = new AbortController();
		const failure = await load(loading.signal, withOverview).catch(error => error);
		if (!loading.signal.aborted) update({ isLoading: false, failure });
	}
	loading = undefined;
};

export const refresh = () => {
	isOverviewStale = true;
	refreshView();
};

/** Opens the view in the address, without waiting for a load that is under way. */
export const openView = () => {
	loading?.abort();
	update({ opened: undefined, dialog: undefined, isLoading: true, failure: undefined });
	refresh();
};
