import { useState } from "react";
import { formatWhen } from "../../contract/words/times.js";
import { Badges } from "../components/Badge.js";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { LocationBanner } from "../components/day/PermissionBanners.js";
import { EmptyState } from "../components/EmptyState.js";
import { IconTile } from "../components/Icon.js";
import { Fill, Line } from "../components/Layout.js";
import { Frame, List } from "../components/Screen.js";
import { ConfirmSheet } from "../components/Sheet.js";
import { SyncMark } from "../components/stop/SyncMark.js";
import { Text } from "../components/Text.js";
import { useToast } from "../context/ToastContext.js";
import { useFixInAdvance } from "../hooks/usePosition.js";
import { useCoupledUnits, useVehicleVerbs } from "../hooks/useVehicle.js";
import { ROUTE } from "../utils/routes.js";
import { UNIT_TYPES } from "../utils/rules/unitRules.js";

const UnitCard = ({ coupling, onUncouple }) => (
	<Card>
		<Line>
			<IconTile name="link-outline" tone="amber" size={56} />
			<Fill>
				<Text variant="title">{coupling.unitId}</Text>
				<Text variant="small" tone="muted">
					{UNIT_TYPES[coupling.unitType]} · since {formatWhen(coupling.coupledAt)}
				</Text>
			</Fill>
		</Line>
		<Badges>
			<SyncMark recordId={coupling.id} />
		</Badges>
		<Button tone="red" icon="unlink-outline" label="Uncouple" onPress={onUncouple} />
	</Card>
);

export const TrailersScreen = ({ navigation }) => {
	useFixInAdvance();
	const toast = useToast();
	const { uncoupleUnit } = useVehicleVerbs();
	const [leaving, setLeaving] = useState(null);

	const uncouple = async () => {
		await uncoupleUnit(leaving);
		toast("Uncoupled");
	};

	return (
		<Frame
			footer={
				<Button
					label="Couple"
					icon="add"
					onPress={() => navigation.navigate(ROUTE.couple)}
				/>
			}
		>
			<List
				data={useCoupledUnits()}
				empty={
					<EmptyState
						icon="link-outline"
						title="Nothing coupled"
						hint="Couple a trailer or container by scanning or typing its ID."
					/>
				}
				renderItem={({ item }) => (
					<UnitCard coupling={item} onUncouple={() => setLeaving(item)} />
				)}
			/>
			{leaving && (
				<ConfirmSheet
					title={`Uncouple ${leaving.unitId}?`}
					text="Dispatch sees when and where you left it."
					confirm={{ label: "Uncouple here" }}
					onConfirm={uncouple}
					onClose={() => setLeaving(null)}
				>
					<LocationBanner effect="It is saved without coordinates." />
				</ConfirmSheet>
			)}
		</Frame>
	);
};
