import { useMemo } from "react";

/** The stop that a route is about. Memoised by hand, since a new object would redraw all that is given it. */
export const usePlace = ({ params: { transportId, stopId } }) =>
	useMemo(() => ({ transportId, stopId }), [transportId, stopId]);
