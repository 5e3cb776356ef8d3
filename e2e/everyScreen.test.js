import assert from "node:assert/strict";
import path from "node:path";
import { describe, test } from "node:test";
import axe from "axe-core";
import { settingsChanged } from "../frontend/store/slices/settingsSlice.js";
import { tourABadDay } from "./support/badDayTour.js";
import { openDriverApp } from "./support/driverApp.js";
import { tourEveryScreen } from "./support/tour.js";

const LEAST_TARGET = 56;
const QUIET_MS = 80;

const USUAL = { width: 390, height: 844, textPx: 16 };
const LOOKS = {
	day: { ...USUAL, theme: "day" },
	night: { ...USUAL, theme: "night" },
	// The last is also the one in which the tour taps, since there a button is hardest to reach.
	large: { width: 320, height: 640, textPx: 32, theme: "day" },
};

// Settings can't be opened from the middle of a screen, so this does what they do.
const dispatchInPage = action => {
	const root = document.getElementById("root");
	const key = Object.keys(root).find(name => name.startsWith("__reactContainer"));
	let node = root[key].stateNode.current;
	while (!node.memoizedProps?.store) node = node.child;
	node.memoizedProps.store.dispatch(action);
};

const standsStill = async quietMs => {
	let hasChanged;
	const observer = new MutationObserver(() => (hasChanged = true));
	observer.observe(document.body, { subtree: true, childList: true, attributes: true });
	const isFading = animation =>
		animation.playState === "running" && animation.effect.getTiming().iterations === 1;
	do {
		hasChanged = false;
		await new Promise(requestAnimationFrame);
		await new Promise(resolve => setTimeout(resolve, quietMs));
	} while (hasChanged || document.getAnimations().some(isFading));
	observer.disconnect();
	return true;
};

const readLook = () => {
	const [red] = [...document.querySelectorAll("#root div")]
		.map(node => getComputedStyle(node).backgroundColor)
		.find(colour => colour.startsWith("rgb("))
		.match(/\d+/);
	const textPx = parseFloat(getComputedStyle(document.documentElement).fontSize);
	return {
		width: document.documentElement.clientWidth,
		textPx,
		theme: red < 128 ? "night" : "day",
	};
};

const findLayoutFaults = leastTarget => {
	const shown = selector =>
		[...document.querySelectorAll(selector)].filter(node => node.checkVisibility());
	const nameOf = node => node.getAttribute("aria-label") ?? node.textContent;
	const isOutside = node => {
		const { left, right } = node.getBoundingClientRect();
		return left < -1 || right > document.documentElement.clientWidth + 1;
	};
	const isSmall = node => Math.min(node.offsetWidth, node.offsetHeight) < leastTarget;
	const controls = shown(
		"[role=button], [role=radio], [role=switch], [role=tab], input, textarea",
	);
	return [
		...[...shown("[dir=auto]"), ...controls]
			.filter(isOutside)
			.map(node => `Cut off: ${nameOf(node)}`),
		...controls.filter(isSmall).map(node => `Too small: ${nameOf(node)}`),
	];
};

const findAxeFaults = async () => {
	const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
	const { violations } = await window.axe.run({
		runOnly: tags,
		resultTypes: ["violations"],
	});
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
	);
};

const checkScreensOf = tour => async t => {
	const folder = process.env.SCREENSHOT_DIR;
	const app = await openDriverApp({
		env: { DEMO_READINGS: "true" },
		deviceScaleFactor: folder ? 2 : 1,
	});
	t.after(app.close);
	const { page } = app;
	const devTools = await page.context().newCDPSession(page);

	const changeTo = async ({ width, height, textPx, theme }) => {
		await page.setViewportSize({ width, height });
		await devTools.send("Page.setFontSizes", { fontSizes: { standard: textPx } });
		await page.evaluate(dispatchInPage, settingsChanged({ theme }));
		await page.waitForFunction(standsStill, QUIET_MS);
		assert.deepEqual(await page.evaluate(readLook), { width, textPx, theme });
	};

	const faults = [];
	await tour(app, async screen => {
		if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
		for (const [name, look] of Object.entries(LOOKS)) {
			await changeTo(look);
			if (folder)
				await page.screenshot({ path: path.join(folder, `${name}-${screen}.png`) });
			const found = [
				...(await page.evaluate(findLayoutFaults, LEAST_TARGET)),
				...(await page.evaluate(findAxeFaults)),
			];
			faults.push(...found.map(fault => `${screen} (${name}): ${fault}`));
		}
	});
	assert.deepEqual([...faults, ...page.errors, ...page.blocked], []);
};

describe(
	"every screen works, fits and passes axe: by day, by night, and 320 dp wide with text at 200%",
	{ concurrency: 2 },
	() => {
		test(
			"on a usual day",
			checkScreensOf((app, look) => tourEveryScreen(app, "Day", look)),
		);
		test("on a bad day", checkScreensOf(tourABadDay));
	},
);
