import { phone } from "../doubles/phone.js";
import { driverWithPhone, eventually } from "./support/driver.js";
import { label, resultsOf, task, transportWith } from "./support/transports.js";

const driver = driverWithPhone();

const CODES = ["P-1", "P-2", "P-3", "P-4"];

test("what the signer saw is what is stored, and the receipt is shared with no signal", async () => {
	const plan = transportWith(
		[],
		[
			...CODES.map(label),
			task("count", "quantity", { expectedNumber: 18, unit: "pallets" }),
			task("sign", "signature"),
		],
		[],
	);
	plan.stops = [
		{
			...plan.stops[1],
			seq: 1,
			kind: "unload",
			name: "<b>Ünal & Söhne</b>",
			reference: "DN-77",
			cargo: "Tiles",
		},
		plan.stops[2],
	];
	await driver.arriveWith(plan);
	phone.setAirplaneMode(true);
	await driver.tap("Scan labels");
	for (const [index, code] of CODES.entries()) {
		await driver.scan(code);
		if (index < 3) await driver.sees(`${index + 1} of 4`);
	}
	await driver.tap("As expected");
	await driver.tap(/4 labels delivered/);
	await driver.sees(
		"Reference: DN-77",
		"Goods: Tiles",
		/Quantity: 18\spallets/,
		/P-1\sP-2/,
	);
	expect(driver.shows(/Bricks/)).toBe(false);
	await driver.draw([10, 10], [80, 40]);
	await driver.type("Remark", "Unchecked");
	await driver.back();

	await driver.tap(/^Quantity/);
	await driver.type("Quantity (pallets)", "1");
	await driver.tap(/Refused/, "radio");
	await driver.tap("Save");
	await driver.sees("The facts have changed, so the pad was cleared");
	await driver.tap("Save signature");
	await driver.sees(/The pad is empty/);
	await driver.draw([10, 10]);
	await driver.tap("Save signature");
	await driver.sees("Only a dot, and no name");
	await driver.tap("Close");
	await driver.draw([10, 10], [80, 40]);
	await driver.tap("Save signature");

	await driver.tap(/Report damage/);
	await driver.type("What is damaged?", "Cracked corner");
	phone.queuePhoto({ label: "corner" });
	await driver.tap("Add photo");
	await driver.tap("Save damage");
	await driver.sees("Changed after signing", /For .*: 17\spallets/);
	await driver.tap("Share receipt");
	const [shared] = await eventually(() => {
		expect(phone.opened).toMatchObject([
			{
				via: "share",
				mime: "application/pdf",
				uri: expect.stringMatching(/DN-77\.pdf$/),
			},
		]);
		return phone.opened;
	});
	const { html, margins } = JSON.parse(shared.content);
	expect(margins.left).toBeGreaterThan(0);
	expect(html.match(/src="data:image\/\w+/g)).toEqual([
		'src="data:image/png',
		'src="data:image/jpeg',
	]);
	expect(html).not.toContain("<b>");
	for (const text of ["Unchecked", "Cracked corner", "not signed for", "HH-FD 101"])
		expect(html).toContain(text);

	phone.setAirplaneMode(false);
	const transport = await driver.dispatchShows({
		stops: [
			{
				changedAfterSigning: [expect.any(String)],
				problems: [{ kind: "amount" }, { kind: "remark" }, { kind: "damage" }],
			},
			{},
		],
	});
	const [{ statement, lat }] = resultsOf(transport, "sign");
	expect(statement.slice(0, 4)).toEqual([
		"Delivery to <b>Ünal & Söhne</b>, 2 Quay Road",
		"! Quantity: 1\u00a0pallet · Expected 18\u00a0pallets · Refused: 17\u00a0pallets",
		"Reference: DN-77",
		"Goods: Tiles",
	]);
	expect(lat).toBeCloseTo(49.99);

	await driver.tap(/^Signature/);
	expect((await driver.field("Remark")).props.value).toBe("Unchecked");
	await eventually(() => driver.view.getByLabelText("Open photo 1"));
});
