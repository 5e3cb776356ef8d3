import { useToast } from "../../context/ToastContext.js";
import { callNumber } from "../../device/links.js";
import { useNow } from "../../hooks/useNow.js";
import { hasArrived, windowState } from "../../utils/rules/transportRules.js";
import { formatWhen } from "../../utils/words/format.js";
import {
	describeWindow,
	stopHeading,
	stopTitle,
} from "../../utils/words/transportWords.js";
import { Badge, Badges } from "../Badge.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Fact } from "../Fact.js";
import { Column } from "../Layout.js";
import { stopLook, WINDOW_LOOKS } from "../looks.js";
import { Text } from "../Text.js";
import { DeliveryBadge } from "./DeliveryBadge.js";

const LATE = { ...WINDOW_LOOKS.missed, label: "Arrived late" };

// Once the driver is there, the window can no longer be missed.
const windowLook = (stop, now) => {
	if (!hasArrived(stop)) return WINDOW_LOOKS[windowState(stop, now)];
	if (stop.arrivedAt > stop.windowTo) return LATE;
	return stop.status !== "done" && windowState(stop, now) === "ahead"
		? WINDOW_LOOKS.ahead
		: undefined;
};

export const StopBadges = ({ stop, now }) => {
	const window = windowLook(stop, now);
	return (
		<Badges>
			<Badge {...stopLook(stop)} />
			{window && <Badge {...window} />}
			<DeliveryBadge
				transportId={stop.transportId}
				stopId={stop.id}
				hideIfSent={!hasArrived(stop)}
			/>
		</Badges>
	);
};

const describeVisit = ({ arrivedAt, departedAt, outOfOrder }) =>
	[
		arrivedAt && `Arrived ${formatWhen(arrivedAt)}${outOfOrder ? ", out of order" : ""}`,
		departedAt && `Departed ${formatWhen(departedAt)}`,
	]
		.filter(Boolean)
		.join(" · ");

/** What to do at a stop, for whom and when. */
export const StopCard = ({ transport, stop }) => {
	const now = useNow();
	const toast = useToast();
	const { contactName, contactPhone } = stop;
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
					{stopTitle(stop)}
				</Text>
			</Column>
			<StopBadges stop={stop} now={now} />
			<Column gap="sm">
				<Fact icon="location-outline" text={stop.name && stop.address} />
				<Fact icon="time-outline" text={describeWindow(stop, now)} />
				<Fact icon="flag-outline" text={describeVisit(stop)} />
				<Fact icon="information-circle-outline" text={stop.instructions} />
				<Fact icon="person-outline" text={!contactPhone && contactName} />
			</Column>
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
