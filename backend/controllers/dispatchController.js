import { randomUUID } from "node:crypto";
import { z } from "zod";
import { decimal, entity, flag, id, name } from "../../contract/schemas/fields.js";
import { readOrRefuse, Refusal } from "../../desk/refusal.js";
import { sampleTransport } from "../demo/sampleTransport.js";
import { newPasswordSchema } from "../services/passwords.js";
import { doubtsInText } from "./planHelpController.js";

const listQuerySchema = entity({ last: decimal(z.int().positive()).optional() });
const optionalIdSchema = entity({ id: id.optional() });
const searchQuerySchema = entity({ q: name });
const sampleQuerySchema = entity({ driverId: id });
const withdrawalQuerySchema = entity({ spareDone: flag.optional() });
const accountSchema = z.looseObject({ password: newPasswordSchema.nullish() });

// A proxy that compresses marks a version as weak, and that changes nothing here.
const intentOf = req => ({
	mustBeNew: req.get("If-None-Match") === "*",
	versions: req.get("If-Match")?.match(/\d[\w-]*/g) ?? undefined,
});

// The doubts come first, since some compare the plan with the one that it replaces.
const sendPlan = (desk, req, plan, intent) => {
	const { doubts, more } = doubtsInText(desk, plan, req.pasted);
	const transport = desk.putTransport(plan, { ...intentOf(req), ...intent });
	return { ...transport, doubts, moreDoubts: more };
};

export const createDispatchController = ({ auth, desk, transaction }) => ({
	overview: (req, res) =>
		res.json({
			drivers: desk.listDrivers(),
			vehicles: desk.listVehicles().map(vehicle => ({
				...vehicle,
				tacho: desk.latestReading(vehicle.id, "tachoSnapshots"),
				sensors: desk.latestTemperatures(vehicle.id),
			})),
			unread: desk.listUnread(),
			transports: desk.listTransports(readOrRefuse(listQuerySchema, req.query)),
		}),

	sample: (req, res) => {
		const { driverId } = readOrRefuse(sampleQuerySchema, req.query);
		const sampleId = `T-${randomUUID().slice(0, 6).toUpperCase()}`;
		res.json(sampleTransport({ id: sampleId, driverId }));
	},

	findTransports: ({ query }, res) =>
		res.json(desk.findTransports(readOrRefuse(searchQuerySchema, query).q)),

	getPlan: ({ params }, res) => {
		const plan = desk.getPlan(params.id);
		res.set("ETag", `"${desk.versionOfPlan(params.id)}"`).json(plan);
	},

	postTransport: (req, res) =>
		res.json(sendPlan(desk, req, req.body, { spareDone: true })),

	putTransport: (req, res) => {
		const { params, body } = req;
		const { id: bodyId = params.id } = readOrRefuse(optionalIdSchema, body);
		if (bodyId !== params.id) {
			throw new Refusal(400, `id is "${bodyId}", but this is transport "${params.id}".`);
		}
		res.json(sendPlan(desk, req, { ...body, id: bodyId }));
	},

	withdrawTransport: ({ params, query }, res) =>
		res.json(
			desk.withdrawTransport(params.id, readOrRefuse(withdrawalQuerySchema, query)),
		),

	putDriver: async ({ params, body }, res) => {
		const { password, ...fields } = readOrRefuse(accountSchema, body);
		const passwordHash = password && (await auth.hashPassword(password));
		const driver = transaction(() => {
			const saved = desk.putDriver(params.id, fields);
			if (passwordHash) auth.saveAccount({ id: saved.id, role: "driver", passwordHash });
			return saved;
		});
		res.json(driver);
	},

	cancelDirective: ({ params }, res) =>
		res.json(desk.cancelDirective(params.id, params.directiveId)),

	getRecords: ({ params, query }, res) =>
		res.json(
			"since" in query
				? desk.followRecords(query, params.id)
				: desk.getRecords(params.id),
		),

	getDriver: (req, res) =>
		res.json(desk.getDriver(req.params.id, readOrRefuse(listQuerySchema, req.query))),
});
