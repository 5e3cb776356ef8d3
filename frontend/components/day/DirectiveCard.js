import { StyleSheet } from "react-native";
import { isExpired } from "../../utils/rules/refuelRules.js";
import { formatAmount, formatWhen } from "../../utils/words/format.js";
import { Badge, Badges } from "../Badge.js";
import { Card } from "../Card.js";
import { NavigateButton } from "../stop/NavigateButton.js";
import { RouteMap } from "../stop/RouteMap.js";
import { Text } from "../Text.js";

export const describeDirective = ({ maxLitres, validUntil }, now) =>
	`Up to ${formatAmount(maxLitres, "L")} · until ${formatWhen(validUntil, now)}`;

export const DirectiveCard = ({ directive, now }) => {
	const points = [directive];
	const expired = isExpired(directive, now);
	const tone = expired ? "muted" : undefined;
	return (
		<Card tone={expired ? "grey" : undefined}>
			<Text variant="heading" tone={tone}>
				{directive.stationName}
			</Text>
			<Text tone={tone}>{describeDirective(directive, now)}</Text>
			{expired ? (
				<Badges>
					<Badge
						icon="close-circle-outline"
						tone="grey"
						label={directive.cancelled ? "Cancelled" : "Expired"}
					/>
				</Badges>
			) : (
				<>
					<RouteMap
						label={`Map with ${directive.stationName}`}
						points={points}
						style={styles.map}
					/>
					<NavigateButton to={directive} name={directive.stationName} />
				</>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	map: { height: 140 },
});
