import { never, world } from "../hardware.js";

const { run } = world;
const METHODS = "getAllKeys multiGet multiSet multiRemove getItem setItem removeItem";

export default Object.fromEntries(
	METHODS.split(" ").map(name => [
		name,
		(...args) => (run.isAlive ? world.hardware.storage[name](...args) : never()),
	]),
);
