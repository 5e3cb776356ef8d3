import { useState } from "react";
import { LANGUAGES } from "../../../contract/words/catalogue.js";
import { Button } from "../Button.js";
import { ChoiceRow } from "../ChoiceRows.js";
import { RowGroup } from "../Row.js";
import { Sheet } from "../Sheet.js";

export const LanguageButton = ({ label, language, onChange }) => {
	const [isOpen, setOpen] = useState(false);
	const pick = code => {
		setOpen(false);
		onChange(code);
	};
	return (
		<>
			<Button
				iconOnly
				tone="grey"
				icon="language"
				label={label}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<Sheet title={label} onClose={() => setOpen(false)}>
					<RowGroup role="radiogroup" aria-label={label}>
						{LANGUAGES.map(({ code, name }) => (
							<ChoiceRow
								key={code}
								title={name}
								selected={code === language}
								onPress={() => pick(code)}
							/>
						))}
					</RowGroup>
				</Sheet>
			)}
		</>
	);
};
