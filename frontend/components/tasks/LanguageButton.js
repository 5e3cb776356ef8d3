import { LANGUAGES } from "../../../contract/words/catalogue.js";
import { Choices } from "../ChoiceRows.js";
import { Sheet, SheetButton } from "../Sheet.js";

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, title: name }));

export const LanguageButton = ({ label, language, onChange }) => (
	<SheetButton iconOnly tone="grey" icon="language" label={label}>
		{close => (
			<Sheet title={label} onClose={close}>
				<Choices
					hideLabel
					label={label}
					options={OPTIONS}
					value={language}
					onChange={code => {
						close();
						onChange(code);
					}}
				/>
			</Sheet>
		)}
	</SheetButton>
);
