import { Button } from "../components/Button.js";
import { Chips } from "../components/Chips.js";
import { DirectiveCard } from "../components/day/DirectiveCard.js";
import { RefuelList } from "../components/day/RefuelList.js";
import { EmptyState, NotInPlan } from "../components/EmptyState.js";
import { Frame, List } from "../components/Screen.js";
import { useNow } from "../hooks/useNow.js";
import { useIsPaid } from "../hooks/useSession.js";
import { useDirectives } from "../hooks/useVehicle.js";
import { ROUTE } from "../utils/routes.js";
import { isStillAdvised } from "../utils/rules/directiveRules.js";

const TABS = [
	{ value: "directives", label: "Directives" },
	{ value: "refuels", label: "My refuels" },
];

const Directives = ({ tabs }) => {
	const now = useNow();
	const isPaid = useIsPaid();
	const directives = useDirectives();
	const advised = directives.filter(directive => isStillAdvised(directive, now));
	const over = directives.filter(directive => !advised.includes(directive));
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
			data={[...advised, ...over.reverse()]}
			above={tabs}
			empty={empty}
			initialNumToRender={3}
			renderItem={({ item }) => <DirectiveCard directive={item} now={now} />}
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
					onPress={() => navigation.navigate(ROUTE.refuelForm)}
				/>
			}
		>
			{tab === "directives" ? <Directives tabs={tabs} /> : <RefuelList above={tabs} />}
		</Frame>
	);
};
