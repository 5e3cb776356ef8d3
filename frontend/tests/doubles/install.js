import "react-native-gesture-handler/jestSetup";
import { world } from "./hardware.js";
import { phone } from "./phone.js";
import { radioGlobals } from "./radio.js";
import { timerGlobals } from "./timers.js";

// As on a phone. Without it, libraries take this for a server and put off their layout effects.
const navigator = { product: "ReactNative" };

const replacements = { ...radioGlobals, ...timerGlobals, navigator };
for (const [name, value] of Object.entries(replacements)) {
	Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// The app changes by itself as real replies arrive, which `act` cannot wrap.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
// A kill takes the screens down, and by then they can no longer save anything.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
// React takes a stack trace for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

const double = (name, file, pick = exports => exports) =>
	jest.doMock(name, () => pick(require(`./native/${file}.js`)));
const named = key => exports => exports[key];
const asDefault = key => exports => ({ __esModule: true, default: exports[key] });

double("@react-native-async-storage/async-storage", "asyncStorage");
double("@rnmapbox/maps", "mapbox");
double("expo-background-task", "tasks", named("backgroundTask"));
double("expo-camera", "camera");
double("expo-document-picker", "pickers", named("documentPicker"));
double("expo-file-system", "fileSystem");
double("expo-haptics", "outputs", named("haptics"));
double("expo-image-manipulator", "pickers", named("imageManipulator"));
double("expo-image-picker", "pickers", named("imagePicker"));
double("expo-intent-launcher", "outputs", named("intentLauncher"));
double(
	"../../../node_modules/expo-keep-awake/src/ExpoKeepAwake",
	"system",
	asDefault("keepAwake"),
);
double("expo-location", "location");
double("expo-network", "system", named("network"));
double("expo-notifications", "notifications");
double("expo-print", "outputs", named("print"));
double("expo-secure-store", "secureStore");
double("expo-sharing", "outputs", named("sharing"));
double("expo-speech", "outputs", named("speech"));
double("expo-task-manager", "tasks", named("taskManager"));
double("expo/src/environment/ExpoGo", "system", named("expoGo"));
double("react-native/Libraries/AppState/AppState", "system", asDefault("appState"));
double("react-native/Libraries/Linking/Linking", "outputs", asDefault("linking"));
double("react-native/Libraries/Modal/Modal", "modal", asDefault("Modal"));
double("react-native/Libraries/Share/Share", "outputs", asDefault("share"));
double(
	"react-native/Libraries/Utilities/BackHandler",
	"system",
	asDefault("backHandler"),
);

jest.doMock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.doMock("expo-font", () => ({
	isLoaded: () => true,
	loadAsync: async () => {},
	useFonts: () => [true, null],
}));
jest.doMock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

afterEach(() => expect(world.hardware.faults.splice(0)).toEqual([]));
afterAll(() => phone.kill());
