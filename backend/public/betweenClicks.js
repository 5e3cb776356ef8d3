// A press that is held, or that opens a menu, ends in no click.
const LONGEST_CLICK_MS = 2000;
const MAIN_BUTTON = 0;

let clickEnded;
let endClick = () => {};

document.addEventListener("pointerdown", ({ button }) => {
	if (button !== MAIN_BUTTON) return;
	clickEnded = new Promise(resolve => (endClick = resolve));
	setTimeout(endClick, LONGEST_CLICK_MS);
});
for (const end of ["click", "pointercancel"])
	document.addEventListener(end, () => setTimeout(endClick));

/** Holds what was loaded while a click is under way: a control that is redrawn then loses it. */
export const betweenClicks = async (loading, signal) => {
	const loaded = await loading;
	await clickEnded;
	signal?.throwIfAborted();
	return loaded;
};
