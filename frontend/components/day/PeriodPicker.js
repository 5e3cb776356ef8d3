import { useState } from "react";
import { transportTitle } from "../../../contract/words/results.js";
import { dayOf } from "../../../contract/words/zones.js";
import { readForm } from "../../utils/forms/formFields.js";
import { hasStarted } from "../../utils/rules/carriage.js";
import { datesForm } from "../../utils/rules/temperatures.js";
import { Chips } from "../Chips.js";
import { Choices } from "../ChoiceRows.js";
import { AS_TYPED, Field } from "../Field.js";
import { Sheet } from "../Sheet.js";

const DatesSheet = ({ period, now, onPick, onClose }) => {
	const [typed, setTyped] = useState({
		first: dayOf(period?.from ?? now),
		last: dayOf(period?.to ?? now),
	});
	const [errors, setErrors] = useState({});
	const field = name => ({
		value: typed[name],
		error: errors[name],
		onChange: text => setTyped({ ...typed, [name]: text }),
		keyboardType: "numbers-and-punctuation",
		...AS_TYPED,
	});
	const show = () => {
		const { value, errors: found } = readForm(datesForm(now), typed);
		if (value) onPick({ kind: "dates", ...value });
		else setErrors(found);
	};
	return (
		<Sheet
			title="Date range"
			onClose={onClose}
			next={{ label: "Show readings", onPress: show }}
		>
			<Field label="First day" {...field("first")} />
			<Field label="Last day" {...field("last")} />
		</Sheet>
	);
};

const transportOption = transport => ({
	value: transport.id,
	title: transportTitle(transport),
	detail: !hasStarted(transport) && "Not started",
});

export const PeriodPicker = ({ transports, choice, period, now, onChange }) => {
	const [sheet, setSheet] = useState(null);
	const options = [
		...(transports.length > 0 ? [{ value: "transport", label: "Transport" }] : []),
		{ value: "today", label: "Today" },
		{ value: "week", label: "7 days" },
		{ value: "dates", label: "Dates" },
	];
	const pickKind = kind => {
		if (kind === "today" || kind === "week") onChange({ kind });
		else setSheet(kind);
	};
	const onClose = () => setSheet(null);
	const onPick = picked => {
		onChange(picked);
		onClose();
	};

	return (
		<>
			<Chips label="Period" options={options} value={choice.kind} onChange={pickKind} />
			{sheet === "dates" && <DatesSheet {...{ period, now, onPick, onClose }} />}
			{sheet === "transport" && (
				<Sheet title="Which transport?" onClose={onClose}>
					<Choices
						hideLabel
						label="Transport"
						options={transports.map(transportOption)}
						value={choice.transportId}
						onChange={transportId => onPick({ kind: "transport", transportId })}
					/>
				</Sheet>
			)}
		</>
	);
};
