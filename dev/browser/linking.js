import MessagePrompt from "./prompts/MessagePrompt";
import { showPrompt } from "./prompts/promptStore";

const showNotice = (message) => showPrompt(MessagePrompt, { title: "On a phone", message, closeLabel: "Close" });

export const linking = {
  openUrl: (url) => showNotice(`This opens ${url}`),
  openSettings: () => showNotice("This opens the system settings for Shirttail. In the preview, use Dev tools."),
};
