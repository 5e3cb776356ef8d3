import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { leftOversOf } from "../../../contract/rules/goods.js";
import {
	describeWindow,
	stopHeading,
	stopNumber,
	stopTitle,
	transportTitle,
} from "../../../contract/words/results.js";
import { transportState } from "../../../contract/words/states.js";
import { formatSpan, formatWhen } from "../../../contract/words/times.js";
import { SPACE } from "../../context/theme.js";
import { usePhoneNow } from "../../hooks/useNow.js";
import {
	currentStop,
	isBeingCorrected,
	isDone,
	isOffer,
	isPostponed,
	shownPlace,
} from "../../utils/rules/transportRules.js";
import { countOf } from "../../utils/words/countOf.js";
import { Badge, Badges } from "../Badge.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Fact } from "../Fact.js";
import { Icon } from "../Icon.js";
import { Column, Fill, Line } from "../Layout.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";
import { Decision } from "./Decision.js";
import { PlannedVehicle } from "./PlannedVehicle.js";
import { SyncMark } from "./SyncMark.js";

export const TransportBadges = ({ transport }) => (
	<Badges>
		<Badge {...transportState(transport)} />
		<SyncMark transportId={transport.id} hideIfSent={isOffer(transport)} />
	</Badges>
);

/** From the first stop's window to the last one's, each in its own place's time. */
const describeSpanOfWork = stops => {
	const timed = stops.filter(stop => stop.windowFrom || stop.windowTo);
	if (timed.length < 2) return describeWindow(timed[0] ?? {});
	const [first, last] = [timed[0], timed.at(-1)];
	const [from, to] = [
		first.windowFrom ?? first.windowTo,
		last.windowTo ?? last.windowFrom,
	];
	return first.timeZone === last.timeZone
		? formatSpan(from, to, undefined, first.timeZone)
		: `${formatWhen(from, undefined, first.timeZone)} – ${formatWhen(to, undefined, last.timeZone)}`;
};

/** For a job that was begun before this offer, by this driver or another. */
export const DoneAlready = ({ transport }) => {
	const { status, withdrawnAt, stops } = transport;
	const stop =
		["new", "accepted"].includes(status) && !withdrawnAt && currentStop(transport);
	if (!stop) return null;
	const doneStops = stops.filter(one => one.status === "done").length;
	const doneTasks = stop.status === "done" ? 0 : stop.tasks.filter(isDone).length;
	const done = [
		doneStops > 0 && `${doneStops} of ${countOf(stops.length, "stop")}`,
		doneTasks > 0 &&
			`${countOf(doneTasks, "task")} at stop ${stopNumber(transport, stop.id)}`,
	].filter(Boolean);
	const text = `Done already: ${done.join(", and ")}. It goes on at ${stopTitle(stop)}.`;
	return done.length > 0 && <Fact icon="checkmark-done" text={text} />;
};

const Heading = ({ transport, onPress, children }) => (
	<Tappable onPress={onPress} style={styles.heading}>
		<Line>
			<Fill>
				<Text variant="heading">{transportTitle(transport)}</Text>
			</Fill>
			<Icon name="chevron-forward" tone="muted" />
		</Line>
		<TransportBadges transport={transport} />
		{children}
		<DoneAlready transport={transport} />
	</Tappable>
);

export const TransportCard = ({ transport, onAccepted }) => {
	const navigation = useNavigation();
	const { id: transportId, stops, cargo } = transport;
	const now = usePhoneNow();
	const ends = stops.length > 1 ? [stops[0], stops.at(-1)] : stops;
	return (
		<Card>
			<Heading
				transport={transport}
				onPress={() => navigation.navigate("Transport", { transportId })}
			>
				<Fact
					icon="git-commit-outline"
					text={ends.map(shownPlace).map(stopTitle).join(" → ")}
					lines={4}
				/>
				<Fact
					icon="time-outline"
					text={`${countOf(stops.length, "stop")} · ${describeSpanOfWork(stops)}`}
				/>
				<Fact icon="cube-outline" text={cargo} lines={2} />
				<PlannedVehicle transport={transport} />
				{leftOversOf(transport, now).length > 0 && (
					<Fact icon="cube-outline" tone="amber" text="Goods are still on board" />
				)}
			</Heading>
			{isOffer(transport) && (
				<Decision transportId={transportId} onAccepted={onAccepted} />
			)}
		</Card>
	);
};

/** Home's card for a transport under way. It leads straight to the current stop. */
export const CurrentStopCard = ({ transport, isFirst }) => {
	const navigation = useNavigation();
	const stop = currentStop(transport);
	const place = shownPlace(stop);
	const postponed = transport.stops.filter(
		one => isPostponed(one) && !isBeingCorrected(one),
	);
	const open = () =>
		navigation.navigate("Stop", { transportId: transport.id, stopId: stop.id });
	return (
		<Card>
			<Heading transport={transport} onPress={open}>
				<Column gap="xs">
					<Text variant="label" tone="blue">
						{stopHeading(transport, stop)}
					</Text>
					<Text variant="title">{stopTitle(place)}</Text>
				</Column>
				<Fact icon="location-outline" text={place.name && place.address} />
				<Fact icon="time-outline" text={describeWindow(stop)} />
				<Fact
					icon="refresh"
					tone="amber"
					text={
						postponed.length > 0 && `Come back to: ${postponed.map(stopTitle).join(", ")}`
					}
					lines={3}
				/>
				<PlannedVehicle onlyIfOther transport={transport} />
			</Heading>
			<Button
				tone={isFirst ? undefined : "blue"}
				label="Open stop"
				icon="arrow-forward"
				onPress={open}
			/>
		</Card>
	);
};

const styles = StyleSheet.create({
	heading: { gap: SPACE.sm },
});
