import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "../../context/ThemeContext";
import PhotoRecoveryHost from "../screens/photos/PhotoRecoveryHost";
import ReminderHost from "../screens/reminders/ReminderHost";
import { STACK_ROUTES } from "./stackRoutes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ colors, colorScheme }) {
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary } };
}

/** Every screen uses the default card presentation, because a native modal would cover the OverlayHost. */
export default function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? "none" : "default";
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && <ReminderHost />}
      {isReady && <PhotoRecoveryHost />}
    </NavigationContainer>
  );
}
