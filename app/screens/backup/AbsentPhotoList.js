import { useState } from "react";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import GroupHeading from "../../../components/GroupHeading";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import { formatPhotoSubject } from "./backupText";

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 25;

/** Names the photos that a backup from this device cannot hold. Each of images is { imageId, ownerName, description }. */
export default function AbsentPhotoList({ images }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <>
      <GroupHeading title="Left out of the backup" />
      <AppText variant="detail" color="textSecondary">
        {formatPhotoSubject(images.length)} on another device. Make a backup on that device too.
      </AppText>
      <CardList>
        {images.slice(0, rowCount).map(({ imageId, ownerName, description }) => (
          <ListRow
            key={imageId}
            leading={<IconTile icon="phone-portrait-outline" tone="neutral" />}
            title={ownerName}
            subtitle={description}
          />
        ))}
        {images.length > rowCount && (
          <Button label="Show more" variant="text" onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)} />
        )}
      </CardList>
    </>
  );
}
