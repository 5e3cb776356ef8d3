// A dispatch service that knows none of the app's rules: it hands out plans, keeps records
// and hands them back. docs/integration.md explains it.
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import { env } from "node:process";
import { DatabaseSync } from "@photostructure/sqlite";
import express from "express";
import multer from "multer";

const { PASSWORD, APP = "app", PORT = 4100, HOST = "127.0.0.1" } = env;
if (!PASSWORD) throw new Error("Set PASSWORD to the one that the drivers sign in with.");

const COMPANY = { companyId: "DEMO", tier: "paid", allowRouteReject: true };
const DRIVERS = ["anna", "ben"].map(id => ({ id, name: id, ...COMPANY }));
const vehicles = [{ id: "truck-1", plate: "HH-FD 101" }];
const AT_A_TRANSPORT = /^(transport|stop|task|damage|label|goods)\./;
const PAGE = 200;

// SQLite's default is to return from a write only once it is on disk.
const db = new DatabaseSync("dispatch.db");
db.exec(`
	CREATE TABLE IF NOT EXISTS tokens (token PRIMARY KEY, driver);
	CREATE TABLE IF NOT EXISTS records (id PRIMARY KEY, driver, transport, kind, at, json);
	CREATE TABLE IF NOT EXISTS files (id PRIMARY KEY, driver, record, type, bytes)`);
const sql = (text, ...values) => db.prepare(text).all(...values);

const refuse = (status, message) => {
	throw Object.assign(new Error(message), { status });
};

const plansOf = ({ id }) =>
	fs
		.readdirSync("plans")
		.filter(name => name.endsWith(".json"))
		.map(name => JSON.parse(fs.readFileSync(`plans/${name}`, "utf8")))
		.filter(plan => plan.driverId === id || plan.formerDrivers?.[id]);

const keep = ({ id, kind, at, payload }, driver, plans) => {
	if (![id, kind, at].every(field => typeof field === "string") || !payload)
		return { status: 400, error: "A record needs an id, a kind, a time and a payload." };
	const [known] = sql("SELECT * FROM records WHERE id = ?", id);
	if (known?.driver === driver.id && known.kind === kind && known.at === at)
		return { status: 200 };
	if (known) return { status: 409, error: "Another record has this id." };

	const about = AT_A_TRANSPORT.test(kind) ? payload : payload.outcome;
	const plan = about && plans.find(one => String(one.id) === about.transportId);
	if (about && !plan) return { status: 403, error: "This transport was never yours." };
	const late =
		plan &&
		(plan.driverId === driver.id ? plan.withdrawnAt && "withdrawn" : "reassigned");
	const json = JSON.stringify({ id, kind, at, payload, driverId: driver.id, late });
	const transport = about === payload ? payload.transportId : null;
	const row = [id, driver.id, transport, kind, at, json];
	sql("INSERT INTO records VALUES (?, ?, ?, ?, ?, ?)", ...row);
	if (payload.outcome) console.log(JSON.stringify(payload.outcome));
	return { status: 201 };
};

const app = express().use(express.static(APP), express.json({ limit: "1mb" }));

app.post("/auth/login", ({ body = {} }, res) => {
	const typed = `${body.companyCode}/${body.username}`.toLowerCase();
	const driver = DRIVERS.find(({ id }) => typed === `demo/${id}`);
	if (!driver || body.password !== PASSWORD)
		refuse(401, "The company, name or password is wrong.");
	const token = randomUUID();
	sql("INSERT INTO tokens VALUES (?, ?)", token, driver.id);
	res.json({ token, driver, vehicles });
});

app.use(["/auth/logout", "/changes", "/records", "/media"], (req, _res, next) => {
	req.token = req.get("Authorization")?.replace("Bearer ", "") ?? "";
	const [session] = sql("SELECT driver FROM tokens WHERE token = ?", req.token);
	req.driver =
		DRIVERS.find(({ id }) => id === session?.driver) ?? refuse(401, "Sign in.");
	next();
});

app.post("/auth/logout", ({ token }, res) => {
	sql("DELETE FROM tokens WHERE token = ?", token);
	res.json({});
});

// The cursor names the plans and the last record. When a plan changes, all goes again.
app.get("/changes", ({ driver, query }, res) => {
	const plans = plansOf(driver).map(plan => {
		const withdrawnAt =
			plan.driverId === driver.id ? plan.withdrawnAt : plan.formerDrivers[driver.id];
		return withdrawnAt ? { id: plan.id, withdrawnAt } : plan;
	});
	const version = createHash("sha256").update(JSON.stringify(plans)).digest("hex");
	const lastId = String(query.since).split(`${version}:`)[1] ?? "";
	const [last] = sql("SELECT rowid FROM records WHERE id = ?", lastId);
	const records = sql(
		`SELECT json FROM records WHERE rowid > ? AND kind != 'position.logged'
		AND (driver = ? OR transport IN (SELECT value FROM json_each(?))) ORDER BY rowid LIMIT ${PAGE}`,
		last?.rowid ?? 0,
		driver.id,
		JSON.stringify(plans.filter(plan => plan.stops).map(plan => String(plan.id))),
	).map(row => JSON.parse(row.json));
	const cursor = `${version}:${records.at(-1)?.id ?? lastId}`;
	const more = records.length === PAGE;
	res.json({ cursor, more, driver, vehicles, transports: last ? [] : plans, records });
});

app.post("/records", ({ driver, body }, res) => {
	if (!Array.isArray(body?.records)) refuse(400, "records must be a list.");
	const plans = plansOf(driver);
	const results = body.records.map(one => ({
		id: one?.id,
		...keep(one ?? {}, driver, plans),
	}));
	res.json({ results });
});

const upload = multer({ limits: { fileSize: 25 * 1024 * 1024 } }).single("file");

app.post("/media", upload, ({ driver, body: { id, ownerId } = {}, file }, res) => {
	if (typeof id !== "string" || !id || !file) refuse(400, "It needs an id and a file.");
	const row = [id, driver.id, String(ownerId), file.mimetype, file.buffer];
	sql("INSERT OR IGNORE INTO files VALUES (?, ?, ?, ?, ?)", ...row);
	res.status(201).json({ id, remoteUrl: `media/${encodeURIComponent(id)}` });
});

app.get("/media/:id", ({ driver, params: { id } }, res) => {
	const [file] = sql("SELECT * FROM files WHERE id = ?", id);
	const [record] = sql("SELECT transport FROM records WHERE id = ?", file?.record ?? "");
	const isShared = plansOf(driver).some(plan => String(plan.id) === record?.transport);
	if (file?.driver !== driver.id && !isShared) refuse(404, "There is no such file.");
	res.attachment().type(file.type).send(file.bytes);
});

app.use((error, _req, res, _next) => {
	const status = error.code === "LIMIT_FILE_SIZE" ? 413 : (error.status ?? 500);
	if (status === 500) console.error(error);
	res.status(status).json({ error: status === 500 ? "Try again." : error.message });
});

const server = app.listen(PORT, HOST, error => {
	if (error) throw error;
	console.error(`Listening on http://${HOST}:${server.address().port}`);
});
