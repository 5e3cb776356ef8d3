/**
 * PushChannel: `register()` and `onNotification(listener)`. A vendor's channel would
 * offer the same two. This local one delivers what `emit` is given: the alerts for what
 * the socket and the fetches bring, or a test notification.
 */
export const createLocalPushChannel = ({ requestAccess }) => {
	const listeners = new Set();
	return {
		register: requestAccess,
		onNotification: listener => {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		emit: notification =>
			Promise.all([...listeners].map(listener => listener(notification))),
	};
};
