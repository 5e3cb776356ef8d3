import assert from "node:assert/strict";
import { test } from "node:test";
import { factsToSign } from "../../../contract/proof/statement.js";
import { selectMessages } from "../../store/selectors/viewSelectors.js";
import { draftId } from "../../store/slices/draftsSlice.js";
import { selectOwner } from "../../store/slices/sessionSlice.js";
import { saveDraft, setDraftValues } from "../../store/thunks/draftThunks.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { takeBack } from "../../store/thunks/resultThunks.js";
import { arriveAtStop } from "../../store/thunks/visitThunks.js";
import { withCodedReason } from "../../sync/storage/codedReasons.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { labels, S1, scan, startRound } from "./support/round.js";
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
	const stopKey = { transportId: "T1", stopId: "s1" };
	const opened = (key, values) =>
		withCodedReason({ id: draftId("paid", key), values }).values;
	const task = DRAFT.task("T1", "t1");
	const drafts = [
		[
			DRAFT.closeStop(stopKey),
			{ reason: "Closed: gate locked" },
			{ reasonCode: "closed", note: "gate locked" },
		],
		[
			DRAFT.depart(stopKey),
			{ reason: "Customer refused" },
			{ reasonCode: "refused", note: "" },
		],
		[DRAFT.activity(), { startSeason: "Winter time" }, { startSeason: "winter" }],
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

test("ink that format 2 kept still stands under the same facts, and under no others", async () => {
	const tasks = [...labels("A", "B"), { id: "sign", kind: "signature" }];
	const { tap, shown } = await startRound({ kind: "unload", tasks });
	await tap(arriveAtStop(S1), scan(S1, "A"), scan(S1, "B"));
	const stored = {
		strokes: [[[10, 10]]],
		statement: [
			"Delivery to Dock Road 1",
			"Reference: T1",
			"Goods: Pallets",
			"Label A: delivered",
			"Label B: delivered",
			"Arrived Fri 17 May 2030, 06:10 (UTC)",
		],
	};
	const draft = withCodedReason({
		id: draftId("paid", DRAFT.task("T1", "sign")),
		route: { params: S1 },
		values: stored,
	});
	const factsNow = () => factsToSign(shown(), shown().stops[0]);
	assert.deepEqual(draft.values, { ...stored, facts: factsNow(), language: "en" });
	assert.deepEqual(withCodedReason(draft), draft);
	await tap(takeBack(S1, shown().stops[0].tasks[1].results[0]));
	assert.notDeepEqual(draft.values.facts, factsNow());
});
