export const LIMITS = {
	batchRecords: 500,
	jsonBytes: 1024 * 1024,
	fileBytes: 25 * 1024 * 1024,
	textLength: 4000,
	nameLength: 200,
	filesPerRecord: 20,
	stopsPerTransport: 500,
	tasksPerStop: 500,
	unsentPositions: 30_000,
	weightKg: 60_000,
	litres: 1500,
	rejectReasonMinLength: 3,
};
