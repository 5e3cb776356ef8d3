import { throttle } from "es-toolkit";
import { Server } from "socket.io";
import { EVENT } from "../contract/vocabulary.js";
import { idToAnswer } from "../desk/receiveRecords.js";
import { describeError } from "./middleware/answerErrors.js";

const DISPATCHERS = "dispatchers";
const PAGE_REFRESH_MS = 200;

const driverRoom = driverId => `driver:${driverId}`;
const sessionRoom = sessionId => `session:${sessionId}`;

export const createSockets = () => {
	const io = new Server();
	const atMostOften = send => throttle(send, PAGE_REFRESH_MS, { edges: ["trailing"] });
	const moved = new Set();
	const tellChanged = atMostOften(() => io.to(DISPATCHERS).emit("changed"));
	const tellMoved = atMostOften(() => {
		io.to(DISPATCHERS).emit("moved", [...moved]);
		moved.clear();
	});

	const serve = (httpServer, { auth, desk }) => {
		const sessionOf = socket => auth.authenticate(socket.handshake.auth.token);

		const receiveMessage = (socket, record) => {
			try {
				const { id, sessionId } = sessionOf(socket);
				return desk.receiveMessage(id, record, sessionId);
			} catch (error) {
				return { id: idToAnswer(record), ...describeError(error) };
			}
		};

		io.attach(httpServer);
		io.use((socket, next) => {
			try {
				socket.data.session = sessionOf(socket);
			} catch (error) {
				const data = describeError(error);
				return next(Object.assign(new Error(data.error), { data }));
			}
			next();
		});
		io.on("connection", socket => {
			const { sessionId, role, id } = socket.data.session;
			const isDriver = role === "driver";
			socket.join([sessionRoom(sessionId), isDriver ? driverRoom(id) : DISPATCHERS]);
			if (!isDriver) return;
			socket.on(EVENT.sendMessage, (record, acknowledge) => {
				const result = receiveMessage(socket, record);
				if (typeof acknowledge === "function") acknowledge(result);
			});
		});
	};

	return {
		serve,
		alertDriver: (driverId, event, entry, exceptSession) =>
			io.to(driverRoom(driverId)).except(sessionRoom(exceptSession)).emit(event, entry),
		endSession: sessionId => io.in(sessionRoom(sessionId)).disconnectSockets(true),

		/** A burst of changes refreshes a page once, and a position only a page that shows it. */
		refreshDispatchers: movedDriverId => {
			if (!movedDriverId) return tellChanged();
			moved.add(movedDriverId);
			tellMoved();
		},
	};
};
