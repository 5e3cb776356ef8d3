import { useMemo } from "react";
import { Badge, Badges, DeliveryBadge } from "../components/Badge.js";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Chips } from "../components/Chips.js";
import { DirectiveCard } from "../components/DirectiveCard.js";
import { EmptyState, NotInPlan } from "../components/EmptyState.js";
import { Figure } from "../components/Fact.js";
import { Line } from "../components/Layout.js";
import { Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { useNow } from "../hooks/useNow.js";
import { useIsPaid } from "../hooks/useSession.js";
import { useDirectives, useRefuels } from "../hooks/useVehicle.js";
import { formatAmount, formatNumber, formatWhen } from "../utils/format.js";
import { isExpired, refuelsByMonth } from "../utils/refuelRules.js";

const TABS = [
	{ value: "directives", label: "Directives" },
	{ value: "refuels", label: "My refuels" },
];

const Directives = ({ tabs }) => {
	const now = useNow();
	const isPaid = useIsPaid();
	const directives = useDirectives();
	const expired = directives.filter(directive => isExpired(directive, now));
	const empty = isPaid ? (
		<EmptyState
			icon="water-outline"
			title="No directives"
			hint="When dispatch recommends where to refuel, it shows here."
		/>
	) : (
		<NotInPlan feature="Refuel directives come" />
	);
	return (
		<List
			data={[...directives.slice(expired.length), ...expired.reverse()]}
			above={tabs}
			empty={empty}
			initialNumToRender={3}
			renderItem={({ item }) => <DirectiveCard directive={item} now={now} />}
		/>
	);
};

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

const Refuels = ({ tabs, navigation }) => {
	const refuels = useRefuels();
	const rows = useMemo(
		() =>
			refuelsByMonth(refuels).flatMap(totals => [
				{ id: totals.month, totals },
				...totals.refuels,
			]),
		[refuels],
	);
	const openReceipt = id =>
		navigation.navigate("Picture", { media: { id }, label: "Receipt" });
	return (
		<List
			data={rows}
			above={tabs}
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

export const RefuelScreen = ({ navigation, route }) => {
	const isPaid = useIsPaid();
	const tab = route.params?.tab ?? (isPaid ? "directives" : "refuels");
	const tabs = (
		<Chips
			tabs
			label="Refuel"
			options={TABS}
			value={tab}
			onChange={next => navigation.setParams({ tab: next })}
		/>
	);
	return (
		<Frame
			footer={
				<Button
					label="Add refuel"
					icon="add"
					onPress={() => navigation.navigate("RefuelForm")}
				/>
			}
		>
			{tab === "directives" ? (
				<Directives tabs={tabs} />
			) : (
				<Refuels tabs={tabs} navigation={navigation} />
			)}
		</Frame>
	);
};
