import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually } from "./support/driver.js";
import { task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const storedText = async () =>
	(await phone.storage.multiGet(await phone.storage.getAllKeys())).join();

const sendMessage = async text => {
	await driver.tap("Messages");
	await driver.type("Message", text);
	await driver.tap("Send");
	await driver.sees(text);
	await driver.back();
};

test("sign-in names what is wrong, and stores the token in secure storage only", async () => {
	driver.launch();
	await driver.tap("Sign in");
	await driver.sees("Enter your company's code.", "Enter your password.");
	await driver.submitSignIn("paid", "wrong");
	await driver.sees("The company code, username or password is wrong.");
	phone.setAirplaneMode(true);
	await driver.submitSignIn();
	await driver.sees("Dispatch can't be reached.");
	phone.setAirplaneMode(false);
	await driver.signIn();

	const token = /[\w-]{20,}\.[\w-]{20,}/.exec(JSON.stringify([...phone.keychain]))[0];
	expect(await storedText()).not.toContain(token);
	expect(await storedText()).not.toContain(driver.service.password);

	await driver.tap("Settings");
	await driver.tap(/Stay signed in/, "switch");
	await eventually(() => expect(phone.keychain.size).toBe(0));
	await driver.relaunch();
	expect((await driver.field("Company code")).props.value).toBe("DEMO");
});

test("signing out names what is unsent and keeps it for that driver alone", async () => {
	await driver.start();
	await eventually(() => expect(phone.isTracking).toBe(true));
	phone.setAirplaneMode(true);
	await sendMessage("From the first driver");
	await driver.tap("Settings");
	await driver.tap("Sign out");
	await driver.sees("1 waiting to send", /stays on this phone/);
	await driver.tap("Sign out now");
	await driver.field("Company code");
	await eventually(() =>
		expect([phone.isTracking, phone.hasPeriodicTask]).toEqual([false, false]),
	);

	phone.setAirplaneMode(false);
	await driver.signIn("basic");
	await driver.sees("Dispatch has everything");
	await driver.signOut();
	expect(await driver.recordsOf("message.sent")).toEqual([]);

	await driver.signIn("paid");
	await driver.sees("Off duty", "Dispatch has everything");
	expect(await driver.recordsOf("message.sent")).toHaveLength(1);
	expect(phone.isTracking).toBe(false);
});

test("a 401 is announced and returns to Sign-in, which asks only for the password, and what was saved goes out after signing in again", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await sendMessage("Before the session ended");
	await driver.dispatcher.updateDriver("paid", { password: "a-new-password" });
	phone.goToBackground();
	phone.setAirplaneMode(false);
	await eventually(() =>
		expect(phone.notified).toMatchObject([{ title: "Sign in again" }]),
	);
	phone.goToForeground();
	await driver.relaunch();
	await driver.sees("Sign in again", /session has ended.* 1 record/);
	await driver.type("Password", "a-new-password");
	await driver.tap("Sign in");
	await driver.sees("Tachograph");
	await eventually(async () =>
		expect(await driver.recordsOf("message.sent")).toHaveLength(1),
	);
});

test("the outbox lists what waits and what failed, with Send now and Retry", async () => {
	await driver.arriveWith(
		transportWith([task("photo", "photo", { label: "Delivery note" })]),
	);
	await driver.sees("Sent to dispatch");
	phone.setAirplaneMode(true, { silently: true });
	phone.queuePhoto({ label: "note" });
	await driver.tap("Take photo");
	await driver.sees("Done", "On the phone");
	await driver.back();
	await driver.tap(/1 waiting to send/);
	await driver.sees("Delivery note", "Dispatch can't be reached.");

	const [name] = phone.keptFiles;
	const bytes = phone.readFile(name);
	await driver.tap("Send now");
	phone.deleteFile(name);
	phone.setAirplaneMode(false);
	await driver.sees("Failed to send", "The file is no longer on this phone.");
	await require("../../device/files.js").files.keepBase64(bytes.toString("base64"), name);
	await driver.tap("Retry");
	await driver.sees("Dispatch has everything");
});

