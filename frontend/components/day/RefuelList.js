import { useNavigation } from "@react-navigation/native";
import { useRefuels } from "../../hooks/useVehicle.js";
import { ROUTE } from "../../utils/routes.js";
import { refuelsByMonth } from "../../utils/rules/refuelRules.js";
import { formatAmount, formatNumber, formatWhen } from "../../utils/words/format.js";
import { Badge, Badges } from "../Badge.js";
import { Card } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { Figure } from "../Fact.js";
import { Line } from "../Layout.js";
import { Row } from "../Row.js";
import { List } from "../Screen.js";
import { DeliveryBadge } from "../stop/DeliveryBadge.js";

const MonthTotals = ({ month, litres, cost, allPriced }) => (
	<Card tone="blue">
		<Line wrap>
			<Figure variant="title" label={month} value={`${formatNumber(litres, 1)} L`} />
			{cost > 0 && (
				<Figure
					variant="title"
					label={allPriced ? "Cost" : "Cost, where priced"}
					value={formatNumber(cost, 2)}
				/>
			)}
		</Line>
	</Card>
);

const RefuelRow = ({ refuel, onOpenReceipt }) => {
	const {
		litres,
		pricePerLitre,
		stationName,
		at,
		odometerKm,
		fullTank,
		per100Km,
		receiptMediaId,
	} = refuel;
	const facts = [
		formatWhen(at),
		formatAmount(odometerKm, "km"),
		pricePerLitre && `${pricePerLitre} a litre`,
		receiptMediaId && "Receipt",
	];
	return (
		<Row
			title={[formatAmount(litres, "L"), stationName].filter(Boolean).join(" · ")}
			detail={facts.filter(Boolean).join(" · ")}
			onPress={receiptMediaId && (() => onOpenReceipt(receiptMediaId))}
		>
			<Badges>
				<Badge
					icon={fullTank ? "water" : "water-outline"}
					tone="grey"
					label={fullTank ? "Full tank" : "Part fill"}
				/>
				{per100Km && (
					<Badge
						icon="analytics-outline"
						tone="blue"
						label={`${per100Km.toFixed(1)} L/100 km`}
					/>
				)}
				<DeliveryBadge recordId={refuel.id} />
			</Badges>
		</Row>
	);
};

export const RefuelList = ({ above }) => {
	const navigation = useNavigation();
	const refuels = useRefuels();
	const rows = refuelsByMonth(refuels).flatMap(totals => [
		{ id: totals.month, totals },
		...totals.refuels,
	]);
	const openReceipt = id =>
		navigation.navigate(ROUTE.picture, { media: { id }, label: "Receipt" });
	return (
		<List
			data={rows}
			above={above}
			empty={
				<EmptyState
					icon="receipt-outline"
					title="No refuels yet"
					hint="Add one when you fill this vehicle."
				/>
			}
			renderItem={({ item }) =>
				item.totals ? (
					<MonthTotals {...item.totals} />
				) : (
					<RefuelRow refuel={item} onOpenReceipt={openReceipt} />
				)
			}
		/>
	);
};
