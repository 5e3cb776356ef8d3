const fs = require("node:fs");
const path = require("node:path");
const { withAppDelegate, withDangerousMod } = require("expo/config-plugins");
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

const KOTLIN = "android/src/main/java/expo/modules/speech/SpeechModule.kt";
const WITH_ACTIVITY = /OnActivityDestroys \{\s*textToSpeech\.shutdown\(\)\s*\}/;
const WITH_MODULE = "OnDestroy { _textToSpeech?.shutdown() }";

// expo-speech ends its engine with the activity and never starts it again, though the app
// lives on when it is swiped away on duty. package.json has it built from this source.
const forAndroid = config =>
	withDangerousMod(config, [
		"android",
		mod => {
			const paths = [mod.modRequest.projectRoot];
			const library = path.dirname(
				require.resolve("expo-speech/package.json", { paths }),
			);
			const file = path.join(library, KOTLIN);
			const source = fs.readFileSync(file, "utf8").replace(WITH_ACTIVITY, WITH_MODULE);
			if (!source.includes(WITH_MODULE))
				throw new Error(`${file} has changed. Check whether it still needs this plugin.`);
			fs.writeFileSync(file, source);
			return mod;
		},
	]);

module.exports = config => forAndroid(forIos(config));
