const atIosLaunch = require("./atIosLaunch.cjs");

const EXCLUDE_MEDIA = `    var mediaFolder = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("media", isDirectory: true)
    try? FileManager.default.createDirectory(at: mediaFolder, withIntermediateDirectories: true)
    var mediaValues = URLResourceValues()
    mediaValues.isExcludedFromBackup = true
    try? mediaFolder.setResourceValues(mediaValues)`;

// iOS backs up the documents folder, which would put customers' signatures in a driver's
// own iCloud. expo-file-system has no call for this. AsyncStorage excludes itself.
module.exports = config => atIosLaunch(config, "media-backup", EXCLUDE_MEDIA);
