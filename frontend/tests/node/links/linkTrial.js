import { randomUUID } from "node:crypto";
import { sumBy } from "es-toolkit";
import { KIND } from "../../../../contract/vocabulary.js";
import { createFakeApi } from "../../../services/fakeApi.js";
import { createHttpApi } from "../../../services/httpApi.js";
import { selectTransport } from "../../../store/selectors/viewSelectors.js";
import { onTheWire } from "../../../store/slices/outboxRecords.js";
import { saveRecords } from "../../../store/thunks/recordThunks.js";
import { positionsIn } from "../../../sync/storage/positionRows.js";
import { createNodePhone } from "../support/nodePhone.js";
import { planOf } from "../support/plans.js";
import { createVirtualClock, MINUTE, SECOND } from "../support/world.js";
import { limitOf } from "./drawLinks.js";
import { createVirtualLink } from "./virtualLink.js";
import { createVirtualService } from "./virtualService.js";
import { openVirtualSocket } from "./virtualSocket.js";

const TASKS_PER_STOP = 10;
const GIVE_UP_S = 600;
const GIVE_UP_AT_LIMITS = 10;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A real Blob is read in real time, which a virtual clock would run past. */
export const blankFile = size => ({
	size,
	slice: (from, to) => ({ arrayBuffer: async () => new ArrayBuffer(to - from) }),
});

export const createLinkWorld = (shape, makeApi = createFakeApi) => {
	const clock = createVirtualClock(Date.parse("2030-05-17T06:00:00Z"));
	const api = makeApi({ now: () => clock.now });
	const link = createVirtualLink(clock, shape);
	const { proxy, pieceMs } = shape;
	const service = createVirtualService({ clock, link, api, proxy, pieceMs });
	return { clock, api, link, service, shape };
};

/** Lets the link come and go until `backlog`, as `{records, positions, files}`, is confirmed. */
export const timeBacklog = async (
	{ clock, link, service, shape },
	backlog,
	onFirstSignal,
) => {
	const { records, positions, files } = backlog;
	const bytesOf = list => sumBy(list, one => one.sizeBytes ?? JSON.stringify(one).length);
	const all = [...records, ...positions, ...files];
	const [start, sentBefore] = [clock.now, link.bytesSent()];
	const secondsFor = list =>
		(Math.max(start, ...list.map(({ id }) => service.confirmedAt.get(id) ?? Infinity)) -
			start) /
		SECOND;
	const stage = list => ({
		seconds: secondsFor(list),
		limit: limitOf(bytesOf(list), shape),
	});

	link.play(shape.spells);
	onFirstSignal();
	const giveUpAt = start + GIVE_UP_AT_LIMITS * stage(all).limit * SECOND;
	while (!all.every(({ id }) => service.confirmedAt.has(id)) && clock.now < giveUpAt)
		await clock.tickAsync(5 * SECOND);
	return {
		results: stage(records),
		all: stage(all),
		sentOverPayload: (link.bytesSent() - sentBefore) / bytesOf(all),
	};
};

/** The app on a link, signed in and with a transport. Its HTTP client and tus are the real ones. */
export const startOnLink = async (shape, taskCount = 1) => {
	const world = createLinkWorld(shape);
	const { clock, api, service } = world;
	const phone = createNodePhone({
		api: {
			...createHttpApi({ address: api.address, adapter: service.axiosAdapter }),
			openSocket: (...args) => openVirtualSocket(world, ...args),
		},
		clock,
		newId: randomUUID,
		credentialsFor: api.credentialsFor,
		platform: "android",
		capBytes: Infinity,
	});
	phone.files.formPart = async name => blankFile(Number(name.split(" ")[0]));
	phone.files.exists = async () => true;
	const stops = Math.ceil(taskCount / TASKS_PER_STOP);
	api.dispatcher.putTransport(planOf({ stops, tasks: TASKS_PER_STOP }));
	await phone.launch();
	await Promise.all([phone.signIn(), clock.tickAsync(shape.signedInMs ?? 2 * MINUTE)]);
	return { ...world, phone };
};

export const fileOf = (sizeBytes, isSignature) => {
	const id = randomUUID();
	return { id, name: `${sizeBytes} ${id}`, mime: "image/jpeg", sizeBytes, isSignature };
};

/** The app works offline, and is then told once that it has signal. Later drops it is not told of. */
export const runOurs = async (shape, work) => {
	const { positions = 0, signatures = 0, photos = 0, photoBytes = 300_000 } = work;
	const { results = signatures + photos } = work;
	const world = await startOnLink(shape, results);
	const { clock, link, phone } = world;
	link.setUp(false);
	phone.connection.networkChanged(false);
	await work.before?.(world);

	const files = [
		...times(signatures, () => fileOf(10_000, true)),
		...times(photos, () => fileOf(photoBytes)),
	];
	const resultOf = n => {
		const stopId = `s${1 + Math.floor(n / TASKS_PER_STOP)}`;
		const taskId = `${stopId}-${1 + (n % TASKS_PER_STOP)}`;
		const own = files.filter((_, index) => index % results === n);
		const mediaIds = own.map(({ id }) => id);
		const payload = {
			transportId: "T1",
			stopId,
			taskId,
			value: `340123450000${100_000 + n}`,
			mediaIds,
		};
		return { kind: KIND.result, payload, files: own };
	};
	await phone.dispatch(saveRecords(times(results, resultOf)));
	if (positions > 0) await phone.drive(positions);
	await clock.tickAsync(10 * MINUTE);

	const { outbox } = phone.state();
	const backlog = {
		records: outbox.items.map(onTheWire),
		positions: outbox.positions.flatMap(positionsIn),
		files,
	};
	const figures = await timeBacklog(world, backlog, () =>
		phone.connection.networkChanged(true),
	);
	phone.connection.close();
	return { ...figures, backlog };
};

/** The seconds of signal from a transport being sent, during a drop, until an idle phone has it. */
export const timeNewTransport = async shape => {
	const { clock, link, api, phone } = await startOnLink(shape);
	link.play(shape.spells);
	await clock.tickAsync(shape.spells[0][0] * SECOND + 100);
	api.dispatcher.putTransport(planOf({ id: "T2", stops: 5, tasks: 4 }));
	let seconds = 0;
	while (!phone.select(selectTransport, "T2") && seconds < GIVE_UP_S) {
		await clock.tickAsync(SECOND / 2);
		if (link.isUp()) seconds += 0.5;
	}
	phone.connection.close();
	return seconds < GIVE_UP_S ? seconds : Infinity;
};
