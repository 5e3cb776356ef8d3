import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { activityName } from "../../contract/words/states.js";
import { Badge, Badges } from "../components/Badge.js";
import { DayStepper } from "../components/day/DayStepper.js";
import { EmptyState } from "../components/EmptyState.js";
import { Icon } from "../components/Icon.js";
import { activityLook } from "../components/looks.js";
import { Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { Sheet } from "../components/Sheet.js";
import { SyncMark } from "../components/stop/SyncMark.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { useSyncState } from "../hooks/useOutbox.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { describeSpan, LOCKED, statusesOn } from "../utils/rules/activityRules.js";

const StatusRow = ({ status, day, onLocked }) => {
	const navigation = useNavigation();
	const statusId = status.partOf ?? status.id;
	const isLocked = useSyncState({ recordId: statusId }) === "sent";
	const edit = () => navigation.navigate("ActivityForm", { day, statusId });
	return (
		<Row
			{...activityLook(status.activity)}
			title={activityName(status.activity)}
			detail={[describeSpan(status, day), status.note].filter(Boolean).join("\n")}
			onPress={isLocked ? onLocked : edit}
			trailing={isLocked ? <Icon name="lock-closed-outline" tone="muted" /> : undefined}
		>
			<Badges>
				{status.manual && <Badge icon="pencil-outline" tone="grey" label="Manual" />}
				<SyncMark recordId={statusId} />
			</Badges>
		</Row>
	);
};

export const ActivityLogScreen = ({ navigation, route }) => {
	const now = usePhoneNow();
	const { timeline } = useStatuses();
	const [isLockShown, setLockShown] = useState(false);
	const day = route.params?.day ?? now;
	const showDay = next => navigation.setParams({ day: next });
	const add = () => navigation.navigate("ActivityForm", { day });

	return (
		<Frame next={{ label: "New record", icon: "add", onPress: add }}>
			<List
				grouped
				data={statusesOn(timeline, day)}
				above={<DayStepper label="Log" value={day} onChange={showDay} />}
				empty={
					<EmptyState
						icon="list-outline"
						title="Nothing on this day"
						hint="Pick a status as you work, or add a record afterwards."
					/>
				}
				renderItem={({ item }) => (
					<StatusRow status={item} day={day} onLocked={() => setLockShown(true)} />
				)}
			/>
			{isLockShown && (
				<Sheet
					title={LOCKED.title}
					text={LOCKED.hint}
					onClose={() => setLockShown(false)}
				/>
			)}
		</Frame>
	);
};
