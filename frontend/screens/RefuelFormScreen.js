import { Banner } from "../components/Banner.js";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { SwitchRow } from "../components/ChoiceRows.js";
import { Field, NumberField } from "../components/Field.js";
import { Screen } from "../components/Screen.js";
import { DraftPhotos } from "../components/tasks/Photos.js";
import { useDraft } from "../hooks/useDraft.js";
import { useForm } from "../hooks/useForm.js";
import { usePhotos } from "../hooks/usePhotos.js";
import { useSession } from "../hooks/useSession.js";
import { useRefuels, useVehicleVerbs } from "../hooks/useVehicle.js";
import { DRAFT } from "../utils/draftKeys.js";
import { ROUTE } from "../utils/routes.js";
import { odometerDoubt, REFUEL_NUMBERS, refuelForm } from "../utils/rules/refuelRules.js";
import { formatNumber } from "../utils/words/format.js";

const BLANK = {
	litres: "",
	pricePerLitre: "",
	odometerKm: "",
	stationName: "",
	fullTank: true,
};

export const RefuelFormScreen = ({ navigation }) => {
	const { vehicle } = useSession();
	const { logRefuel } = useVehicleVerbs();
	const previous = useRefuels().at(-1);
	const draft = useDraft(DRAFT.refuel(vehicle?.id), BLANK);
	const form = useForm(draft, refuelForm(previous));
	const photos = usePhotos(draft, { most: 1 });

	const doubt = odometerDoubt(draft.values.odometerKm, previous);
	const number = name => ({ rules: REFUEL_NUMBERS[name], ...form.field(name) });
	const save = () =>
		form.submit(
			(fields, record) => logRefuel({ ...record, fields }),
			() => navigation.popTo(ROUTE.refuel, { tab: "refuels" }),
		);

	return (
		<Screen
			footer={
				<Button
					label="Save refuel"
					icon="checkmark"
					busy={form.action.busy}
					onPress={save}
				/>
			}
			error={form.action.error ?? form.summary}
		>
			<Card>
				<NumberField label="Litres" {...number("litres")} />
				<NumberField
					label="Odometer"
					unit="km"
					placeholder={previous && `Last: ${formatNumber(previous.odometerKm)}`}
					{...number("odometerKm")}
				/>
				{doubt && <Banner title={doubt} />}
				<NumberField label="Price per litre (optional)" {...number("pricePerLitre")} />
				<Field
					label="Station (optional)"
					returnKeyType="done"
					{...form.field("stationName")}
				/>
			</Card>
			<SwitchRow title="Full tank" {...form.field("fullTank")} />
			<DraftPhotos draft={draft} photos={photos} takeLabel="Photo of receipt" />
		</Screen>
	);
};
