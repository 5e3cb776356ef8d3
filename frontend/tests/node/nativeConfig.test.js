import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { FRONTEND, runExpo } from "../../../scripts/runExpo.js";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const MENDS = require("../../plugins/androidMends.cjs");
const plist = require("@expo/plist").default;

const MODULES = path.dirname(path.dirname(require.resolve("expo/package.json")));
const MANIFEST = "android/src/main/AndroidManifest.xml";

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "fleet-prebuild-"));
const project = path.join(scratch, "frontend");
const read = file => fs.readFileSync(path.join(project, file), "utf8");
const readManifest = async file =>
	(await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
const permissionsIn = manifest => (manifest["uses-permission"] ?? []).map(({ $ }) => $);
const shortName = permission => permission["android:name"].split(".").at(-1);

let manifest;
let info;
let appDelegate;

before(async () => {
	for (const name of ["app.json", "package.json", "assets", "plugins"]) {
		fs.cpSync(path.join(FRONTEND, name), path.join(project, name), { recursive: true });
	}
	fs.symlinkSync(MODULES, path.join(scratch, "node_modules"), "junction");
	await runExpo(["prebuild", "--no-install"], { cwd: project });
	manifest = await readManifest(
		path.join(project, "android/app/src/main/AndroidManifest.xml"),
	);
	info = plist.parse(read("ios/FleetDriver/Info.plist"));
	appDelegate = read("ios/FleetDriver/AppDelegate.swift");
});

after(() => fs.rmSync(scratch, { recursive: true, force: true }));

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
			"WAKE_LOCK",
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
		// The App Store wants "always" and motion for code in Mapbox and expo-location that is never called.
		"NSLocationAlwaysAndWhenInUseUsageDescription",
		"NSLocationWhenInUseUsageDescription",
		"NSMotionUsageDescription",
		"NSPhotoLibraryUsageDescription",
	]);
	for (const key of usages) assert.match(info[key], /^Fleet Driver .*dispatch/);
});

test("iOS may speak, track and sync in the background, and alert through a Focus with no push", () => {
	assert.deepEqual(info.UIBackgroundModes.sort(), [
		"audio",
		"fetch",
		"location",
		"processing",
	]);
	assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
		"com.expo.modules.backgroundtask.processing",
	]);
	assert.deepEqual(
		Object.entries(plist.parse(read("ios/FleetDriver/FleetDriver.entitlements"))),
		[["com.apple.developer.usernotifications.time-sensitive", true]],
	);
	assert.match(
		appDelegate,
		/^import AVFoundation$[^]*setCategory\(\.playback.*\.mixWithOthers/m,
	);
});

test("iOS launches into a scene, and starts the app without one for a background task", () => {
	const { UISceneConfigurations: scenes } = info.UIApplicationSceneManifest;
	const [scene] = scenes.UIWindowSceneSessionRoleApplication;
	assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
	assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
	assert.doesNotMatch(appDelegate, /startReactNative/);
	assert.match(
		appDelegate,
		/let factory =[^]*connectedScenes\.isEmpty[^]*initializeReactHost/,
	);
	// In a release build `default()` is nil, which this argument may not be.
	assert.match(appDelegate, /devMenuConfiguration: RCTDevMenuConfiguration\(\)\)/);
});

test("Gradle mends the libraries before each build, and stops if one has moved", () => {
	assert.match(
		read("android/settings.gradle"),
		/"node", "..\/plugins\/withMendedLibraries.cjs"[^]*useExpoModules\(\)/,
	);
	const { autolinking } = JSON.parse(read("package.json")).expo;
	assert.deepEqual(
		autolinking.android.buildFromSource.toSorted(),
		MENDS.map(({ library }) => library)
			.filter(name => name.startsWith("expo-"))
			.sort(),
	);

	// Copies that lie nearer to the plugin than the installed libraries do.
	const sourceOf = ({ library, file }) => `${library}/android/src/main/java/${file}`;
	for (const mend of MENDS)
		for (const file of [sourceOf(mend), `${mend.library}/package.json`])
			fs.cpSync(path.join(MODULES, file), path.join(project, "node_modules", file));
	const build = () =>
		spawnSync(process.execPath, ["../plugins/withMendedLibraries.cjs"], {
			cwd: path.join(project, "android"),
			encoding: "utf8",
		});
	const sources = () =>
		MENDS.map(mend => read(`node_modules/${sourceOf(mend)}`)).join("");

	assert.equal(build().status, 0);
	const mended = sources();
	assert.doesNotMatch(
		mended,
		/tries > 0|throw lastSQLite|scheduleJob|OnActivityDestroys \{\s+textToSpeech|throw \w+(InProgress|AlreadyStarted)/,
	);
	assert.match(mended, /eraseColor\(android.graphics.Color.WHITE\)/);
	assert.match(mended, /OnActivityDestroys \{ isPickerOpen = false \}/);
	assert.equal(build().status, 0);
	assert.equal(sources(), mended);

	fs.writeFileSync(
		path.join(project, "node_modules/expo-speech/package.json"),
		'{"version": "99.0.0"}',
	);
	const { status, stderr } = build();
	assert.equal(status, 1);
	assert.match(stderr, /expo-speech is no longer .* Check its mend/);
});

test("on Android, a request that is given up takes its connection with it", () => {
	assert.match(
		read("android/app/src/main/java/com/example/fleetdriver/MainApplication.kt"),
		/setOkHttpClientFactory[^]*Protocol\.HTTP_1_1[^]*loadReactNative\(this\)/,
	);
});

test("an Android release is signed with the operator's key, or stops", () => {
	const afterDebugKey = read("android/app/build.gradle")
		.split("signingConfigs.debug")
		.at(-1);
	assert.match(afterDebugKey, /^android\.buildTypes\.release\.signingConfig = null$/m);
	assert.match(afterDebugKey, /storeFile = file\(releaseKey\.FLEET_KEYSTORE\)/);
	assert.match(afterDebugKey, /preReleaseBuild[^]*needs your own signing key/);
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
	assert.match(appDelegate, /"media"[^]*isExcludedFromBackup = true/);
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
