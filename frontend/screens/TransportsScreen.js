import { useState } from "react";
import { isFinished } from "../../contract/vocabulary.js";
import { Chips } from "../components/Chips.js";
import { NotInPlan } from "../components/EmptyState.js";
import { Frame, List, Screen } from "../components/Screen.js";
import { NoTransports } from "../components/stop/NoTransports.js";
import { TransportCard } from "../components/stop/TransportCard.js";
import { useIsPaid } from "../hooks/useSession.js";
import { useTransports } from "../hooks/useTransports.js";
import { isOffer, isUnderWay } from "../utils/rules/transportRules.js";

const TABS = {
	new: {
		label: "New",
		holds: isOffer,
		title: "Nothing new",
		hint: "A transport shows here as soon as dispatch sends it.",
	},
	active: {
		label: "Active",
		holds: isUnderWay,
		title: "Nothing under way",
		hint: "Accept a transport under New.",
	},
	done: {
		label: "Done",
		holds: isFinished,
		title: "Nothing done yet",
		hint: "A finished transport stays here for a week.",
	},
};
const TAB_OPTIONS = Object.entries(TABS).map(([value, { label }]) => ({ value, label }));

export const TransportsScreen = ({ navigation, route }) => {
	const isPaid = useIsPaid();
	const transports = useTransports();
	const [firstTab] = useState(() =>
		!transports.some(isOffer) && transports.some(isUnderWay) ? "active" : "new",
	);
	const showTab = tab => navigation.setParams({ tab });
	const showActive = () => showTab("active");

	if (!isPaid) {
		return (
			<Screen>
				<NotInPlan feature="Transports from dispatch come" />
			</Screen>
		);
	}

	const tab = route.params?.tab ?? firstTab;
	const { holds, title, hint } = TABS[tab];
	const listed = transports.filter(holds);
	return (
		<Frame>
			<List
				data={tab === "done" ? listed.reverse() : listed}
				above={
					<Chips
						tabs
						label="Transports"
						options={TAB_OPTIONS}
						value={tab}
						onChange={showTab}
					/>
				}
				empty={<NoTransports title={title} hint={hint} />}
				initialNumToRender={4}
				renderItem={({ item }) => (
					<TransportCard transport={item} onAccepted={showActive} />
				)}
			/>
		</Frame>
	);
};
