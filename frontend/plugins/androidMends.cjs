/*
 * What is changed in libraries' Android source, and why. Each mend was read against `version`.
 * An Expo module must also be under `buildFromSource` in package.json, or its prebuilt copy is used.
 */

// A sheet that is swiped away with the app never answers, and the library refuses the next one.
const forgetLostRequest = exception => [
	[`throw ${exception}()`, "pendingPromise = null // The last request was lost."],
];

module.exports = [
	{
		// It deletes the database, with all unsent work, if one open fails or SQLite finds damage.
		library: "@react-native-async-storage/async-storage",
		version: "2.2.0",
		file: "com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java",
		edits: [
			["if (tries > 0) {\n          deleteDatabase();\n        }", "// Never deleted."],
			["throw lastSQLiteException;", "return false; // The call is rejected."],
			["null, DATABASE_VERSION);", "null, DATABASE_VERSION, damaged -> {});"],
		],
	},
	{
		// Each fix starts an expedited job. From Android 16 those use up a quota even beside a
		// foreground service, and tracking would end in silence. A job also kept the phone awake.
		library: "expo-location",
		version: "57.0.24",
		file: "expo/modules/location/taskConsumers/LocationTaskConsumer.kt",
		edits: [
			["val data: MutableList<PersistableBundle> =", "val data: ArrayList<Bundle> ="],
			["toBundle(PersistableBundle::class.java)", "toBundle(Bundle::class.java)"],
			[
				"taskManagerUtils.scheduleJob(context, mTask, data)",
				`val awake = (context.getSystemService(Context.POWER_SERVICE) as android.os.PowerManager)
        .newWakeLock(android.os.PowerManager.PARTIAL_WAKE_LOCK, "expo-location:fixes")
      awake.setReferenceCounted(false)
      awake.acquire(15_000L)
      executeTaskWithLocationBundles(data) { awake.release() }`,
			],
		],
	},
	{
		// Android saves a picture's transparent parts as black in a JPEG. iOS's default is white.
		library: "expo-image-manipulator",
		version: "57.0.23",
		file: "expo/modules/imagemanipulator/ImageManipulatorModule.kt",
		edits: [
			[
				"val resultBitmap = image.ref",
				`val losesAlpha = image.ref.hasAlpha() && options.format.compressFormat == Bitmap.CompressFormat.JPEG
        val resultBitmap = if (!losesAlpha) image.ref else
          Bitmap.createBitmap(image.ref.width, image.ref.height, Bitmap.Config.ARGB_8888).also {
            it.density = image.ref.density
            it.eraseColor(android.graphics.Color.WHITE)
            android.graphics.Canvas(it).drawBitmap(image.ref, 0f, 0f, null)
          }`,
			],
		],
	},
	{
		// It ends its engine with the activity, though the app lives on when it is swiped away on duty.
		library: "expo-speech",
		version: "57.0.3",
		file: "expo/modules/speech/SpeechModule.kt",
		edits: [
			[
				"OnActivityDestroys {\n      textToSpeech.shutdown()\n    }",
				"OnDestroy { _textToSpeech?.shutdown() }",
			],
		],
	},
	{
		// A camera that is open as the activity ends never answers, and each later one is "cancelled".
		library: "expo-image-picker",
		version: "57.0.22",
		file: "expo/modules/imagepicker/ImagePickerModule.kt",
		edits: [
			[
				"Name(moduleName)\n\n",
				"Name(moduleName)\n    OnActivityDestroys { isPickerOpen = false }\n\n",
			],
		],
	},
	{
		library: "expo-sharing",
		version: "57.0.27",
		file: "expo/modules/sharing/SharingModule.kt",
		edits: forgetLostRequest("SharingInProgressException"),
	},
	{
		library: "expo-document-picker",
		version: "57.0.3",
		file: "expo/modules/documentpicker/DocumentPickerModule.kt",
		edits: forgetLostRequest("PickingInProgressException"),
	},
	{
		library: "expo-intent-launcher",
		version: "57.0.1",
		file: "expo/modules/intentlauncher/IntentLauncherModule.kt",
		edits: forgetLostRequest("ActivityAlreadyStartedException"),
	},
];
