import assert from "node:assert/strict";
import path from "node:path";
import { describe, test } from "node:test";
import axe from "axe-core";
import { openDriverApp } from "./support/driverApp.js";
import { tourEveryScreen } from "./support/tour.js";

const LEAST_TARGET = 56;
const SHEET_FADE_MS = 350;

const LOOKS = {
	day: { theme: "Day" },
	night: { theme: "Night" },
	"320 dp wide with text at 200%": {
		theme: "Day",
		width: 320,
		height: 640,
		isLarge: true,
	},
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

describe("every screen works, fits and passes axe", { concurrency: 2 }, () => {
	for (const [name, { theme, isLarge, ...size }] of Object.entries(LOOKS)) {
		test(name, async t => {
			const app = await openDriverApp({
				env: { DEMO_READINGS: "true" },
				colorScheme: theme === "Night" ? "dark" : "light",
				...size,
			});
			t.after(app.close);
			const { page } = app;

			const devTools = await page.context().newCDPSession(page);
			await devTools.send("Page.setFontSizes", {
				fontSizes: { standard: isLarge ? 32 : 16 },
			});

			const faults = [];
			await tourEveryScreen(app, theme, async screen => {
				await page.waitForTimeout(SHEET_FADE_MS);
				if (process.env.SCREENSHOT_DIR) {
					const file = `${isLarge ? "large" : theme.toLowerCase()}-${screen}.png`;
					await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIR, file) });
				}
				if (!(await page.evaluate(() => "axe" in window)))
					await page.evaluate(axe.source);
				const found = [
					...(await page.evaluate(findLayoutFaults, LEAST_TARGET)),
					...(await page.evaluate(findAxeFaults)),
				];
				faults.push(...found.map(fault => `${screen}: ${fault}`));
			});
			assert.deepEqual([...faults, ...page.errors, ...page.blocked], []);
		});
	}
});
