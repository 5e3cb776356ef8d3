import { render } from "lit-html";
import { io } from "socket.io-client";
import { forgetFiles } from "./attachments.js";
import { layout } from "./layout.js";
import { openView, refresh, refreshView } from "./refresh.js";
import { currentToken, page, state, update } from "./state.js";

const TITLE = document.title;

const socket = io({ autoConnect: false, auth: send => send({ token: currentToken() }) });

const showSession = () => {
	socket.disconnect();
	forgetFiles();
	if (currentToken()) socket.connect();
	openView();
};

// A refresh also finds out whether a lost connection means a lost sign-in.
for (const event of ["connect", "disconnect", "connect_error"]) {
	socket.on(event, () => {
		update({ isConnected: socket.connected });
		refresh();
	});
}
socket.on("changed", refresh);
socket.on("moved", driverIds => {
	const { driver, record } = state.opened ?? {};
	const running = record?.periods.find(({ to }) => !to);
	if (driverIds.includes(driver?.id ?? running?.driverId)) refreshView();
});

page.addEventListener("draw", () => {
	const unread = state.overview?.unread.length;
	document.title = unread ? `(${unread}) ${TITLE}` : TITLE;
	render(layout(), document.body);
});
document.addEventListener("visibilitychange", refresh);
window.addEventListener("hashchange", openView);
page.addEventListener("session", showSession);
showSession();
