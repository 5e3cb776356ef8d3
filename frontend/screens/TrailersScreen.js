import { formatWhen } from "../../contract/words/times.js";
import { Badges } from "../components/Badge.js";
import { Card } from "../components/Card.js";
import { LocationBanner } from "../components/day/PermissionBanners.js";
import { EmptyState } from "../components/EmptyState.js";
import { IconTile } from "../components/Icon.js";
import { Fill, Line } from "../components/Layout.js";
import { Frame, List } from "../components/Screen.js";
import { ConfirmButton } from "../components/Sheet.js";
import { SyncMark } from "../components/stop/SyncMark.js";
import { Detail, Text } from "../components/Text.js";
import { useToast } from "../context/ToastContext.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useCoupledUnits, useVehicleVerbs } from "../hooks/useVehicle.js";
import { UNIT_TYPES } from "../utils/rules/unitRules.js";

const UnitCard = ({ coupling }) => {
	const toast = useToast();
	const { uncoupleUnit } = useVehicleVerbs();
	const { id, unitId, unitType, coupledAt } = coupling;
	return (
		<Card>
			<Line>
				<IconTile name="link-outline" tone="amber" size={56} />
				<Fill>
					<Text variant="title">{unitId}</Text>
					<Detail>
						{UNIT_TYPES[unitType]} · since {formatWhen(coupledAt)}
					</Detail>
				</Fill>
			</Line>
			<Badges>
				<SyncMark recordId={id} />
			</Badges>
			<ConfirmButton
				button={{ tone: "red", icon: "unlink-outline", label: "Uncouple" }}
				title={`Uncouple ${unitId}?`}
				text="Dispatch sees when and where you left it."
				confirm={{ label: "Uncouple here" }}
				onConfirm={() => uncoupleUnit(coupling).then(() => toast("Uncoupled"))}
			>
				<LocationBanner effect="It is saved without coordinates." />
			</ConfirmButton>
		</Card>
	);
};

export const TrailersScreen = ({ navigation }) => {
	useFixInAdvance();
	const couple = () => navigation.navigate("Couple");
	return (
		<Frame next={{ label: "Couple", icon: "add", onPress: couple }}>
			<List
				data={useCoupledUnits()}
				empty={
					<EmptyState
						icon="link-outline"
						title="Nothing coupled"
						hint="Couple a trailer or container by scanning or typing its ID."
					/>
				}
				renderItem={({ item }) => <UnitCard coupling={item} />}
			/>
		</Frame>
	);
};
