export const createAccountModel = db => {
	const select = db.prepare("SELECT * FROM accounts WHERE username = ?");
	const upsert = db.prepare(
		"REPLACE INTO accounts VALUES (@username, @role, @id, @passwordHash)",
	);
	const insertSession = db.prepare("INSERT INTO sessions VALUES (?, ?, ?)");
	const selectSession = db.prepare(
		`SELECT sessions.id AS sessionId, role, accounts.id
		FROM sessions JOIN accounts USING (username) WHERE sessions.id = ?`,
	);
	const deleteSession = db.prepare("DELETE FROM sessions WHERE id = ?");
	const deleteOfAccount = db
		.prepare("DELETE FROM sessions WHERE username = ? RETURNING id")
		.pluck();
	const deleteExpired = db.prepare("DELETE FROM sessions WHERE expiresAt < ?");

	return {
		find: username => select.get(username),

		/** Ends the account's sessions, and answers their ids. */
		save: db.transaction(account => {
			upsert.run(account);
			return deleteOfAccount.all(account.username);
		}),

		addSession: db.transaction(({ id, username, expiresAt }) => {
			deleteExpired.run(Date.now());
			insertSession.run(id, username, expiresAt);
		}),
		findSession: id => selectSession.get(id),
		removeSession: id => deleteSession.run(id),
	};
};
