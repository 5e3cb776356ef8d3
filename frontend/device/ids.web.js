import { v4 } from "uuid";

// Not `crypto.randomUUID`, which is missing on a page served over HTTP from another computer.
export const newId = () => v4();
