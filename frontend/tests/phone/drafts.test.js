import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import fc from "fast-check";
import { createRef, useImperativeHandle } from "react";
import { Provider, useDispatch } from "react-redux";
import { z } from "zod";
import { pickPhoto } from "../../device/photos.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useForm } from "../../hooks/useForm.js";
import { usePhotos } from "../../hooks/usePhotos.js";
import { sendMessage } from "../../store/thunks/messageThunks.js";
import { DRAFT } from "../../utils/draftKeys.js";
import { planOf } from "../node/support/plans.js";
import { MINUTE, startShift } from "../node/support/world.js";

jest.mock("../../device/photos.js", () => ({
	pickPhoto: jest.fn(),
	recoverPhoto: async () => null,
}));

const Stack = createNativeStackNavigator();
const MESSAGE = z.object({ text: z.string().min(1) });
const hands = createRef();

const Form = () => {
	const dispatch = useDispatch();
	const draft = useDraft(DRAFT.message(), { text: "" });
	const form = useForm(draft, MESSAGE);
	const photos = usePhotos(draft);
	useImperativeHandle(hands, () => ({
		text: draft.values.text,
		type: form.field("text").onChange,
		pick: photos.pick,
		save: onSaved => {
			let shown;
			form.submit(
				({ text }, record) => dispatch(sendMessage({ ...record, text: (shown = text) })),
				() => onSaved(shown),
			);
		},
	}));
	return null;
};

/** Answers the texts that were shown as saved, each with the photos picked before its Save. */
const play = async steps => {
	const world = await startShift({ plan: planOf() });
	const { phone, wait } = world;
	const pass = ms => act(() => world.pass(ms));
	const saved = [];
	let photos = [];
	let view;
	const open = () => {
		view = render(
			<Provider store={phone.runtime.store}>
				<NavigationContainer>
					<Stack.Navigator>
						<Stack.Screen name="Messages" component={Form} />
					</Stack.Navigator>
				</NavigationContainer>
			</Provider>,
		);
	};

	const actions = {
		type: step => hands.current.type(`text ${step}`),
		pick: (step, delayMs) => {
			const photo = { uri: `photo ${step}`, fileName: "photo.jpg", mime: "image/jpeg" };
			const { life } = phone;
			pickPhoto.mockImplementationOnce(
				life.mortal(() => wait(delayMs).then(() => photo)),
			);
			photos.push(photo);
			hands.current.pick().then(() => (photo.isShown = true));
		},
		save: () => {
			const picked = [...photos];
			hands.current.save(text => saved.push({ text, picked }));
		},
		back: () => view.unmount(),
		restart: async () => {
			view.unmount();
			// A photo that the kill cut off was never shown, and the form says so.
			photos = photos.filter(photo => photo.isShown);
			await phone.launch();
			pickPhoto.mockReset();
		},
	};

	open();
	for (const [step, [name, delayMs, pauseMs]] of steps.entries()) {
		await act(async () => void (await actions[name](step, delayMs)));
		if (!hands.current) open();
		await pass(pauseMs);
	}
	await pass(MINUTE);
	const leftInForm = phone.state().drafts.drafts.flatMap(draft => draft.files);
	view.unmount();
	phone.kill();
	return { ...world, saved, photos, leftInForm };
};

const check = async steps => {
	const { dispatcher, saved, photos, leftInForm } = await play(steps);
	const messages = await Promise.all(
		dispatcher.records("paid").map(async ({ payload }) => ({
			text: payload.text,
			photos: await Promise.all(
				payload.attachmentIds.map(id => dispatcher.getMedia(id).text()),
			),
		})),
	);
	const texts = messages.map(({ text }) => text);
	expect(texts).toEqual([...new Set(texts)]);
	for (const { text, picked } of saved) {
		expect(texts).toContain(text);
		const sentByThen = messages
			.slice(0, texts.indexOf(text) + 1)
			.flatMap(message => message.photos);
		expect(sentByThen).toEqual(expect.arrayContaining(picked.map(photo => photo.uri)));
	}
	const sent = messages.flatMap(message => message.photos);
	expect(sent).toEqual([...new Set(sent)]);
	expect(sent.length + leftInForm.length).toBe(photos.length);
	return messages;
};

const { setInterval, clearInterval } = globalThis;
beforeAll(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = true));
afterAll(() => Object.assign(globalThis, { setInterval, clearInterval }));

test("Save waits for a slow photo, and the next save is a record of its own", async () => {
	const steps = [
		["type", 0, 1],
		["pick", 3000, 1],
		["save", 0, 5000],
		["type", 0, 1],
		["save", 0, 1],
	];
	expect(await check(steps)).toEqual([
		{ text: "text 0", photos: ["photo 1"] },
		{ text: "text 3", photos: [] },
	]);
});

test("whatever was shown as saved is at dispatch once, with every photo", async () => {
	const anyStep = fc.tuple(
		fc.constantFrom("type", "type", "pick", "pick", "save", "save", "back", "restart"),
		fc.constantFrom(0, 1500, 5000),
		fc.constantFrom(0, 1, 400, 2000, 6000),
	);
	await fc.assert(
		fc.asyncProperty(
			fc.array(anyStep, { maxLength: 14, size: "max" }),
			async steps => void (await check(steps)),
		),
		{ seed: 1, numRuns: Number(process.env.SCHEDULES ?? 60), includeErrorInReport: true },
	);
});
