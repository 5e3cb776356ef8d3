import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { byTime } from "../../contract/apply/order.js";
import { selectAllTemperatures } from "../store/selectors/viewSelectors.js";
import { selectVehicleId } from "../store/slices/sessionSlice.js";
import { bySensor, readingsIn } from "../utils/rules/temperatures.js";
import { useVehicleVerbs } from "./useVehicle.js";

const KEPT_ON_PHONE_MS = 7 * millisecondsInDay;

const iso = time => new Date(time).toISOString();

// A period that follows the clock is fetched again once a minute.
const queryFor = ({ vehicleId, from, to }) => ({
	vehicleId,
	from: iso(from),
	to: iso(Math.ceil(to / millisecondsInMinute) * millisecondsInMinute),
});

/**
 * `{legs}`, each with its `sensors`; or `{loading}`, or `{error, retry}`. The phone holds the
 * last week of the current vehicle; anything else is fetched. `subject` names the report,
 * whose readings stay on screen while newer ones are fetched.
 */
export const useTemperatures = (legs, subject, now) => {
	const { fetchTemperatures } = useVehicleVerbs();
	const kept = useSelector(selectAllTemperatures);
	const currentId = useSelector(selectVehicleId);
	const isKept = ({ vehicleId, from }) =>
		vehicleId === currentId && from >= now - KEPT_ON_PHONE_MS;
	const [tries, setTries] = useState(0);
	const [fetched, setFetched] = useState({});
	const queries = JSON.stringify(legs.map(leg => (isKept(leg) ? null : queryFor(leg))));
	const request = JSON.stringify([subject, legs.map(isKept), tries]);

	useEffect(() => {
		let isWanted = true;
		Promise.all(JSON.parse(queries).map(query => query && fetchTemperatures(query)))
			.then(
				ofLegs => ({ ofLegs: ofLegs.map(readings => readings?.sort(byTime("at"))) }),
				error => ({ error: error.message }),
			)
			.then(outcome => isWanted && setFetched({ ...outcome, request }));
		return () => {
			isWanted = false;
		};
	}, [fetchTemperatures, queries, request]);

	const { ofLegs, error } = fetched.request === request ? fetched : {};
	if (error) return { error, retry: () => setTries(tries + 1) };
	if (!ofLegs && !legs.every(isKept)) return { loading: true };
	return {
		legs: legs.map((leg, index) => ({
			...leg,
			sensors: bySensor(
				readingsIn(isKept(leg) ? kept : ofLegs[index], leg.vehicleId, leg),
			),
		})),
	};
};
