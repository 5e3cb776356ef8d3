// A press that is held, or that opens a menu, ends in no click.
const LONGEST_CLICK_MS = 2000;

let clickEnded;

document.addEventListener("pointerdown", () => {
	clickEnded = new Promise(resolve => {
		document.addEventListener("click", () => setTimeout(resolve), { once: true });
		setTimeout(resolve, LONGEST_CLICK_MS);
	});
});

/** Holds what was loaded while a click is under way: a control that is redrawn then loses it. */
export const betweenClicks = async (loading, signal) => {
	const loaded = await loading;
	await clickEnded;
	signal?.throwIfAborted();
	return loaded;
};
