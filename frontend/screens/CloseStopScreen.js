import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { Screen } from "../components/Screen.js";
import { DraftPhotos } from "../components/tasks/Photos.js";
import { ReasonField, REASONS } from "../components/tasks/Reason.js";
import { Text } from "../components/Text.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhotos } from "../hooks/usePhotos.js";
import { usePlace } from "../hooks/usePlace.js";
import { useTransportVerbs } from "../hooks/useTransports.js";
import { DRAFT } from "../utils/draftKeys.js";
import { reasonForm } from "../utils/forms/taskForms.js";

export const CloseStopScreen = ({ navigation, route }) => {
	const place = usePlace(route);
	const { departFromStop } = useTransportVerbs();
	const draft = useDraft(DRAFT.closeStop(place), { reason: "" });
	const form = useForm(draft, reasonForm);
	const photos = usePhotos(draft);

	const close = () =>
		form.submit(
			({ reason }, record) => departFromStop(place, { ...record, reason, closed: true }),
			navigation.goBack,
		);

	return (
		<Screen
			footer={
				<Button label="Close stop and depart" busy={form.action.busy} onPress={close} />
			}
			error={form.action.error}
		>
			<Text>
				Dispatch will see that you were here, and why the open tasks were not done.
			</Text>
			<Card>
				<ReasonField choices={REASONS.stop} {...form.field("reason")} />
				<DraftPhotos draft={draft} photos={photos} takeLabel="Add photo" />
			</Card>
		</Screen>
	);
};
