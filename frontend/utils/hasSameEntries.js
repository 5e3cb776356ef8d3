export const hasSameEntries = (a, b) =>
	a.length === b.length && a.every((entry, i) => entry === b[i]);
