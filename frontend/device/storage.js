import AsyncStorage from "@react-native-async-storage/async-storage";

// AsyncStorage throws on an empty list.
export const storage = {
	getAllKeys: () => AsyncStorage.getAllKeys(),
	multiGet: async keys => (keys.length ? AsyncStorage.multiGet(keys) : []),
	multiSet: async pairs => {
		if (pairs.length) await AsyncStorage.multiSet(pairs);
	},
	multiRemove: async keys => {
		if (keys.length) await AsyncStorage.multiRemove(keys);
	},
};
