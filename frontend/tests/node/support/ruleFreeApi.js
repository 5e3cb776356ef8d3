import {
	statusError,
	unreachableError,
	unreadableError,
} from "../../../../contract/apiError.js";
import { readChanges } from "../../../../contract/schemas/protocol.js";
import { createFakeApi } from "../../../services/fakeApi.js";

const asSent = value => JSON.parse(JSON.stringify(value));

const isAtTransport = ({ kind, payload }) =>
	payload.transportId !== undefined && !kind.startsWith("status.");

const byStanding = (a, b) =>
	(a.payload.outcome.revision ?? 0) - (b.payload.outcome.revision ?? 0) ||
	a.payload.outcome.version - b.payload.outcome.version ||
	`${a.at} ${a.id}`.localeCompare(`${b.at} ${b.id}`);

/**
 * Stands in for the fake API as a service that has none of the project's rules, and no
 * `history`: it keeps plans and records, and hands them back. Sign-in, files and the
 * socket's connection are the fake's. A page holds `pageRecords` records at most.
 */
export const createRuleFreeApi = ({ pageRecords = Infinity, ...options }) => {
	const { now, wait } = options;
	const fake = createFakeApi(options);
	const drivers = new Map();
	const sockets = new Set();
	let held = { orders: {}, records: [], changes: 0 };
	let restores = 0;
	let fault = {};

	const timeNow = () => new Date(now()).toISOString();
	const tell = (event, exceptToken) =>
		queueMicrotask(() => {
			for (const { token, socket, onEvent } of sockets)
				if (token !== exceptToken && socket.isConnected()) onEvent(event, {});
		});

	const call = async (operation, token, work) => {
		const { only, times = Infinity } = fault;
		const met = times > 0 && (!only || only.includes(operation)) ? fault : {};
		if (met === fault) fault = { ...fault, times: times - 1 };
		await (met.delayMs && wait(met.delayMs));
		if (met.offline) throw unreachableError();
		if (met.unreadable) throw unreadableError();
		if (met.status || !drivers.has(token)) throw statusError(met.status ?? 401);
		const reply = asSent(work(drivers.get(token)));
		await (met.replyDelayMs && wait(met.replyDelayMs));
		if (met.loseReply) throw unreachableError();
		return reply;
	};

	const store = (driver, token) => record => {
		const { id } = record;
		if (held.records.some(known => known.record.id === id)) return { id, status: 200 };
		const order = isAtTransport(record) && held.orders[record.payload.transportId];
		if (order === undefined) return { id, status: 403, error: "No such transport." };
		const isAnothers = order && order.plan.driverId !== driver.id;
		const late = isAnothers ? "reassigned" : order.withdrawnAt && "withdrawn";
		held.records.push({
			change: ++held.changes,
			record: asSent({ ...record, driverId: driver.id, driverName: driver.name, late }),
		});
		if (record.kind !== "position.logged") tell("records:new", token);
		return { id, status: 201 };
	};

	const changesFor = (driver, { since = "", vehicleId }) => {
		const [scope, ...numbers] = since.split(" ");
		const thisScope = `${restores}/${vehicleId}`;
		const [after = 0, skipped = 0, upTo = held.changes] =
			scope === thisScope ? numbers.map(Number) : [];
		const isHeld = order => order.plan.driverId === driver.id && !order.withdrawnAt;
		const isNew = ({ change }) => change > after && change <= upTo;
		const isDue = stored => {
			const { kind, payload, driverId } = stored.record;
			const order = isAtTransport(stored.record) && held.orders[payload.transportId];
			if (order) return isHeld(order) && (isNew(order) || isNew(stored));
			const isShared = /^(unit|refuel)\./.test(kind);
			return (
				isNew(stored) &&
				kind !== "position.logged" &&
				(isShared || driverId === driver.id)
			);
		};
		const due = held.records.filter(isDue).map(({ record }) => record);
		const more = due.length > skipped + pageRecords;
		return {
			cursor: [thisScope, ...(more ? [after, skipped + pageRecords, upTo] : [upTo])].join(
				" ",
			),
			more,
			transports: Object.values(held.orders)
				.filter(order => skipped === 0 && isNew(order))
				.filter(order => order.driverIds.includes(driver.id))
				.map(order =>
					isHeld(order)
						? order.plan
						: { id: order.plan.id, withdrawnAt: order.changedAt },
				),
			records: due.slice(skipped, skipped + pageRecords),
		};
	};

	const keepOrder = order => {
		held.orders[order.plan.id] = {
			...order,
			change: ++held.changes,
			changedAt: timeNow(),
		};
		tell("transport:new");
		return order.plan;
	};

	const allRecords = () => held.records.map(({ record }) => record);

	const putTransport = plan => {
		const known = held.orders[plan.id];
		const revision = (known?.plan.revision ?? 0) + 1;
		const answer = allRecords().find(
			({ kind, payload }) =>
				kind.startsWith("transport.") &&
				payload.transportId === plan.id &&
				payload.revision >= known?.plan.offerRevision,
		);
		const isNewOffer =
			known?.plan.driverId !== plan.driverId ||
			known.withdrawnAt ||
			answer?.kind === "transport.rejected";
		return keepOrder({
			plan: asSent({
				createdAt: known?.plan.createdAt ?? timeNow(),
				...plan,
				revision,
				offerRevision: isNewOffer ? revision : known.plan.offerRevision,
			}),
			driverIds: [...(known?.driverIds ?? []), plan.driverId],
		});
	};

	return {
		...fake,

		login: async credentials => {
			const reply = await fake.login(credentials);
			drivers.set(reply.token, reply.driver);
			return reply;
		},

		fetchChanges: async (token, query) => {
			const page = await call("fetchChanges", token, driver => changesFor(driver, query));
			return { ...readChanges(page).value, serviceTime: now() };
		},

		sendRecords: (token, records) =>
			call("sendRecords", token, driver => records.map(store(driver, token))),

		openSocket: (token, listeners) => {
			const socket = fake.openSocket(token, listeners);
			const listening = { token, socket, onEvent: listeners.onEvent };
			sockets.add(listening);
			return {
				...socket,
				sendMessage: record =>
					call("sendMessage", token, driver => store(driver, token)(record)),
				close: () => sockets.delete(listening) && socket.close(),
			};
		},

		setFault: (next = {}) => fake.setFault((fault = next)),

		backUp: () => {
			const [backup, restoreFiles] = [asSent(held), fake.backUp()];
			return () => {
				held = asSent(backup);
				restores++;
				restoreFiles();
			};
		},

		dispatcher: {
			putTransport,
			withdraw: id => keepOrder({ ...held.orders[id], withdrawnAt: timeNow() }),
			getMedia: fake.dispatcher.getMedia,

			/** With no driver, everyone's. */
			records: driverId =>
				allRecords().filter(record => !driverId || record.driverId === driverId),

			/** The outcome that stands for each stop, by its id. */
			outcomes: transportId =>
				Object.fromEntries(
					allRecords()
						.filter(({ payload }) => payload.outcome?.transportId === transportId)
						.sort(byStanding)
						.map(({ payload: { outcome } }) => [outcome.stopId, outcome]),
				),
		},
	};
};
