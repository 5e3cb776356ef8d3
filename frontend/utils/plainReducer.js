import { original } from "@reduxjs/toolkit";

/**
 * A case reducer from `(state, payload) => changed fields`. It skips Immer's drafts,
 * which are slow on long lists and hide the identities that storage compares.
 */
export const plain =
	change =>
	(draft, { payload }) => {
		const state = original(draft);
		return { ...state, ...change(state, payload) };
	};
