import { randomUUID } from "node:crypto";
import { z } from "zod";
import { readOrRefuse, Refusal } from "../../desk/refusal.js";
import { decimal, entity, id } from "../../contract/schemas/fields.js";
import { sampleTransport } from "../demo/sampleTransport.js";
import { passwordSchema } from "../services/passwords.js";

const listQuerySchema = entity({ last: decimal(z.int().positive()).optional() });
const optionalIdSchema = entity({ id: id.optional() });
const sampleQuerySchema = entity({ driverId: id });
const accountSchema = entity({ password: passwordSchema.optional() });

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

	putDriver: ({ params, body }, res) => {
		const { password } = readOrRefuse(accountSchema, body);
		const driver = transaction(() => {
			const saved = desk.putDriver(params.id, body);
			if (password) auth.setPassword({ id: saved.id, role: "driver" }, password);
			return saved;
		});
		res.json(driver);
	},

	getDriver: (req, res) =>
		res.json(desk.getDriver(req.params.id, readOrRefuse(listQuerySchema, req.query))),
});
