import { buildEndorsement, buildInstructor, buildStudent } from "../support/builders";
import { pressButton, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";

test("Save PDF shares a PDF with the full text, the student's name and the certificate number", async () => {
  const text = "I certify that this pilot has received the tailwheel training of 14 CFR § 61.31(i).";
  const endorsement = buildEndorsement({ code: "tailwheel", text });
  const { adapters } = await renderApp({
    seed: { instructor: buildInstructor(), students: [buildStudent()], endorsements: [endorsement] },
  });

  await pressButton(/^Maya Okafor/);
  await pressTab("Endorsements");
  await pressButton(/^Tailwheel/);
  await pressButton("Save PDF");

  const [sharedFile] = adapters.share.sharedFiles;
  expect(sharedFile.mimeType).toBe("application/pdf");
  expect(sharedFile.text).toContain(text);
  expect(sharedFile.text).toContain("Maya Okafor");
  expect(sharedFile.text).toContain("1234567CFI");
});
