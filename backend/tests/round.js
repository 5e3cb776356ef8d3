import { randomUUID } from "node:crypto";
import { encode } from "@googlemaps/polyline-codec/dist/index.esm.js";
import { applyToStop } from "../../contract/apply/applyToStop.js";
import { placeOf } from "../../contract/rules/place.js";
import { metresBetween } from "../../contract/geo/geometry.js";
import { statementOf } from "../../contract/proof/statement.js";
import { findingsAt } from "../../contract/rules/results.js";
import { transportSchema } from "../../contract/schemas/transports.js";
import { askedOf, TASK } from "../../contract/taskKinds/kinds.js";
import { ACTIVITY, KIND, NONE, REASON } from "../../contract/vocabulary.js";
import { record } from "./records.js";

const MINUTE_MS = 60_000;
const PING_MS = 30_000;
const METRES_PER_PING = 480;
const VEHICLE = { vehicleId: "truck-2" };
const TRAILER = "HH-TR77";

// The firms and people are made up.
const DEPOT = ["Elbufer Cold Store", "Kühlhausweg 12, 22113 Hamburg", 53.5228, 10.0712];
const DROPS = [
	["Glinder Frischemarkt", "Mühlenweg 3, 21509 Glinde", 53.541, 10.209],
	["Hofladen Grander Mühle", "Lauenburger Str. 1, 22958 Kuddewörde", 53.583, 10.388],
	["Kantine Am Ziegelbusch", "Ziegelweg 8, 22946 Trittau", 53.617, 10.404],
	["Gasthaus Zur Schleuse", "Kanalstr. 20, 23879 Mölln", 53.627, 10.682],
	["Inselbäckerei Voss", "Domstr. 14, 23909 Ratzeburg", 53.7, 10.77],
	["Travetal Fresh Market", "Marktkamp 4, 23556 Lübeck", 53.8742, 10.6228],
	["Klinikküche Nord", "Am Park 2, 23611 Bad Schwartau", 53.92, 10.7],
	["Seehotel Kalkberg", "Uferweg 5, 23795 Bad Segeberg", 53.94, 10.31],
	["Karpfenteich Feinkost", "Ahrensböker Str. 9, 23858 Reinfeld", 53.833, 10.485],
	["Stormarn Großmarkt", "Industriestr. 31, 23843 Bad Oldesloe", 53.805, 10.372],
	["Café Lindenhof", "Rathausstr. 7, 22941 Bargteheide", 53.728, 10.265],
	["Schlossgarten Catering", "Lübecker Str. 2, 22926 Ahrensburg", 53.678, 10.24],
	["Walddörfer Biomarkt", "Im Dorfe 18, 22359 Hamburg", 53.65, 10.165],
	["Mensa Wandsbek", "Schulweg 40, 22041 Hamburg", 53.575, 10.08],
];
const SIGNERS = ["M. Nowak", "K. Petersen", "D. Aydin", "S. Brandt", "L. Okafor"];
const MINUTES_PER_DROP = 34;

const planOf = ({ id, drops, start }) => {
	const at = minutes => new Date(start + minutes * MINUTE_MS).toISOString();
	const stopOf = ([name, address, lat, lon], seq, fields) => ({
		...{ id: `s${seq}`, seq, name, address, lat, lon, timeZone: "Europe/Berlin" },
		...fields,
		tasks: fields.tasks.map((task, index) => ({ id: `s${seq}-${index}`, ...task })),
	});
	const drop = (_, index) => {
		const opens = Math.floor((index * MINUTES_PER_DROP) / 60) * 60;
		const number = String(index + 1).padStart(2, "0");
		return stopOf(DROPS[index % DROPS.length], index + 2, {
			kind: "unload",
			reference: `DN-582${number}`,
			cargo: "2 pallets and 10 crates of chilled goods",
			windowFrom: at(opens),
			windowTo: at(opens + 150),
			tasks: [
				...["A", "B"].map(letter => ({
					kind: TASK.barcode,
					expectedCode: `PAL-${number}${letter}`,
				})),
				{
					kind: TASK.quantity,
					label: "Crates delivered",
					expectedNumber: 10,
					unit: "crates",
				},
				{ kind: TASK.damage },
				{ kind: TASK.signature, label: "Receiver's signature" },
			],
		});
	};
	const weight = { kind: TASK.weight, expectedNumber: 11_400, tolerance: 50 };
	const stops = [
		stopOf(DEPOT, 1, {
			kind: "load",
			reference: "LO-20931",
			windowTo: at(30),
			tasks: [weight],
		}),
		...Array.from({ length: drops }, drop),
	];
	const line = stops.slice(1).flatMap((stop, index) => roadBetween(stops[index], stop));
	return {
		id,
		reference: id,
		driverId: "paid",
		...VEHICLE,
		cargo: "Chilled groupage, 11,400 kg",
		routePolyline: encode(line.map(({ lat, lon }) => [lat, lon])),
		stops,
	};
};

const roadBetween = (from, to) => {
	const steps = Math.ceil(metresBetween(from, to) / METRES_PER_PING) || 1;
	const [north, east] = [to.lat - from.lat, to.lon - from.lon];
	return Array.from({ length: steps + 1 }, (_, step) => {
		const share = step / steps;
		const bend =
			0.07 * Math.sin(2 * Math.PI * share) + 0.015 * Math.sin(7 * Math.PI * share);
		return {
			lat: from.lat + share * north + bend * east * 0.6,
			lon: from.lon + share * east - bend * north,
		};
	});
};

