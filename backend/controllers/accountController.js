import { ipKeyGenerator } from "express-rate-limit";
import { z } from "zod";
import { credentialsSchema } from "../../contract/schemas/protocol.js";
import { readOrRefuse } from "../../desk/refusal.js";
import { newPasswordSchema } from "../services/passwords.js";
import { UPLOAD_URL } from "./uploadController.js";

const accountSchema = z.looseObject({ password: newPasswordSchema.nullish() });

const clientOf = ({ ip = "", app, socket }) => ({
	address: ipKeyGenerator(ip),
	isProxy: app.get("trust proxy fn")(ip),
	hasLeft: () => socket.destroyed,
});

export const createAccountController = ({ auth, desk, transaction }) => {
	const signIn = (role, req) =>
		auth.signIn(role, readOrRefuse(credentialsSchema, req.body), clientOf(req));

	return {
		signInDriver: async (req, res) => {
			const { id, token } = await signIn("driver", req);
			const driver = desk.requireDriver(id);
			res.json({ token, driver, vehicles: desk.listVehicles(), uploadUrl: UPLOAD_URL });
		},

		signInDispatcher: async (req, res) => {
			const { token } = await signIn("dispatcher", req);
			res.json({ token });
		},

		signOut: (req, res) => {
			auth.signOut(req.session.sessionId);
			res.json({});
		},

		putDriver: async ({ params, body }, res) => {
			const { password, ...fields } = readOrRefuse(accountSchema, body);
			const passwordHash = password && (await auth.hashPassword(password));
			const driver = transaction(() => {
				const saved = desk.putDriver(params.id, fields);
				if (passwordHash)
					auth.saveAccount({ id: saved.id, role: "driver", passwordHash });
				return saved;
			});
			res.json(driver);
		},
	};
};
