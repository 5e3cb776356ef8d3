import { StatusBar } from "expo-status-bar";
import { createContext, useContext } from "react";
import { useIsNight } from "../hooks/useSettings.js";
import { DAY, NIGHT } from "./theme.js";

const PaletteContext = createContext(DAY);

export const ThemeProvider = ({ children }) => {
	const night = useIsNight();
	return (
		<PaletteContext value={night ? NIGHT : DAY}>
			<StatusBar style={night ? "light" : "dark"} />
			{children}
		</PaletteContext>
	);
};

export const usePalette = () => useContext(PaletteContext);

/** The colour of text or an icon: a tone's name, "muted", or nothing for the main one. */
export const useInk = tone => {
	const palette = usePalette();
	return palette.tones[tone]?.text ?? palette[tone ?? "text"];
};

export const useTint = tone => {
	const { fill, border } = usePalette().tones[tone];
	return { backgroundColor: fill, borderColor: border };
};
