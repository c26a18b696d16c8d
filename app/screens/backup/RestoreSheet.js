import AppText from "../../../components/AppText";
import Banner from "../../../components/Banner";
import BottomSheet from "../../../components/BottomSheet";
import Button from "../../../components/Button";
import FieldFrame from "../../../components/FieldFrame";
import StatusChip from "../../../components/StatusChip";
import { formatCount } from "../../../domain/text";
import { formatBackupTime, formatPhotoSubject } from "./backupText";
import CountTiles from "./CountTiles";

function describeGaps({ partNumber, partCount, omittedImageCount }) {
  const partText = `This is part ${partNumber} of ${partCount}, with all of the records. Open each other part afterward and add its missing photos.`;
  const omittedText = `${formatPhotoSubject(omittedImageCount)} not in this backup, and may be on another device.`;
  return [partCount > 1 && partText, omittedImageCount > 0 && omittedText].filter(Boolean).join(" ");
}

/** Shows what a validated backup holds, and the two ways to use it. */
export default function RestoreSheet({ manifest, summary, onRestore, onAddPhotos, onClose }) {
  const { recordCounts, missingImageCount } = summary;
  const gapsText = describeGaps(manifest);
  // The records here then came from sync and may be newer, so the choice that keeps them is the prominent one.
  const hasMissingImages = missingImageCount > 0;
  const photosHint = hasMissingImages
    ? `Adds ${formatCount(missingImageCount, "photo")} and changes no records.`
    : "This backup has no photos to add.";

  return (
    <BottomSheet title="Restore a backup" onClose={onClose}>
      <AppText weight="medium">Made {formatBackupTime(manifest.createdAt)}</AppText>
      <StatusChip tone="success" icon="checkmark-circle" label="Every record and photo checked" />
      <CountTiles recordCounts={recordCounts} imageCount={manifest.imageCount} />
      {Boolean(gapsText) && <Banner message={gapsText} />}
      <FieldFrame hint={photosHint}>
        <Button
          label="Add missing photos only"
          icon="images-outline"
          variant={hasMissingImages ? "primary" : "tinted"}
          disabled={!hasMissingImages}
          onPress={onAddPhotos}
        />
      </FieldFrame>
      <FieldFrame hint="Replaces your records with those in the backup.">
        <Button
          label="Restore everything"
          icon="refresh"
          variant={hasMissingImages ? "tinted" : "primary"}
          onPress={onRestore}
        />
      </FieldFrame>
    </BottomSheet>
  );
}
