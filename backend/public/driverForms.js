import { plainText } from "../../contract/codes/plainText.js";
import { call, driverPath, newUuid, upload } from "./api.js";
import { actions, field, keptForm, labelled, submitButton } from "./forms.js";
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

export const messageForm = driverId =>
	keptForm(`message/${driverId}`, draft => {
		const send = async ({ text, position: typed }) => {
			const position = readPosition(typed);
			const attachmentIds = [];
			for (const file of [...draft.form.elements.attachmentIds.files])
				attachmentIds.push(await uploadOnce(file, driverId));
			const message = { id: (draft.id ??= newUuid()), text, attachmentIds, position };
			await call("POST", `${driverPath(driverId)}/messages`, message);
			draft.id = undefined;
			draft.form.reset();
		};
		return [
			labelled("text", html`<textarea name="text" rows="2"></textarea>`),
			field("attachmentIds", { type: "file", multiple: true }),
			field("position", { placeholder: "53.5228, 10.0712", autocomplete: "off" }),
			actions(draft, submitButton("Send message", send, "main")),
		];
	});

const NUMBERS = ["lat", "lon", "maxLitres"];

export const directiveForm = driverId =>
	keptForm(`directive/${driverId}`, draft => {
		const send = async fields => {
			const directive = { ...fields, validUntil: new Date(fields.validUntil) };
			for (const name of NUMBERS) directive[name] = plainText(fields[name]);
			await call("POST", `${driverPath(driverId)}/directives`, directive);
			draft.form.reset();
		};
		return [
			field("stationName", { required: true }),
			box(
				"columns",
				NUMBERS.map(name => field(name, { inputMode: "decimal", required: true })),
				field("validUntil", { type: "datetime-local", required: true }),
			),
			actions(draft, submitButton("Send directive", send, "main")),
		];
	});

export const cancelForm = (driverId, { id, stationName }) => {
	const path = `${driverPath(driverId)}/directives/${encodeURIComponent(id)}`;
	const label = `Cancel the directive for ${stationName}`;
	const cancel = () => call("DELETE", path);
	return keptForm(path, draft =>
		actions(draft, html`<button aria-label=${label} .act=${cancel}>Cancel</button>`),
	);
};
