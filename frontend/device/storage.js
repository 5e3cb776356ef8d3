import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTurns } from "../utils/turns.js";

const KEYS_A_READ = 200;

// AsyncStorage merges the reads of one tick into one call, which one bad row fails whole.
// Its time also grows with the square of a call's keys.
const inTurn = createTurns();
const multiGet = async keys => {
	const parts = [];
	for (let start = 0; start < keys.length; start += KEYS_A_READ)
		parts.push(
			await inTurn(() => AsyncStorage.multiGet(keys.slice(start, start + KEYS_A_READ))),
		);
	return parts.flat();
};

// A failed change rejects with a list of errors, in which nobody would find the full disk.
const throwFirst = errors => Promise.reject([errors].flat()[0]);

// AsyncStorage throws on an empty list.
export const storage = {
	getAllKeys: () => AsyncStorage.getAllKeys(),
	multiGet,
	multiSet: async pairs => {
		if (pairs.length) await AsyncStorage.multiSet(pairs).catch(throwFirst);
	},
	multiRemove: async keys => {
		if (keys.length) await AsyncStorage.multiRemove(keys).catch(throwFirst);
	},
};
