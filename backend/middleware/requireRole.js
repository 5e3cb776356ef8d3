import { Refusal } from "../../desk/refusal.js";

const tokenOf = req => /^Bearer +(\S+)$/i.exec(req.get("Authorization"))?.[1];

/** Sets `req.session`. With no role given, any signed-in user passes. */
export const requireRole = (auth, role) => (req, _res, next) => {
	req.session = auth.authenticate(tokenOf(req));
	if (role && req.session.role !== role) {
		throw new Refusal(403, `Only a ${role} may do this.`);
	}
	next();
};
