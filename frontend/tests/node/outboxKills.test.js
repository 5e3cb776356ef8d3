import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import fc from "fast-check";
import { startService } from "../../../backend/tests/startService.js";
import { planOf } from "./support/plans.js";

const APP_KILLS = Number(process.env.APP_KILLS ?? 4);
const SERVICE_KILLS = Number(process.env.SERVICE_KILLS ?? 2);
const BUSY_APP = fileURLToPath(new URL("support/busyApp.js", import.meta.url));
const A_WEEK_AGO = Date.now() - 7 * 24 * 60 * 60 * 1000;

const delaysMs = numRuns => fc.sample(fc.noBias(fc.nat(400)), { numRuns, seed: 1 });

const setUp = async t => {
	const folder = mkdtempSync(path.join(tmpdir(), "kills-"));
	const dataDir = path.join(folder, "service");
	let service = await startService({ dataDir });
	const saved = [];
	let child;
	let launches = 0;
	let resumed = 0;
	t.after(async () => {
		child.kill("SIGKILL");
		await service.stop();
		rmSync(folder, { recursive: true });
	});

	/** Resolves once the app has saved or resumed its first thing. */
	const launch = async () => {
		const transportId = `T${++launches}`;
		await service.dispatcher.putTransport(planOf({ id: transportId }));
		const { url: address, password } = service;
		// Fixes are 30 s apart, so no two launches share a time.
		const firstFixTime = A_WEEK_AGO + launches;
		const settings = JSON.stringify({
			folder,
			address,
			password,
			transportId,
			firstFixTime,
		});
		child = spawn(process.execPath, [BUSY_APP, settings], {
			stdio: ["pipe", "pipe", "inherit"],
		});
		const ended = once(child, "close");
		const lines = createInterface(child.stdout).on("line", line => {
			const report = JSON.parse(line);
			if (report.resumedAt) resumed++;
			else saved.push(report);
		});
		await Promise.race([once(lines, "line"), ended]);
		return {
			kill: async () => {
				child.kill("SIGKILL");
				assert.deepEqual(await ended, [null, "SIGKILL"]);
			},
			finish: async () => {
				child.stdin.end();
				assert.deepEqual(await ended, [0, null]);
			},
		};
	};

	const killService = async () => {
		await service.kill();
		service = await startService({ dataDir, port: service.port });
	};

	const checkAllArrivedOnce = async () => {
		const records = await service.dispatcher.records("paid");
		const marks = new Set(
			records.map(({ at, payload }) => payload.value ?? payload.text ?? at),
		);
		assert.equal(marks.size, records.length, "Something is at dispatch twice");
		assert.deepEqual(
			saved.filter(({ mark }) => !marks.has(mark)),
			[],
		);
		const files = saved.flatMap(({ file }) => file ?? []);
		for (const { id, sizeBytes } of files) {
			assert.ok(
				Buffer.alloc(sizeBytes, id).equals(await service.dispatcher.getMedia(id)),
			);
		}
		t.diagnostic(
			`${saved.length} records and ${files.length} files were saved, and ${resumed} uploads resumed`,
		);
	};

	return { launch, killService, checkAllArrivedOnce };
};

const timeFor = kills => ({ timeout: 120_000 + kills * 15_000 });

test(
	`the app is killed ${APP_KILLS} times while it saves and sends; nothing saved is lost or doubled`,
	timeFor(APP_KILLS),
	async t => {
		const { launch, checkAllArrivedOnce } = await setUp(t);
		for (const delay of delaysMs(APP_KILLS)) {
			const app = await launch();
			await sleep(delay);
			await app.kill();
		}
		await (await launch()).finish();
		await checkAllArrivedOnce();
	},
);

test(
	`the service is killed ${SERVICE_KILLS} times under the outbox; nothing saved is lost or doubled`,
	timeFor(SERVICE_KILLS),
	async t => {
		const { launch, killService, checkAllArrivedOnce } = await setUp(t);
		const app = await launch();
		for (const delay of delaysMs(SERVICE_KILLS)) {
			await sleep(100 + delay);
			await killService();
		}
		await app.finish();
		await checkAllArrivedOnce();
	},
);
