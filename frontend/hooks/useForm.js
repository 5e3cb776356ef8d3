import { useState } from "react";
import { readForm } from "../utils/forms/formFields.js";
import { useAction } from "./useAction.js";

const NO_ERRORS = {};
const NOT_VALID = "Not saved. Check the marked fields.";

/** Checks a draft against a zod schema. Errors show beside their fields from the first Save on. */
export const useForm = (draft, schema) => {
	const action = useAction();
	const [attempted, setAttempted] = useState(false);
	const { value, errors } = readForm(schema, draft.values);
	const shownErrors = attempted ? errors : NO_ERRORS;

	return {
		errors: shownErrors,
		// For a long form, where the field at fault may be out of sight.
		summary: attempted && !value ? NOT_VALID : undefined,
		action,

		field: name => ({
			value: draft.values[name],
			onChange: changed => draft.set({ [name]: changed }),
			error: shownErrors[name],
		}),

		/** `save` gets the checked values and `{id, files, values}`; `then` runs once it has worked. */
		submit: (save, then) => {
			setAttempted(!value);
			// The fields can change while Save waits for a photo.
			const saveLatest = record => {
				const latest = readForm(schema, record.values).value;
				if (latest) return save(latest, record);
				setAttempted(true);
				throw new Error(NOT_VALID);
			};
			if (value) action.run(() => draft.submit(saveLatest, then));
		},
	};
};
