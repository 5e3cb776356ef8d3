import assert from "node:assert/strict";
import { test } from "node:test";
import { unreachableError } from "../../../contract/apiError.js";
import { noticeDismissed } from "../../store/slices/copySlice.js";
import { endSession } from "../../store/thunks/sessionThunks.js";
import { acceptTransport } from "../../store/thunks/transportThunks.js";
import { arriveAtStop } from "../../store/thunks/visitThunks.js";
import { FIRST_STOP, planOf } from "./support/plans.js";
import { MINUTE, PLATFORMS, startShift } from "./support/world.js";

const PLAN = planOf();
const at = address => ({ ...PLAN, stops: [{ ...PLAN.stops[0], address }] });

const noticesOn = phone =>
	phone
		.state()
		.copy.notices.filter(({ heldFor, lines }) => !heldFor && lines.length > 0)
		.map(({ title, lines }) => [title, ...lines]);

test("a notice tells each change, also a change back, and nothing that no longer holds", async () => {
	const { phone, dispatcher, pass } = await startShift({ plan: at("X") });
	const change = async plan => {
		dispatcher.putTransport(plan);
		await pass(MINUTE);
		return noticesOn(phone).flatMap(([, ...lines]) => lines);
	};
	assert.deepEqual(await change(at("Y")), ["Y: new address, Y"]);
	await phone.launch();
	assert.deepEqual(await change({ ...at("Z"), cargo: "Sand" }), [
		"Z: new address, Z",
		"The cargo is now: Sand",
	]);
	assert.deepEqual(await change(at("X")), [
		"X: new address, X",
		"The cargo is now: Pallets",
	]);
	await change(at("Y"));
	phone.dispatch(noticeDismissed("plan T1"));
	assert.deepEqual(await change(at("X")), ["X: new address, X"]);
});

for (const platform of PLATFORMS) {
	test(`a driver hears what changed while another used the phone, and the other does not (${platform})`, async () => {
		const { phone, dispatcher, pass } = await startShift({ plan: PLAN, platform });
		for (const id of ["T2", "T3", "T4"]) dispatcher.putTransport({ ...PLAN, id });
		await pass(MINUTE);
		for (const transportId of ["T1", "T2", "T3"])
			await phone.dispatch(acceptTransport(transportId));
		await pass(MINUTE);
		const handTo = async username => {
			await phone.dispatch(endSession());
			await phone.signIn(username);
			await pass(MINUTE);
		};

		await handTo("noreject");
		dispatcher.withdraw("T1");
		dispatcher.putTransport({ ...at("Mill Lane"), id: "T2" });
		dispatcher.withdraw("T3");
		dispatcher.putTransport({ ...PLAN, id: "T3" });
		await phone.launch();
		await pass(MINUTE);
		assert.deepEqual(noticesOn(phone), []);

		await handTo("paid");
		assert.deepEqual(noticesOn(phone).sort(), [
			[
				"Transport T1 was withdrawn",
				"It is no longer yours. All that you recorded still goes to dispatch.",
			],
			["Transport T2 has changed", "Mill Lane: new address, Mill Lane"],
			["Transport T3 has changed", "Dispatch has offered it to you anew."],
		]);
	});
}

for (const [name, shown] of [
	["Marta Keller", "Marta Keller"],
	["ليلى", "\u2068ليلى\u2069"],
]) {
	test(`a driver is told that ${name} did the transport that they were given`, async () => {
		const { phone, addPhone, dispatcher, pass } = await startShift({ plan: PLAN });
		dispatcher.updateDriver("paid", { name });
		const next = addPhone();
		await next.launch();
		await next.signIn("noreject");
		phone.network = () => Promise.reject(unreachableError());
		await phone.dispatch(arriveAtStop(FIRST_STOP));
		await phone.saveResult(1);
		dispatcher.putTransport({ ...PLAN, driverId: "noreject" });
		await pass(MINUTE);

		phone.network = null;
		await pass(11 * MINUTE);
		assert.deepEqual(noticesOn(next), [
			[`${shown} has done Transport T1`, `${shown} was at Dock Road 1.`],
		]);
		assert.equal(next.alerts.shown.at(-1).body, `${shown} was at Dock Road 1.`);
	});
}

test("a transport that was withdrawn and offered again out of signal raises an alert, and tells what is new", async () => {
	const { phone, dispatcher, pass, goOffline, goOnline } = await startShift({
		plan: PLAN,
	});
	await phone.dispatch(acceptTransport("T1"));
	await pass(MINUTE);
	const alerts = phone.alerts.shown.length;
	goOffline();
	dispatcher.withdraw("T1");
	dispatcher.putTransport(at("Mill Lane"));
	goOnline();
	await pass(11 * MINUTE);
	assert.deepEqual(
		phone.alerts.shown.slice(alerts).map(({ title }) => title),
		["New transport: Transport T1"],
	);
	assert.deepEqual(noticesOn(phone), [
		[
			"Transport T1 has changed",
			"Dispatch has offered it to you anew.",
			"Mill Lane: new address, Mill Lane",
		],
	]);
});

test("a job that goes while its return is still on show is told as withdrawn", async () => {
	const { phone, dispatcher, pass } = await startShift({ plan: PLAN });
	await phone.dispatch(arriveAtStop(FIRST_STOP));
	await phone.saveResult(1);
	const toldAfter = async driverId => {
		await pass(MINUTE);
		dispatcher.putTransport({ ...PLAN, driverId });
		await pass(MINUTE);
		return noticesOn(phone).flat();
	};
	const gone = await toldAfter("noreject");
	assert.equal(gone[0], "Transport T1 was withdrawn");
	assert.deepEqual(await toldAfter("paid"), [
		"Transport T1 has changed",
		"It is yours again.",
	]);
	assert.deepEqual(await toldAfter("noreject"), gone);
});

test("a plan that comes again with a choice's same options tells nothing of them", async () => {
	const tasks = [{ id: "seal", kind: "choice", options: [{ value: "whole" }] }];
	const plan = { ...PLAN, stops: [{ ...PLAN.stops[0], tasks }] };
	const { phone, dispatcher, pass } = await startShift({ plan });
	dispatcher.putTransport({
		...plan,
		stops: [{ ...plan.stops[0], contactName: "Gate" }],
	});
	await pass(MINUTE);
	assert.deepEqual(noticesOn(phone), [
		["Transport T1 has changed", "Dock Road 1: the contact is now Gate"],
	]);
});

test("a stop that becomes another customer's names the one that it replaces", async () => {
	const called = (name, lat) => ({ ...PLAN, stops: [{ ...PLAN.stops[0], name, lat }] });
	const { phone, dispatcher, pass } = await startShift({ plan: called("Bakery", 53.5) });
	dispatcher.putTransport(called("Dairy", 53.6));
	await pass(MINUTE);
	assert.deepEqual(noticesOn(phone)[0].slice(1), [
		"Dairy: in place of Bakery",
		"Dairy: new position on the map",
	]);
});
