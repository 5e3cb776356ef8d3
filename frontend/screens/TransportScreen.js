import { StyleSheet } from "react-native";
import { Button, SHARE_WIDTH } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Fact } from "../components/Fact.js";
import { IconTile } from "../components/Icon.js";
import { Line } from "../components/Layout.js";
import { stopLook } from "../components/looks.js";
import { endsOfGroup, Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { Decision } from "../components/stop/Decision.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { NavigateButton } from "../components/stop/NavigateButton.js";
import { Notices } from "../components/stop/Notices.js";
import { RouteMap } from "../components/stop/RouteMap.js";
import { StopBadges } from "../components/stop/StopCard.js";
import { TransportBadges } from "../components/stop/TransportCard.js";
import { SectionLabel, Text } from "../components/Text.js";
import { useNow } from "../hooks/useNow.js";
import { useTransport } from "../hooks/useTransports.js";
import { ROUTE } from "../utils/routes.js";
import { currentStop, isOffer, needsDriver } from "../utils/rules/transportRules.js";
import { countOf } from "../utils/words/format.js";
import {
	describeWindow,
	stopKindName,
	stopTitle,
	transportTitle,
} from "../utils/words/transportWords.js";

const StopRow = ({ stop, number, now, onOpen, first, last }) => {
	const { tone } = stopLook(stop);
	const when = [stopKindName(stop), describeWindow(stop, now)]
		.filter(Boolean)
		.join(" · ");
	return (
		<Row
			leading={
				<IconTile tone={tone}>
					<Text variant="heading" tone={tone}>
						{number}
					</Text>
				</IconTile>
			}
			title={stopTitle(stop)}
			detail={stop.name ? `${stop.address}\n${when}` : when}
			onPress={() => onOpen(stop)}
			first={first}
			last={last}
		>
			<StopBadges stop={stop} now={now} />
		</Row>
	);
};

export const TransportScreen = ({ navigation, route }) => {
	const { transportId } = route.params;
	const transport = useTransport(transportId);
	const now = useNow();
	const open = stop => navigation.navigate(ROUTE.stop, { transportId, stopId: stop.id });
	if (!transport) return <GoneScreen what="transport" transportId={transportId} />;

	const { stops } = transport;
	const next = needsDriver(transport, now) && currentStop(transport);
	const footer = isOffer(transport) ? (
		<Decision transportId={transportId} />
	) : (
		next && (
			<Line wrap>
				<NavigateButton
					to={next}
					name={stopTitle(next)}
					place={{ transportId, stopId: next.id }}
					style={SHARE_WIDTH}
				/>
				<Button label="Open stop" onPress={() => open(next)} style={SHARE_WIDTH} />
			</Line>
		)
	);

	const above = (
		<>
			<Notices transportId={transportId} />
			<Card>
				<Text variant="title" role="heading">
					{transportTitle(transport)}
				</Text>
				<TransportBadges transport={transport} />
				<Fact icon="close-circle-outline" text={transport.rejectReason} />
				<Fact icon="cube-outline" text={transport.cargo} />
				<Fact icon="information-circle-outline" text={transport.notes} />
			</Card>
			<RouteMap
				label="Map of the route"
				polyline={transport.routePolyline}
				points={stops}
				style={styles.map}
			/>
			<SectionLabel>{countOf(stops.length, "stop")}</SectionLabel>
		</>
	);

	return (
		<Frame footer={footer}>
			<List
				grouped
				data={stops}
				above={above}
				initialNumToRender={4}
				renderItem={({ item, index }) => (
					<StopRow
						stop={item}
						number={index + 1}
						now={now}
						onOpen={open}
						{...endsOfGroup(index, stops.length)}
					/>
				)}
			/>
		</Frame>
	);
};

const styles = StyleSheet.create({
	map: { height: 220 },
});
