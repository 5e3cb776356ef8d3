import { call, get, setToken, transportPath } from "./api.js";
import { byId } from "./dom.js";
import { keepDrafts, showDraft } from "./drafts.js";
import { submitDirective, submitMessage } from "./driverForms.js";
import { asText, sendNewTransport, submitChange, submitNewPlan } from "./planForms.js";

const FORMS = {
	"sign-in": async ({ form, fields }) => {
		setToken((await call("POST", "login", fields)).token);
		form.elements.password.value = "";
	},

	"send-sample": async ({ fields, button }) => {
		const sample = await get(`sample?${new URLSearchParams(fields)}`);
		if (button === "edit") byId("send-json").elements.json.value = asText(sample);
		else await sendNewTransport(sample);
	},

	"confirm-withdraw": async ({ owner: id, button }) => {
		if (button !== "cancel") await call("DELETE", `${transportPath(id)}?spareDone=true`);
		byId("withdraw").close();
	},

	"send-json": submitNewPlan,
	"change-json": submitChange,
	"send-message": submitMessage,
	"send-directive": submitDirective,
};

export const connectForms = () => {
	for (const [id, submit] of Object.entries(FORMS)) {
		keepDrafts(id, submit);
		showDraft(id);
	}
};
