import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatAmount } from "../../../contract/words/numbers.js";
import { formatWhen } from "../../../contract/words/times.js";
import { ROUTE } from "../../utils/routes.js";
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
	const points = [directive];
	const navigation = useNavigation();
	const isOver = !isStillAdvised(directive, now);
	const tone = isOver ? "muted" : undefined;
	return (
		<Card tone={isOver ? "grey" : undefined}>
			<Text variant="heading" tone={tone}>
				{directive.stationName}
			</Text>
			<Text tone={tone}>{describeDirective(directive, now)}</Text>
			{isOver ? (
				<Badges>
					<Badge {...endingOf(directive)} />
				</Badges>
			) : (
				<>
					<RouteMap
						label={`Map with ${directive.stationName}`}
						points={points}
						style={styles.map}
					/>
					<NavigateButton to={directive} name={directive.stationName} />
					<Button
						tone="grey"
						icon="water-outline"
						label="Refuel here"
						onPress={() =>
							navigation.navigate(ROUTE.refuelForm, { directiveId: directive.id })
						}
					/>
				</>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	map: { height: 140 },
});
