import { useState } from "react";
import { StyleSheet } from "react-native";
import { offPlanStops } from "../../contract/apply/offPlanStops.js";
import {
	describeProblem,
	describeWindow,
	dotted,
	stopKindName,
	stopTitle,
	transportTitle,
} from "../../contract/words/results.js";
import { Banner } from "../components/Banner.js";
import { Button, Buttons } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Fact } from "../components/Fact.js";
import { IconTile } from "../components/Icon.js";
import { Column } from "../components/Layout.js";
import { stopLook } from "../components/looks.js";
import { Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { Decision } from "../components/stop/Decision.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { NavigateButton } from "../components/stop/NavigateButton.js";
import { Notices } from "../components/stop/Notices.js";
import { GoodsLeft, OnBoard } from "../components/stop/OnBoard.js";
import { PlannedVehicle } from "../components/stop/PlannedVehicle.js";
import { RouteMap } from "../components/stop/RouteMap.js";
import { StopBadges } from "../components/stop/StopCard.js";
import { DoneAlready, TransportBadges } from "../components/stop/TransportCard.js";
import { SectionLabel, Text } from "../components/Text.js";
import { useNow } from "../hooks/useNow.js";
import { useTransport } from "../hooks/useTransports.js";
import {
	currentStop,
	isOffer,
	needsDriver,
	shownPlace,
} from "../utils/rules/transportRules.js";
import { countOf } from "../utils/words/countOf.js";

const FOLDS_FROM = 3;

const StopRow = ({ stop, number, now, onOpen }) => {
	const { tone } = stopLook(stop);
	const place = shownPlace(stop);
	const when = dotted(stopKindName(stop), describeWindow(stop, now));
	return (
		<Row
			leading={
				<IconTile tone={tone}>
					<Text variant="heading" tone={tone}>
						{number}
					</Text>
				</IconTile>
			}
			title={stopTitle(place)}
			detail={place.name ? `${place.address}\n${when}` : when}
			onPress={() => onOpen(stop)}
		>
			<StopBadges stop={stop} now={now} />
		</Row>
	);
};

export const TransportScreen = ({ navigation, route }) => {
	const { transportId } = route.params;
	const transport = useTransport(transportId);
	const now = useNow();
	const [showsAll, setShowsAll] = useState(false);
	const open = stop => navigation.navigate("Stop", { transportId, stopId: stop.id });
	if (!transport) return <GoneScreen transportId={transportId} />;

	const { stops } = transport;
	const next = needsDriver(transport, now) && currentStop(transport);
	const footer = isOffer(transport) ? (
		<Decision transportId={transportId} />
	) : (
		next && (
			<Buttons>
				<NavigateButton
					to={next}
					name={stopTitle(next)}
					stopKey={{ transportId, stopId: next.id }}
				/>
				<Button label="Open stop" onPress={() => open(next)} />
			</Buttons>
		)
	);

	// A long round opens on the current stop. The stops that are done before it fold into one row.
	const before = next ? stops.slice(0, stops.indexOf(next)) : [];
	const folded =
		showsAll || before.length < FOLDS_FROM
			? []
			: before.filter(stop => stop.status === "done");
	const listed = stops.filter(stop => !folded.includes(stop));
	const rowOf = stop => (
		<StopRow stop={stop} number={stops.indexOf(stop) + 1} now={now} onOpen={open} />
	);
	const offPlan = offPlanStops(transport).flatMap(stop =>
		stop.problems.map(problem => describeProblem(stop, problem)),
	);

	const above = (
		<>
			<Notices transportId={transportId} />
			{next && transport.status !== "accepted" && (
				<Column gap="sm">
					<SectionLabel>Current stop</SectionLabel>
					{rowOf(next)}
				</Column>
			)}
			<Card>
				<Text variant="title" role="heading">
					{transportTitle(transport)}
				</Text>
				<TransportBadges transport={transport} />
				<DoneAlready transport={transport} />
				<Fact icon="close-circle-outline" text={transport.rejectReason} />
				<Fact icon="cube-outline" text={transport.cargo} />
				<PlannedVehicle transport={transport} />
				<Fact icon="information-circle-outline" text={transport.notes} />
			</Card>
			<OnBoard transport={transport} />
			<GoodsLeft transport={transport} />
			{offPlan.length > 0 && (
				<Banner title="At stops or tasks that dispatch removed" lines={offPlan} />
			)}
			<RouteMap
				label="Map of the route"
				polyline={transport.routePolyline}
				points={stops}
				style={styles.map}
			/>
			<SectionLabel>{countOf(stops.length, "stop")}</SectionLabel>
			{folded.length > 0 && (
				<Row
					icon="checkmark-done"
					tone="grey"
					title={countOf(folded.length, "earlier stop")}
					detail="Show them"
					onPress={() => setShowsAll(true)}
				/>
			)}
		</>
	);

	return (
		<Frame footer={footer}>
			<List
				grouped
				data={listed}
				above={above}
				initialNumToRender={4}
				renderItem={({ item }) => rowOf(item)}
			/>
		</Frame>
	);
};

const styles = StyleSheet.create({
	map: { height: 220 },
});
