import { Badge, Badges } from "../components/Badge.js";
import { Button } from "../components/Button.js";
import { DayStepper } from "../components/day/DayStepper.js";
import { EmptyState } from "../components/EmptyState.js";
import { activityLook } from "../components/looks.js";
import { endsOfGroup, Row } from "../components/Row.js";
import { Frame, List } from "../components/Screen.js";
import { DeliveryBadge } from "../components/stop/DeliveryBadge.js";
import { usePhoneNow } from "../hooks/useNow.js";
import { useDelivery } from "../hooks/useOutbox.js";
import { useStatuses } from "../hooks/useStatuses.js";
import { ROUTE } from "../utils/routes.js";
import {
	activityName,
	DAYS_BACK,
	describeSpan,
	statusesOn,
} from "../utils/rules/activityRules.js";

const StatusRow = ({ status, day, onEdit, first, last }) => {
	const isUnsent = useDelivery({ recordId: status.id }) !== "sent";
	return (
		<Row
			{...activityLook(status.activity)}
			title={activityName(status.activity)}
			detail={[describeSpan(status, day), status.note].filter(Boolean).join("\n")}
			onPress={isUnsent ? onEdit : undefined}
			first={first}
			last={last}
		>
			<Badges>
				{status.manual && <Badge icon="pencil-outline" tone="grey" label="Manual" />}
				<DeliveryBadge recordId={status.id} />
			</Badges>
		</Row>
	);
};

export const ActivityLogScreen = ({ navigation, route }) => {
	const now = usePhoneNow();
	const { statuses } = useStatuses();
	const day = route.params?.day ?? now;
	const listed = statusesOn(statuses, day);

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
						onEdit={() =>
							navigation.navigate(ROUTE.activityForm, { day, statusId: item.id })
						}
						{...endsOfGroup(index, listed.length)}
					/>
				)}
			/>
		</Frame>
	);
};
