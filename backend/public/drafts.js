import { byId, onSubmit } from "./dom.js";

const kinds = new Map();

/**
 * Each driver or transport gets its own copy of a form, which keeps what was typed and
 * picked while another is shown. `submit` is called with `{form, owner, fields, button}`.
 */
export const keepDrafts = (formId, submit) =>
	kinds.set(formId, { blank: byId(formId).cloneNode(true), drafts: new Map(), submit });

/** Puts the owner's form on the page, and answers it. */
export const showDraft = (formId, owner) => {
	const { blank, drafts, submit } = kinds.get(formId);
	if (!drafts.has(owner)) {
		const form = blank.cloneNode(true);
		onSubmit(form, (fields, button) => submit({ form, owner, fields, button }));
		drafts.set(owner, form);
	}
	const form = drafts.get(owner);
	if (byId(formId) !== form) byId(formId).replaceWith(form);
	return form;
};

export const dropDraft = (formId, owner) => kinds.get(formId).drafts.delete(owner);

export const dropAllDrafts = () => {
	for (const [formId, { drafts }] of kinds) {
		drafts.clear();
		showDraft(formId);
	}
};
