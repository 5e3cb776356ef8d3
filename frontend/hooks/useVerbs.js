import { bindActionCreators } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useDispatch } from "react-redux";

/** Binds a module-level object of thunks to the store. */
export const useVerbs = thunks => {
	const dispatch = useDispatch();
	return useMemo(() => bindActionCreators(thunks, dispatch), [thunks, dispatch]);
};
