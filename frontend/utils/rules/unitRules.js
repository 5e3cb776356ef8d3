import { z } from "zod";
import { normaliseCode } from "../../../contract/vocabulary.js";
import { typedName } from "../forms/formFields.js";

export const UNIT_TYPES = { trailer: "Trailer", container: "Container" };

export const coupleForm = z.object({
	unitId: typedName
		.regex(/[\p{L}\p{N}]/u, "Scan or type the unit's ID.")
		.transform(normaliseCode),
	unitType: z.enum(Object.keys(UNIT_TYPES)),
});