/** A driver whose records follow each other on a clock of their own. */
const createDriver = (plan, start, { signatureId, photoId }) => {
	const transport = transportSchema.parse(plan);
	const records = [];
	let time = start;
	let here = plan.stops[0];
	const iso = (minutes = 0) => new Date(time + minutes * MINUTE_MS).toISOString();
	const make = (kind, payload, at = iso()) => {
		time += 1000;
		return records[records.push(record(kind, payload, at)) - 1];
	};
	const pass = minutes => (time += minutes * MINUTE_MS);
	const status = activity => make(KIND.statusOpened, { ...VEHICLE, activity });

	const driveTo = stop => {
		status(ACTIVITY.drivingLoaded);
		for (const point of roadBetween(here, stop)) {
			time += PING_MS - 1000;
			make(KIND.position, { ...VEHICLE, ...point, accuracyM: 8 });
		}
		here = stop;
	};

	const visit = (number, arrivalFields) => {
		let stop = transport.stops[number - 1];
		if (number > 1) driveTo(stop);
		const ids = { transportId: plan.id, stopId: stop.id, revision: 1 };
		const note = (kind, fields, at) => {
			const where = !fields?.enteredAt && { lat: stop.lat, lon: stop.lon, accuracyM: 12 };
			const made = make(kind, { ...ids, ...where, ...fields }, at);
			stop = applyToStop(stop, [made]);
			return made;
		};
		const arrival = note(KIND.arrived, {
			...VEHICLE,
			unitIds: [TRAILER],
			place: placeOf(stop),
			...arrivalFields,
		});
		if (arrivalFields?.follows) ids.arrivalId = arrival.id;
		const work = () =>
			status(stop.kind === "load" ? ACTIVITY.loading : ACTIVITY.unloading);
		work();
		const answer = (index, fields) => {
			const task = stop.tasks[index];
			pass(1.5);
			return note(KIND.result, { taskId: task.id, asked: askedOf(task), ...fields });
		};
		const scan = index =>
			answer(index, { value: stop.tasks[index].expectedCode, entry: "scanned" });
		const sign = fields =>
			answer(4, {
				signerName: SIGNERS[number % SIGNERS.length],
				mediaIds: [signatureId],
				statement: statementOf(transport, stop),
				covers: findingsAt(stop).map(({ result }) => result.id),
				...fields,
			});
		return {
			...{ note, answer, sign, work, photo: { mediaIds: [photoId] } },
			/** `instead` has the results that are not as expected, by the task's place. */
			handOver: (instead = {}) =>
				[0, 1, 2, 3].map(index => {
					const usual = index === 2 ? { number: 10, unit: "crates" } : { value: NONE };
					return index < 2 && !instead[index]
						? scan(index)
						: answer(index, instead[index] ?? usual);
				}),
			leave: fields => {
				pass(2 + (number % 4));
				return note(KIND.departed, fields);
			},
		};
	};
	return { records, iso, make, pass, status, visit };
};

// By the stop's number. One that answers a departure is tried again at the end.
const MISHAPS = {
	3: (stop, { iso, pass }) => {
		stop.handOver({ 1: { value: "PAL-02B", entry: "typed" } });
		stop.sign();
		pass(6);
		stop.note(KIND.departed, { enteredAt: iso() }, iso(-4));
	},
	4: stop =>
		stop.leave({
			closedReason: "Closed",
			reasonCode: REASON.closed,
			comeBack: true,
			...stop.photo,
		}),
	7: stop => {
		const [, , count] = stop.handOver({
			1: {
				blockedReason: "Refused",
				reasonCode: REASON.refused,
				note: "Too warm",
				...stop.photo,
			},
			2: { number: 8, unit: "crates" },
			3: { value: "Two crates crushed", ...stop.photo },
		});
		stop.sign({ note: "Contents not checked" });
		stop.leave();
		stop.answer(2, { number: 9, unit: "crates", replaces: count.id });
	},
	11: (stop, { status, pass }) => {
		status(ACTIVITY.waiting);
		pass(95);
		stop.work();
		stop.handOver();
		stop.note(KIND.extraLabel, { value: "]C100340123450000000017", entry: "scanned" });
		stop.sign();
		stop.leave();
	},
};

const cleanDrop = stop => {
	stop.handOver();
	stop.sign();
	stop.leave();
};

/**
 * A finished round of a load and some drops, as its `plan` and `records`. With 14 drops it has
 * a time by hand, a closed stop that is served later, a bad stop, and a long wait.
 */
export const drivenRound = ({ id = "R-1", drops = 14, start }) => {
	const plan = planOf({ id, drops, start });
	const fileIds = { signatureId: randomUUID(), photoId: randomUUID() };
	const driver = createDriver(plan, start - 5 * MINUTE_MS, fileIds);
	driver.make(KIND.accepted, { transportId: id, revision: 1 });
	driver.make(KIND.coupled, { ...VEHICLE, unitId: TRAILER, unitType: "trailer" });
	driver.pass(5);
	const depot = driver.visit(1);
	driver.pass(20);
	depot.answer(0, { number: 11_380, unit: "kg" });
	depot.leave();

	const postponed = plan.stops.slice(1).flatMap(({ seq }) => {
		const departure = (MISHAPS[seq] ?? cleanDrop)(driver.visit(seq), driver);
		return departure ? { seq, follows: departure.id } : [];
	});
	for (const { seq, follows } of postponed) cleanDrop(driver.visit(seq, { follows }));
	driver.status(ACTIVITY.drivingEmpty);
	return { plan, records: driver.records, ...fileIds };
};

/** `driver` is from `signInDriver`. */
export const sendRound = async (dispatcher, driver, { plan, records }) => {
	await dispatcher.putTransport(plan);
	for (let sent = 0; sent < records.length; sent += 500) {
		const refused = (await driver.results(records.slice(sent, sent + 500))).find(
			({ error }) => error,
		);
		if (refused) throw new Error(refused.error);
	}
};
