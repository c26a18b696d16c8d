import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { describeImages } from "../../../domain/backup/summary";
import { formatCount, joinDetails } from "../../../domain/text";
import { BACKUP_ERROR_MESSAGES } from "./errorMessages";

const MAX_NAMED_IMAGE_COUNT = 5;

function describeOmittedImages({ tables, omittedImageIds }) {
  const lines = describeImages(tables, omittedImageIds.slice(0, MAX_NAMED_IMAGE_COUNT)).map((image) =>
    joinDetails(image.ownerName, image.description),
  );
  const unnamedCount = omittedImageIds.length - lines.length;
  if (unnamedCount > 0) lines.push(`and ${unnamedCount} more`);
  return {
    title: `Backup saved without ${formatCount(omittedImageIds.length, "photo")}`,
    message: `A photo is left out when it is on another device or cannot be read.\n\n${lines.join("\n")}`,
  };
}

/** Returns startBackup(), which shares each part of a new backup in turn, and resolves with whether all were shared. */
export default function useBackupFlow(runOperation) {
  const { backup } = useServices();
  const { confirmAction, showDialog, showSnackbar } = useFeedback();

  function confirmPart(partNumber, partCount) {
    return confirmAction({
      title: `Save part ${partNumber} of ${partCount}`,
      message: "Your photos need more than one file. Every part has all of your records and some of the photos.",
      confirmLabel: `Save part ${partNumber}`,
      cancelLabel: "Stop here",
    });
  }

  async function reportSuccess(plan) {
    if (plan.omittedImageIds.length === 0) showSnackbar({ message: "Backup saved" });
    else await showDialog({ ...describeOmittedImages(plan), actions: [{ label: "OK" }] });
  }

  async function sharePart(operation) {
    const outcome = await runOperation(operation, BACKUP_ERROR_MESSAGES);
    if (!outcome) return false;
    const { status, plan, partNumber } = outcome.result;
    const sharedPartCount = status === "shared" ? partNumber : partNumber - 1;

    if (sharedPartCount === plan.parts.length) {
      await reportSuccess(plan);
      return true;
    }
    const nextPartNumber = sharedPartCount + 1;
    if (sharedPartCount > 0 && (await confirmPart(nextPartNumber, plan.parts.length))) {
      return sharePart((options) => backup.shareBackupPart(plan, nextPartNumber, options));
    }
    showSnackbar({ message: sharedPartCount > 0 ? "Backup not finished" : "Backup not saved" });
    return false;
  }

  return () => sharePart(backup.createBackup);
}
