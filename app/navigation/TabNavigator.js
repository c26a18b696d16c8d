import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import SettingsTab from "../tabs/SettingsTab";
import StudentsTab from "../tabs/StudentsTab";
import TemplatesTab from "../tabs/TemplatesTab";
import UpcomingTab from "../tabs/UpcomingTab";
import TopTabBar from "./TopTabBar";

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, tabBarPosition: "top" };

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TopTabBar {...props} />}>
      <Tab.Screen name="Students" component={StudentsTab} />
      <Tab.Screen name="Upcoming" component={UpcomingTab} />
      <Tab.Screen name="Templates" component={TemplatesTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
