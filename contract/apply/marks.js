import { definedFields } from "../definedFields.js";

export const withMarks = (entry, marks) =>
	Object.keys(marks).every(name => entry[name] === marks[name])
		? entry
		: definedFields({ ...entry, ...marks });

// What has not changed stays the same object, so that nothing redraws or is stored for it.
export const mapKeeping = (list, change) => {
	const changed = list.map(change);
	return changed.every((entry, index) => entry === list[index]) ? list : changed;
};
