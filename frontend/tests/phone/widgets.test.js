import { fireEvent, render } from "@testing-library/react-native";
import { Profiler } from "react";
import { KeyboardAvoidingView, ScrollView, TextInput } from "react-native";
import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually } from "./support/driver.js";
import { label, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const ancestorsOf = node =>
	node.parent ? [node.parent, ...ancestorsOf(node.parent)] : [];

test("a sheet stands over the whole app, takes the keyboard from its list, and closes on Back", async () => {
	await driver.dispatcher.putTransport(transportWith([]));
	await driver.start();
	await driver.tap("Transports");
	await driver.tap("Reject");
	const field = await driver.field("Reason");
	const avoiders = driver.view.UNSAFE_getAllByType(KeyboardAvoidingView);
	const giveWay = avoiders.filter(({ props }) => props.enabled !== false);
	expect(giveWay.length).toBe(1);
	expect(ancestorsOf(field).includes(giveWay[0])).toBe(true);
	expect(ancestorsOf(field).filter(({ type }) => type === "RCTScrollView").length).toBe(
		1,
	);
	expect(driver.view.queryAllByRole("button", { name: "Accept" }).length).toBe(0);

	await driver.back();
	await driver.seesNo("Why reject it?");
	await driver.sees("Active");

	await driver.tap("Reject");
	await driver.dispatcher.sendMessage("paid", { text: "Call me" });
	await eventually(() => expect(phone.notified.at(-1).body).toBe("Call me"));
	phone.tapNotification();
	await driver.sees("Call me");
	expect(driver.shows("Why reject it?")).toBe(false);

	await driver.tap("Attach");
	phone.queuePhoto({ label: "gate" });
	await driver.tap("Choose from gallery");
	await driver.sees("photo.jpg");
});

test("a sheet's field takes the focus, and is never drawn with the text from before a key", async () => {
	let field;
	const drawn = [];
	driver.startHeadless();
	driver.open(app => (
		<Profiler id="app" onRender={() => field && drawn.push(field.props.value)}>
			{app}
		</Profiler>
	));
	await driver.dispatcher.putTransport(transportWith([label("PAL-1"), label("PAL-2")]));
	await driver.signIn();
	for (const step of ["Accept", "Open stop", "Arrived", /^Scan/]) await driver.tap(step);

	await eventually(() => expect(phone.isScanning).toBe(true));
	phone.showLabels([{ text: "PAL-2", y: -80 }]);
	await driver.sees(/Move closer/, "0 of 2");

	await driver.tap("Type code");
	field = await driver.field("Code");
	expect(field.props.autoFocus).toBe(true);
	await driver.type("Code", "P");
	await eventually(() => expect(new Set(drawn)).toEqual(new Set(["P"])));
	field = undefined;
});

test("when the keyboard takes a form's room, the field in use stays in view", () => {
	const { Scroll } = require("../../components/Screen.js");
	const view = render(<Scroll />);
	const scroll = view.UNSAFE_getByType(ScrollView);
	// The preset gives every ScrollView the same function.
	scroll.instance.scrollTo.mockClear();
	const focused = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
		measureLayout: (_content, answer) => answer(0, 600, 300, 56),
	});
	const resize = height =>
		fireEvent(scroll, "layout", { nativeEvent: { layout: { height } } });
	fireEvent.scroll(scroll, { nativeEvent: { contentOffset: { y: 100 } } });
	resize(700);
	resize(300);
	// Android's own ScrollView does this.
	expect(scroll.instance.scrollTo.mock.calls).toEqual(
		phone.platform === "ios" ? [[{ y: 372 }]] : [],
	);
	focused.mockRestore();
	view.unmount();
});

test("one row that the phone can't read costs only that row, and the driver is told", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await driver.tap("Messages");
	for (const text of ["Damaged", "Whole"]) {
		await driver.type("Message", text);
		await driver.tap("Send");
		await driver.sees(text);
	}
	await eventually(async () =>
		expect((await driver.field("Message")).props.value).toBe(""),
	);
	const rows = await phone.storage.multiGet(await phone.storage.getAllKeys());
	const [key] = rows.find(([name, text]) => /^outbox/.test(name) && /Damaged/.test(text));
	phone.storage.damage(key);

	phone.setAirplaneMode(false, { silently: true });
	await driver.relaunch();
	await driver.sees("1 saved record can't be read");
	await eventually(async () =>
		expect(await driver.recordsOf("message.sent")).toMatchObject([
			{ payload: { text: "Whole" } },
		]),
	);
});
