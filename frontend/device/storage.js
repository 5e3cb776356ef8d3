import AsyncStorage from "@react-native-async-storage/async-storage";
import { chunk } from "es-toolkit";
import pLimit from "p-limit";

const KEYS_A_READ = 200;

// AsyncStorage merges the reads of one tick into one call, which one bad row fails whole.
// Its time also grows with the square of a call's keys.
const inTurn = pLimit(1);
const multiGet = async keys =>
	(
		await inTurn.map(chunk(keys, KEYS_A_READ), some => AsyncStorage.multiGet(some))
	).flat();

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
