import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { CrashBoundary } from "./components/CrashBoundary.js";
import { LaunchGate } from "./navigation/LaunchGate.js";
import { ThemeProvider } from "./context/ThemeContext.js";
import { ToastProvider } from "./context/ToastContext.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { runtime } from "./runtime/appRuntime.js";

const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

export default function App() {
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<Provider store={runtime.store}>
					<ThemeProvider>
						<LaunchGate fonts={FONTS}>
							<ToastProvider>
								<CrashBoundary>
									<RootNavigator />
								</CrashBoundary>
							</ToastProvider>
						</LaunchGate>
					</ThemeProvider>
				</Provider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
