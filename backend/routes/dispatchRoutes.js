import { Router } from "express";
import { createAccountController } from "../controllers/accountController.js";
import { createPlanController } from "../controllers/planController.js";
import { checkPlan } from "../controllers/planHelpController.js";
import { readJson, readPastedJson } from "../middleware/readJson.js";
import { requireRole } from "../middleware/requireRole.js";

/** Gives one of the desk's operations the ids in the address, and then the body or else the query. */
const answer = operation => (req, res) => {
	const input = req.body === undefined ? req.query : req.body;
	res.json(operation(...Object.values(req.params), input));
};

/** The dispatcher's side, which only the bundled service has. */
export const dispatchRoutes = services => {
	const { auth, desk } = services;
	const { signInDispatcher, putDriver } = createAccountController(services);
	const plans = createPlanController(services);

	return Router()
		.post("/login", readJson, signInDispatcher)
		.use(requireRole(auth, "dispatcher"))
		.post("/transports", readPastedJson, plans.post)
		.put("/transports/:id", readPastedJson, plans.put)
		.post("/plan-check", readPastedJson, checkPlan(desk))
		.get("/transports/:id/plan", plans.get)
		.get("/sample", plans.sample)
		.get("/overview", answer(desk.getOverview))
		.get("/transports", answer(desk.findTransports))
		.get("/transports/:id", answer(desk.getTransport))
		.get("/transports/:id/record", answer(desk.getRouteRecord))
		.get("/transports/:id/trail", answer(desk.getTrail))
		.delete("/transports/:id", answer(desk.withdrawTransport))
		.put("/drivers/:id", readJson, putDriver)
		.get("/drivers/:id", answer(desk.getDriver))
		.get("/drivers/:id/records", answer(desk.getRecords))
		.get("/records", answer(desk.followRecords))
		.post("/drivers/:id/messages", readJson, answer(desk.sendMessage))
		.post("/drivers/:id/directives", readJson, answer(desk.sendDirective))
		.delete("/drivers/:id/directives/:directiveId", answer(desk.cancelDirective))
		.post("/drivers/:id/read", readJson, answer(desk.markRead))
		.put("/vehicles/:id", readJson, answer(desk.putVehicle))
		.post("/vehicles/:id/tacho", readJson, answer(desk.addTacho))
		.post("/temperatures", readJson, answer(desk.addTemperatures));
};
