import assert from "node:assert/strict";
import { test } from "node:test";
import { selectMessages } from "../../store/selectors/viewSelectors.js";
import { draftId } from "../../store/slices/draftsSlice.js";
import { selectOwner } from "../../store/slices/sessionSlice.js";
import { saveDraft, setDraftValues } from "../../store/thunks/draftThunks.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { MINUTE, startShift } from "./support/world.js";

const typeMessage = (phone, text) => {
	const form = {
		id: draftId(phone.select(selectOwner), DRAFT.message()),
		initialValues: { text: "" },
	};
	return phone.dispatch(setDraftValues(form, { text })).then(() => form);
};
const typedOn = phone => phone.state().drafts.drafts.map(({ values }) => values.text);

test("a kill between a message and the end of its draft brings no text back, also on a fast clock", async () => {
	const { phone, pass } = await startShift();
	phone.clockSkewMs = 12 * MINUTE;
	await pass(6 * MINUTE);
	const form = await typeMessage(phone, "Loaded");
	await new Promise(killed =>
		phone.dispatch(
			saveDraft(form, async ({ id, values }) => {
				await phone.dispatch(sendMessage({ id, ...values }));
				phone.kill();
				killed();
			}),
		),
	);
	await phone.launch();
	assert.deepEqual(typedOn(phone), []);
	assert.deepEqual(
		phone.select(selectMessages).map(({ text }) => text),
		["Loaded"],
	);
});

test("what is typed after a save that failed stays, though its record reached the disk", async () => {
	const { phone, pass } = await startShift();
	const form = await typeMessage(phone, "Loaded");
	const failAfterWriting = async ({ id, values }) => {
		await phone.dispatch(sendMessage({ id, ...values }));
		throw new Error("disk I/O error");
	};
	await assert.rejects(phone.dispatch(saveDraft(form, failAfterWriting)));
	await pass();
	await typeMessage(phone, "Loaded, two short");
	await phone.launch();
	assert.deepEqual(typedOn(phone), ["Loaded, two short"]);
});
