import { currentToken, request, session, setToken } from "./api.js";
import { forgetFiles } from "./attachments.js";
import { byId } from "./dom.js";
import { connectForms } from "./forms.js";
import { badge } from "./parts.js";
import { refresh } from "./refresh.js";
import { showOnly } from "./route.js";

const socket = window.io({
	autoConnect: false,
	auth: send => send({ token: currentToken() }),
});

const showConnection = () => {
	const mark = socket.connected ? badge("green", "Live") : badge("amber", "Connecting…");
	byId("connection").replaceChildren(currentToken() ? mark : "");
};

const showSession = () => {
	const isSignedIn = Boolean(currentToken());
	byId("signed-out").hidden = isSignedIn;
	byId("signed-in").hidden = byId("sign-out").hidden = !isSignedIn;
	socket.disconnect();
	if (isSignedIn) socket.connect();
	else forgetFiles();
	showConnection();
	refresh();
};

// A refresh also finds out whether a lost connection means a lost sign-in.
for (const event of ["connect", "disconnect", "connect_error", "changed"]) {
	socket.on(event, () => {
		if (event !== "changed") showConnection();
		refresh();
	});
}

// The last view's forms must not act on the next view's driver or transport.
window.addEventListener("hashchange", () => {
	showOnly(undefined);
	byId("withdraw").close();
	document.querySelectorAll(".error").forEach(error => error.replaceChildren());
	refresh();
});

byId("sign-out").addEventListener("click", () =>
	request("POST", "/auth/logout")
		.catch(() => {})
		.then(() => setToken(null)),
);

session.addEventListener("change", showSession);
connectForms();
showSession();
