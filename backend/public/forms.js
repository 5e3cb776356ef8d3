import { call, driverPath, setToken, transportPath, upload } from "./api.js";
import { byId, onSubmit } from "./dom.js";
import { currentRoute, goTo } from "./route.js";

export const showJson = (formId, data) => {
	byId(formId).elements.json.value = JSON.stringify(data, null, 2);
};

const sendTransport = async transport =>
	goTo("transport", (await call("POST", "transports", transport)).id);

const FORMS = {
	"sign-in": async (form, credentials) => {
		setToken((await call("POST", "login", credentials)).token);
		form.elements.password.value = "";
	},

	"send-sample": async (_form, { driverId }, button) => {
		const sample = await call("GET", `sample?${new URLSearchParams({ driverId })}`);
		if (button === "edit") showJson("send-json", sample);
		else await sendTransport(sample);
	},

	"send-json": async (form, { json }) => {
		await sendTransport(json);
		form.reset();
	},

	"change-json": async (_form, { json }, button) => {
		const { id } = currentRoute();
		if (button !== "cancel") await call("PUT", transportPath(id), json);
		goTo("transport", id);
	},

	"confirm-withdraw": async (_form, _fields, button) => {
		if (button !== "cancel") await call("DELETE", transportPath(currentRoute().id));
		byId("withdraw").close();
	},

	"send-message": async (form, { text }) => {
		const { id } = currentRoute();
		const files = [...form.elements.files.files];
		const attachmentIds = await Promise.all(files.map(file => upload(file, id)));
		await call("POST", `${driverPath(id)}/messages`, { text, attachmentIds });
		form.reset();
	},

	"send-directive": async (form, fields) => {
		const directive = { ...fields, validUntil: new Date(fields.validUntil) };
		await call("POST", `${driverPath(currentRoute().id)}/directives`, directive);
		form.reset();
	},
};

export const connectForms = () => {
	for (const [id, submit] of Object.entries(FORMS)) {
		onSubmit(byId(id), (...input) => submit(byId(id), ...input));
	}
};
