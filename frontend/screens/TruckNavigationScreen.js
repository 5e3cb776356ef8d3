import { StyleSheet } from "react-native";
import { formatBearing, formatDistance } from "../../contract/words/numbers.js";
import { stopTitle } from "../../contract/words/results.js";
import { Banner } from "../components/Banner.js";
import { Card } from "../components/Card.js";
import { LocationBanner } from "../components/day/PermissionBanners.js";
import { Screen } from "../components/Screen.js";
import { GoneScreen } from "../components/stop/GoneScreen.js";
import { RouteMap } from "../components/stop/RouteMap.js";
import { Text } from "../components/Text.js";
import { useScreenAwake } from "../device/keepAwake.js";
import { useGuidance } from "../hooks/useGuidance.js";
import { useStopKey } from "../hooks/useStopKey.js";
import { useTransport } from "../hooks/useTransports.js";
import { stopAt } from "../utils/rules/transportRules.js";

const describeWay = ({ metres, bearing, onLine }) =>
	onLine ? formatDistance(metres) : `${formatDistance(metres)} ${formatBearing(bearing)}`;

const Guidance = ({ transport, stop }) => {
	useScreenAwake();
	const { fix, isLost, progress, camera } = useGuidance(transport, stop.id);
	return (
		<>
			{isLost && (
				<Banner
					icon="location-outline"
					title="Position lost"
					lines={["There is no distance and no warning until it is back."]}
				/>
			)}
			<Card style={styles.distance}>
				<Text variant="figure">{progress ? describeWay(progress) : "No position"}</Text>
				<Text tone="muted" numberOfLines={2}>
					{progress && !progress.onLine ? "In a straight line to" : "To"}{" "}
					{stopTitle(stop)}
				</Text>
			</Card>
			<LocationBanner effect="Without it, the map can't follow the truck." />
			{camera && (
				<Banner
					tone="red"
					icon="camera-outline"
					title="Speed camera ahead"
					lines={[
						`In ${formatDistance(camera.metres)}${camera.limitKmh ? ` · limit ${camera.limitKmh} km/h` : ""}`,
					]}
				/>
			)}
			{progress?.offRoute && (
				<Banner
					title="Off route"
					lines={["Return to the dispatcher's line. The app plans no route of its own."]}
				/>
			)}
			<RouteMap
				label="Map of the road ahead"
				polyline={transport.routePolyline}
				points={transport.stops}
				follow={fix ?? undefined}
				aim={progress?.aim}
				style={styles.map}
			/>
		</>
	);
};

export const TruckNavigationScreen = ({ navigation, route }) => {
	const stopKey = useStopKey(route);
	const transport = useTransport(stopKey.transportId);
	const stop = stopAt(transport, stopKey);
	if (!stop || transport.withdrawnAt) return <GoneScreen {...stopKey} />;
	const open = () => navigation.popTo("Stop", stopKey);
	return (
		<Screen next={{ label: "Open stop", icon: "flag-outline", onPress: open }}>
			<Guidance transport={transport} stop={stop} />
		</Screen>
	);
};

const styles = StyleSheet.create({
	distance: { gap: 0 },
	map: { flexGrow: 1, minHeight: 240 },
});
