import { printAsync } from "expo-print";
import { oneAtATime } from "./oneAtATime.js";
import { A4 } from "./paper.js";

// How iOS says that the driver closed the dialogue.
const CANCELLED = "ERR_PRINT_INCOMPLETE";

export const printHtml = oneAtATime(html =>
	printAsync({ html, ...A4 }).catch(error => {
		if (error.code !== CANCELLED) throw error;
	}),
);
