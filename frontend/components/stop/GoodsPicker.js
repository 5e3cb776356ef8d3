import { xor } from "es-toolkit";
import { useState } from "react";
import { SwitchRow } from "../ChoiceRows.js";
import { Row, RowGroup } from "../Row.js";

const AT_A_TIME = 12;

/** `goods` are `{id, title, detail}`, and `value` has the ids of those that are picked. */
export const GoodsPicker = ({ label, goods, value, onChange }) => {
	const [shown, setShown] = useState(AT_A_TIME);
	const picked = new Set(value);
	return (
		<RowGroup label={label}>
			{goods.length > 2 && (
				<SwitchRow
					title="All of them"
					value={goods.every(({ id }) => picked.has(id))}
					onChange={isAll => onChange(isAll ? goods.map(({ id }) => id) : [])}
				/>
			)}
			{goods.slice(0, shown).map(({ id, title, detail }) => (
				<SwitchRow
					key={id}
					title={title}
					detail={detail}
					value={picked.has(id)}
					onChange={() => onChange(xor(value, [id]))}
				/>
			))}
			{goods.length > shown && (
				<Row
					title={`${goods.length - shown} more`}
					onPress={() => setShown(shown + AT_A_TIME)}
				/>
			)}
		</RowGroup>
	);
};
