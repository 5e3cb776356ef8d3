import { useMemo } from "react";

/** The key of the stop that a route is about. Memoised by hand, since a new object would redraw all that is given it. */
export const useStopKey = ({ params: { transportId, stopId } }) =>
	useMemo(() => ({ transportId, stopId }), [transportId, stopId]);
