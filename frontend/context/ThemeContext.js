import { mapValues } from "es-toolkit";
import { StatusBar } from "expo-status-bar";
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { useIsNight } from "../hooks/useSettings.js";
import { DAY, FIXED, NIGHT } from "./theme.js";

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

/** For colours that are props, such as an SVG's stroke. Styles use `themedStyles`. */
export const usePalette = () => useContext(PaletteContext);

/** Makes a hook for styles that take their colours from the palette. Each sheet is made once. */
export const themedStyles = define => {
	const sheets = new Map(
		[DAY, NIGHT].map(palette => [palette, StyleSheet.create(define(palette))]),
	);
	return function useThemedStyles() {
		return sheets.get(usePalette());
	};
};

const useInks = themedStyles(({ tones, text, muted }) => ({
	...mapValues(tones, tone => ({ color: tone.text })),
	main: { color: text },
	muted: { color: muted },
	onFill: { color: FIXED.onFill },
}));

const useTints = themedStyles(({ tones }) =>
	mapValues(tones, ({ fill, border }) => ({
		backgroundColor: fill,
		borderColor: border,
	})),
);

/** The style for text or an icon in a tone, "muted", "onFill", or with nothing the main colour. */
export const useInk = tone => useInks()[tone ?? "main"];

/** The style for a tone's fill and border. */
export const useTint = tone => useTints()[tone];
