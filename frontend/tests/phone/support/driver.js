import { act, fireEvent, render } from "@testing-library/react-native";
import { createElement } from "react";
import { Dimensions } from "react-native";
import { shareProcess } from "../../../../backend/tests/shareProcess.js";
import { DOUBLE_TAP_MS } from "../../../components/tapGuard.js";
import { world } from "../../doubles/hardware.js";
import { phone } from "../../doubles/phone.js";
import { asIfWithin, settle, skippableWait } from "../../doubles/timers.js";

const PATIENCE_MS = 40_000;
const POLL_MS = 30;
const BETWEEN_TAPS_MS = 400;
export const DEPOT = { lat: 49.99, lon: 8 };

const missing = what => {
	throw new Error(`Not on screen: ${what}`);
};

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Repeats `check` until it stops throwing, and answers what it does. */
export const eventually = async (check, patience = PATIENCE_MS) => {
	const deadline = performance.now() + patience;
	for (;;) {
		try {
			return await check();
		} catch (error) {
			if (performance.now() > deadline) throw error;
			await pause(POLL_MS);
		}
	}
};

/**
 * Gives each test of a file a new phone and a new service, and answers the hands and eyes
 * of a driver who uses the real screens.
 */
export const driverWithPhone = () => {
	let view;
	let liftFinger;
	const upright = Dimensions.get("window");

	const control = (name, role = "button") =>
		view.queryAllByRole(role, { name }).at(-1) ?? missing(`${role} ${name}`);
	const enabledControl = async (name, role) => {
		await liftFinger?.();
		return eventually(() => {
			const found = control(name, role);
			if (found.props.accessibilityState?.disabled)
				throw new Error(`${name} is disabled.`);
			return found;
		});
	};

	const press = target => {
		fireEvent.press(target);
		liftFinger = skippableWait(DOUBLE_TAP_MS);
	};

	const driver = {
		get view() {
			return view;
		},

		/** Starts the process as the system does for a background task: with no screen. */
		startHeadless: () => {
			jest.doMock("expo", () => ({
				...jest.requireActual("expo"),
				registerRootComponent: () => {},
			}));
			require("../../../index.js");
		},

		open: (wrap = app => app) => {
			view = render(wrap(createElement(require("../../../App.js").default)));
			world.run.views.add(view);
		},

		launch: () => {
			driver.startHeadless();
			driver.open();
		},

		relaunch: async () => {
			await phone.kill();
			driver.launch();
		},

		tap: async (name, role) => press(await enabledControl(name, role)),

		/** The second tap lands on the same button, or on `thenThere` once that has its place. */
		doubleTap: async (name, thenThere) => {
			const first = await enabledControl(name);
			await asIfWithin(BETWEEN_TAPS_MS, async () => {
				press(first);
				press(first);
				await settle();
				const second = thenThere
					? await eventually(() => control(thenThere))
					: view.queryAllByRole("button", { name }).at(-1);
				if (second) press(second);
			});
		},

		field: name =>
			eventually(() => {
				const input = view
					.getAllByLabelText(name)
					.find(({ type }) => type === "TextInput");
				expect(input).toBeDefined();
				return input;
			}),

		type: async (name, text) => {
			await liftFinger?.();
			fireEvent.changeText(await driver.field(name), text);
		},

		sees: async (...texts) => {
			for (const text of texts)
				await eventually(() => driver.shows(text) || missing(text));
		},

		/** In words, or as a mark that a screen reader names. */
		shows: text =>
			view.queryAllByText(text).length > 0 ||
			view.queryAllByLabelText(text).some(({ props }) => props.role === "img"),

		seesNo: text => eventually(() => expect(driver.shows(text)).toBe(false)),

		back: async () => {
			await eventually(() => expect(phone.pressBack()).toBe(true));
			await pause(POLL_MS);
		},

		scan: async (code, options) => {
			await eventually(() => expect(phone.isScanning).toBe(true));
			phone.scan(code, options);
		},

		/** `points` are `[x, y]` on the pad. */
		draw: async (...points) => {
			const {
				fireGestureHandler,
				getByGestureTestId,
			} = require("react-native-gesture-handler/jest-utils");
			await eventually(() => view.getByLabelText("Signature pad"));
			const events = [points[0], ...points].map(([x, y]) => ({ x, y }));
			act(() => fireGestureHandler(getByGestureTestId("pen"), events));
			await pause(POLL_MS);
		},

		submitSignIn: async (username = "paid", password = driver.service.password) => {
			await driver.type("Company code", " demo ");
			await driver.type("Username", username);
			await driver.type("Password", password);
			await driver.tap("Sign in");
		},

		signIn: async username => {
			await driver.submitSignIn(username);
			await driver.tap(/101/);
			await driver.sees("Tachograph");
			await driver.seesNo(/Asking dispatch/);
		},

		signOut: async () => {
			await driver.tap("Settings");
			await driver.tap("Sign out");
			await driver.tap("Sign out now");
			await driver.field("Company code");
		},

		start: async username => {
			driver.launch();
			await driver.signIn(username);
		},

		/** Signs in, accepts the transport and opens its first stop. */
		startAtStop: async transport => {
			await driver.dispatcher.putTransport(transport);
			await driver.start();
			await driver.tap("Accept");
			await driver.tap("Open stop");
		},

		arriveWith: async transport => {
			await driver.startAtStop(transport);
			await driver.tap("Arrived");
			await driver.sees("At the stop");
		},

		/** The dispatcher's record of transport T1, once it matches `expected`. */
		dispatchShows: expected =>
			eventually(async () => {
				const transport = await driver.dispatcher.getTransport("T1");
				expect(transport).toMatchObject(expected);
				return transport;
			}),

		recordsOf: async (kind, username = "paid") =>
			(await driver.dispatcher.records(username)).filter(record => record.kind === kind),
	};

	const services = shareProcess();
	afterAll(services.end);

	beforeEach(async () => {
		driver.service = await services.start();
		driver.dispatcher = driver.service.dispatcher;
		process.env.EXPO_PUBLIC_DISPATCH_URL = driver.service.url;
		phone.reset();
		phone.setPosition(DEPOT);
	});

	afterEach(async () => {
		await phone.kill();
		Dimensions.set({ window: upright });
		await driver.service.stop();
	});

	return driver;
};
