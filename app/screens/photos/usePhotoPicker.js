import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";

const CAMERA_OPTION = { value: "camera", label: "Take photo", icon: "camera-outline" };
const LIBRARY_OPTION = { value: "library", label: "Choose from library", icon: "images-outline" };
const CANCEL_ACTION = { label: "Cancel", variant: "text" };

const CAMERA_DENIED_DIALOG = {
  title: "Camera access is off",
  message: "Choose a photo from your library instead, or allow the camera for Shirttail in Settings.",
  actions: [LIBRARY_OPTION, { value: "settings", label: "Open Settings", variant: "tinted" }, CANCEL_ACTION],
};

const FAILURE_DIALOGS = {
  camera: {
    title: "The camera didn’t work",
    message: "Try again, or choose a photo from your library.",
    actions: [LIBRARY_OPTION, { value: "camera", label: "Try again", variant: "tinted" }, CANCEL_ACTION],
  },
  library: {
    title: "That photo didn’t open",
    message: "A photo stored in the cloud needs a connection. Try again, or choose another.",
    actions: [LIBRARY_OPTION, CANCEL_ACTION],
  },
};

/**
 * Returns pickPhoto({ title, target, source? }), which resolves with a temporary uri, or null when the user backs out.
 * Without source ("camera" or "library") it asks which, under title. PhotoRecoveryHost reads target.
 */
export default function usePhotoPicker() {
  const { photoPicker, device, log } = useServices();
  const { showDialog, showMenu } = useFeedback();

  async function pickFromSource(source, target) {
    if (!source) return null;
    const result = await photoPicker.pickPhoto(source, target).catch((error) => {
      log.warn("Image picker failed", { error });
      return { status: "failed" };
    });
    if (result.status === "picked") return result.uri;
    if (result.status === "cancelled") return null;

    const choice = await showDialog(result.status === "denied" ? CAMERA_DENIED_DIALOG : FAILURE_DIALOGS[source]);
    if (choice !== "settings") return pickFromSource(choice, target);
    await device.linking.openSettings();
    return null;
  }

  return async function pickPhoto({ title, target, source }) {
    return pickFromSource(source ?? (await showMenu({ title, options: [CAMERA_OPTION, LIBRARY_OPTION] })), target);
  };
}
