import { createServices } from "../../services/createServices";
import { buildSampleTables } from "./buildSampleTables";
import { generateStudents } from "./generateStudents";
import { SAMPLE_STUDENTS } from "./students";

/**
 * Replaces all stored records with the sample students, or with `studentCount` generated ones. No app may be running
 * on `adapters`. Without `drawSampleImage`, the records have no photos.
 */
export async function loadSampleData({ adapters, drawSampleImage, studentCount }) {
  const { store, media, calendar } = await createServices(adapters);
  const imageNamesById = new Map();

  function addImage(imageName) {
    if (!drawSampleImage) return null;
    const imageId = adapters.crypto.createId();
    imageNamesById.set(imageId, imageName);
    return imageId;
  }

  const descriptions = studentCount ? generateStudents(studentCount) : SAMPLE_STUDENTS;
  const tables = buildSampleTables(descriptions, calendar.getToday(), addImage);
  for (const [imageId, imageName] of imageNamesById) {
    await media.importImage(imageId, await drawSampleImage(imageName));
  }
  await store.replaceAll(tables);
}
