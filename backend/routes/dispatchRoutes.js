import { Router } from "express";
import { createAccountController } from "../controllers/accountController.js";
import { createPlanController } from "../controllers/planController.js";
import { checkPlan } from "../controllers/planHelpController.js";
import { readJson, readPastedJson } from "../middleware/readJson.js";
import { requireRole } from "../middleware/requireRole.js";

/** Gives one of the desk's operations the ids in the address, and then that `part` of the request. */
const answer = (operation, part) => (req, res) =>
	res.json(operation(...Object.values(req.params), req[part]));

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
		.get("/overview", answer(desk.getOverview, "query"))
		.get("/transports", answer(desk.findTransports, "query"))
		.get("/transports/:id", answer(desk.getTransport))
		.get("/transports/:id/record", answer(desk.getRouteRecord))
		.get("/transports/:id/trail", answer(desk.getTrail))
		.delete("/transports/:id", answer(desk.withdrawTransport, "query"))
		.put("/drivers/:id", readJson, putDriver)
		.get("/drivers/:id", answer(desk.getDriver, "query"))
		.get("/drivers/:id/records", answer(desk.getRecords, "query"))
		.get("/records", answer(desk.followRecords, "query"))
		.post("/drivers/:id/messages", readJson, answer(desk.sendMessage, "body"))
		.post("/drivers/:id/directives", readJson, answer(desk.sendDirective, "body"))
		.delete("/drivers/:id/directives/:directiveId", answer(desk.cancelDirective))
		.post("/drivers/:id/read", readJson, answer(desk.markRead, "body"))
		.put("/vehicles/:id", readJson, answer(desk.putVehicle, "body"))
		.post("/vehicles/:id/tacho", readJson, answer(desk.addTacho, "body"))
		.post("/temperatures", readJson, answer(desk.addTemperatures, "body"));
};
