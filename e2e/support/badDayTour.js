import {
	label,
	task,
	transportWith,
} from "../../frontend/tests/phone/support/transports.js";

const CODES = ["PAL-101", "PAL-102", "PAL-103", "PAL-104", "PAL-105", "PAL-106"];

const roundOf = () => {
	const count = task("count", "quantity", {
		label: "Crates",
		expectedNumber: 18,
		unit: "crates",
	});
	const plan = transportWith(
		[task("first", "photo")],
		[...CODES.map(label), count, task("sign", "signature")],
	);
	const names = ["Hansen Bakery", "Nordlicht Market"];
	const stops = plan.stops.map((stop, index) => ({
		...stop,
		kind: "unload",
		name: names[index],
		reference: `DN-70${index}`,
		cargo: "6 pallets, 18 crates",
	}));
	return { ...plan, reference: "TR-2050", vehicleId: "truck-2", stops };
};

/** The screens of a round with a closed stop, a wait, a refused pallet and a stop that is moved. */
export const tourABadDay = async (app, look) => {
	const taps = async (...names) => {
		for (const name of names) await app.tap(name);
	};
	await app.dispatcher.putTransport(roundOf());
	await app.signIn();
	await taps("Accept", "Open stop", /^Photo/);
	await look("arrive-first");
	await taps("Close", /^Can't do this stop/);
	await app.tap("Closed", "radio");
	await app.tap("Come back later");
	await app.sees("Next stop");
	await look("stop-come-back");

	await taps("Next stop", /^Arrived earlier/);
	await look("earlier-time");
	await taps("Close", "Arrived", "Correct times or undo");
	await look("corrections");
	await taps("Close", "Waiting", "Scan labels");
	await look("work-began");
	await app.holdUp(...CODES.slice(0, 5));
	await app.tap("Just now");
	await app.sees("5 of 6");
	await app.lookAway();
	await app.tap(/^PAL-101/);
	await app.takePhoto("leaning", () => app.tap("Refused", "radio"));
	await app.control("Remove photo 1").waitFor();
	await look("label");
	await taps("Save", /^PAL-106/);
	await app.tap("Missing", "radio");
	await app.tap("Save");
	await look("scanner-fates");
	await app.tap("Continue");
	await app.sees("As expected");
	await look("quantity-expected");
	await app.back();
	await app.tap("Departed");
	await app.tap("Customer refused", "radio");
	await app.control("All of them", "switch").scrollIntoViewIfNeeded();
	await look("kept-goods");
	await taps("Close", "Enter quantity");
	await app.type("Quantity", "17");
	await app.tap("Missing", "radio");
	await app.tap("Save");
	await app.type("Remark", "Cartons not opened");
	await app.sign();
	await look("signature-problems");
	await taps("Save signature", "Report damage");
	await app.type("What is damaged?", "Dent");
	await app.back();
	await app.tap("Departed");
	await look("unsaved");
	await taps("Discard Damage report", /^Left Nordlicht/);
	await app.sees("Still on board", "Try again");
	await look("stop-refused");
	await app.tap("Left it somewhere");
	await app.type("Where, or with whom?", "Depot, bay 4");
	await look("leave-goods");
	await taps("Save", /^Depot, bay 4/);
	await look("goods-left");
	await taps("Yes, take it back", /^All stops and route/);
	await look("transport-bad-day");
	await app.back();
	await app.back();
	await app.sees("Come back to: Hansen Bakery");
	await look("home-bad-day");

	await taps("Open stop", "Arrived");
	await app.stopIsAtDispatch();
	const plan = roundOf();
	Object.assign(plan.stops[0], {
		name: "Hansen Warehouse",
		address: "Mill Lane 9",
		lat: 51,
	});
	await app.dispatcher.putTransport(plan);
	await app.tap("Got it");
	await app.page.getByText("Dispatch has since moved this stop").scrollIntoViewIfNeeded();
	await look("stop-moved");
	await taps(/^All stops and route/, /Nordlicht Market/, "Try again", "Arrived");
	await app.sees("When did you leave Hansen Bakery?");
	await look("forgotten-departure");
};
