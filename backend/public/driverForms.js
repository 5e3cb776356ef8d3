import { plainText } from "../../contract/codes/plainText.js";
import { call, driverPath, newUuid, upload } from "./api.js";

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

export const submitMessage = async ({ form, owner: driverId, fields }) => {
	const position = readPosition(fields.position);
	const attachmentIds = [];
	for (const file of [...form.elements.files.files])
		attachmentIds.push(await uploadOnce(file, driverId));
	const id = (form.dataset.messageId ??= newUuid());
	await call("POST", `${driverPath(driverId)}/messages`, {
		id,
		text: fields.text,
		attachmentIds,
		position,
	});
	delete form.dataset.messageId;
	form.reset();
};

export const submitDirective = async ({ form, owner: driverId, fields }) => {
	const directive = { ...fields, validUntil: new Date(fields.validUntil) };
	for (const name of ["lat", "lon", "maxLitres"])
		directive[name] = plainText(fields[name]);
	await call("POST", `${driverPath(driverId)}/directives`, directive);
	form.reset();
};

export const cancelDirective = (driverId, id) =>
	call("DELETE", `${driverPath(driverId)}/directives/${encodeURIComponent(id)}`);
