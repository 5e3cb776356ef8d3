import { isDeepStrictEqual } from "node:util";
import { outcomeOf } from "../contract/apiError.js";
import { KIND, REASON } from "../contract/vocabulary.js";
import { expectStored, lacksUnless, skipUnless, worded } from "./expect.js";
import { MARK, newRecord } from "./testPhone.js";

const FIX = ["lat", "lon", "accuracyM"];
const EVIDENCE = {
	[KIND.arrived]: [...FIX, "vehicleId", "unitIds", "windowFrom", "windowTo", "noWindow"],
	[KIND.result]: [...FIX, "asked", "entry", "statement"],
};

const asSent = value => JSON.parse(JSON.stringify(value ?? null));
const withId = (id, entries) => entries.find(entry => entry.id === id);

const storeAddition = async (phone, record, what = record.kind) => {
	const [result] = await phone.send(record);
	lacksUnless(
		outcomeOf(result.status) !== "refused",
		`${what} got ${worded(result)}, so the driver sees it as failed to send.`,
	);
	expectStored(what, result);
};

/** The protocol's optional parts. The checks on the job go on from each other. */
export const additionChecks = {
	"Evidence comes back in /changes": async ({ job }) => {
		const { sent, fetch } = await job.done();
		const { stops } = (await fetch()).transport;
		const kept = stops.flatMap(({ visits, tasks }) => [
			...visits,
			...tasks.flatMap(task => task.results),
		]);
		const lost = sent
			.flatMap(({ arrival, results }) => [arrival, ...results])
			.flatMap(({ id, kind, payload }) =>
				EVIDENCE[kind]
					.filter(field => field in payload)
					.filter(
						field =>
							!isDeepStrictEqual(
								asSent(withId(id, kept)?.[field]),
								asSent(payload[field]),
							),
					)
					.map(field => `${kind}'s ${field}`),
			);
		lacksUnless(
			lost.length === 0,
			`The app and its receipts lose: ${[...new Set(lost)].join(", ")}.`,
		);
	},

	"A stop can be tried again": async ({ job, phone }) => {
		const { make, departure } = (await job.done()).atPhoto;
		await storeAddition(phone, make(KIND.reopened, { departureId: departure.id }));
	},

	"A second attempt is kept beside the first": async ({ job, phone }) => {
		const { atPhoto, fetch } = await job.done();
		const arrival = atPhoto.make(KIND.arrived, { follows: atPhoto.departure.id });
		await storeAddition(phone, arrival, "stop.arrived with follows");
		const { attempts, departedAt } = (await fetch()).stop;
		lacksUnless(
			attempts.length === 2 && !departedAt,
			"The stop's visits don't keep follows, so it has no second entry in attempts, and shows as left.",
		);
	},

	"A stop that was left with comeBack is pending": async ({ job, phone }) => {
		const { atPhoto, fetch } = await job.done();
		const arrivalId = (await fetch()).stop.visits.find(({ follows }) => follows)?.id;
		const reason = { closedReason: MARK, reasonCode: REASON.closed };
		const departure = atPhoto.make(KIND.departed, {
			...reason,
			arrivalId,
			comeBack: true,
		});
		await storeAddition(phone, departure, "stop.departed with comeBack");
		const { status, visits } = (await fetch()).stop;
		const lost = ["comeBack", "arrivalId", "reasonCode"].filter(
			field => !withId(departure.id, visits)?.[field],
		);
		lacksUnless(
			lost.length === 0,
			`The departure comes back without ${lost.join(", ")}. The stop is ${status}.`,
		);
		lacksUnless(
			status === "pending",
			`The stop is ${status}, so the driver can't come back.`,
		);
	},

	"A result can be taken back": async ({ job, phone }) => {
		const { atPhoto, fetch } = await job.done();
		const { id, payload } = atPhoto.photoResult;
		const takeBack = atPhoto.make(KIND.undone, {
			step: "result",
			targetId: id,
			taskId: payload.taskId,
		});
		await storeAddition(phone, takeBack, 'stop.undone with step "result"');
		const result = withId(id, (await fetch()).task.results);
		lacksUnless(
			!result || result.voided,
			"The stop has no takeBacks, so the result still counts.",
		);
	},

	"A label that the plan lacks can be added": async ({ job, phone }) => {
		const { atPhoto, fetch } = await job.done();
		const label = atPhoto.make(KIND.extraLabel, { value: MARK, entry: "typed" });
		await storeAddition(phone, label);
		lacksUnless(
			withId(label.id, (await fetch()).stop.extras),
			"The label is not in the stop's extras.",
		);
	},

	"A refuel can be corrected and taken back": async ({
		phone,
		driver,
		vehicleId,
		isTestVehicle,
	}) => {
		const isOwn = ({ stationName, driverId = driver.id, removal }) =>
			stationName === MARK && driverId === driver.id && !removal;
		const refuel = isTestVehicle && (await phone.fetchAll()).refuels.findLast(isOwn);
		skipUnless(refuel, "It needs the refuel above, on a test vehicle.");
		const { id, at, odometerKm, fullTank, stationName } = refuel;
		const fields = { vehicleId, litres: 2, odometerKm, fullTank, stationName };
		const correction = newRecord(KIND.refuelCorrected, {
			...fields,
			replaces: id,
			refuelledAt: at,
		});
		await storeAddition(phone, correction);
		await storeAddition(
			phone,
			newRecord(KIND.refuelRemoved, { vehicleId, targetId: correction.id }),
		);
		const { refuels } = await phone.fetchAll();
		lacksUnless(
			[id, correction.id].every(each => withId(each, refuels)?.removal),
			"A refuel that was corrected or taken back comes back with no removal.",
		);
	},
};
