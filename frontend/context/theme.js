import { scalable } from "../device/textSize.js";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = {
	tile: 10,
	control: 12,
	input: 14,
	button: 16,
	group: 18,
	card: 20,
	sheet: 24,
};

// For a gloved thumb in a moving cab.
export const TARGET = { least: 56, main: 64 };

export const FONT = {
	regular: "Inter_500Medium",
	strong: "Inter_700Bold",
	heavy: "Inter_800ExtraBold",
};

const type = (fontFamily, fontSize, lineHeight, more) => ({
	fontFamily,
	fontSize: scalable(fontSize),
	lineHeight: scalable(lineHeight),
	...more,
});

export const TYPE = {
	figure: type(FONT.heavy, 32, 38, {
		letterSpacing: -0.3,
		fontVariant: ["tabular-nums"],
	}),
	title: type(FONT.heavy, 24, 30, { letterSpacing: -0.3 }),
	heading: type(FONT.strong, 20, 26),
	strong: type(FONT.strong, 18, 24),
	body: type(FONT.regular, 17, 24),
	input: { fontFamily: FONT.regular, fontSize: scalable(18) },
	largeInput: { fontFamily: FONT.heavy, fontSize: scalable(32) },
	small: type(FONT.regular, 15, 21),
	badge: type(FONT.strong, 14, 18),
	label: type(FONT.strong, 14, 18, { letterSpacing: 0.7, textTransform: "uppercase" }),
};

// A signature is dark on white at night too, and a camera's view is dark by day.
export const FIXED = {
	paper: "#FFFFFF",
	ink: "#111111",
	hint: "#554E46",
	guide: "#948776",
	viewfinder: "#000000",
	aim: { green: "#34D399", amber: "#F5A214", red: "#F87171", blue: "#78B3FB" },
	onFill: "#FFFFFF",
};

const tone = (text, rgb, fill, border) => ({
	text,
	fill: `rgba(${rgb}, ${fill})`,
	border: `rgba(${rgb}, ${border})`,
});

export const DAY = {
	page: "#F0EDE7",
	card: "#FFFFFF",
	inset: "#F7F4EF",
	input: "#F7F4EF",
	outline: "#948776",
	line: "#E2DDD6",
	shadow: "rgba(92, 74, 58, 0.08)",
	scrim: "rgba(27, 25, 22, 0.4)",
	text: "#1B1916",
	muted: "#554E46",
	action: "#004BD5",
	finished: "#0A7351",
	troubled: "#935900",
	toast: "#1F2937",
	tones: {
		blue: { text: "#003FB1", fill: "#EFF5FF", border: "#C8DBFF" },
		green: { text: "#07533A", fill: "#EBF4F1", border: "#C4DFD6" },
		amber: { text: "#6A4000", fill: "#F9F4EB", border: "#EEDDC2" },
		red: { text: "#97211A", fill: "#FEF2F2", border: "#FECACA" },
		grey: { text: "#554E46", fill: "#F7F4EF", border: "#E2DDD6" },
	},
};

export const NIGHT = {
	page: "#060B18",
	card: "#0D1424",
	inset: "#111827",
	input: "#0A1020",
	outline: "#556486",
	line: "rgba(255, 255, 255, 0.07)",
	shadow: "rgba(0, 0, 0, 0.25)",
	scrim: "rgba(0, 0, 0, 0.6)",
	text: "#FFFFFF",
	muted: "#95A4BC",
	action: "#1A6BFF",
	finished: "#0A7351",
	troubled: "#935900",
	toast: "#1F2937",
	tones: {
		blue: tone("#78B3FB", "26, 107, 255", 0.15, 0.3),
		green: tone("#34D399", "52, 211, 153", 0.1, 0.25),
		amber: tone("#F5A214", "245, 158, 11", 0.12, 0.25),
		red: tone("#F98686", "239, 68, 68", 0.07, 0.18),
		grey: { text: "#95A4BC", fill: "#111827", border: "rgba(255, 255, 255, 0.12)" },
	},
};
