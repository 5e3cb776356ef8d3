import { Router } from "express";
import { createAccountController } from "../controllers/accountController.js";
import { createMediaController } from "../controllers/mediaController.js";
import { createUploadController, UPLOAD_URL } from "../controllers/uploadController.js";
import { readBatch, readJson } from "../middleware/readJson.js";
import { requireRole } from "../middleware/requireRole.js";
import { pageHeaders } from "../middleware/securityHeaders.js";

/** The calls that the app makes, which an operator's own service must answer too. */
export const protocolRoutes = services => {
	const { auth, desk } = services;
	const { signInDriver, signOut } = createAccountController(services);
	const { upload, download } = createMediaController(services);
	const resumable = createUploadController(services);
	const anyone = requireRole(auth);
	const driver = requireRole(auth, "driver");

	return Router()
		.post("/auth/login", readJson, signInDriver)
		.post("/auth/logout", anyone, signOut)
		.get("/changes", driver, (req, res) =>
			res.json({ ...desk.getChanges(req.session.id, req.query), uploadUrl: UPLOAD_URL }),
		)
		.get("/temperatures", driver, (req, res) => res.json(desk.getTemperatures(req.query)))
		.post("/records", driver, readBatch, ({ session, body }, res) =>
			res.json(desk.receiveRecords(session.id, body, session.sessionId)),
		)
		.post("/media", anyone, upload)
		.get("/media/:id", anyone, pageHeaders(), download)
		.options("/uploads", resumable)
		.post("/uploads", driver, resumable)
		.head("/uploads/:id", driver, resumable)
		.patch("/uploads/:id", driver, resumable);
};
