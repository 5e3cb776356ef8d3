import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { PLAN, startSmallest } from "../checker/tests/startSmallest.js";
import { buildWebIfNeeded } from "../scripts/buildWeb.js";
import { openDriverApp } from "./support/driverApp.js";
import { followFooter } from "./support/followFooter.js";

test("the smallest service serves the browser app, and prints a delivery's outcome", async t => {
	const smallest = await startSmallest(t, { APP: await buildWebIfNeeded() });
	const [stop] = PLAN.stops;
	smallest.putPlan({ ...PLAN, stops: [{ ...stop, tasks: stop.tasks.slice(-1) }] });
	const service = { url: smallest.url, password: "secret", stop: () => {} };
	const app = await openDriverApp({ service, deviceScaleFactor: 1 });
	t.after(app.close);

	await app.signIn("anna");
	await followFooter(app);
	const last = () => smallest.outcomes.at(-1);
	while (!last()?.attempts[0].departedAt) await sleep(50, null, { signal: t.signal });
	assert.deepEqual([last().state, last().mediaIds.length], ["served", 1]);
	assert.deepEqual(app.page.errors, []);
});
