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

	const storeSession = db.transaction(({ id, username, expiresAt }) => {
		deleteExpired.run(Date.now());
		insertSession.run(id, username, expiresAt);
	});
	// A full disk must not keep the dispatcher out. Such a session ends with the process.
	const unstored = new Map();

	return {
		find: username => select.get(username),

		/** Ends the account's sessions, and answers their ids. */
		save: db.transaction(account => {
			upsert.run(account);
			const inMemory = [...unstored.values()]
				.filter(({ id }) => id === account.id)
				.map(({ sessionId }) => sessionId);
			inMemory.forEach(sessionId => unstored.delete(sessionId));
			return [...inMemory, ...deleteOfAccount.all(account.username)];
		}),

		addSession: session => {
			try {
				storeSession(session);
			} catch (error) {
				console.error(`A sign-in is not stored: ${error.message}`);
				const { role, id } = select.get(session.username);
				unstored.set(session.id, { sessionId: session.id, role, id });
			}
		},
		findSession: id => selectSession.get(id) ?? unstored.get(id),
		removeSession: id => unstored.delete(id) || deleteSession.run(id),
	};
};
