import { createContext, useContext } from "react";
import { useDraft } from "./useDraft.js";
import { useForm } from "./useForm.js";

/*
 * What the form on screen is about:
 *   stopKey, stop, task  where the driver is. A damage report has no task
 *   findings, earlier    what is saved, and the result that the form corrects, if any
 *   draftKey             from DRAFT
 *   save(result)         records `{id, fields, files, keptMediaIds}`
 *   onSaved()            leads on, or with `{stays}` shows the same task anew
 */
export const TaskContext = createContext(null);

export const useTask = () => useContext(TaskContext);

/** The task's draft and its form in one, which saves the result and leads on. */
export const useTaskForm = (initialValues, schema) => {
	const { draftKey, save, onSaved } = useTask();
	const draft = useDraft(draftKey, initialValues);
	const form = useForm(draft, schema);
	const saveWith = (fields, { id, files, values }) =>
		save({ id, fields, files, keptMediaIds: values.keptMediaIds });
	return {
		...draft,
		...form,
		save: () => form.submit(saveWith, onSaved),
		/** For a button that is the whole answer, whatever was typed. */
		answer: fields =>
			form.action.run(() => draft.submit(record => saveWith(fields, record), onSaved)),
	};
};
