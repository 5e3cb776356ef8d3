import { useMemo } from "react";

/** The stop that a route is about, as one object that stays the same between renders. */
export const usePlace = ({ params: { transportId, stopId } }) =>
	useMemo(() => ({ transportId, stopId }), [transportId, stopId]);
