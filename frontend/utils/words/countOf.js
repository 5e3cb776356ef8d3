import { formatNumber } from "../../../contract/words/numbers.js";

/** For the driver's own screens, which are in English only. */
export const countOf = (count, noun, plural = `${noun}s`) =>
	`${formatNumber(count)} ${count === 1 ? noun : plural}`;
