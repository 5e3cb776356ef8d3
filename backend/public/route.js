const VIEWS = ["send", "change", "transport", "driver"];

/** The view and id in the address, such as #transport/T-1. */
export const currentRoute = () => {
	const [view, id] = location.hash.slice(1).split("/");
	return VIEWS.includes(view) && id
		? { view, id: decodeURIComponent(id) }
		: { view: "send" };
};

export const linkTo = (view, id) => `#${view}/${encodeURIComponent(id)}`;

export const goTo = (view, id) => location.assign(linkTo(view, id));

export const showOnly = shown => {
	for (const view of VIEWS) document.getElementById(view).hidden = view !== shown;
};
