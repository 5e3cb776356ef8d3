import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startService } from "./startService.js";

const FIRST = { id: "1", seq: 1, address: "Οδός Ερμού 5, 東京", lat: 53.5, lon: 10 };
const SECOND = { ...FIRST, id: "2", seq: 2, windowTo: "2030-05-17T06:00:00.000Z" };
const CLEAN = { id: "7", driverId: "paid", stops: [FIRST, SECOND] };
const TEXT = JSON.stringify(CLEAN, null, 2);

let service;
before(async () => (service = await startService()));
after(() => service.stop());

const paste = async (body, method = "POST", id = "") => {
	const headers = { Authorization: `Bearer ${service.dispatcher.token}` };
	const response = await fetch(`${service.url}/dispatch/transports/${id}`, {
		method,
		headers,
		body,
	});
	const { doubts, ...answer } = await response.json();
	return answer;
};
const changed = fields => JSON.stringify({ ...CLEAN, ...fields });

const SAME = {
	"a byte-order mark and Windows line ends": `\uFEFF${TEXT.replaceAll("\n", "\r\n")}`,
	"no-break spaces from a web page": TEXT.replaceAll("  ", "\u00A0\u00A0"),
	"a Markdown fence": `\`\`\`json\n${TEXT}\n\`\`\`\n`,
	"a comment and a trailing comma": `// Monday\n${TEXT.replace(/]\n}$/, "],\n}")}`,
	"nulls, unknown fields and numeric ids": changed({ id: 7, notes: null, colour: "red" }),
	"an empty polyline": changed({ routePolyline: "" }),
	"stops out of order, an offset and a decimal comma": changed({
		stops: [
			{ ...SECOND, id: 2, windowTo: "2030-05-17 08:00+0200" },
			{ ...FIRST, lat: "53,5", tasks: null },
		],
	}),
};

for (const [form, body] of Object.entries(SAME)) {
	test(`a transport with ${form} is the same transport`, async () => {
		const clean = await paste(TEXT);
		assert.equal(clean.stops[0].address, FIRST.address);
		assert.deepEqual(await paste(body), clean);
	});
}

const REFUSED = [
	["", /no JSON/],
	[TEXT.replace('"id"', "“id”"), /invalid character '“' at line 2, column 3/],
	[TEXT.slice(0, -5), /invalid end of input/],
	[
		Buffer.from(changed({ stops: [{ ...FIRST, address: "Lübeck" }] }), "latin1"),
		/not UTF-8/,
	],
	[`[${TEXT}]`, /must be an object/],
	["[".repeat(100_000) + "]".repeat(100_000), /nested more than 32 levels/],
	[changed({ driverId: "nobody" }), /no driver "nobody"/],
	[changed({ stops: [{ ...FIRST, address: null }] }), /stops\[0\].address is missing/],
	[TEXT.replace("53.5", "NaN"), /stops\[0\].lat must be a plain number/],
	[changed({ stops: [{ ...FIRST, windowTo: "01/02/2030" }] }), /windowTo must be a time/],
	[changed({ stops: [FIRST, FIRST] }), /stops\[1\].id "1" is the id of another stop/],
	[changed({ notes: "x".repeat(2 ** 20) }), /at most 1 MB/],
];

test("JSON that can't be taken gets a message that names the cause", async () => {
	for (const [body, cause] of REFUSED) assert.match((await paste(body)).error, cause);
	assert.match(
		(await paste(TEXT, "PUT", "8")).error,
		/id is "7", but this is transport "8"/,
	);
});

test("a broken polyline and an unknown kind of task still reach the driver", async () => {
	const stops = [{ ...FIRST, tasks: [{ id: "t", kind: "Seal" }] }];
	const transport = await paste(
		changed({ id: "9", routePolyline: "?? not a line", stops }),
	);
	assert.deepEqual([transport.status, transport.stops[0].tasks[0].kind], ["new", "seal"]);
});
