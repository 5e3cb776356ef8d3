export const createSettingModel = db => {
	const select = db.prepare("SELECT value FROM settings WHERE name = ?").pluck();
	const insert = db.prepare("INSERT OR IGNORE INTO settings VALUES (?, ?)");
	return {
		get: name => select.get(name),
		setOnce: (name, value) => insert.run(name, value),
	};
};
