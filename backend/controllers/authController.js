import { readOrRefuse } from "../../desk/refusal.js";
import { credentialsSchema } from "../../contract/schemas/protocol.js";

export const createAuthController = ({ auth, desk }) => {
	const signIn = (role, req) =>
		auth.signIn(role, readOrRefuse(credentialsSchema, req.body));

	return {
		signInDriver: (req, res) => {
			const { id, token } = signIn("driver", req);
			res.json({ token, driver: desk.requireDriver(id), vehicles: desk.listVehicles() });
		},

		signInDispatcher: (req, res) => res.json({ token: signIn("dispatcher", req).token }),

		signOut: (req, res) => {
			auth.signOut(req.session.sessionId);
			res.json({});
		},
	};
};
