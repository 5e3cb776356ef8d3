/*
 * All that the page is drawn from. `opened` is what has been loaded for the view in the
 * address, and `rowsAsked` how far each long list has been asked for.
 */
const signedOut = () => ({
	overview: undefined,
	opened: undefined,
	dialog: undefined,
	failure: undefined,
	query: "",
	found: undefined,
	rowsAsked: {},
});

export const state = { ...signedOut(), isConnected: false, isLoading: true };

/** "draw" when the state has changed, and "stale" when it must be loaded again. */
export const page = new EventTarget();

export const update = changes => {
	Object.assign(state, changes);
	page.dispatchEvent(new Event("draw"));
};

export const askFor = changes => {
	Object.assign(state, changes);
	page.dispatchEvent(new Event("stale"));
};

export const forgetFleet = () => update(signedOut());

export const openDialog = dialog => {
	update({ dialog });
	document.querySelector("dialog").showModal();
};

export const closeDialog = () => document.querySelector("dialog").close();

export const driverWith = id => state.overview.drivers.find(driver => driver.id === id);
export const nameOf = id => driverWith(id)?.name ?? id;
export const plateOf = id =>
	state.overview.vehicles.find(one => one.id === id)?.plate ?? id;
