import { useEffect, useState } from "react";
import { useServices } from "./ServicesContext";

/** Returns the uri of a stored image; undefined while it loads; null when imageId is null or not on this device. */
export default function useImageUri(imageId, { isThumbnail = false } = {}) {
  const { media } = useServices();
  const [loadedImage, setLoadedImage] = useState(null);
  const cachedUri = imageId ? media.getCachedImageUri(imageId, { isThumbnail }) : null;

  useEffect(() => {
    if (cachedUri !== undefined) return undefined;
    let isCurrent = true;
    async function loadImage() {
      const uri = await media.getImageUri(imageId, { isThumbnail });
      if (isCurrent) setLoadedImage({ imageId, uri });
    }
    loadImage();
    // A backup can supply an image that was missing.
    const unsubscribe = media.subscribe((writtenImageId) => writtenImageId === imageId && loadImage());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [cachedUri, imageId, isThumbnail, media]);

  if (cachedUri !== undefined) return cachedUri;
  // A recycled list row must not show the image of its previous record.
  return loadedImage?.imageId === imageId ? loadedImage.uri : undefined;
}
