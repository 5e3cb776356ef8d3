// In a browser the app's own banners are the only alerts.
export const notifications = {
	requestAccess: async () => false,
	show: async () => {},
	clear: async () => {},
	onOpened: () => () => {},
};
