import { useEffect } from "react";
import { useSelector } from "react-redux";
import { checkLocationAccess, refreshFix } from "../store/thunks/positionThunks.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { refreshFix, checkLocationAccess };

export const usePosition = () => ({
	...useVerbs(VERBS),
	access: useSelector(state => state.phone.locationAccess),
});

/** For a screen whose taps record a position: one is fetched before it is needed. */
export const useFixInAdvance = () => {
	const { refreshFix: refresh, access } = usePosition();
	useEffect(() => {
		if (access === "granted") refresh();
	}, [refresh, access]);
};
