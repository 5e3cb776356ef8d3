import { LANGUAGES } from "../../../contract/words/catalogue.js";
import { ChoiceRow } from "../ChoiceRows.js";
import { RowGroup } from "../Row.js";
import { Sheet, SheetButton } from "../Sheet.js";

export const LanguageButton = ({ label, language, onChange }) => (
	<SheetButton iconOnly tone="grey" icon="language" label={label}>
		{close => (
			<Sheet title={label} onClose={close}>
				<RowGroup role="radiogroup" aria-label={label}>
					{LANGUAGES.map(({ code, name }) => (
						<ChoiceRow
							key={code}
							title={name}
							selected={code === language}
							onPress={() => {
								close();
								onChange(code);
							}}
						/>
					))}
				</RowGroup>
			</Sheet>
		)}
	</SheetButton>
);
