import { mapValues } from "es-toolkit";
import { z } from "zod";
import { PAYLOADS } from "../contract/schemas/records.js";
import { MARK, nextTime } from "./testPhone.js";

const SHAPES = mapValues(PAYLOADS, schema => z.toJSONSchema(schema, { io: "input" }));

// A fraction, and text beyond Latin-1, show a column of the wrong type.
const sampleOf = (shape, name, given) => {
	if (shape.properties) {
		const within = { ...given, ...given[name] };
		return mapValues(shape.properties, (part, field) => sampleOf(part, field, within));
	}
	if (given[name] !== undefined) return given[name];
	if (shape.items) return [sampleOf(shape.items, name, given)];
	if (shape.enum) return shape.enum[0];
	if (shape.format === "date-time") return nextTime();
	return { boolean: true, integer: 2, number: 2.5 }[shape.type] ?? `${MARK} ${name} Ł🚚`;
};

/** Every field that the kind's schema has. Those named in `given` get that value, at any depth. */
export const fullPayload = (kind, given) => sampleOf(SHAPES[kind], kind, given);
