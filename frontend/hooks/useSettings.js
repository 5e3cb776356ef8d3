import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { setStaySignedIn } from "../store/thunks/sessionThunks.js";
import { settingsChanged } from "../store/slices/settingsSlice.js";
import { isNight } from "../utils/rules/daylight.js";
import { useNow } from "./useNow.js";
import { useVerbs } from "./useVerbs.js";

const VERBS = { changeSettings: settingsChanged, setStaySignedIn };

export const useSettings = () => ({
	...useSelector(state => state.settings),
	...useVerbs(VERBS),
});

export const useLastContact = () => useSelector(state => state.lastKnown.contactTime);

export const useIsNight = () => {
	const time = useNow();
	const systemIsDark = useColorScheme() === "dark";
	return useSelector(({ settings, lastKnown }) =>
		isNight({ theme: settings.theme, position: lastKnown.region, time, systemIsDark }),
	);
};
