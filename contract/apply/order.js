export const compareText = (a = "", b = "") => (a < b ? -1 : a > b ? 1 : 0);

/** Orders by a time field, and by id within one instant, so that every copy agrees. */
export const byTime = field => (a, b) =>
	compareText(a[field], b[field]) || compareText(a.id, b.id);

/** For a transport's entries, of which results have `doneAt` and all others `at`. */
export const byEntryTime = (a, b) =>
	compareText(a.at ?? a.doneAt, b.at ?? b.doneAt) || compareText(a.id, b.id);

/** The earlier of two `{id, at}`, either of which may be missing. */
export const earlier = (a, b) => (a && b ? (byTime("at")(a, b) <= 0 ? a : b) : (a ?? b));
