import { isFinished } from "../../../contract/vocabulary.js";
import { useSession } from "../../hooks/useSession.js";
import { Fact } from "../Fact.js";

const usePlannedPlate = ({ vehicleId }) => {
	const { vehicle, vehicles = [] } = useSession();
	return {
		planned: vehicles.find(({ id }) => id === vehicleId)?.plate ?? vehicleId,
		other: vehicleId && vehicle?.id !== vehicleId ? vehicle?.plate : undefined,
	};
};

/** With `onlyIfOther`, it shows nothing while the driver is in the planned vehicle. */
export const PlannedVehicle = ({ transport, onlyIfOther }) => {
	const { planned, other } = usePlannedPlate(transport);
	if (other && !isFinished(transport))
		return (
			<Fact
				icon="warning-outline"
				tone="amber"
				text={`Planned for ${planned}, but you are in ${other}`}
			/>
		);
	return !onlyIfOther && <Fact icon="truck" text={planned} />;
};
