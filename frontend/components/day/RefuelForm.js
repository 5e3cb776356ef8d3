import { useState } from "react";
import { formatNumber } from "../../../contract/words/numbers.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { useSession } from "../../hooks/useSession.js";
import { usePlateOf, useVehicleRefuels } from "../../hooks/useVehicle.js";
import { readForm } from "../../utils/forms/formFields.js";
import { readNumber } from "../../utils/forms/readNumber.js";
import {
	REFUEL_NUMBERS,
	refuelDoubts,
	refuelForm,
} from "../../utils/forms/refuelForm.js";
import { directiveNamed } from "../../utils/rules/directiveRules.js";
import { readingsAround } from "../../utils/rules/refuelRules.js";
import { Banner } from "../Banner.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Chips } from "../Chips.js";
import { SwitchRow } from "../ChoiceRows.js";
import { Field, NumberField } from "../Field.js";
import { Screen } from "../Screen.js";
import { ConfirmSheet } from "../Sheet.js";
import { DraftPhotos } from "../tasks/Photos.js";
import { WrongReading } from "./WrongReading.js";

const STATIONS_OFFERED = 3;

const stationOptions = directives =>
	[...new Set(directives.map(({ stationName }) => stationName))]
		.slice(0, STATIONS_OFFERED)
		.map(name => ({ value: name, label: name }));

/** `onSave` gets `{id, files, values, fields}`. */
export const RefuelForm = ({
	draft,
	vehicleId,
	corrected,
	directives,
	onSave,
	onSaved,
	children,
}) => {
	const { vehicle } = useSession();
	const plateOf = usePlateOf();
	const refuels = useVehicleRefuels(vehicleId);
	const { previous, next } = readingsAround(refuels, corrected);
	const schema = refuelForm(previous, next);
	const form = useForm(draft, schema);
	const photos = usePhotos(draft, { most: 1 });
	const [doubts, setDoubts] = useState([]);

	const submit = () =>
		form.submit((fields, record) => {
			const directiveId = directiveNamed(directives, fields.stationName)?.id;
			return onSave({ ...record, fields: { ...fields, directiveId } });
		}, onSaved);

	const save = () => {
		const { value } = readForm(schema, draft.values);
		const others = refuels.filter(({ id }) => id !== corrected?.id);
		const found = value ? refuelDoubts(value, previous, others) : [];
		if (found.length > 0) setDoubts(found);
		else submit();
	};

	const number = name => ({ rules: REFUEL_NUMBERS[name], ...form.field(name) });
	const typedKm = readNumber(draft.values.odometerKm, REFUEL_NUMBERS.odometerKm).value;

	return (
		<Screen
			action={form.action}
			next={{ label: "Save refuel", icon: "checkmark", onPress: save }}
			error={form.action.error ?? form.summary}
		>
			{vehicleId !== vehicle?.id && (
				<Banner icon="truck" title={`This refuel is for ${plateOf(vehicleId)}`} />
			)}
			<Card>
				<NumberField label="Litres" {...number("litres")} />
				<NumberField
					label="Odometer"
					unit="km"
					placeholder={previous && `Last: ${formatNumber(previous.odometerKm)}`}
					{...number("odometerKm")}
				/>
				{form.errors.odometerKm && typedKm < previous?.odometerKm && (
					<WrongReading refuel={previous} />
				)}
				<NumberField label="Price per litre (optional)" {...number("pricePerLitre")} />
				<Field
					label="Station (optional)"
					returnKeyType="done"
					{...form.field("stationName")}
				>
					{directives.length > 0 && !draft.values.stationName && (
						<Chips
							label="Recommended by dispatch"
							options={stationOptions(directives)}
							{...form.field("stationName")}
						/>
					)}
				</Field>
			</Card>
			<SwitchRow title="Full tank" {...form.field("fullTank")} />
			<DraftPhotos photos={photos} takeLabel="Photo of receipt" />
			{children}
			{doubts.length > 0 && (
				<ConfirmSheet
					title="Is this right?"
					text={doubts.join("\n")}
					confirm={{ label: "Yes, save it" }}
					onConfirm={submit}
					onClose={() => setDoubts([])}
				>
					<Button tone="grey" label="No, change it" onPress={() => setDoubts([])} />
				</ConfirmSheet>
			)}
		</Screen>
	);
};
