import { impactAsync } from "expo-haptics";
import { haptics } from "../../adapters/haptics";

jest.mock("expo-haptics");

test("resolves when haptics are unavailable", async () => {
  impactAsync.mockRejectedValue(new Error("Haptics.impactAsync is not available"));

  await expect(haptics.playLightImpact()).resolves.toBeUndefined();
});
