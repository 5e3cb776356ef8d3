import { fireEvent } from "@testing-library/react-native";
import { world } from "../doubles/hardware.js";
import { phone } from "../doubles/phone.js";
import { DEPOT, driverWithPhone, eventually } from "./support/driver.js";
import { transportWith } from "./support/transports.js";

const driver = driverWithPhone();

// The tests step through days and type times, so the phone's clock starts each at noon.
const trueNow = Date.now;
beforeEach(() => {
	const aheadMs = new Date(trueNow()).setHours(12, 0, 0, 0) - trueNow();
	Date.now = () => trueNow() + aheadMs;
});
afterAll(() => {
	Date.now = trueNow;
});

const driverShows = expected =>
	eventually(async () => {
		const record = await driver.dispatcher.getDriver("paid");
		expect(record).toMatchObject(expected);
		return record;
	});

test("messages carry text, files and positions both ways", async () => {
	const file = await driver.dispatcher.uploadFile({
		bytes: "%PDF permit",
		name: "permit.pdf",
		mime: "application/pdf",
	});
	await driver.dispatcher.sendMessage("paid", {
		text: "Your permit",
		attachmentIds: [file.id],
	});
	await driver.start();
	await driver.tap("Messages, 1 unread");
	await driver.tap("permit.pdf");
	await eventually(() => expect(String(phone.opened[0].content)).toBe("%PDF permit"));

	phone.queueDocument({ name: "toll.csv", mime: "text/csv", content: "12,50" });
	await driver.tap("Attach");
	await driver.tap(/Choose file/);
	await driver.sees("toll.csv");
	await driver.type("Message", "Toll receipt");
	await driver.tap("Send");
	await driver.tap("Send my position");
	const { messages } = await driverShows({
		messages: [
			{ readAt: expect.any(String) },
			{ text: "Toll receipt", attachments: [{ name: "toll.csv" }] },
			{ position: DEPOT },
		],
	});
	const sent = await eventually(() =>
		driver.dispatcher.getMedia(messages[1].attachmentIds[0]),
	);
	expect(Buffer.from(sent).toString()).toBe("12,50");
	await driver.back();
	await driver.seesNo(/unread/);
});

test("a message counts as read only once it has been on screen", async () => {
	const ROW = 100;
	const layOut = (target, y, height) =>
		fireEvent(target, "layout", {
			nativeEvent: { layout: { x: 0, y, width: 390, height } },
		});
	// The thread is upside down, and two rows high.
	const scrollBack = (rows, ...newestFirst) => {
		const thread = driver.view
			.UNSAFE_getByProps({ inverted: true })
			.findByType("RCTScrollView");
		layOut(thread, 0, 2 * ROW);
		newestFirst.forEach((text, row) =>
			layOut(driver.view.getByText(text), row * ROW, ROW),
		);
		fireEvent.scroll(thread, {
			nativeEvent: {
				contentOffset: { x: 0, y: rows * ROW },
				contentSize: { width: 390, height: newestFirst.length * ROW },
				layoutMeasurement: { width: 390, height: 2 * ROW },
			},
		});
	};
	const unreadAre = texts =>
		eventually(async () => {
			const { messages } = await driver.dispatcher.getDriver("paid");
			expect(messages.filter(({ readAt }) => !readAt).map(({ text }) => text)).toEqual(
				texts,
			);
		});
	for (const text of ["First", "Second", "Third"])
		await driver.dispatcher.sendMessage("paid", { text });
	await driver.start();
	await driver.tap("Messages, 3 unread");
	await driver.sees("Third");
	scrollBack(0, "Third", "Second", "First");
	await unreadAre(["First"]);
	scrollBack(1, "Third", "Second", "First");
	await unreadAre([]);

	await driver.dispatcher.sendMessage("paid", { text: "Load cancelled" });
	await driver.sees("Show 1 unread");
	await unreadAre(["Load cancelled"]);
	scrollBack(0, "Load cancelled", "Third", "Second", "First");
	await unreadAre([]);
});

