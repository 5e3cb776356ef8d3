import assert from "node:assert/strict";
import { test } from "node:test";
import { selectMessages } from "../../store/selectors/viewSelectors.js";
import { draftId } from "../../store/slices/draftsSlice.js";
import { selectOwner } from "../../store/slices/sessionSlice.js";
import { saveDraft, setDraftValues } from "../../store/thunks/draftThunks.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { withCodedReason } from "../../sync/storage/codedReasons.js";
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

test("a draft of format 2 keeps its picked reason, and the driver's words apart from it", () => {
	const place = { transportId: "T1", stopId: "s1" };
	const opened = (key, values) =>
		withCodedReason({ id: draftId("paid", key), values }).values;
	const task = DRAFT.task("T1", "t1");
	const drafts = [
		[
			DRAFT.closeStop(place),
			{ reason: "Closed: gate locked" },
			{ reasonCode: "closed", note: "gate locked" },
		],
		[
			DRAFT.depart(place),
			{ reason: "Customer refused" },
			{ reasonCode: "refused", note: "" },
		],
		[DRAFT.reject("T1"), { reason: "Ill" }, { note: "Ill" }],
		[
			DRAFT.label("T1", "t1"),
			{ fate: "Damaged", note: "Wet" },
			{ reasonCode: "damaged", note: "Wet" },
		],
		[
			task,
			{ amount: "6", note: "Refused as wet" },
			{ amount: "6", reasonCode: "refused", note: "Refused as wet" },
		],
		[
			task,
			{ signerName: "Ida", note: "Missing strap" },
			{ signerName: "Ida", note: "Missing strap" },
		],
	];
	for (const [key, stored, expected] of drafts)
		assert.deepEqual(opened(key, stored), expected);
});
