import { useEffect } from "react";
import { shallowEqual, useSelector } from "react-redux";
import {
	askForLocation,
	refreshFix,
	selectShouldTrack,
} from "../store/thunks/positionThunks.js";
import { recentPosition } from "../store/thunks/recordThunks.js";
import { usePhoneNow } from "./useNow.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { refreshFix, askForLocation };

export const usePosition = () => ({
	...useVerbs(VERBS),
	access: useSelector(state => state.phone.locationAccess),
});

export const useIsOnDuty = () => useSelector(selectShouldTrack);

/** For a screen whose taps record a position: one is fetched before it is needed. */
export const useFixInAdvance = () => {
	const { refreshFix: refresh, access } = usePosition();
	useEffect(() => {
		if (access === "granted") refresh();
	}, [refresh, access]);
};

/** Where the truck is, for a screen that offers something by place. */
export const useRecentPosition = () => {
	useFixInAdvance();
	const now = usePhoneNow();
	return useSelector(state => recentPosition(state, now), shallowEqual);
};