test("an old fix is not sent as the position, and the composer shows the error of what was tried last", async () => {
	phone.losePosition({ ...DEPOT, time: Date.now() - 90_000 });
	await driver.start();
	await driver.tap("Messages");
	await driver.tap("Send my position");
	await driver.sees(/no position yet/);

	phone.fillDisk();
	phone.queueDocument({ name: "toll.csv", mime: "text/csv", content: "12,50" });
	await driver.tap("Attach");
	await driver.tap(/Choose file/);
	await driver.sees(/storage is full/);
	expect(driver.shows(/no position yet/)).toBe(false);

	await driver.type("Message", "a".repeat(4001));
	await driver.tap("Send");
	await driver.sees(/too long/);
	expect(driver.shows(/storage is full/)).toBe(false);
});

test("an uncoupling that can't be saved says so, and is saved at the next try", async () => {
	await driver.start();
	await driver.tap("Trailers");
	await driver.tap("Couple");
	await driver.type("Unit ID", "T1");
	await driver.tap("Couple unit");
	await driverShows({ couplings: [{ unitId: "T1" }] });

	phone.storage.capBytes = 0;
	await driver.tap("Uncouple");
	await driver.tap("Uncouple here");
	await driver.sees(/storage is full/);
	phone.storage.capBytes = Infinity;
	await driver.tap("Uncouple here");
	await driver.sees("Nothing coupled");
	await driverShows({ couplings: [{ unitId: "T1", uncoupledAt: expect.any(String) }] });
});

test("a message is sent while the phone is still looking for its position", async () => {
	phone.hangPosition();
	await driver.start();
	await driver.tap("Messages");
	await driver.tap("Send my position");
	await driver.type("Message", "At gate 3");
	await driver.tap("Send");
	await driverShows({ messages: [{ text: "At gate 3" }] });
});

test("an unsent activity can be edited or deleted, also once it has left in the meantime", async () => {
	const enter = async (activity, start, end) => {
		await driver.tap(new RegExp(activity), "radio");
		await driver.type("Start time", start);
		await driver.type("End time", end);
		await driver.tap("Save record");
	};
	await driver.start();
	phone.setAirplaneMode(true);
	await driver.tap("Status");
	await driver.tap("Activity log");
	await driver.tap("New record");
	await driver.tap("Start: day before");
	await driver.type("Start time", "8");
	await driver.back();
	await driver.tap("New record");
	await driver.sees(/locked as soon as dispatch has it/);
	expect(driver.view.queryByRole("button", { name: "Start: day after" })).toBeNull();
	await driver.tap("Start: day before");
	await enter("Waiting", "8", "9.30");
	await driver.tap("New record");
	await enter("Loading", "9:00", "10:00");
	await driver.sees(/This overlaps Waiting/);
	await enter("Loading", "930", "10:00");
	await driver.tap(/09:30 – 10:00/);
	await driver.tap("Delete");
	await driver.tap("Delete record");

	await driver.tap(/08:00 – 09:30/);
	phone.setAirplaneMode(false);
	await driverShows({ statuses: [{ activity: "waiting", manual: true }] });
	await enter("Break", "8", "8:45");
	await driver.sees("08:00 – 08:45", "Sent to dispatch");
	await driverShows({ statuses: [{ activity: "break" }] });
	await driver.tap(/08:00 – 08:45/);
	await driver.sees("This record is locked");
});

