import { printAsync } from "expo-print";
import { A4 } from "./paper.js";

// How iOS says that the driver closed the dialogue.
const CANCELLED = "ERR_PRINT_INCOMPLETE";

export const printHtml = html =>
	printAsync({ html, ...A4 }).catch(error => {
		if (error.code !== CANCELLED) throw error;
	});
