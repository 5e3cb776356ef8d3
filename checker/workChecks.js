import { randomUUID } from "node:crypto";
import { ACTIVITY, KIND } from "../contract/vocabulary.js";
import { expect, expectOnce, expectRefused, skipUnless } from "./expect.js";
import { MARK, newRecord } from "./testPhone.js";

const NEEDS_VEHICLE = "Name a test vehicle with --vehicle.";

const withId = (id, entries) => entries.filter(entry => entry.id === id);

export const workChecks = {
	"A result may come before its photo, and is stored once": async ({ job }) => {
		const { atPhoto, fetch } = await job.run();
		const { results } = (await fetch()).task;
		expectOnce("A result that was sent twice", results);
		expect(
			results[0].id === atPhoto.photoResult.id,
			"A result must keep the id of its record.",
		);
	},

	"A clean job ends as done": async ({ job }) => {
		const { stops, status } = (await (await job.done()).fetch()).transport;
		for (const { id, arrivedAt, departedAt, tasks } of stops) {
			expect(arrivedAt, `Stop ${id} has no arrivedAt after stop.arrived.`);
			expect(departedAt, `Stop ${id} has no departedAt after stop.departed.`);
			for (const task of tasks) expectOnce(`The result of task ${task.id}`, task.results);
		}
		expect(status === "done", `The transport is ${status} after its last stop.`);
	},

	"Work on a transport that was never the driver's is refused": async ({ phone }) => {
		const accept = newRecord(KIND.accepted, { transportId: randomUUID() });
		expectRefused("Accepting a made-up transport", (await phone.send(accept))[0]);
	},

	"A new status ends the one before": async ({ phone, vehicleId }) => {
		const isOnDuty = ({ end, removed, manual, activity, note }) =>
			!end && !removed && !manual && activity !== ACTIVITY.offDuty && note !== MARK;
		const before = (await phone.fetchAll()).statuses;
		skipUnless(
			!before.some(isOnDuty),
			"The driver is on duty, and a new status would end that.",
		);
		const open = (activity, fields) =>
			newRecord(KIND.statusOpened, { vehicleId, activity, note: MARK, ...fields });
		const follows = before.find(({ end, removed }) => !end && !removed)?.id;
		const first = open(ACTIVITY.break, { follows });
		const second = open(ACTIVITY.offDuty, { follows: first.id });
		await phone.store(first, second);
		const { statuses } = await phone.fetchAll();
		const [earlier, later] = [first, second].map(({ id }) => withId(id, statuses));
		[earlier, later].forEach(copies => expectOnce("A new status", copies));
		expect(earlier[0].end, "The earlier status has no end.");
		expect(!later[0].end, "The newest status has an end, but it is still open.");
	},

	"A position, a refuel and a coupling are stored": async context => {
		const { phone, vehicleId, isTestVehicle } = context;
		skipUnless(isTestVehicle, NEEDS_VEHICLE);
		const { refuels } = await phone.fetchAll();
		const standing = refuels.filter(({ removal, dispute }) => !removal && !dispute);
		const odometerKm = Math.round(Math.max(0, ...standing.map(each => each.odometerKm)));
		const make = (kind, fields) => newRecord(kind, { vehicleId, ...fields });
		const unitId = "PROTOCOL-CHECK";
		const refuel = make(KIND.refuel, {
			litres: 1,
			odometerKm,
			fullTank: false,
			stationName: MARK,
		});
		const coupling = make(KIND.coupled, { unitId, unitType: "trailer" });
		const uncoupling = make(KIND.uncoupled, { unitId, couplingId: coupling.id });
		await phone.store(
			make(KIND.position, { lat: 0, lon: 0 }),
			refuel,
			coupling,
			uncoupling,
		);

		const changes = await phone.fetchAll();
		const couplings = withId(coupling.id, changes.couplings);
		expectOnce("A new refuel", withId(refuel.id, changes.refuels));
		expectOnce("A coupling that has just ended", couplings);
		expect(
			couplings[0].uncoupledAt,
			"The coupling has no uncoupledAt after unit.uncoupled.",
		);
	},
};
