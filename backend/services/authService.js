import { createSecretKey, randomBytes, randomUUID } from "node:crypto";
import bcrypt from "bcrypt";
import jwt from "jsonwebtoken";
import pLimit from "p-limit";
import { plainText } from "../../contract/codes/plainText.js";
import { notSignedIn, Refusal, wrongSignIn } from "../../desk/refusal.js";
import { createSignInLimits } from "./signInLimits.js";

const SESSION_SECONDS = { driver: 90 * 24 * 3600, dispatcher: 24 * 3600 };
const HASH_LENGTH = 60;
// bcrypt shares Node's four worker threads with files and compression, which keep one.
const HASHES_AT_ONCE = 3;

const usernameKey = username => username.trim().toLowerCase();

export const createAuthService = options => {
	const { accounts, settings, companyId, passwordCost, onSessionEnd } = options;
	settings.setOnce("tokenSecret", randomBytes(32).toString("hex"));
	const secret = createSecretKey(settings.get("tokenSecret"), "hex");
	// An unknown username takes as long to refuse as a wrong password.
	const nobodysHash = bcrypt.genSaltSync(passwordCost).padEnd(HASH_LENGTH, ".");

	const inTurn = pLimit(HASHES_AT_ONCE);
	const limits = createSignInLimits();

	const findAccount = username => accounts.find(usernameKey(username));
	const hasPassword = (account, password) =>
		bcrypt.compare(password, account?.passwordHash ?? nobodysHash);

	const sessionIdIn = token => {
		try {
			return jwt.verify(token, secret, { algorithms: ["HS256"] }).jti;
		} catch {
			throw notSignedIn();
		}
	};

	const checkCredentials = async (role, { companyCode, username, password }) => {
		const account = findAccount(username);
		const isRight = await hasPassword(account, password);
		const isUnchanged = findAccount(username)?.passwordHash === account?.passwordHash;
		const fits = account?.role === role && companyCode === companyId;
		return isRight && isUnchanged && fits ? account : undefined;
	};

	const startSession = ({ id, role, username }) => {
		const sessionId = randomUUID();
		const expiresIn = SESSION_SECONDS[role];
		const expiresAt = Date.now() + expiresIn * 1000;
		accounts.addSession({ id: sessionId, username, expiresAt });
		return { id, token: jwt.sign({}, secret, { jwtid: sessionId, expiresIn }) };
	};

	return {
		findAccount,
		hasPassword,
		hashPassword: password => inTurn(() => bcrypt.hash(password, passwordCost)),

		/** An account's username is its id. Changing its password signs it out everywhere. */
		saveAccount: ({ id, role, passwordHash }) => {
			const known = findAccount(id);
			if (known && (known.id !== id || known.role !== role)) {
				throw new Refusal(409, `The username "${id}" is taken.`);
			}
			const account = { username: usernameKey(id), id, role, passwordHash };
			accounts.save(account).forEach(onSessionEnd);
		},

		/** The limits are read in the sign-in's own turn, so tries that wait are not failures. */
		signIn: (role, credentials, { hasLeft, ...client }) =>
			inTurn(async () => {
				// Or those who gave up and tried again would make the line ever longer.
				if (hasLeft()) throw new Refusal(408, "Nobody waits for this sign-in.");
				const typed = credentials.username;
				const username = findAccount(typed) ? typed : plainText(typed);
				const attempt = { ...client, username: usernameKey(username) };
				await limits.refuseIfBlocked(attempt);
				const account = await checkCredentials(role, { ...credentials, username });
				if (account) return startSession(account);
				await limits.countFailure(attempt);
				throw wrongSignIn();
			}),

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
