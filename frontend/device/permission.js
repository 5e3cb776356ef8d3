/**
 * Asks only if a question would show: on Android each request pauses the app, which looks
 * like a trip to the background. Android says "denied" also where it may still ask.
 */
export const askIfOpen = async (read, request) => {
	const permission = await read();
	return permission.granted || !permission.canAskAgain ? permission : request();
};
