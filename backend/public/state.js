const TOKEN_KEY = "dispatcherToken";

/*
 * All that the page is drawn from. Once signed in, it gains the `overview`, what was `found`
 * for the `query`, what has been `opened` for the view in the address, and any `dialog` or
 * `failure`. `rowsAsked` is how far each long list has been asked for.
 */
export let state = { rowsAsked: {} };

/** "draw" when the state has changed, and "session" at a sign-in or its end. */
export const page = new EventTarget();

export const update = changes => {
	Object.assign(state, changes);
	page.dispatchEvent(new Event("draw"));
};

export const currentToken = () => sessionStorage.getItem(TOKEN_KEY);

export const setToken = token => {
	if (token) sessionStorage.setItem(TOKEN_KEY, token);
	else sessionStorage.removeItem(TOKEN_KEY);
	state = { rowsAsked: {} };
	page.dispatchEvent(new Event("session"));
};

export const openDialog = dialog => {
	update({ dialog });
	document.querySelector("dialog").showModal();
};

export const closeDialog = () => document.querySelector("dialog").close();

export const driverWith = id => state.overview.drivers.find(driver => driver.id === id);
export const nameOf = id => driverWith(id)?.name ?? id;
export const plateOf = id =>
	state.overview.vehicles.find(one => one.id === id)?.plate ?? id;
