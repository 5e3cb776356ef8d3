import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

// AsyncStorage would use localStorage, which is full at 5 MB.
const rows = createStore("fleet-driver-storage", "rows");

export const storage = {
	getAllKeys: () => keys(rows),
	multiGet: async names => {
		const values = await getMany(names, rows);
		return names.map((name, index) => [name, values[index] ?? null]);
	},
	multiSet: pairs => setMany(pairs, rows),
	multiRemove: names => delMany(names, rows),
};
