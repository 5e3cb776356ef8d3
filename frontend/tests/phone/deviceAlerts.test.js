import { waitFor } from "@testing-library/react-native";
import { haptics } from "../../device/haptics.js";
import { lifecycle } from "../../device/lifecycle.js";
import { callNumber, openMaps, shareTarget } from "../../device/links.js";
import { network } from "../../device/network.js";
import { notifications } from "../../device/notifications.js";
import { printHtml } from "../../device/printer.js";
import { speech } from "../../device/speech.js";
import { phone } from "../doubles/phone.js";

const isAndroid = phone.platform === "android";
const TARGET = { lat: 52.5, lon: -1e-7, label: "Gate (B) & q=evil#1" };

beforeEach(phone.reset);

test("a notification shows in the foreground, and its tap is heard once", async () => {
	phone.setPermission("notifications", "undetermined");
	expect(await notifications.requestAccess()).toBe(true);
	await notifications.show({ title: "New transport", data: { id: "t1" } });
	phone.tapNotification();
	const onOpened = jest.fn();
	const stop = notifications.onOpened(onOpened);
	phone.tapNotification();
	stop();
	notifications.onOpened(onOpened)();
	expect(onOpened.mock.calls).toEqual([[{ id: "t1" }]]);

	await notifications.show({ title: "New message" });
	expect(phone.tray).toMatchObject([{ interruptionLevel: "timeSensitive" }]);
	await notifications.clear();
	expect(phone.tray).toEqual([]);
});

test("speech and haptics work, and never reject", async () => {
	await speech.say("Break due", { urgent: true });
	await speech.say(undefined);
	await speech.say("a".repeat(5000));
	await haptics.warning();
	expect(phone.spoken).toEqual(["Break due", "a".repeat(500)]);
	expect(phone.vibrated).toEqual(["warning"]);
});

test("a cancelled print is no error", async () => {
	phone.cancelPrinting();
	await printHtml("<p>Report</p>");
	expect(phone.printed).toEqual(["<p>Report</p>"]);
});

test("maps fall back to the web, and then to false", async () => {
	await openMaps(TARGET);
	phone.removeApps("maps", "google.navigation", "geo");
	expect(await openMaps(TARGET)).toBe(true);
	expect(phone.opened.map(({ url }) => url.split(":")[0])).toEqual([
		isAndroid ? "google.navigation" : "maps",
		"https",
	]);
	phone.removeApps("maps", "google.navigation", "geo", "https");
	expect(await openMaps(TARGET)).toBe(false);
});

test("a target's label stays text", async () => {
	await shareTarget(TARGET);
	expect(phone.opened[0].url).toBe(
		isAndroid
			? "geo:52.500000,-0.000000?q=52.500000,-0.000000(Gate%20%28B%29%20%26%20q%3Devil%231)"
			: "https://maps.apple.com/?ll=52.500000,-0.000000&q=Gate%20%28B%29%20%26%20q%3Devil%231",
	);
});

test.each([{}, { lat: 0, lon: 0 }])("a stop at %j is found by its address", async at => {
	const target = { ...at, label: "Shop", address: "Quay 4 & 5" };
	await openMaps(target);
	await shareTarget(target);
	expect(phone.opened.map(({ url }) => url.replace("Quay%204%20%26%205", "…"))).toEqual(
		isAndroid
			? ["google.navigation:q=…", "geo:0,0?q=…"]
			: ["maps://?daddr=…&dirflg=d", "https://maps.apple.com/?q=…"],
	);
});

test.each([
	["+49 (0)30 123-456", "tel:+4930123456"],
	["Tel. (030) 123 456 ext. 7", "tel:030123456"],
	["*#06#", undefined],
	["ask at the gate", undefined],
])("calling %s opens %s", async (text, url) => {
	expect(await callNumber(text)).toBe(Boolean(url));
	expect(phone.opened[0]?.url).toBe(url);
});

test("the network reports its first state, real changes, and one missed while away", async () => {
	const states = [];
	const stop = network.watch(isOnline => states.push(isOnline));
	await waitFor(() => expect(states).toEqual([true]));
	phone.setAirplaneMode(true);
	phone.goToBackground();
	phone.setAirplaneMode(false, { silently: true });
	phone.goToForeground();
	await waitFor(() => expect(states).toEqual([true, false, true]));
	stop();
});

test("a return is reported once, and leaving is not", () => {
	const shown = [];
	const stop = lifecycle.onForeground(() => shown.push(lifecycle.isForeground()));
	phone.goToBackground();
	expect([lifecycle.isForeground(), shown]).toEqual([false, []]);
	phone.goToForeground();
	stop();
	expect(shown).toEqual([true]);
});
