// A closed page runs nothing.
export const periodicTask = {
	define: () => {},
	start: async () => {},
	stop: async () => {},
};
