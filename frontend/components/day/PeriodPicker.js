import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { useState } from "react";
import { formatWhen } from "../../utils/words/format.js";
import { readForm } from "../../utils/forms/formFields.js";
import { datesForm, periodOfTransport } from "../../utils/rules/temperatures.js";
import { transportTitle } from "../../utils/words/transportWords.js";
import { Button } from "../Button.js";
import { Chips } from "../Chips.js";
import { AS_TYPED, Field } from "../Field.js";
import { ChoiceRow } from "../ChoiceRows.js";
import { Row, RowGroup } from "../Row.js";
import { Sheet } from "../Sheet.js";

/* A choice is `{kind, from, to, transport?}`. */

export const lastDays = (days, now) => ({
	kind: days === 1 ? "today" : "week",
	from: startOfDay(subDays(now, days - 1)).getTime(),
	to: now,
});

export const ofTransport = (transport, now) => ({
	kind: "transport",
	transport,
	...periodOfTransport(transport, now),
});

const typedDay = time => format(time, "yyyy-MM-dd");

const DatesSheet = ({ choice, now, onPick, onClose }) => {
	const [typed, setTyped] = useState({
		first: typedDay(choice.from),
		last: typedDay(choice.to),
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
			footer={<Button label="Show readings" onPress={show} />}
		>
			<Field label="First day" {...field("first")} />
			<Field label="Last day" {...field("last")} />
		</Sheet>
	);
};

const TransportSheet = ({ transports, choice, now, onPick, onClose }) => (
	<Sheet title="Which transport?" onClose={onClose}>
		<RowGroup role="radiogroup" aria-label="Transport">
			{transports.map(transport => (
				<ChoiceRow
					key={transport.id}
					title={transportTitle(transport)}
					selected={transport.id === choice.transport?.id}
					onPress={() => onPick(ofTransport(transport, now))}
				/>
			))}
		</RowGroup>
	</Sheet>
);

export const PeriodPicker = ({ transports, choice, now, onChange }) => {
	const [sheet, setSheet] = useState(null);
	const options = [
		...(transports.length > 0 ? [{ value: "transport", label: "Transport" }] : []),
		{ value: "today", label: "Today" },
		{ value: "week", label: "7 days" },
		{ value: "dates", label: "Dates" },
	];
	const pickKind = kind => {
		if (kind === "today" || kind === "week")
			onChange(lastDays(kind === "today" ? 1 : 7, now));
		else setSheet(kind);
	};
	const onClose = () => setSheet(null);
	const onPick = picked => {
		onChange(picked);
		onClose();
	};
	const span = `${formatWhen(choice.from, 0)}\nto ${formatWhen(choice.to, 0)}`;

	return (
		<>
			<Chips label="Period" options={options} value={choice.kind} onChange={pickKind} />
			<Row
				icon="calendar-outline"
				title={choice.transport ? transportTitle(choice.transport) : span}
				detail={choice.transport && span}
			/>
			{sheet === "dates" && <DatesSheet {...{ choice, now, onPick, onClose }} />}
			{sheet === "transport" && (
				<TransportSheet {...{ transports, choice, now, onPick, onClose }} />
			)}
		</>
	);
};
