import { listen, nativeCall, world } from "../hardware.js";

const { run } = world;

export const appState = {
	get currentState() {
		return world.hardware.appState;
	},
	addEventListener: (event, listener) => listen(run, `appState:${event}`, listener),
};

export const backHandler = {
	addEventListener: (_event, listener) => listen(run, "back", listener),
	exitApp: () => {},
};

export const expoGo = {
	isRunningInExpoGo: () => world.hardware.isExpoGo,
	getExpoGoProjectConfig: () => null,
};

// Under the library's own hook, which outlives a run.
export const keepAwake = {
	activate: async tag => void world.run.wakeLocks.add(tag),
	deactivate: async tag => void world.run.wakeLocks.delete(tag),
};

export const network = {
	getNetworkStateAsync: nativeCall(run, () => ({
		isConnected: !world.hardware.isAirplaneMode,
	})),
	addNetworkStateListener: listener => listen(run, "network", listener),
};
