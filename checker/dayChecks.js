import { randomUUID } from "node:crypto";
import { ACTIVITY, KIND } from "../contract/vocabulary.js";
import {
	expect,
	expectStatus,
	expectStored,
	isRefused,
	lacksUnless,
	skipUnless,
} from "./expect.js";
import { roundTrip } from "./jobChecks.js";
import { expectBack } from "./losses.js";
import { named } from "./namedCalls.js";
import { MARK, minutesAgo, newPicture } from "./testPhone.js";

const NEEDS_VEHICLE = "Name a test vehicle with --vehicle.";
const NOT_BACK = "They are not in /changes, so a new phone does not show them.";

/** The rest of a driver's day. A service may do without a part, but not keep half of one. */
export const dayChecks = {
	"Statuses come back with every field": async context => {
		const { make, full, corrected } = context.job;
		const { statuses } = await context.phone.view();
		const open = statuses.findLast(({ end, removed }) => !end && !removed);
		skipUnless(
			!open || open.activity === ACTIVITY.offDuty,
			"The driver is on duty, and a new status would end that.",
		);
		const manual = { activity: ACTIVITY.break, start: minutesAgo(2), end: minutesAgo(1) };
		const entered = corrected(KIND.statusEntered, manual);
		const removal = full(KIND.statusRemoved, { targetId: entered[1].id });
		const first = make(KIND.statusOpened, {
			activity: ACTIVITY.break,
			follows: open?.id,
		});
		const after = ({ id }, activity) => ({ follows: id, activity, note: MARK });
		const second = full(KIND.statusOpened, {
			...after(first, ACTIVITY.break),
			replaces: first.id,
		});
		const last = make(KIND.statusOpened, after(second, ACTIVITY.offDuty));
		await roundTrip(context, [first, second, last, ...entered, removal], NOT_BACK);
	},

	"Messages come back with every field": async context => {
		const { api, token, job } = context;
		const picture = newPicture();
		const { id, remoteUrl } = await api.uploadMedia(token, picture);
		const { name, type: mime, size: sizeBytes } = picture.file;
		const attachments = [{ id, name, mime, sizeBytes, remoteUrl }];
		const message = job.full(KIND.message, { attachmentIds: [id], attachments });
		const laterId = randomUUID();
		const early = job.make(KIND.message, { text: MARK, attachmentIds: [laterId] });
		const read = job.full(KIND.messagesRead, { messageIds: [message.id] });
		await roundTrip(context, [message, early, read], NOT_BACK);
		await api.uploadMedia(token, newPicture({ id: laterId, ownerId: early.id }));
	},

	"A message by socket is acknowledged and stored once": async context => {
		const { token, phone, job, timeoutMs } = context;
		const message = job.make(KIND.message, { text: MARK });
		await phone.withSocket(token, async (state, socket) => {
			skipUnless(state === "connected", "It needs the socket above.");
			const result = await named("message:send", socket.sendMessage(message), timeoutMs);
			expect(result.id === message.id, "The acknowledgement must name the record's id.");
			expectStored("message:send", result);
		});
		expectStatus("The same by POST /records", (await phone.send(message))[0], 200);
	},

	"Refuels come back with every field": async context => {
		skipUnless(context.testVehicleId, NEEDS_VEHICLE);
		const { full } = context.job;
		const { refuels } = await context.phone.view();
		const standing = refuels.filter(({ removal, dispute }) => !removal && !dispute);
		const odometerKm = Math.round(Math.max(1, ...standing.map(one => one.odometerKm)));
		const refuel = full(KIND.refuel, { odometerKm });
		const dispute = full(KIND.odometerDisputed, { targetId: refuel.id });
		const correction = full(KIND.refuelCorrected, { odometerKm, replaces: refuel.id });
		const removal = full(KIND.refuelRemoved, { targetId: correction.id });
		await roundTrip(context, [refuel, dispute, correction, removal], NOT_BACK);
	},

	"Couplings come back with every field": context => {
		skipUnless(context.testVehicleId, NEEDS_VEHICLE);
		const unitId = "PROTOCOL-CHECK";
		const coupling = context.job.full(KIND.coupled, { unitId });
		const end = context.job.full(KIND.uncoupled, { unitId, couplingId: coupling.id });
		return roundTrip(context, [coupling, end], NOT_BACK);
	},

	"A position is stored": async ({ phone, job, testVehicleId }) => {
		skipUnless(testVehicleId, NEEDS_VEHICLE);
		const ping = job.full(KIND.position);
		const [result] = await phone.send(ping);
		lacksUnless(!isRefused(result), `${ping.kind} is refused, and shows as failed.`);
		expectStored(KIND.position, result);
		await expectBack(phone, [ping], job);
	},
};
