export const createMemoryVault = (text = null) => ({
	read: async () => text,
	write: async next => void (text = next),
	clear: async () => void (text = null),
});

export const createMemoryFiles = () => {
	const contents = new Map();
	return {
		put: async (name, bytes) => void contents.set(name, bytes),
		keep: async (uri, name) => contents.set(name, Buffer.from(uri)).get(name).length,
		isNearlyFull: async () => false,
		exists: async name => contents.has(name),
		remove: async name => void contents.delete(name),
		list: async () => [...contents.keys()],
		formPart: async (name, { fileName, mime }) =>
			new File([contents.get(name)], fileName, { type: mime }),
	};
};

export const createAlertLog = () => {
	const shown = [];
	return {
		shown,
		requestAccess: async () => true,
		show: async alert => void shown.push(alert),
		say: () => {},
		clear: () => {},
	};
};