test("an edit that was left unsaved cannot change a record that dispatch has got since", async () => {
	await driver.start();
	phone.setAirplaneMode(true);
	await driver.tap("Status");
	await driver.tap("Customs");
	await driver.tap("Status");
	await driver.tap("Activity log");
	await driver.tap(/Customs/);
	await driver.type("Note (optional)", "Changed later");
	phone.setAirplaneMode(false);
	await driverShows({ statuses: [{ activity: "Customs" }] });
	await eventually(() => {
		phone.goToBackground();
		phone.goToForeground();
		expect(driver.shows("This record is locked")).toBe(true);
	});
	for (let screens = 3; screens > 0; screens--) await driver.back();
	await driver.tap("Save or discard");
	await driver.tap(/Open to save/);
	await driver.sees("This record is locked");
	expect(driver.shows("Save record")).toBe(false);
	await driver.tap("Discard my changes");
	await driver.seesNo("Save or discard");
});

test("a form gets its photo, or asks again, when the screens end under the camera and the app lives on", async () => {
	await driver.start();
	await driver.tap("Refuel");
	await driver.tap("Add refuel");
	await driver.type("Litres", "300");
	phone.queuePhoto({ staysOpen: true });
	await driver.tap("Photo of receipt");
	await eventually(() => expect(world.hardware.photos).toEqual([]));
	driver.view.unmount();
	phone.leavePendingPhoto({ label: "receipt" });
	driver.open();

	expect((await driver.field("Litres")).props.value).toBe("300");
	if (phone.platform === "ios") await driver.sees(/Take the photo again/);
	else await eventually(() => driver.view.getByLabelText("Remove photo 1"));
});

test("without location, the buttons explain and link to settings, and the trail has no coordinates", async () => {
	phone.setPermission("location", "denied");
	await driver.start();
	await driver.tap("Status");
	await driver.sees("The app may not use your location");
	await driver.tap("Open settings");
	await driver.type("Note (optional)", "Gate 3");
	await driver.tap("Customs");
	const { statuses } = await driverShows({
		statuses: [{ activity: "Customs", note: "Gate 3" }],
	});
	expect(statuses[0].lat).toBeUndefined();

	await driver.tap("Messages");
	await driver.tap("Send my position");
	await driver.sees(/your position can't be sent/, "Open settings");
	expect([phone.opened, phone.isTracking]).toEqual([[{ kind: "settings" }], false]);
});

test("Navigate follows the setting, and truck navigation copes with a broken line", async () => {
	const navigateWith = async navType => {
		await driver.tap("Settings");
		await driver.tap(navType, "radio");
		await driver.back();
		await driver.tap("Open stop");
		await driver.tap("Navigate");
	};
	await driver.dispatcher.putTransport({
		...transportWith([]),
		routePolyline: "broken!",
	});
	await driver.start();
	await driver.tap("Accept");
	await navigateWith(/Other/);
	await eventually(() =>
		expect(JSON.stringify(phone.opened)).toMatch(/geo:50\.0|"share"/),
	);
	await driver.back();
	await navigateWith(/Truck navigation/);
	await driver.sees(/In a straight line to 1 Quay Road/, "1.1 km north");
});

test("older temperatures are fetched, and say so when they can't be", async () => {
	await driver.dispatcher.addTemperatures([
		{ vehicleId: "truck-1", sensor: "Front", at: "2025-03-14T12:00:00Z", celsius: -18 },
	]);
	await driver.start();
	await driver.tap("Tachograph");
	await driver.sees("No data");
	await driver.back();
	phone.setAirplaneMode(true);
	await driver.tap("Temperature");
	await driver.tap(/Dates/, "radio");
	await driver.type("First day", "03/04/2025");
	await driver.type("Last day", "15.3.25");
	await driver.tap("Show readings");
	await driver.sees(/either way round/);
	await driver.type("First day", "13/03/2025");
	await driver.tap("Show readings");
	await driver.sees("These readings are not on the phone");
	expect(driver.shows("Print")).toBe(false);
	phone.setAirplaneMode(false);
	await driver.tap("Try again");
	await driver.sees("-18.0 °C", "Print");
	const chart = driver.view.getByLabelText("Temperature chart for Front");
	expect(chart.findAllByType("RNSVGTSpan").map(({ props }) => props.content)).toContain(
		"-18°",
	);
});
