import BuiltInTemplateScreen from "./BuiltInTemplateScreen";
import TemplateEditorScreen from "./TemplateEditorScreen";

export const TEMPLATE_ROUTES = { TemplateEditor: TemplateEditorScreen, BuiltInTemplate: BuiltInTemplateScreen };
