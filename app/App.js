import Ionicons from "@expo/vector-icons/Ionicons";
import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DateTimePickerContext } from "../context/DateTimePickerContext";
import { ServicesContext } from "../context/ServicesContext";
import { ThemeContext, THEMES } from "../context/ThemeContext";
import ErrorBoundary from "./ErrorBoundary";
import FailureScreen from "./FailureScreen";
import FeedbackProvider from "./FeedbackProvider";
import RootNavigator from "./navigation/RootNavigator";
import ThemeProvider from "./ThemeProvider";
import useLoadedServices from "./useLoadedServices";

const FONTS = { Rubik_400Regular, Rubik_500Medium, Rubik_600SemiBold, ...Ionicons.font };

/** The root component. adapters holds every device capability, so an entry point decides which are real. */
export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { services, hasFailed, retryLoad } = useLoadedServices(adapters);
  const systemTheme = THEMES[useColorScheme()] ?? THEMES.light;
  const isReady = Boolean((areFontsLoaded || fontError) && (services || hasFailed));

  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [adapters, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="light" />
          {services ? (
            <ServicesContext value={services}>
              <ThemeProvider appearance={adapters.appearance}>
                <ErrorBoundary log={services.log} store={services.store}>
                  <DateTimePickerContext value={adapters.dateTimePicker}>
                    <FeedbackProvider>
                      <RootNavigator />
                    </FeedbackProvider>
                  </DateTimePickerContext>
                </ErrorBoundary>
              </ThemeProvider>
            </ServicesContext>
          ) : (
            <ThemeContext value={systemTheme}>
              <FailureScreen
                title="Your records did not open"
                message="Nothing was changed. Check that this device has free space, then try again."
                onRetry={retryLoad}
              />
            </ThemeContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
