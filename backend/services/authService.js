import { createSecretKey, randomBytes, randomUUID } from "node:crypto";
import bcrypt from "bcryptjs";
import jwt from "jsonwebtoken";
import { notSignedIn, Refusal, wrongSignIn } from "../../desk/refusal.js";

const SESSION_SECONDS = { driver: 90 * 24 * 3600, dispatcher: 24 * 3600 };
const HASH_LENGTH = 60;

export const usernameKey = username => username.trim().toLowerCase();

export const createAuthService = options => {
	const { accounts, settings, companyId, passwordCost, onSessionEnd } = options;
	settings.setOnce("tokenSecret", randomBytes(32).toString("hex"));
	const secret = createSecretKey(settings.get("tokenSecret"), "hex");
	// An unknown username takes as long to refuse as a wrong password.
	const nobodysHash = bcrypt.genSaltSync(passwordCost).padEnd(HASH_LENGTH, ".");

	const findAccount = username => accounts.find(usernameKey(username));
	const hasPassword = (account, password) =>
		bcrypt.compareSync(password, account?.passwordHash ?? nobodysHash);

	const sessionIdIn = token => {
		try {
			return jwt.verify(token, secret, { algorithms: ["HS256"] }).jti;
		} catch {
			throw notSignedIn();
		}
	};

	return {
		findAccount,
		hasPassword,

		/** An account's username is its id. Changing its password signs it out everywhere. */
		setPassword: ({ id, role }, password) => {
			const known = findAccount(id);
			if (known && (known.id !== id || known.role !== role)) {
				throw new Refusal(409, `The username "${id}" is taken.`);
			}
			const passwordHash = bcrypt.hashSync(password, passwordCost);
			const account = { username: usernameKey(id), id, role, passwordHash };
			accounts.save(account).forEach(onSessionEnd);
		},

		signIn: (role, { companyCode, username, password }) => {
			const account = findAccount(username);
			const isRight = hasPassword(account, password);
			if (!isRight || account.role !== role || companyCode !== companyId) {
				throw wrongSignIn();
			}
			const id = randomUUID();
			const expiresIn = SESSION_SECONDS[role];
			const expiresAt = Date.now() + expiresIn * 1000;
			accounts.addSession({ id, username: account.username, expiresAt });
			return { id: account.id, token: jwt.sign({}, secret, { jwtid: id, expiresIn }) };
		},

		/** Answers `{sessionId, role, id}`. */
		authenticate: token => {
			const session = accounts.findSession(sessionIdIn(token));
			if (!session) throw notSignedIn();
			return session;
		},

		signOut: sessionId => {
			accounts.removeSession(sessionId);
			onSessionEnd(sessionId);
		},
	};
};
