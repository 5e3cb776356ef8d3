import { bindActionCreators } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useDispatch } from "react-redux";

/** Binds a module-level object of thunks to the store. */
export const useVerbs = thunks => {
	const dispatch = useDispatch();
	// By hand, since effects that depend on a verb must not run again.
	return useMemo(() => bindActionCreators(thunks, dispatch), [thunks, dispatch]);
};
