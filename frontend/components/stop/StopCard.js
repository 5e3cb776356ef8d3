import { attemptsAt, currentAttempt } from "../../../contract/apply/attempts.js";
import { keptPlace, placeChange } from "../../../contract/rules/place.js";
import { joined } from "../../../contract/words/direction.js";
import {
	describeLeaving,
	describeWindow,
	dotted,
	stopHeading,
	stopTitle,
} from "../../../contract/words/results.js";
import { transportState } from "../../../contract/words/states.js";
import { formatWhen } from "../../../contract/words/times.js";
import { useToast } from "../../context/ToastContext.js";
import { callNumber } from "../../device/links.js";
import { useNow } from "../../hooks/useNow.js";
import { useIsWithdrawn } from "../../hooks/useTransports.js";
import { awaitsArrival, isAtStop, shownPlace } from "../../utils/rules/transportRules.js";
import { Badge, Badges } from "../Badge.js";
import { Banner } from "../Banner.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Fact } from "../Fact.js";
import { Column } from "../Layout.js";
import { stopLook, windowLook } from "../looks.js";
import { Text } from "../Text.js";
import { PlannedVehicle } from "./PlannedVehicle.js";
import { SyncMark } from "./SyncMark.js";

export const StopBadges = ({ stop, now }) => {
	const isWithdrawn = useIsWithdrawn(stop.transportId);
	const window = !isWithdrawn && windowLook(stop, now);
	return (
		<Badges>
			{isWithdrawn && <Badge {...transportState({ withdrawnAt: true })} />}
			{!(isWithdrawn && awaitsArrival(stop)) && <Badge {...stopLook(stop)} />}
			{window && <Badge {...window} />}
			<SyncMark
				transportId={stop.transportId}
				stopId={stop.id}
				hideIfSent={stop.status === "pending" && !stop.arrivedAt}
			/>
		</Badges>
	);
};

const describePlace = ({ name, address, reference, cargo }) =>
	joined([name, address, reference, cargo].filter(Boolean), ", ");

/** The plan as it is now, beside the place where the driver was. */
const PlanSince = ({ stop }) => {
	const change = !awaitsArrival(stop) && placeChange(stop, currentAttempt(stop));
	if (!change) return null;
	return (
		<Banner
			tone={change.isMoved ? "amber" : "grey"}
			title={`Dispatch has since ${change.isMoved ? "moved" : "changed"} this stop`}
			lines={[
				`Now: ${describePlace(stop)}`,
				change.isMoved && isAtStop(stop) && "Tap Departed here before you go there.",
			]}
		/>
	);
};

const describeAttempts = (stop, now) => {
	const describeStep = (name, visit) =>
		visit?.at &&
		`${name} ${formatWhen(visit.at, now, stop.timeZone)}${visit.enteredAt ? " (by hand)" : ""}${visit.outOfOrder ? ", out of order" : ""}`;
	return attemptsAt(stop).map((attempt, index, all) =>
		dotted(
			all.length > 1 && `Attempt ${index + 1}`,
			attempt.arrival.driverName,
			(awaitsArrival(stop) || index < all.length - 1) &&
				placeChange(stop, attempt) &&
				`At ${describePlace(keptPlace(attempt))}`,
			describeStep("Arrived", attempt.arrival),
			describeStep("Departed", attempt.departure),
			describeLeaving(attempt, false),
		),
	);
};

/** What to do at a stop, for whom and when. */
export const StopCard = ({ transport, stop }) => {
	const now = useNow();
	const toast = useToast();
	const { contactName, contactPhone } = stop;
	const place = shownPlace(stop);
	const call = async () => {
		if (!(await callNumber(contactPhone)))
			toast(`This phone can't call ${contactPhone}.`);
	};

	return (
		<Card>
			<Column gap="xs">
				<Text variant="label" tone="blue">
					{stopHeading(transport, stop)}
				</Text>
				<Text variant="title" role="heading">
					{stopTitle(place)}
				</Text>
			</Column>
			<StopBadges stop={stop} now={now} />
			<Column gap="sm">
				<Fact icon="location-outline" text={place.name && place.address} />
				<Fact icon="time-outline" text={describeWindow(stop, now)} />
				<Fact icon="cube-outline" text={dotted(place.reference, place.cargo)} />
				{describeAttempts(stop, now).map((text, index) => (
					<Fact key={index} icon="flag-outline" text={text} />
				))}
				<PlannedVehicle onlyIfOther transport={transport} />
				<Fact icon="information-circle-outline" text={stop.instructions} />
				<Fact icon="person-outline" text={!contactPhone && contactName} />
			</Column>
			<PlanSince stop={stop} />
			{contactPhone && (
				<Button
					tone="green"
					icon="call-outline"
					label={`Call ${contactName ?? contactPhone}`}
					onPress={call}
				/>
			)}
		</Card>
	);
};
