import * as SecureStore from "expo-secure-store";

const KEY = "session";
// By default a background task could not read it while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A rejected `read` means "not now", never "signed out". */
export const vault = {
	read: () => SecureStore.getItemAsync(KEY, OPTIONS),
	write: text => SecureStore.setItemAsync(KEY, text, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
