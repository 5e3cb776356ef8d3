import { phone } from "../doubles/phone.js";

const buildWith = async (env, { isRelease = false, hasMapbox = false } = {}) => {
	await phone.kill();
	Object.assign(process.env, env);
	require("react-native").NativeModules.RNMBXModule = hasMapbox ? {} : undefined;
	globalThis.__DEV__ = !isRelease;
	const settings = require("../../device/settings.js");
	globalThis.__DEV__ = true;
	return { ...settings, ...require("../../device/MapboxMap.js") };
};

afterEach(() => {
	delete process.env.EXPO_PUBLIC_DISPATCH_URL;
	delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
	jest.useRealTimers();
});

test.each([
	[" HTTPS://Dispatch.example.com/api/ ", true, "https://dispatch.example.com/api"],
	["http://192.168.1.5:4000", false, "http://192.168.1.5:4000"],
])("the address %s is taken", async (url, isRelease, address) => {
	const { serviceAddress } = await buildWith(
		{ EXPO_PUBLIC_DISPATCH_URL: url },
		{ isRelease },
	);
	expect(serviceAddress).toEqual({ address });
});

test.each([
	["", "built without"],
	["dispatch.example.com", "not a plain web address"],
	["https://user:secret@example.com", "not a plain web address"],
	["http://dispatch.example.com", "not encrypted"],
])("the address '%s' is refused in a release: %s", async (url, reason) => {
	const { serviceAddress } = await buildWith(
		{ EXPO_PUBLIC_DISPATCH_URL: url },
		{ isRelease: true },
	);
	expect(serviceAddress).toEqual({ error: expect.stringContaining(reason) });
});

test("Mapbox needs both its token and its native half", async () => {
	const noToken = await buildWith({ EXPO_PUBLIC_MAPBOX_TOKEN: " " }, { hasMapbox: true });
	const noModule = await buildWith({ EXPO_PUBLIC_MAPBOX_TOKEN: "pk.test" });
	expect([noToken.canDrawMapbox, noModule.canDrawMapbox]).toEqual([false, false]);
});

test("the map mounts with telemetry off, follows the truck, and gives up if it cannot load", async () => {
	const { MapboxMap } = await buildWith(
		{ EXPO_PUBLIC_MAPBOX_TOKEN: "pk.test" },
		{ hasMapbox: true },
	);
	const { createElement } = require("react");
	const { act, fireEvent, render } = require("@testing-library/react-native");
	const onFail = jest.fn();
	const line = [
		{ lat: 52, lon: 13 },
		{ lat: 51, lon: 14 },
	];
	const props = {
		route: { line },
		pins: [],
		onFail,
		follow: { ...line[0], heading: 90 },
	};
	const view = render(createElement(MapboxMap, props));

	const map = await view.findByTestId("mapbox", {}, { timeout: 8000 });
	expect(map.props.sendsTelemetry).toBe(false);
	expect(view.getByTestId("mapbox-camera").props).toMatchObject({
		defaultSettings: { bounds: { sw: [13, 51], ne: [14, 52] } },
		centerCoordinate: [13, 52],
		heading: 90,
	});

	const across = { follow: { lat: -17, lon: 179.5 }, aim: { lat: -16, lon: -179.5 } };
	view.rerender(createElement(MapboxMap, { ...props, ...across }));
	expect(view.getByTestId("mapbox-camera").props.bounds).toEqual({
		sw: [179.5, -17],
		ne: [180.5, -16],
	});
	expect(view.getByTestId("mapbox-aim").props.shape.geometry.coordinates).toEqual([
		[179.5, -17],
		[180.5, -16],
	]);

	jest.useFakeTimers();
	fireEvent(map, "mapLoadingError");
	expect(onFail).not.toHaveBeenCalled();
	act(() => jest.advanceTimersByTime(2000));
	expect(onFail).toHaveBeenCalledTimes(1);
});
