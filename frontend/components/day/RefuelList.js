import { useNavigation } from "@react-navigation/native";
import { formatAmount, formatNumber } from "../../../contract/words/numbers.js";
import { dotted } from "../../../contract/words/results.js";
import { formatWhen } from "../../../contract/words/times.js";
import { useSession } from "../../hooks/useSession.js";
import { useListedRefuels, usePlateOf } from "../../hooks/useVehicle.js";
import { refuelsByMonth } from "../../utils/rules/refuelRules.js";
import { Badge, Badges } from "../Badge.js";
import { Card } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { Figure } from "../Fact.js";
import { Line } from "../Layout.js";
import { Row } from "../Row.js";
import { List } from "../Screen.js";
import { SyncMark } from "../stop/SyncMark.js";

const MonthTotals = ({ month, refuels, litres, cost, allPriced }) => (
	<Card tone="blue">
		<Line wrap>
			<Figure
				variant="title"
				label={refuels.every(({ isOwn }) => isOwn) ? month : `${month}, yours`}
				value={`${formatNumber(litres, 1)} L`}
			/>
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

const marksOf = ({ isOwn, fullTank, per100Km, replaces, dispute, isTooLow }) =>
	[
		!isOwn && ["person-outline", "grey", "Another driver"],
		fullTank ? ["water", "grey", "Full tank"] : ["water-outline", "grey", "Part fill"],
		per100Km && ["analytics-outline", "blue", `${per100Km.toFixed(1)} L/100 km`],
		replaces && ["pencil-outline", "grey", "Corrected"],
		dispute && ["warning-outline", "amber", "Odometer disputed"],
		isTooLow && ["warning-outline", "amber", "Odometer below the reading before"],
	].filter(Boolean);

const RefuelRow = ({ refuel }) => {
	const navigation = useNavigation();
	const { vehicle } = useSession();
	const plateOf = usePlateOf();
	const { id, isOwn, vehicleId, pricePerLitre } = refuel;
	const correct = () => navigation.navigate("RefuelForm", { refuelId: id });
	return (
		<Row
			title={dotted(formatAmount(refuel.litres, "L"), refuel.stationName)}
			detail={dotted(
				formatWhen(refuel.at),
				vehicleId !== vehicle?.id && plateOf(vehicleId),
				formatAmount(refuel.odometerKm, "km"),
				pricePerLitre && `${pricePerLitre} a litre`,
				refuel.receiptMediaId && "Receipt",
			)}
			onPress={isOwn ? correct : undefined}
		>
			<Badges>
				{marksOf(refuel).map(([icon, tone, label]) => (
					<Badge key={label} icon={icon} tone={tone} label={label} />
				))}
				{isOwn && <SyncMark recordId={id} />}
			</Badges>
		</Row>
	);
};

export const RefuelList = ({ above }) => {
	const rows = refuelsByMonth(useListedRefuels()).flatMap(totals => [
		{ id: totals.month, totals },
		...totals.refuels,
	]);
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
				item.totals ? <MonthTotals {...item.totals} /> : <RefuelRow refuel={item} />
			}
		/>
	);
};
