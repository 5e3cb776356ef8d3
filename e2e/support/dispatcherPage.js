import assert from "node:assert/strict";
import path from "node:path";
import axe from "axe-core";
import { signInDriver } from "../../backend/tests/signInDriver.js";
import { startService } from "../../backend/tests/startService.js";
import { createHttpApi } from "../../frontend/services/httpApi.js";
import { newPhonePage } from "./browser.js";

const DESKTOP = {
	width: 1280,
	height: 900,
	isMobile: false,
	hasTouch: false,
	deviceScaleFactor: 1,
};

// The page gives a request up after 10 s, which a busy machine can take. The tests have their own limit.
const openWithPatience = async (page, { url }) => {
	await page.addInitScript("AbortSignal.timeout = () => new AbortController().signal");
	await page.goto(`${url}/dispatcher/`);
};

/** The page at its sign-in, on a service of its own, and the driver "paid". */
export const openPage = async (browser, t, { env, ...options } = {}) => {
	const service = await startService({ env });
	const page = await newPhonePage(browser, { ...DESKTOP, ...options });
	t.after(async () => {
		await page.context().close();
		await service.stop();
		assert.deepEqual([...page.errors, ...page.blocked], []);
	});
	await openWithPatience(page, service);

	const press = name => page.getByRole("button", { name, exact: true }).click();
	const signIn = async (password = service.password) => {
		await page.getByLabel("Password").fill(password);
		await press("Sign in");
	};
	const driver = await signInDriver(
		createHttpApi({ address: service.url }),
		"paid",
		service.password,
	);
	return { ...service, page, press, signIn, driver };
};

/** Set SCREENSHOT_DIR to keep a picture of each view that is checked. */
export const isAccessible = async (page, name) => {
	assert.doesNotMatch(await page.locator("body").innerText(), /^(false|undefined)$/m);
	await page.evaluate(axe.source);
	for (const colorScheme of ["dark", "light"]) {
		await page.emulateMedia({ colorScheme });
		const { violations } = await page.evaluate("axe.run()");
		assert.deepEqual(
			violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
			[],
		);
		if (!process.env.SCREENSHOT_DIR) continue;
		const file = path.join(process.env.SCREENSHOT_DIR, `${name}-${colorScheme}.png`);
		await page.screenshot({ path: file, fullPage: true });
	}
};

/** The text of each row of a record's table, once it has its totals. */
export const readAttemptRows = async page => {
	await page
		.getByRole("table", { name: "Attempts" })
		.getByText(/^\d+ attempts/)
		.waitFor();
	// Found and read in one call: a row that is redrawn between two calls loses its layout.
	return page.evaluate(() =>
		[...document.querySelector("table[aria-label=Attempts]").rows].map(row =>
			row.innerText
				.replace(/\s+/g, " ")
				.replace(/ Receipt ?$/, "")
				.trim(),
		),
	);
};

/** The page, signed in, on the service and in the browser of a driver's app. */
export const openDispatcherPage = async ({ browser, service }) => {
	const page = await newPhonePage(browser, { width: 1280, isMobile: false });
	await openWithPatience(page, service);
	await page.getByLabel("Password").fill(service.password);
	await page.getByRole("button", { name: "Sign in" }).click();
	return page;
};
