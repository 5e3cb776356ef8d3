import { keyed } from "lit-html/directives/keyed.js";
import { call, request } from "./api.js";
import { driverView } from "./driverRecord.js";
import { actions, drafts, field, keptForm, submitButton } from "./forms.js";
import { overview } from "./overview.js";
import { box, button, html, row } from "./parts.js";
import { changeView, sendView } from "./planForms.js";
import { askFor } from "./refresh.js";
import { currentToken, setToken, state, update } from "./state.js";
import { alert, badge, muted } from "./texts.js";
import { transportView } from "./transportRecord.js";

const VIEWS = {
	send: sendView,
	change: changeView,
	transport: transportView,
	driver: driverView,
};

const signIn = async fields => {
	const { token } = await call("POST", "login", fields);
	drafts.get("sign-in").form.elements.password.value = "";
	setToken(token);
};

const signInForm = draft => [
	html`<h2>Sign in</h2>`,
	field("companyCode", { value: "DEMO", autocomplete: "organization", required: true }),
	field("username", { value: "dispatch", autocomplete: "username", required: true }),
	field("password", {
		type: "password",
		autocomplete: "current-password",
		required: true,
	}),
	muted("The service printed the password when it first started."),
	actions(draft, submitButton("Sign in", signIn, "main")),
];

// Drafts outlast a sign-in that merely runs out, and end here.
const signOut = () => {
	request("POST", "/auth/logout", { keepalive: true }).catch(() => {});
	drafts.clear();
	setToken(null);
};

const retry = () => {
	update({ isLoading: true, failure: undefined });
	askFor({});
};

// "Live" means both that the last load worked and that the next change will be heard of.
const freshness = ({ isConnected, isLoading, failure }) => {
	if (failure) return badge("red", "Not up to date");
	if (!isConnected) return badge("amber", "Connecting…");
	return isLoading ? badge("grey", "Loading…") : badge("green", "Live");
};

const signedOut = () =>
	html`<main id="signed-out" class="card">${keptForm("sign-in", signInForm)}</main>`;

// A dialog that has been opened again since hears of its earlier closing late.
const onClose = ({ target }) => target.open || update({ dialog: undefined });

const signedIn = ({ opened, failure, dialog }) => html`
	<div id="signed-in">
		${overview()}
		<main class="stack">
			${failure && [alert(failure.message), row(button("Try again", retry))]}
			${opened && keyed(opened.hash, box("stack", VIEWS[opened.view](opened)))}
		</main>
	</div>
	${dialog && html`<dialog aria-labelledby="dialog-title" @close=${onClose}>${dialog()}</dialog>`}
`;

export const layout = () => {
	const isSignedIn = Boolean(currentToken());
	return html`
		<header class="row">
			<img src="logo.svg" alt="" width="36" height="36" />
			<h1>Dispatcher</h1>
			<span class="grow" role="status">${isSignedIn && freshness(state)}</span>
			${isSignedIn && button("Sign out", signOut)}
		</header>
		${isSignedIn ? signedIn(state) : signedOut()}
	`;
};
