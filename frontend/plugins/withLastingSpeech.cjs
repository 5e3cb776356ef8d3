const fs = require("node:fs");
const path = require("node:path");
const {
	CodeGenerator,
	withAppDelegate,
	withDangerousMod,
	withSettingsGradle,
} = require("expo/config-plugins");
const atIosLaunch = require("./atIosLaunch.cjs");

const IMPORT_AUDIO = "import AVFoundation\n";
// Only this category sounds behind another app or a locked screen, and only a session that
// mixes may start there. One that lowered other sound would keep it low for good.
const ALLOW_BACKGROUND_SOUND = `    try? AVAudioSession.sharedInstance()
      .setCategory(.playback, mode: .voicePrompt, options: [.mixWithOthers])`;

const forIos = config =>
	withAppDelegate(atIosLaunch(config, "lasting-speech", ALLOW_BACKGROUND_SOUND), mod => {
		const { contents } = mod.modResults;
		if (!contents.includes(IMPORT_AUDIO))
			mod.modResults.contents = IMPORT_AUDIO + contents;
		return mod;
	});

const LIBRARY = "expo-speech";
const KOTLIN = "src/main/java/expo/modules/speech/SpeechModule.kt";
const WITH_ACTIVITY = /OnActivityDestroys \{\s*textToSpeech\.shutdown\(\)\s*\}/;
const WITH_MODULE = "OnDestroy { _textToSpeech?.shutdown() }";

// expo-speech ends its engine with the activity and never starts it again, though the app
// lives on when it is swiped away on duty. So android/ gets a mended copy.
const withMendedCopy = config =>
	withDangerousMod(config, [
		"android",
		mod => {
			const { projectRoot, platformProjectRoot } = mod.modRequest;
			const manifest = require.resolve(`${LIBRARY}/package.json`, {
				paths: [projectRoot],
			});
			const original = path.join(path.dirname(manifest), "android");
			const copy = path.join(platformProjectRoot, LIBRARY);
			fs.rmSync(copy, { recursive: true, force: true });
			for (const part of ["build.gradle", "src"])
				fs.cpSync(path.join(original, part), path.join(copy, part), { recursive: true });
			const file = path.join(copy, KOTLIN);
			const source = fs.readFileSync(file, "utf8").replace(WITH_ACTIVITY, WITH_MODULE);
			if (!source.includes(WITH_MODULE))
				throw new Error(
					`${LIBRARY} has changed. Check whether it still needs this plugin.`,
				);
			fs.writeFileSync(file, source);
			return mod;
		},
	]);

// Without `buildFromSource` in package.json, Expo links its prebuilt library, and this line fails.
const withCopyLinked = config =>
	withSettingsGradle(config, mod => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: `project(":${LIBRARY}").projectDir = new File(rootDir, "${LIBRARY}")`,
			tag: "lasting-speech",
			anchor: /useExpoModules\(\)/,
			offset: 1,
			comment: "//",
		}).contents;
		return mod;
	});

module.exports = config => withCopyLinked(withMendedCopy(forIos(config)));
