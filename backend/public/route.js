const VIEWS = ["change", "transport", "driver"];

/** The view and id in the address, such as #transport/T-1. */
export const currentRoute = () => {
	const { hash } = location;
	const [view, id] = hash.slice(1).split("/");
	return VIEWS.includes(view) && id
		? { hash, view, id: decodeURIComponent(id) }
		: { hash, view: "send" };
};

export const linkTo = (view, id) => `#${view}/${encodeURIComponent(id)}`;

export const goTo = (view, id) => location.assign(linkTo(view, id));
