import { nativeCall, world } from "../hardware.js";

const { run } = world;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "after first unlock";

const onKeychain = work =>
	nativeCall(run, (key, ...args) => {
		if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
		if (world.hardware.keychainRefusals > 0) {
			world.hardware.keychainRefusals--;
			throw new Error("User interaction is not allowed.");
		}
		return work(world.hardware.keychain, key, ...args);
	});

export const getItemAsync = onKeychain(
	(keychain, key) => keychain.get(key)?.value ?? null,
);

export const setItemAsync = onKeychain((keychain, key, value, options) => {
	if (typeof value !== "string")
		throw new Error("Invalid value provided to SecureStore.");
	// Overwriting keeps the first accessibility.
	keychain.set(key, {
		accessible: options?.keychainAccessible,
		...keychain.get(key),
		value,
	});
});

export const deleteItemAsync = onKeychain((keychain, key) => void keychain.delete(key));
