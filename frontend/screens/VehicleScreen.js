import { useState } from "react";
import { unitKey } from "../../contract/vocabulary.js";
import { Badge } from "../components/Badge.js";
import { Card } from "../components/Card.js";
import { EmptyState } from "../components/EmptyState.js";
import { AS_CODE, Field } from "../components/Field.js";
import { IconTile } from "../components/Icon.js";
import { Fill, Line } from "../components/Layout.js";
import { Frame, List } from "../components/Screen.js";
import { guardTap } from "../components/tapGuard.js";
import { Text } from "../components/Text.js";
import { useSession } from "../hooks/useSession.js";

const SEARCH_FROM = 8;

export const VehicleScreen = ({ navigation }) => {
	const { vehicles = [], vehicle: current, pickVehicle, signOut } = useSession();
	const [search, setSearch] = useState("");

	const pick = ({ id }) => {
		if (current) navigation.goBack();
		pickVehicle(id);
	};

	return (
		<Frame next={!current && { tone: "grey", label: "Sign out", onPress: signOut }}>
			<List
				data={vehicles.filter(({ plate }) => unitKey(plate).includes(unitKey(search)))}
				above={
					vehicles.length >= SEARCH_FROM && (
						<Field label="Plate" {...AS_CODE} value={search} onChange={setSearch} />
					)
				}
				empty={
					<EmptyState
						icon="truck"
						title="No vehicle found"
						hint="If yours is missing, ask your dispatcher to add it."
					/>
				}
				renderItem={({ item }) => (
					<Card onPress={() => guardTap(() => pick(item))}>
						<Line>
							<IconTile name="truck" size={56} />
							<Fill>
								<Text variant="title">{item.plate}</Text>
							</Fill>
							{item.id === current?.id && (
								<Badge icon="checkmark" tone="green" label="Yours" />
							)}
						</Line>
					</Card>
				)}
			/>
		</Frame>
	);
};
