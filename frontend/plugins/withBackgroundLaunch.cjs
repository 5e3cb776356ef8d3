const atIosLaunch = require("./atIosLaunch.cjs");

// The menu's `default()` is nil in a release build, and Swift would stop the app for passing it.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration())
      }
    }
#endif`;

// Expo starts React Native only when a scene connects, and none does when iOS launches the
// app for a background task. A scene that comes later joins the host that is started here.
module.exports = config => atIosLaunch(config, "background-launch", START_WITHOUT_SCENE);
