import assert from "node:assert/strict";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { FRONTEND, runExpo } from "../../../scripts/runExpo.js";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const MODULES = path.dirname(path.dirname(require.resolve("expo/package.json")));
const MANIFEST = "android/src/main/AndroidManifest.xml";

const project = fs.mkdtempSync(path.join(os.tmpdir(), "fleet-prebuild-"));
const read = file => fs.readFileSync(path.join(project, file), "utf8");
const readManifest = async file =>
	(await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const permissionsIn = manifest => (manifest["uses-permission"] ?? []).map(({ $ }) => $);
const shortName = permission => permission["android:name"].split(".").at(-1);

let manifest;
let info;

before(async () => {
	for (const name of ["app.json", "package.json", "assets", "plugins"]) {
		fs.cpSync(path.join(FRONTEND, name), path.join(project, name), { recursive: true });
	}
	fs.symlinkSync(MODULES, path.join(project, "node_modules"), "junction");
	await runExpo(["prebuild", "--no-install"], { cwd: project });
	manifest = await readManifest(
		path.join(project, "android/app/src/main/AndroidManifest.xml"),
	);
	info = plist.parse(read("ios/FleetDriver/Info.plist"));
});

after(() => fs.rmSync(project, { recursive: true, force: true }));

test("Android gets only the permissions in use, counting those that libraries bring", async () => {
	const libraries = await Promise.all(
		Object.keys(JSON.parse(read("package.json")).dependencies)
			.map(name => path.join(MODULES, name, MANIFEST))
			.filter(fs.existsSync)
			.map(readManifest),
	);
	const all = [manifest, ...libraries].flatMap(permissionsIn);
	const blocked = all.filter(entry => entry["tools:node"] === "remove").map(shortName);
	assert.deepEqual(
		[...new Set(all.map(shortName))].filter(name => !blocked.includes(name)).sort(),
		[
			"ACCESS_COARSE_LOCATION",
			"ACCESS_FINE_LOCATION",
			"ACCESS_NETWORK_STATE",
			"ACCESS_WIFI_STATE",
			"CAMERA",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_LOCATION",
			"INTERNET",
			"POST_NOTIFICATIONS",
			"RECEIVE_BOOT_COMPLETED",
			"VIBRATE",
			"WRITE_EXTERNAL_STORAGE",
		],
	);
	const storage = all.find(entry => shortName(entry) === "WRITE_EXTERNAL_STORAGE");
	assert.equal(storage["android:maxSdkVersion"], "28");
});

test("iOS explains each permission in the app's own words, and has no other", () => {
	const usages = Object.keys(info).filter(key => key.endsWith("UsageDescription"));
	assert.deepEqual(usages.sort(), [
		"NSCameraUsageDescription",
		"NSLocalNetworkUsageDescription",
		"NSLocationWhenInUseUsageDescription",
		"NSPhotoLibraryUsageDescription",
	]);
	for (const key of usages) assert.match(info[key], /^Fleet Driver .*dispatch/);
});

test("iOS may track and sync in the background, and has no push entitlement", () => {
	assert.deepEqual(info.UIBackgroundModes.sort(), ["fetch", "location", "processing"]);
	assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
		"com.expo.modules.backgroundtask.processing",
	]);
	assert.doesNotMatch(read("ios/FleetDriver/FleetDriver.entitlements"), /<key>/);
});

test("neither phone backs up the outbox or its files", () => {
	const application = manifest.application[0].$;
	assert.equal(application["android:allowBackup"], "false");
	// A move to a new Android phone ignores that, and copies what these rules list.
	assert.equal(
		application["android:dataExtractionRules"],
		"@xml/secure_store_data_extraction_rules",
	);
	assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);
	assert.match(
		read("ios/FleetDriver/AppDelegate.swift"),
		/"media"[^]*isExcludedFromBackup = true/,
	);
});

test("a release build allows no plain HTTP to the internet", () => {
	assert.equal(manifest.application[0].$["android:usesCleartextTraffic"], undefined);
	assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("Android's storage cap is raised", () => {
	assert.match(read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=200$/m);
});

test("the app has its own name, icon and splash screen, turns, and follows night mode", () => {
	const resources = "android/app/src/main/res";
	assert.equal(info.CFBundleDisplayName, "Fleet Driver");
	assert.match(read(`${resources}/values/strings.xml`), /"app_name">Fleet Driver</);
	assert.match(read(`${resources}/values/colors.xml`), /"iconBackground">#1A6BFF</);
	assert.match(
		read(`${resources}/values-night/colors.xml`),
		/"splashscreen_background">#060B18</,
	);
	assert.match(
		read("ios/FleetDriver/Images.xcassets/AppIcon.appiconset/Contents.json"),
		/\.png/,
	);
	assert.equal(info.UIUserInterfaceStyle, "Automatic");
	assert.ok(
		info.UISupportedInterfaceOrientations.includes("UIInterfaceOrientationLandscapeLeft"),
	);
});
