import { render } from "lit-html";
import { io } from "socket.io-client";
import { currentToken, session } from "./api.js";
import { forgetFiles } from "./attachments.js";
import { layout } from "./layout.js";
import { openView, refresh, refreshNow, refreshView } from "./refresh.js";
import { forgetFleet, page, state, update } from "./state.js";

const TITLE = document.title;

const socket = io({ autoConnect: false, auth: send => send({ token: currentToken() }) });

const showSession = () => {
	socket.disconnect();
	forgetFiles();
	forgetFleet();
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
page.addEventListener("stale", refreshNow);
document.addEventListener("visibilitychange", refresh);
window.addEventListener("hashchange", openView);
session.addEventListener("change", showSession);
showSession();
