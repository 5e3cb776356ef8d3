import { never, world } from "../hardware.js";

const SOURCE = "@react-native-async-storage/async-storage/src";
const { run } = world;

const answering =
	name =>
	(...args) => {
		const callback = args.pop();
		(run.isAlive ? world.hardware.storage[name](...args) : never()).then(
			result => callback(null, result),
			({ message, key }) => callback([{ message, key }]),
		);
	};

const nativeModule = Object.fromEntries(
	["getAllKeys", "multiGet", "multiSet", "multiRemove"].map(name => [
		name,
		answering(name),
	]),
);

// The library's own JavaScript, which merges the reads of one tick. Each run gets a copy.
let library;
jest.isolateModules(() => {
	jest.doMock(`${SOURCE}/RCTAsyncStorage`, () => nativeModule);
	library = jest.requireActual(`${SOURCE}/AsyncStorage.native`).default;
});

export default library;
