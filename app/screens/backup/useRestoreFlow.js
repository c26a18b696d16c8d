import { useEffect, useState } from "react";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import { formatCount } from "../../../domain/text";
import { describeRestoreEffect } from "./backupText";
import { RESTORE_ERROR_MESSAGES } from "./errorMessages";

const CONFIRMATION_ACTIONS = [
  { label: "Back up first", value: "backUp", variant: "tinted" },
  { label: "Replace my records", value: "replace", variant: "destructive" },
  { label: "Cancel", value: "cancel", variant: "text" },
];

/** review is { archive, summary } from the moment a picked file has been validated until it is used or closed. */
export default function useRestoreFlow(runOperation, startBackup) {
  const { backup } = useServices();
  const { showDialog, showSnackbar } = useFeedback();
  const [review, setReview] = useState(null);
  const archive = review?.archive;
  const closeReview = () => setReview(null);

  useEffect(() => {
    if (!archive) return undefined;
    return () => {
      backup.closeArchive(archive);
    };
  }, [archive, backup]);

  function chooseFile() {
    return runOperation(async (options) => {
      const pickedArchive = await backup.pickArchive(options);
      if (pickedArchive) setReview({ archive: pickedArchive, summary: await backup.summarizeArchive(pickedArchive) });
    }, RESTORE_ERROR_MESSAGES);
  }

  /** Resolves with the counts of added records that the user agreed to remove, or with null. */
  async function confirmRestore(title = "Replace your records?") {
    const addedCounts = backup.countAddedRecords(archive);
    const choice = await showDialog({
      title,
      message: describeRestoreEffect(archive.manifest.createdAt, addedCounts),
      actions: CONFIRMATION_ACTIONS,
    });
    if (choice !== "backUp") return choice === "replace" ? addedCounts : null;
    const isSaved = await startBackup();
    return confirmRestore(isSaved ? "Backup saved. Replace your records?" : "Backup not saved. Replace anyway?");
  }

  async function restoreEverything() {
    const confirmedCounts = await confirmRestore();
    if (!confirmedCounts) return;
    const restoreArchive = (options) => backup.restoreArchive(archive, confirmedCounts, options);
    const outcome = await runOperation(restoreArchive, RESTORE_ERROR_MESSAGES);
    if (!outcome) return;
    closeReview();
    showSnackbar({ message: `Restored ${formatCount(review.summary.recordCounts.studentCount, "student")}` });
  }

  async function addMissingPhotos() {
    const importImages = (options) => backup.importMissingImages(archive, options);
    const outcome = await runOperation(importImages, RESTORE_ERROR_MESSAGES);
    if (!outcome) return;
    closeReview();
    showSnackbar({ message: `Added ${formatCount(outcome.result, "photo")}` });
  }

  return { review, chooseFile, closeReview, restoreEverything, addMissingPhotos };
}
