import { printAsync } from "expo-print";
import { oneAtATime } from "./oneAtATime.js";

// How iOS says that the driver closed the dialogue.
const CANCELLED = "ERR_PRINT_INCOMPLETE";

// In points. iOS ignores the page's own margins.
const MARGIN = 40;
const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

export const printHtml = oneAtATime(html =>
	printAsync({ html, margins }).catch(error => {
		if (error.code !== CANCELLED) throw error;
	}),
);
