import { isUndefined, omitBy } from "es-toolkit";

/** So that an object equals itself after it has been stored or sent as JSON. */
export const definedFields = fields => omitBy(fields, isUndefined);
