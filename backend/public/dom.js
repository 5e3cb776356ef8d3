const SVG_TAGS = new Set(["svg", "g", "path", "circle", "text"]);

const isShown = child => child || child === 0;

export const byId = id => document.getElementById(id);

/** Builds an element. Strings become text nodes, so nothing that people type is markup. */
export const el = (tag, attributes, ...children) => {
	const element = SVG_TAGS.has(tag)
		? document.createElementNS("http://www.w3.org/2000/svg", tag)
		: document.createElement(tag);
	for (const [name, value] of Object.entries(attributes)) {
		if (typeof value === "function") element.addEventListener(name, value);
		else if (isShown(value)) element.setAttribute(name, value);
	}
	element.append(...children.flat(Infinity).filter(isShown));
	return element;
};

const drawn = new WeakMap();

/** Draws only if `data` has changed, and keeps the keyboard's place. True if it drew. */
export const redraw = (container, data, draw) => {
	const snapshot = JSON.stringify(data);
	if (drawn.get(container) === snapshot) return false;
	drawn.set(container, snapshot);
	const controls = () => [...container.querySelectorAll("a, button, summary")];
	const identity = control => control.getAttribute("href") ?? control.textContent;
	const focused = controls().find(control => control === document.activeElement);
	container.replaceChildren(...[draw(data)].flat(Infinity).filter(isShown));
	if (focused) {
		const twin = controls().find(control => identity(control) === identity(focused));
		twin?.focus({ preventScroll: true });
	}
	return true;
};

/** Runs `submit(fields, button)`. A failure shows in the form, which keeps its input. */
export const onSubmit = (form, submit) =>
	form.addEventListener("submit", async event => {
		event.preventDefault();
		const error = form.querySelector(".error");
		const fields = Object.fromEntries(new FormData(form));
		const buttons = [...form.querySelectorAll("button")];
		error.textContent = "";
		buttons.forEach(button => (button.disabled = true));
		try {
			await submit(fields, event.submitter?.name);
		} catch (failure) {
			error.textContent = failure.message;
		} finally {
			buttons.forEach(button => (button.disabled = false));
		}
	});
