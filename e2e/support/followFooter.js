import { samplePhoto } from "./driverApp.js";

const CAMERA_TAPS = 2;
const STANDS_MS = 60;

// The app may go on by itself, as when it opens the camera, so an offer must first stand a while.
const findOffer = async ({ standsMs, tapped }) => {
	const isSolidBlue = node => {
		const colour = getComputedStyle(node).backgroundColor;
		const [red, , blue, alpha = 1] = colour.match(/[\d.]+/g).map(Number);
		return alpha === 1 && blue - red > 150;
	};
	const offerNow = () => {
		if (
			window.isAtWork() ||
			document.querySelector("input[type=file], [role=progressbar]")
		)
			return null;
		const button = [...document.querySelectorAll("[role=button]")].findLast(
			node => node.checkVisibility() && isSolidBlue(node),
		);
		return button && !button.disabled ? { button, label: button.ariaLabel } : null;
	};
	const isSame = (one, other) =>
		one?.button === other?.button && one?.label === other?.label;

	for (;;) {
		const offer = offerNow();
		await new Promise(resolve => setTimeout(resolve, standsMs));
		if (offer && !isSame(offer, tapped) && isSame(offer, offerNow())) return offer;
	}
};

const doWhatIsAsked = async (app, answers) => {
	for (const [name, text] of Object.entries(answers)) {
		if (await app.control(name, "textbox").isVisible()) await app.type(name, text);
	}
	if (await app.control("Signature pad", "img").isVisible()) await app.sign();
};

/**
 * Works as a driver who knows nothing of the app: taps whichever solid blue button is offered,
 * up to and including `until`. It takes a photo when the camera opens, signs on a pad, and
 * types `answers`, such as `{Quantity: "3"}`, into the fields of those names. `beforeTap(label)`
 * is awaited before each tap, say to hold up the next labels.
 *
 * Resolves with the labels tapped. `app.taps` counts them, and the camera as two.
 */
export const followFooter = async (
	app,
	{ until = "Departed", answers = {}, beforeTap } = {},
) => {
	const shoot = async chooser => {
		app.taps += CAMERA_TAPS;
		await chooser.setFiles(await samplePhoto("load"));
	};
	const labels = [];
	let offer;

	app.page.on("filechooser", shoot);
	try {
		while (labels.at(-1) !== until) {
			offer = await app.page
				.waitForFunction(findOffer, {
					standsMs: STANDS_MS,
					tapped: offer,
				})
				.catch(cause => {
					throw new Error(`Nothing new is offered after: ${labels.join(", ")}`, {
						cause,
					});
				});
			const label = await offer.evaluate(({ label }) => label);
			await doWhatIsAsked(app, answers);
			await beforeTap?.(label);
			await app.tap(label);
			labels.push(label);
		}
	} finally {
		app.page.off("filechooser", shoot);
	}
	return labels;
};
