import { useState } from "react";
import { activityName } from "../../contract/words/states.js";
import { Badge, Badges } from "../components/Badge.js";
import { Button } from "../components/Button.js";
import { DayStepper } from "../components/day/DayStepper.js";
import { EmptyState } from "../components/EmptyState.js";
import { Icon } from "../components/Icon.js";
import { activityLook } from "../components/looks.js";
import { endsOfGroup, Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { Sheet } from "../components/Sheet.js";
import { SyncMark } from "../components/stop/SyncMark.js";
import { Text } from "../components/Text.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { useSyncState } from "../hooks/useOutbox.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { ROUTE } from "../utils/routes.js";
import {
	DAYS_BACK,
	describeSpan,
	LOCKED,
	statusesOn,
} from "../utils/rules/activityRules.js";

const StatusRow = ({ status, day, onEdit, onLocked, first, last }) => {
	const recordId = status.partOf ?? status.id;
	const isUnsent = useSyncState({ recordId }) !== "sent";
	return (
		<Row
			{...activityLook(status.activity)}
			title={activityName(status.activity)}
			detail={[describeSpan(status, day), status.note].filter(Boolean).join("\n")}
			onPress={isUnsent ? () => onEdit(recordId) : onLocked}
			trailing={isUnsent ? undefined : <Icon name="lock-closed-outline" tone="muted" />}
			first={first}
			last={last}
		>
			<Badges>
				{status.manual && <Badge icon="pencil-outline" tone="grey" label="Manual" />}
				<SyncMark recordId={recordId} />
			</Badges>
		</Row>
	);
};

export const ActivityLogScreen = ({ navigation, route }) => {
	const now = usePhoneNow();
	const { timeline } = useStatuses();
	const day = route.params?.day ?? now;
	const listed = statusesOn(timeline, day);
	const [isLockShown, setLockShown] = useState(false);

	return (
		<Frame
			footer={
				<Button
					label="New record"
					icon="add"
					onPress={() => navigation.navigate(ROUTE.activityForm, { day })}
				/>
			}
		>
			<List
				grouped
				data={listed}
				above={
					<DayStepper
						label="Log"
						value={day}
						onChange={next => navigation.setParams({ day: next })}
						daysBack={DAYS_BACK}
						now={now}
					/>
				}
				empty={
					<EmptyState
						icon="list-outline"
						title="Nothing on this day"
						hint="Pick a status as you work, or add a record afterwards."
					/>
				}
				renderItem={({ item, index }) => (
					<StatusRow
						status={item}
						day={day}
						onEdit={statusId =>
							navigation.navigate(ROUTE.activityForm, { day, statusId })
						}
						{...endsOfGroup(index, listed.length)}
						onLocked={() => setLockShown(true)}
					/>
				)}
			/>
			{isLockShown && (
				<Sheet title={LOCKED.title} onClose={() => setLockShown(false)}>
					<Text>{LOCKED.hint}</Text>
				</Sheet>
			)}
		</Frame>
	);
};
