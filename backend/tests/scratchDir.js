import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

const root = mkdtempSync(path.join(tmpdir(), "dispatch-test-"));
after(() => rmSync(root, { recursive: true, force: true }));

/** An empty folder that goes once the file's tests have run. */
export const scratchDir = () => mkdtempSync(path.join(root, "dir-"));
