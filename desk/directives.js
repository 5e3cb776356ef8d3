import { LIMITS } from "../contract/limits.js";
import { directiveSchema } from "../contract/schemas/entities.js";
import { ofDriver } from "./audiences.js";
import { requireDriver, sendToDriver } from "./fleet.js";
import { readOrRefuse, Refusal } from "./refusal.js";

const adviceIn = ({ id, ...advice }) => JSON.stringify(advice);

/** The same advice again, as after a lost reply, stays one directive. */
export const sendDirective = (desk, driverId, body) => {
	requireDriver(desk, driverId);
	const directive = readOrRefuse(directiveSchema, { id: desk.newId(), ...body });
	const { maxLitres, validUntil } = directive;
	if (maxLitres > LIMITS.litres) {
		throw new Refusal(400, `maxLitres must be at most ${LIMITS.litres}`);
	}
	if (validUntil <= desk.timeNow()) throw new Refusal(400, "validUntil is in the past");

	const twin = desk.store
		.list(ofDriver(driverId), "directives", { from: validUntil, to: validUntil })
		.find(
			known =>
				adviceIn(known) === adviceIn(directive) &&
				(!body.id || known.id === directive.id),
		);
	return twin ?? sendToDriver(desk, driverId, "directives", directive);
};

/** It also expires, so that it leaves the phone as an expired one does. */
export const cancelDirective = (desk, driverId, id) => {
	const directive = desk.store.get(ofDriver(driverId), "directives", id);
	if (!directive) throw new Refusal(404, `There is no directive "${id}".`);
	if (directive.cancelled) return directive;
	const [validUntil] = [directive.validUntil, desk.timeNow()].sort();
	return sendToDriver(desk, driverId, "directives", {
		...directive,
		validUntil,
		cancelled: true,
	});
};
