import { isFinished } from "../../../contract/vocabulary.js";
import { useSession } from "../../hooks/useSession.js";
import { usePlateOf } from "../../hooks/useVehicle.js";
import { Fact } from "../Fact.js";

/** With `onlyIfOther`, it shows nothing while the driver is in the planned vehicle. */
export const PlannedVehicle = ({ transport, onlyIfOther }) => {
	const { vehicle } = useSession();
	const plateOf = usePlateOf();
	const { vehicleId } = transport;
	const planned = plateOf(vehicleId);
	const isInOther = vehicleId && vehicle && vehicle.id !== vehicleId;
	if (!isInOther || isFinished(transport))
		return !onlyIfOther && <Fact icon="truck" text={planned} />;
	const warning = `Planned for ${planned}, but you are in ${vehicle.plate}`;
	return <Fact icon="warning-outline" tone="amber" text={warning} />;
};
