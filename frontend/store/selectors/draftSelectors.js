import { createSelector } from "@reduxjs/toolkit";
import { unsavedWorkOf } from "../../utils/rules/unsavedWork.js";
import { draftKey } from "../slices/draftsSlice.js";
import { selectOwner } from "../slices/sessionSlice.js";
import { selectTransports } from "./viewSelectors.js";

const NOTHING = [];

export const selectUnsavedWork = createSelector(
	[state => state.drafts.drafts, selectOwner, selectTransports],
	(drafts, owner, transports) => {
		const work = drafts.flatMap(draft => {
			const key = draftKey(owner, draft.id);
			return key ? unsavedWorkOf(key, draft, transports) : [];
		});
		return work.length > 0 ? work : NOTHING;
	},
);
