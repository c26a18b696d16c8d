import { BUILT_IN_WORDINGS_BY_CODE } from "../../../constants/wordings";
import { buildEndorsement } from "../../support/builders";
import { buildEvaluation } from "../../support/endorsementDrafts";

const { soloInitial } = BUILT_IN_WORDINGS_BY_CODE;
const SHORT_SOLO = {
  ...soloInitial,
  id: "short-solo",
  builtIn: false,
  validity: { ...soloInitial.validity, periodCount: 30 },
};
const ownWordings = [SHORT_SOLO];

/** Returns the endorsement that the editor issues for draft on 2027-02-01. */
function issueEndorsement(draft) {
  const { entries } = buildEvaluation(
    { wordingId: "soloInitial", values: { makeModel: "Cessna 172" }, ...draft },
    { ownWordings, today: "2027-02-01" },
  );
  return buildEndorsement(entries[0].endorsement);
}

function issueWithSentences(sentences) {
  return issueEndorsement({ textEdits: { soloInitial: { body: `${soloInitial.body} ${sentences}` } } });
}

/** Returns the entry that replaces endorsement on 2027-03-01. */
function evaluateRenewal(endorsement, draft = { renewedEndorsementId: endorsement.id }) {
  return buildEvaluation(draft, { ownWordings, endorsements: [endorsement] }).entries[0];
}

describe.each([
  ["Renew", undefined],
  ["the solo renewal bundle", { bundleId: "soloRenewal" }],
])("%s", (_, draft) => {
  test("keeps the 30 days of an own copy of A.6", () => {
    const solo = issueEndorsement({ wordingId: SHORT_SOLO.id });
    expect(evaluateRenewal(solo, draft).endorsement.expiresAt).toBe("2027-03-31");
  });

  test("keeps the length that an earlier end date gave", () => {
    const solo = issueEndorsement({ endDates: { soloInitial: "2027-02-15" } });
    expect(evaluateRenewal(solo, draft).endorsement.expiresAt).toBe("2027-03-15");
  });

  test("keeps the sentences that were typed into the text", () => {
    const { endorsement } = evaluateRenewal(issueWithSentences("Max. wind 10 kt.\nCall first"), draft);
    expect(endorsement.text).toMatch(/61\.87\(p\).*Limitations: none\. Max\. wind 10 kt\. Call first$/);
  });

  test("adds nothing after an unedited solo", () => {
    const solo = issueEndorsement({ values: { makeModel: "Cessna 172", limitations: "Day VFR. No gusts" } });
    expect(evaluateRenewal(solo, draft)).toMatchObject({ carriedText: "", endDate: null });
  });
});

test("keeps the length of an endorsement whose wording has no expiry", () => {
  const tailwheel = issueEndorsement({ wordingId: "tailwheel", endDates: { tailwheel: "2027-02-15" } });
  expect(evaluateRenewal(tailwheel).endorsement.expiresAt).toBe("2027-03-15");
});

test("clearing the end date gives the full period", () => {
  const solo = issueEndorsement({ endDates: { soloInitial: "2027-02-15" } });
  const draft = { bundleId: "soloRenewal", endDates: { soloRenewal: null } };
  expect(evaluateRenewal(solo, draft).endorsement.expiresAt).toBe("2027-05-30");
});

test("resetting the wording removes the carried sentences", () => {
  const draft = { bundleId: "soloRenewal", textEdits: { soloRenewal: null } };
  expect(evaluateRenewal(issueWithSentences("Call first."), draft).endorsement.text).not.toContain("Call first");
});

test("another instructor's endorsement inherits no sentence", () => {
  const draft = { bundleId: "soloRenewal", isOtherInstructor: true };
  expect(evaluateRenewal(issueWithSentences("Call first."), draft).carriedText).toBe("");
});
