import { randomUUID } from "node:crypto";
import { compact } from "../contract/apply/entries.js";
import { currentResult } from "../contract/results.js";
import { ACTIVITY, KIND } from "../contract/vocabulary.js";
import { expect, expectOnce, expectRefused, expectStored, skipUnless } from "./expect.js";
import { MARK, newPicture, newRecord } from "./testPhone.js";

const NEEDS_TRANSPORT = "Send the test driver a transport that has a photo task.";
const NEEDS_VEHICLE = "Name a test vehicle with --vehicle.";

const photoTasks = ({ transports }) =>
	transports
		.filter(({ withdrawnAt, status }) => !withdrawnAt && status !== "rejected")
		.flatMap(transport =>
			transport.stops.flatMap(stop =>
				stop.tasks.map(task => ({ transport, stop, task })),
			),
		)
		.filter(({ task }) => task.kind === "photo");

const withId = (id, entries) => entries.filter(entry => entry.id === id);

export const workChecks = {
	"A result may come before its photo, and is stored once": async ({
		api,
		token,
		phone,
	}) => {
		const [found] = photoTasks(await phone.fetchAll());
		skipUnless(found, NEEDS_TRANSPORT);
		const { transport, stop, task } = found;
		const atStop = { transportId: transport.id, stopId: stop.id };
		if (transport.status === "new") {
			await phone.store(newRecord(KIND.accepted, { transportId: transport.id }));
		}
		if (stop.status === "pending") await phone.store(newRecord(KIND.arrived, atStop));

		const photoId = randomUUID();
		const note = `${MARK} ${photoId}`;
		const replaces = currentResult(task)?.id;
		const payload = { ...atStop, taskId: task.id, mediaIds: [photoId], note, replaces };
		const result = newRecord(KIND.result, compact(payload));
		expectStored(
			"A result whose photo has not arrived yet",
			(await phone.send(result))[0],
		);
		await api.uploadMedia(token, newPicture("result", result.id, photoId));
		await phone.store(result);

		const after = photoTasks(await phone.fetchAll()).find(
			each => each.transport.id === transport.id && each.task.id === task.id,
		);
		expect(after, `Transport ${transport.id} has left /changes.`);
		const copies = after.task.results.filter(({ mediaIds }) =>
			mediaIds.includes(photoId),
		);
		expectOnce("A result that was sent twice", copies);
		expect(copies[0].id === result.id, "A result must keep the id of its record.");
		expect(after.stop.arrivedAt, "The stop has no arrivedAt after stop.arrived.");
	},

	"Work on a transport that was never the driver's is refused": async ({ phone }) => {
		const accept = newRecord(KIND.accepted, { transportId: randomUUID() });
		expectRefused("Accepting a made-up transport", (await phone.send(accept))[0]);
	},

	"A new status ends the one before": async ({ phone, vehicleId }) => {
		const open = (activity, fields) =>
			newRecord(KIND.statusOpened, { vehicleId, activity, note: MARK, ...fields });
		const first = open(ACTIVITY.break);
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
		const odometerKm = Math.round(Math.max(0, ...refuels.map(each => each.odometerKm)));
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
