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

export const network = {
	getNetworkStateAsync: nativeCall(run, () => ({
		isConnected: !world.hardware.isAirplaneMode,
	})),
	addNetworkStateListener: listener => listen(run, "network", listener),
};
