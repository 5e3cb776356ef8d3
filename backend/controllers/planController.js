import { randomUUID } from "node:crypto";
import { entity, id } from "../../contract/schemas/fields.js";
import { readOrRefuse, Refusal } from "../../desk/refusal.js";
import { optionalIdSchema } from "../../desk/requests.js";
import { sampleTransport } from "../demo/sampleTransport.js";
import { doubtsInText } from "./planHelpController.js";

const sampleQuerySchema = entity({ driverId: id });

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

export const createPlanController = ({ desk }) => ({
	post: (req, res) => res.json(sendPlan(desk, req, req.body, { spareDone: true })),

	put: (req, res) => {
		const { params, body } = req;
		const { id: bodyId = params.id } = readOrRefuse(optionalIdSchema, body);
		if (bodyId !== params.id) {
			throw new Refusal(400, `id is "${bodyId}", but this is transport "${params.id}".`);
		}
		res.json(sendPlan(desk, req, { ...body, id: bodyId }));
	},

	get: (req, res) => {
		const { plan, version } = desk.getPlan(req.params.id);
		res.set("ETag", `"${version}"`).json(plan);
	},

	sample: (req, res) => {
		const { driverId } = readOrRefuse(sampleQuerySchema, req.query);
		const sampleId = `T-${randomUUID().slice(0, 6).toUpperCase()}`;
		res.json(sampleTransport({ id: sampleId, driverId }));
	},
});
