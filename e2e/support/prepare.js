import { buildWebIfNeeded } from "../../scripts/buildWeb.js";
import { ensureChromium } from "./browser.js";

// Once, before the test files start side by side.
ensureChromium();
await buildWebIfNeeded();
