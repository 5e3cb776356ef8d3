import { createAction } from "@reduxjs/toolkit";

/**
 * A slice whose reducers are `(state, payload) => changed fields`. It leaves Immer out:
 * Immer walks and freezes a whole list at each change, which was most of a save's time.
 */
export const createPlainSlice = ({ name, initialState, reducers }) => {
	const actions = {};
	const changeOfType = new Map();
	for (const [key, change] of Object.entries(reducers)) {
		actions[key] = createAction(`${name}/${key}`);
		changeOfType.set(actions[key].type, change);
	}
	const reducer = (state = initialState, { type, payload }) =>
		changeOfType.has(type)
			? { ...state, ...changeOfType.get(type)(state, payload) }
			: state;
	return { actions, reducer };
};
