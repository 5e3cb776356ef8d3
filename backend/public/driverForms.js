import { plainText } from "../../contract/codes/plainText.js";
import { call, driverPath, newUuid, upload } from "./api.js";
import { actions, keptForm, labelled, submitButton } from "./forms.js";
import { box, html } from "./parts.js";

// Both need decimals, since "53,55" could be one number or two.
const POSITION = /^\(?(-?\d+[.,]\d+)°?[,;\s]+(-?\d+[.,]\d+)°?\)?$/;

const readPosition = typed => {
	const text = plainText(typed);
	if (!text) return undefined;
	const [, lat, lon] = POSITION.exec(text) ?? [];
	if (!lat)
		throw new Error(
			"Give the position as latitude and longitude, such as 53.5228, 10.0712.",
		);
	return { lat, lon };
};

// A second try sends the same ids, so that a lost reply doubles nothing.
const uploadedIds = new WeakMap();

const uploadOnce = async (file, driverId) => {
	if (!uploadedIds.has(file)) uploadedIds.set(file, await upload(file, driverId));
	return uploadedIds.get(file);
};

export const messageForm = driverId => {
	const submit = async (draft, { text, position: typed }) => {
		const position = readPosition(typed);
		const attachmentIds = [];
		for (const file of [...draft.form.elements.files.files])
			attachmentIds.push(await uploadOnce(file, driverId));
		const message = { id: (draft.id ??= newUuid()), text, attachmentIds, position };
		await call("POST", `${driverPath(driverId)}/messages`, message);
		draft.id = undefined;
		draft.form.reset();
	};
	return keptForm(`message/${driverId}`, submit, draft => [
		labelled("text", html`<textarea name="text" rows="2"></textarea>`),
		labelled("attachmentIds", html`<input name="files" type="file" multiple />`),
		labelled(
			"position",
			html`<input name="position" placeholder="53.5228, 10.0712" autocomplete="off" />`,
		),
		actions(draft, submitButton("Send message")),
	]);
};

const NUMBERS = ["lat", "lon", "maxLitres"];

export const directiveForm = driverId => {
	const submit = async ({ form }, fields) => {
		const directive = { ...fields, validUntil: new Date(fields.validUntil) };
		for (const name of NUMBERS) directive[name] = plainText(fields[name]);
		await call("POST", `${driverPath(driverId)}/directives`, directive);
		form.reset();
	};
	return keptForm(`directive/${driverId}`, submit, draft => [
		labelled("stationName", html`<input name="stationName" required />`),
		box(
			"pairs",
			NUMBERS.map(name =>
				labelled(name, html`<input name=${name} inputmode="decimal" required />`),
			),
			labelled(
				"validUntil",
				html`<input name="validUntil" type="datetime-local" required />`,
			),
		),
		actions(draft, submitButton("Send directive")),
	]);
};

export const cancelForm = (driverId, { id, stationName }) => {
	const path = `${driverPath(driverId)}/directives/${encodeURIComponent(id)}`;
	const label = `Cancel the directive for ${stationName}`;
	return keptForm(
		path,
		() => call("DELETE", path),
		draft => actions(draft, html`<button aria-label=${label}>Cancel</button>`),
	);
};
