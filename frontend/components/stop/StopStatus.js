import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { formatMinutes } from "../../../contract/words/numbers.js";
import { activityName } from "../../../contract/words/states.js";
import { useAction } from "../../hooks/useAction.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useStatuses } from "../../hooks/useStatuses.js";
import { ROUTE } from "../../utils/routes.js";
import { activityAt } from "../../utils/rules/cargoRules.js";
import { isAtStop } from "../../utils/rules/transportRules.js";
import { Banner } from "../Banner.js";
import { Button } from "../Button.js";
import { activityLook } from "../looks.js";
import { Row } from "../Row.js";

/** The driver's status and time on site. Waiting is one tap, and so is going on. */
export const StopStatus = ({ stop }) => {
	const navigation = useNavigation();
	const now = usePhoneNow();
	const { current, openStatus } = useStatuses();
	const { run, error } = useAction();
	const isHere = isAtStop(stop);
	const isWaiting = current?.activity === ACTIVITY.waiting;
	const other = isWaiting ? activityAt(stop) : ACTIVITY.waiting;
	const minutes =
		Math.max(0, (Date.parse(stop.departedAt) || now) - Date.parse(stop.arrivedAt)) /
		millisecondsInMinute;

	return (
		<>
			<Row
				{...activityLook(current?.activity)}
				title={current ? activityName(current.activity) : "No status yet"}
				detail={`${isHere ? "On site" : "Was on site"} ${formatMinutes(minutes)}`}
				trailing={
					isHere && (
						<Button
							tone="grey"
							label={other ? activityName(other) : "Status"}
							onPress={() =>
								other
									? run(() => openStatus({ activity: other }))
									: navigation.navigate(ROUTE.status)
							}
						/>
					)
				}
			/>
			{error && <Banner tone="red" title={error} />}
		</>
	);
};
