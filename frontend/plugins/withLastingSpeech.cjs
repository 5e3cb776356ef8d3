const { withAppDelegate } = require("expo/config-plugins");
const atIosLaunch = require("./atIosLaunch.cjs");

const IMPORT_AUDIO = "import AVFoundation\n";
// Only this category sounds behind another app or a locked screen, and only a session that
// mixes may start there. One that lowered other sound would keep it low for good.
const ALLOW_BACKGROUND_SOUND = `    try? AVAudioSession.sharedInstance()
      .setCategory(.playback, mode: .voicePrompt, options: [.mixWithOthers])`;

module.exports = config =>
	withAppDelegate(atIosLaunch(config, "lasting-speech", ALLOW_BACKGROUND_SOUND), mod => {
		const { contents } = mod.modResults;
		if (!contents.includes(IMPORT_AUDIO))
			mod.modResults.contents = IMPORT_AUDIO + contents;
		return mod;
	});
