import { partition } from "es-toolkit";
import { Chips } from "../components/Chips.js";
import { DirectiveCard } from "../components/day/DirectiveCard.js";
import { RefuelList } from "../components/day/RefuelList.js";
import { EmptyState, NotInPlan } from "../components/EmptyState.js";
import { Frame, List } from "../components/Screen.js";
import { useNow } from "../hooks/useNow.js";
import { useIsPaid } from "../hooks/useSession.js";
import { useDirectives } from "../hooks/useVehicle.js";
import { isStillAdvised } from "../utils/rules/directiveRules.js";

const TABS = [
	{ value: "directives", label: "Directives" },
	{ value: "refuels", label: "My refuels" },
];

const Directives = ({ tabs }) => {
	const now = useNow();
	const isPaid = useIsPaid();
	const [advised, over] = partition(useDirectives(), one => isStillAdvised(one, now));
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
			data={[...advised, ...over.toReversed()]}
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
	const add = () => navigation.navigate("RefuelForm");
	return (
		<Frame next={{ label: "Add refuel", icon: "add", onPress: add }}>
			{tab === "directives" ? <Directives tabs={tabs} /> : <RefuelList above={tabs} />}
		</Frame>
	);
};
