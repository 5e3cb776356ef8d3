import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatAmount } from "../../../contract/words/numbers.js";
import { formatWhen } from "../../../contract/words/times.js";
import { isStillAdvised } from "../../utils/rules/directiveRules.js";
import { Badge, Badges } from "../Badge.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { NavigateButton } from "../stop/NavigateButton.js";
import { RouteMap } from "../stop/RouteMap.js";
import { Text } from "../Text.js";

export const describeDirective = ({ maxLitres, validUntil }, now) =>
	`Up to ${formatAmount(maxLitres, "L")} · until ${formatWhen(validUntil, now)}`;

const endingOf = ({ followed, cancelled }) =>
	followed
		? { icon: "checkmark-circle", tone: "green", label: "Refuelled" }
		: {
				icon: "close-circle-outline",
				tone: "grey",
				label: cancelled ? "Cancelled" : "Expired",
			};

export const DirectiveCard = ({ directive, now }) => {
	const navigation = useNavigation();
	const { id, stationName } = directive;
	if (!isStillAdvised(directive, now)) {
		return (
			<Card tone="grey">
				<Text variant="heading" tone="muted">
					{stationName}
				</Text>
				<Text tone="muted">{describeDirective(directive, now)}</Text>
				<Badges>
					<Badge {...endingOf(directive)} />
				</Badges>
			</Card>
		);
	}
	const refuel = () => navigation.navigate("RefuelForm", { directiveId: id });
	return (
		<Card>
			<Text variant="heading">{stationName}</Text>
			<Text>{describeDirective(directive, now)}</Text>
			<RouteMap
				label={`Map with ${stationName}`}
				points={[directive]}
				style={styles.map}
			/>
			<NavigateButton to={directive} name={stationName} />
			<Button tone="grey" icon="water-outline" label="Refuel here" onPress={refuel} />
		</Card>
	);
};

const styles = StyleSheet.create({
	map: { height: 140 },
});