test("changing vehicle keeps the outbox, and the trailers belong to the vehicle", async () => {
	const couple = async () => {
		await driver.tap("Trailers");
		await driver.sees("Nothing coupled");
		await driver.tap("Couple");
		await driver.type("Unit ID", "t 1");
		await driver.tap("Couple unit");
		await driver.sees("T1");
		await driver.back();
	};
	const changeTo = async plate => {
		await driver.tap(/change vehicle/);
		await driver.tap(plate);
	};
	await driver.start();
	phone.setAirplaneMode(true);
	await couple();
	await changeTo(/202/);
	await driver.sees("1 waiting to send");
	await couple();
	phone.setAirplaneMode(false);
	await driver.sees("Dispatch has everything");
	await changeTo(/101/);
	await driver.tap("Trailers");
	await driver.sees("Nothing coupled");
	const { couplings } = await driver.dispatcher.getDriver("paid");
	expect(
		couplings.map(({ vehicleId, uncoupledAt }) => [vehicleId, Boolean(uncoupledAt)]),
	).toEqual([
		["truck-1", true],
		["truck-2", false],
	]);
});

test("a crash in a screen shows a way back, and the outbox keeps sending", async () => {
	jest.doMock("../../screens/TachographScreen.js", () => ({
		TachographScreen: () => {
			throw new Error("A planted crash");
		},
	}));
	const logged = jest.spyOn(console, "error").mockImplementation(() => {});
	await driver.start();
	jest.dontMock("../../screens/TachographScreen.js");
	phone.setAirplaneMode(true);
	await sendMessage("Before the crash");
	await driver.tap("Tachograph");
	await driver.sees("This screen has stopped");
	phone.setAirplaneMode(false);
	await eventually(async () =>
		expect(await driver.recordsOf("message.sent")).toHaveLength(1),
	);
	await driver.tap("Back to the start");
	await driver.sees("No transport assigned.");
	logged.mockRestore();
});

test("an app built without the service's address says so", async () => {
	process.env.EXPO_PUBLIC_DISPATCH_URL = "";
	driver.launch();
	await driver.sees("The app is not set up", /EXPO_PUBLIC_DISPATCH_URL/);
	expect(phone.requests).toEqual([]);
});

test("Home names no transport until dispatch has answered, and tells of a wrong clock", async () => {
	driver.launch();
	await driver.submitSignIn();
	await driver.sees("HH-FD 101");
	phone.setAirplaneMode(true);
	await phone.kill();
	await phone.storage.multiRemove(["copy/cursor"]);
	driver.launch();
	await driver.tap(/101/);
	await driver.sees("No answer from dispatch yet");
	expect(driver.shows("No transport assigned.")).toBe(false);

	const trueNow = Date.now;
	const fastClock = jest.spyOn(Date, "now").mockImplementation(() => trueNow() + 720_000);
	phone.setAirplaneMode(false);
	try {
		await driver.sees("No transport assigned.", "This phone's clock is 12 minutes fast");
	} finally {
		fastClock.mockRestore();
	}
});

test("speed camera warnings stay with the driver who switched them on", async () => {
	const areOnFor = async username => {
		await driver.signIn(username);
		await driver.tap("Settings");
		const { props } = await eventually(() =>
			driver.view.getByRole("switch", { name: /Speed camera/ }),
		);
		await driver.back();
		return props.accessibilityState?.checked ?? props["aria-checked"];
	};
	await driver.start("paid");
	await driver.tap("Settings");
	await driver.tap(/Speed camera/, "switch");
	await driver.back();
	await driver.signOut();
	expect(await areOnFor("paid")).toBe(true);
	await driver.signOut();
	expect(await areOnFor("basic")).toBe(false);
});

test("on an Outbox card, a message that runs from right to left cannot turn its time", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await sendMessage("رصيف 4");
	await driver.tap(/1 waiting to send/);
	await driver.sees(/\d · \u2068رصيف 4\u2069$/);
});
