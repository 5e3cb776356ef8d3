import { millisecondsInDay } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { byTime } from "../../contract/apply/entries.js";
import { selectAllTemperatures } from "../store/selectors/viewSelectors.js";
import { selectVehicleId } from "../store/slices/sessionSlice.js";
import { fetchTemperatures } from "../store/thunks/vehicleThunks.js";
import { bySensor, readingsIn } from "../utils/rules/temperatures.js";

const KEPT_ON_PHONE_MS = 7 * millisecondsInDay;

const iso = time => new Date(time).toISOString();

/**
 * `{sensors}`, `{loading}` or `{error, retry}` for a vehicle and a period. The phone holds
 * the last week of the current vehicle; anything else is fetched.
 */
export const useTemperatures = ({ vehicleId, from, to }, now) => {
	const dispatch = useDispatch();
	const kept = useSelector(selectAllTemperatures);
	const isKept =
		useSelector(selectVehicleId) === vehicleId && from >= now - KEPT_ON_PHONE_MS;
	const [tries, setTries] = useState(0);
	const [fetched, setFetched] = useState({});
	const request = JSON.stringify([vehicleId, from, to, tries]);

	useEffect(() => {
		if (isKept) return undefined;
		let isWanted = true;
		dispatch(fetchTemperatures({ vehicleId, from: iso(from), to: iso(to) }))
			.then(
				readings => ({ readings: readings.sort(byTime("at")) }),
				error => ({ error: error.message }),
			)
			.then(outcome => isWanted && setFetched({ ...outcome, request }));
		return () => {
			isWanted = false;
		};
	}, [dispatch, isKept, vehicleId, from, to, request]);

	const answer = fetched.request === request ? fetched : {};
	const readings = isKept ? kept : answer.readings;
	const sensors = readings && bySensor(readingsIn(readings, vehicleId, { from, to }));
	const error = isKept ? undefined : answer.error;
	return {
		sensors,
		error,
		loading: !sensors && !error,
		retry: () => setTries(tries + 1),
	};
};
