import { useNavigation } from "@react-navigation/native";
import { timeOnSite } from "../../../contract/rules/timeOnSite.js";
import { ACTIVITY } from "../../../contract/vocabulary.js";
import { formatMinutes } from "../../../contract/words/numbers.js";
import { dotted } from "../../../contract/words/results.js";
import { activityName } from "../../../contract/words/states.js";
import { useAction } from "../../hooks/useAction.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import { useStatuses } from "../../hooks/useStatuses.js";
import { useCalls } from "../../hooks/useTransports.js";
import { activityAt } from "../../utils/rules/cargoRules.js";
import { isAtStop } from "../../utils/rules/transportRules.js";
import { Banner } from "../Banner.js";
import { Button } from "../Button.js";
import { statusLook } from "../looks.js";
import { Row } from "../Row.js";

/** The driver's status and time on site. Waiting is one tap, and so is going on. */
export const StopStatus = ({ stop, stopKey }) => {
	const navigation = useNavigation();
	const now = usePhoneNow();
	const { current, statuses, openStatus } = useStatuses();
	const { run, error } = useAction();
	const { own, next } = useCalls(stopKey);
	if (!own) return null;

	const isHere = isAtStop(stop) && !next;
	const isWaiting = current?.activity === ACTIVITY.waiting;
	const other = isWaiting ? activityAt(stop) : ACTIVITY.waiting;
	const change = other
		? {
				label: activityName(other),
				onPress: () => run(() => openStatus({ activity: other })),
			}
		: { label: "Status", onPress: () => navigation.navigate("Status") };
	const { onSiteMin, waitedMin, isOpenEnded } = timeOnSite(own.attempt, statuses, {
		stop,
		until: isHere ? now : undefined,
	});
	const past = isOpenEnded ? "Was on site at least" : "Was on site";

	return (
		<>
			<Row
				{...statusLook(current)}
				detail={dotted(
					`${isHere ? "On site" : past} ${formatMinutes(onSiteMin)}`,
					waitedMin > 0 && `waited ${formatMinutes(waitedMin)}`,
				)}
				trailing={isHere && <Button tone="grey" {...change} />}
			/>
			{error && <Banner tone="red" title={error} />}
		</>
	);
};
