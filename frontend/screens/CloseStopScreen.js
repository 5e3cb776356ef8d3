import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Screen } from "../components/Screen.js";
import { KeptGoods } from "../components/stop/KeptGoods.js";
import { DraftPhotos } from "../components/tasks/Photos.js";
import { PlanWarning } from "../components/tasks/PlanWarning.js";
import { ReasonField } from "../components/tasks/Reason.js";
import { Text } from "../components/Text.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhotos } from "../hooks/usePhotos.js";
import { useStopKey } from "../hooks/useStopKey.js";
import { useStop, useTransportVerbs } from "../hooks/useTransports.js";
import { DRAFT } from "../utils/draftKeys.js";
import { NO_REASON, reasonForm } from "../utils/forms/taskForms.js";
import { REASONS } from "../utils/words/reasons.js";

/** With `fromAfar` in the route, it gives up a stop that the driver has already left. */
export const CloseStopScreen = ({ navigation, route }) => {
	const stopKey = useStopKey(route);
	const stop = useStop(stopKey);
	const { fromAfar } = route.params;
	const { departFromStop } = useTransportVerbs();
	const draft = useDraft(DRAFT.closeStop(stopKey), NO_REASON);
	const form = useForm(draft, reasonForm(REASONS.stop));
	const photos = usePhotos(draft);

	const leave = comeBack => () =>
		form.submit((why, { id, files, values: { keptTaskIds } }) => {
			const how = { ...why, closed: true, comeBack, fromAfar, keptTaskIds };
			return departFromStop(stopKey, { id, files, ...how });
		}, navigation.goBack);

	const later = !fromAfar && (
		<Button
			tone="blue"
			icon="refresh"
			label="Come back later"
			busy={form.action.busy}
			onPress={leave(true)}
		/>
	);
	const label = fromAfar ? "Give up the stop" : "Close stop and depart";

	return (
		<PlanWarning stopKey={stopKey} isRemoved={!stop} what="stop">
			<Screen action={form.action} footer={later} next={{ label, onPress: leave() }}>
				<Text>
					{fromAfar
						? "Dispatch will see that you are not going back, and why."
						: "Dispatch will see that you were here, and why the open tasks were not done."}
				</Text>
				<Card>
					<ReasonField form={form} choices={REASONS.stop} />
					<DraftPhotos photos={photos} takeLabel="Add photo" />
				</Card>
				{stop && <KeptGoods stop={stop} draftKey={DRAFT.closeStop(stopKey)} />}
			</Screen>
		</PlanWarning>
	);
};
