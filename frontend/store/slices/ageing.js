export { unlessIdleFor } from "../../utils/rules/ageing.js";
