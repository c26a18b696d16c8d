import HelpScreen from "./HelpScreen";
import InstructorProfileScreen from "./InstructorProfileScreen";

export const SETTINGS_ROUTES = { Help: HelpScreen, InstructorProfile: InstructorProfileScreen };
