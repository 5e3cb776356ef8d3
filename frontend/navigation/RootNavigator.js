import {
	DarkTheme,
	DefaultTheme,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { CrashBoundary } from "../components/CrashBoundary.js";
import { FONT, NIGHT } from "../context/theme.js";
import { usePalette } from "../context/ThemeContext.js";
import { notifications } from "../device/notifications.js";
import { OverlayHost } from "../device/Overlay.js";
import { useOpenForm } from "../hooks/useLaunch.js";
import { useSession } from "../hooks/useSession.js";
import { FORM_ROUTES } from "../utils/routes.js";
import { RestWhileCovered } from "./RestWhileCovered.js";
import { NO_VEHICLE, SIGNED_OUT, WORKING } from "./screens.js";

const Stack = createNativeStackNavigator();

const HEADER = {
	headerTitleStyle: { fontFamily: FONT.strong, fontSize: 20, fontWeight: "normal" },
	headerBackButtonDisplayMode: "minimal",
};

const navigationTheme = palette => ({
	...(palette === NIGHT ? DarkTheme : DefaultTheme),
	colors: {
		primary: palette.text,
		background: palette.page,
		card: palette.card,
		text: palette.text,
		border: palette.line,
		notification: palette.action,
	},
});

const layOutScreen = ({ children, navigation }) => (
	<CrashBoundary onLeave={() => navigation.canGoBack() && navigation.popToTop()}>
		<RestWhileCovered>{children}</RestWhileCovered>
	</CrashBoundary>
);

export const RootNavigator = () => {
	const theme = navigationTheme(usePalette());
	const navigator = useNavigationContainerRef();
	const { driver, vehicle } = useSession();
	const { rememberedRoutes, rememberRoutes } = useOpenForm();
	const [launchRoutes] = useState(rememberedRoutes);
	const [isReady, setReady] = useState(false);
	const screens = !driver ? SIGNED_OUT : !vehicle ? NO_VEHICLE : WORKING;

	useEffect(() => {
		if (!isReady || screens !== WORKING) return undefined;
		return notifications.onOpened(({ name, params }) => {
			if (name in WORKING) navigator.navigate(name, params, { pop: true });
		});
	}, [isReady, screens, navigator]);

	const noteOpenForm = ({ routes }) =>
		rememberRoutes(
			routes.some(({ name }) => FORM_ROUTES.has(name))
				? routes.map(({ name, params }) => ({ name, params }))
				: null,
		);

	return (
		<NavigationContainer
			ref={navigator}
			theme={theme}
			initialState={launchRoutes ? { routes: launchRoutes } : undefined}
			onReady={() => setReady(true)}
			onStateChange={noteOpenForm}
		>
			<OverlayHost>
				<Stack.Navigator screenOptions={HEADER} screenLayout={layOutScreen}>
					{Object.entries(screens).map(([name, screen]) => (
						<Stack.Screen key={name} name={name} {...screen} />
					))}
				</Stack.Navigator>
			</OverlayHost>
		</NavigationContainer>
	);
};
