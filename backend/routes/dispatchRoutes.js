import { Router } from "express";
import { createAuthController } from "../controllers/authController.js";
import { createDispatchController } from "../controllers/dispatchController.js";
import { checkPlan } from "../controllers/planHelpController.js";
import { readJson, readPastedJson } from "../middleware/readBody.js";
import { requireRole } from "../middleware/requireRole.js";

const byId = operation => (req, res) => res.json(operation(req.params.id, req.body));
const byBody = operation => (req, res) => res.json(operation(req.body));

/** The dispatcher's side, which only the bundled service has. */
export const dispatchRoutes = services => {
	const { auth, desk } = services;
	const { signInDispatcher } = createAuthController(services);
	const controller = createDispatchController(services);

	return Router()
		.post("/login", readJson, signInDispatcher)
		.use(requireRole(auth, "dispatcher"))
		.post("/transports", readPastedJson, controller.postTransport)
		.put("/transports/:id", readPastedJson, controller.putTransport)
		.post("/plan-check", readPastedJson, checkPlan(desk))
		.get("/overview", controller.overview)
		.get("/sample", controller.sample)
		.get("/transports", controller.findTransports)
		.get("/transports/:id", byId(desk.getTransport))
		.get("/transports/:id/record", byId(desk.getRouteRecord))
		.get("/transports/:id/trail", byId(desk.getTrail))
		.get("/transports/:id/plan", controller.getPlan)
		.delete("/transports/:id", controller.withdrawTransport)
		.put("/drivers/:id", readJson, controller.putDriver)
		.get("/drivers/:id", controller.getDriver)
		.get("/drivers/:id/records", controller.getRecords)
		.get("/records", ({ query }, res) => res.json(desk.followRecords(query)))
		.post("/drivers/:id/messages", readJson, byId(desk.sendMessage))
		.post("/drivers/:id/directives", readJson, byId(desk.sendDirective))
		.delete("/drivers/:id/directives/:directiveId", controller.cancelDirective)
		.post("/drivers/:id/read", readJson, byId(desk.markRead))
		.put("/vehicles/:id", readJson, byId(desk.putVehicle))
		.post("/vehicles/:id/tacho", readJson, byId(desk.addTacho))
		.post("/temperatures", readJson, byBody(desk.addTemperatures));
};
