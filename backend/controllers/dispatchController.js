import { randomUUID } from "node:crypto";
import { z } from "zod";
import { readOrRefuse, Refusal } from "../../desk/refusal.js";
import { decimal, entity, id } from "../../contract/schemas/fields.js";
import { sampleTransport } from "../demo/sampleTransport.js";
import { passwordSchema } from "../services/passwords.js";

const listQuerySchema = entity({ last: decimal(z.int().positive()).optional() });
const optionalIdSchema = entity({ id: id.optional() });
const sampleQuerySchema = entity({ driverId: id });
const accountSchema = z.looseObject({ password: passwordSchema.nullish() });

export const createDispatchController = ({ auth, desk, transaction }) => ({
	overview: (req, res) =>
		res.json({
			drivers: desk.listDrivers(),
			vehicles: desk.listVehicles().map(vehicle => ({
				...vehicle,
				tacho: desk.latestReading(vehicle.id, "tachoSnapshots"),
				temperature: desk.latestReading(vehicle.id, "temperatures"),
			})),
			transports: desk.listTransports(readOrRefuse(listQuerySchema, req.query)),
		}),

	sample: (req, res) => {
		const { driverId } = readOrRefuse(sampleQuerySchema, req.query);
		const sampleId = `T-${randomUUID().slice(0, 6).toUpperCase()}`;
		res.json(sampleTransport({ id: sampleId, driverId }));
	},

	putTransport: ({ params, body }, res) => {
		const { id: bodyId = params.id } = readOrRefuse(optionalIdSchema, body);
		if (bodyId !== params.id) {
			throw new Refusal(400, `id is "${bodyId}", but this is transport "${params.id}".`);
		}
		res.json(desk.putTransport({ ...body, id: bodyId }));
	},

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

	getDriver: (req, res) =>
		res.json(desk.getDriver(req.params.id, readOrRefuse(listQuerySchema, req.query))),
});
