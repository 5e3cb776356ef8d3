import { render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { useScreenAwake } from "../../device/keepAwake.js";
import { lifecycle } from "../../device/lifecycle.js";
import { Scanner, useCameraAccess } from "../../device/Scanner.js";
import { phone } from "../doubles/phone.js";

beforeEach(phone.reset);

test("the scanner gives the raw code to the latest handler", () => {
	const [first, second] = [jest.fn(), jest.fn()];
	render(<Scanner onCode={first} />);
	screen.rerender(<Scanner torch onCode={second} />);
	phone.scan("10LOT7\x1d3712", { type: "datamatrix" });
	expect([first.mock.calls, second.mock.calls]).toEqual([
		[],
		[["10LOT7\x1d3712", "datamatrix"]],
	]);
	expect(phone.isTorchOn).toBe(true);
	screen.unmount();
});

test("a label in the part of the frame that the view crops off is not read", () => {
	const [onCode, onUnseen] = [jest.fn(), jest.fn()];
	const view = render(<Scanner onCode={onCode} onUnseen={onUnseen} />);
	phone.showLabels([{ text: "ABOVE", y: -60 }]);
	phone.showLabels([{ text: "BELOW", y: 250 }]);
	phone.showLabels([{ text: "AT THE EDGE", y: 230 }]);
	phone.showLabels([{ text: "CODE 39", type: "code39" }]);
	expect(onCode.mock.calls.map(([code]) => code)).toEqual(["AT THE EDGE", "CODE 39"]);
	expect(onUnseen).toHaveBeenCalledTimes(2);
	view.unmount();
});

test("a camera that is already allowed is not asked for, which would pause the app", async () => {
	const onForeground = jest.fn();
	const stop = lifecycle.onForeground(onForeground);
	const { result, unmount } = renderHook(useCameraAccess);
	await waitFor(() => expect(result.current.state).toBe("granted"));
	expect(onForeground).not.toHaveBeenCalled();
	unmount();
	stop();
});

test("camera access is asked for, and checked again after the settings", async () => {
	phone.setPermission("camera", "undetermined", { answer: "denied" });
	const { result, unmount } = renderHook(useCameraAccess);
	expect(result.current.state).toBe("asking");
	await waitFor(() => expect(result.current.state).toBe("denied"));
	phone.goToBackground();
	phone.setPermission("camera", "granted");
	phone.goToForeground();
	await waitFor(() => expect(result.current.state).toBe("granted"));
	unmount();
});

test("the screen stays awake until the last view that asks for it has gone", () => {
	const [first, second] = [renderHook(useScreenAwake), renderHook(useScreenAwake)];
	first.unmount();
	expect(phone.isKeptAwake).toBe(true);
	second.unmount();
	expect(phone.isKeptAwake).toBe(false);
});
