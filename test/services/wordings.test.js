import { BUILT_IN_WORDINGS, BUILT_IN_WORDINGS_BY_CODE } from "../../constants/wordings";
import { toWordingFormValues } from "../../domain/endorsements/wordingForm";
import { pickWordingRules } from "../../domain/endorsements/wordings";
import { buildInstructor, buildStudent, STUDENT_ID } from "../support/builders";
import { createTestServices } from "../support/createTestServices";
import { buildDraft } from "../support/endorsementDrafts";

const FORM_VALUES = {
  title: "Club checkout",
  body: "{Student name} is checked out in the {Make and model}.",
  validityKind: "days",
  periodCount: "30",
};

let services;

beforeEach(async () => {
  ({ services } = await createTestServices({ seed: { instructor: buildInstructor(), students: [buildStudent()] } }));
});

function addWording(changes) {
  return services.wordings.addWording({ ...FORM_VALUES, ...changes });
}

function duplicateWording(wording, changes) {
  return services.wordings.addWording({ ...toWordingFormValues(wording), ...changes }, wording);
}

async function issueWording({ id }, values) {
  const draft = buildDraft({ wordingId: id, values: { makeModel: "Cessna 172", ...values } });
  const [endorsement] = await services.endorsements.issueEndorsements(STUDENT_ID, draft);
  return endorsement;
}

describe("a new wording", () => {
  test("is its own group, scoped by make and model", async () => {
    const wording = await addWording();
    expect(wording).toMatchObject({ supersessionGroup: wording.id, scopeFields: ["makeModel"] });
  });

  test.each([
    ["days", " 30 ", "2027-03-31"],
    ["calendarMonths", "6", "2027-09-30"],
    ["none", "30", null],
  ])("with validity %s %j is valid through %s", async (validityKind, periodCount, expectedDate) => {
    const endorsement = await issueWording(await addWording({ validityKind, periodCount }));
    expect(endorsement.expiresAt).toBe(expectedDate);
  });

  test.each(["{Student name}", "{studentName}", "{ student_name }", "{{STUDENT NAME}}"])(
    "reads %j as the student's name",
    async (body) => {
      expect((await addWording({ body })).body).toBe("{studentName}");
    },
  );

  test("fills placeholders from the profile", async () => {
    const body = "{Instructor name}, {Instructor certificate number}, {Instructor RE or Exp. date}, on {Issue date}";
    const endorsement = await issueWording(await addWording({ body }));
    expect(endorsement.text).toBe("Jordan Reyes, 1234567CFI, Aug 31, 2028, on Mar 1, 2027");
  });

  test.each([
    [{ title: " " }, "Enter a title."],
    [{ body: "Signed for {nickname}" }, "{nickname} isn’t a placeholder."],
    [{ periodCount: "0" }, "Enter a whole number"],
    [{ periodCount: "1.5" }, "Enter a whole number"],
    [{ periodCount: "" }, "Enter a whole number"],
  ])("is refused for %j", async (changes, expectedMessage) => {
    await expect(addWording(changes)).rejects.toThrow(expectedMessage);
  });
});

describe("a duplicate", () => {
  const { soloInitial } = BUILT_IN_WORDINGS_BY_CODE;

  test("of any built-in keeps its text, validity, group and scope", async () => {
    const duplicates = await Promise.all(BUILT_IN_WORDINGS.map((wording) => duplicateWording(wording)));
    expect(duplicates).toMatchObject(
      BUILT_IN_WORDINGS.map((wording) => ({ ...pickWordingRules(wording), body: wording.body })),
    );
  });

  test("of a solo with a shorter period still counts from the training date", async () => {
    const wording = await duplicateWording(soloInitial, { periodCount: "30" });
    expect((await issueWording(wording, { trainingDate: "2027-02-20" })).expiresAt).toBe("2027-03-22");
  });

  test.each([{ periodCount: "91" }, { validityKind: "none" }, { validityKind: "calendarMonths", periodCount: "3" }])(
    "of a solo cannot outlast 90 days with %j",
    async (changes) => {
      await expect(duplicateWording(soloInitial, changes)).rejects.toMatchObject({ name: "ValidationError" });
    },
  );

  test("of an own wording is a new group", async () => {
    const duplicate = await duplicateWording(await addWording());
    expect(duplicate.supersessionGroup).toBe(duplicate.id);
  });
});

test("updateWording keeps the values that it is not given", async () => {
  const wording = await addWording();
  await services.wordings.updateWording(wording.id, { title: "Rental checkout" });
  expect(services.store.listOwnWordings()).toEqual([{ ...wording, title: "Rental checkout" }]);
});

test("deleteWording removes the wording", async () => {
  await services.wordings.deleteWording((await addWording()).id);
  expect(services.store.listOwnWordings()).toEqual([]);
});

test("an issued endorsement does not change with its wording", async () => {
  const wording = await addWording();
  const endorsement = await issueWording(wording);
  await services.wordings.updateWording(wording.id, { body: "Rewritten.", periodCount: "365" });
  await services.wordings.deleteWording(wording.id);
  expect(services.store.getStudentRecords(STUDENT_ID).endorsements).toEqual([endorsement]);
});
