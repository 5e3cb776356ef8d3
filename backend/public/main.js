import { currentToken, request, session, setToken } from "./api.js";
import { forgetFiles } from "./attachments.js";
import { byId } from "./dom.js";
import { dropAllDrafts } from "./drafts.js";
import { connectForms } from "./forms.js";
import { showConnected, showLoading } from "./freshness.js";
import { forgetPaging, paging } from "./paging.js";
import { clearViews, openView, refresh } from "./refresh.js";

const socket = window.io({
	autoConnect: false,
	auth: send => send({ token: currentToken() }),
});

const closeDialogs = () =>
	document.querySelectorAll("dialog").forEach(dialog => dialog.close());

const clearPage = () => {
	closeDialogs();
	forgetFiles();
	clearViews();
};

const showSession = () => {
	const isSignedIn = Boolean(currentToken());
	byId("signed-out").hidden = isSignedIn;
	byId("signed-in").hidden = byId("sign-out").hidden = !isSignedIn;
	socket.disconnect();
	if (isSignedIn) socket.connect();
	else clearPage();
	openView();
};

// A refresh also finds out whether a lost connection means a lost sign-in.
for (const event of ["connect", "disconnect", "connect_error", "changed"]) {
	socket.on(event, () => {
		if (event !== "changed") showConnected(socket.connected);
		refresh();
	});
}

window.addEventListener("hashchange", () => {
	closeDialogs();
	openView();
});
document.addEventListener("visibilitychange", refresh);
paging.addEventListener("more", refresh);
byId("find").addEventListener("input", refresh);
byId("retry").addEventListener("click", () => {
	showLoading();
	refresh();
});

// Drafts outlast a sign-in that merely runs out, and end here.
byId("sign-out").addEventListener("click", () => {
	request("POST", "/auth/logout", { keepalive: true }).catch(() => {});
	setToken(null);
	dropAllDrafts();
	forgetPaging();
});

session.addEventListener("change", showSession);
connectForms();
showSession();
