import { ipKeyGenerator } from "express-rate-limit";
import { readOrRefuse } from "../../desk/refusal.js";
import { credentialsSchema } from "../../contract/schemas/protocol.js";
import { UPLOAD_URL } from "./uploadController.js";

const clientOf = ({ ip = "", app, socket }) => ({
	address: ipKeyGenerator(ip),
	isProxy: app.get("trust proxy fn")(ip),
	hasLeft: () => socket.destroyed,
});

export const createAuthController = ({ auth, desk }) => {
	const signIn = (role, req) =>
		auth.signIn(role, readOrRefuse(credentialsSchema, req.body), clientOf(req));

	return {
		signInDriver: async (req, res) => {
			const { id, token } = await signIn("driver", req);
			res.json({
				token,
				driver: desk.requireDriver(id),
				vehicles: desk.listVehicles(),
				uploadUrl: UPLOAD_URL,
			});
		},

		signInDispatcher: async (req, res) => {
			const { token } = await signIn("dispatcher", req);
			res.json({ token });
		},

		signOut: (req, res) => {
			auth.signOut(req.session.sessionId);
			res.json({});
		},
	};
};
