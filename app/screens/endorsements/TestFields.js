import ChipGroup from "../../../components/ChipGroup";
import SelectField from "../../../components/SelectField";
import { TEST_KIND_LABELS } from "../../../constants/ratings";
import { BUILT_IN_WORDINGS_BY_CODE } from "../../../constants/wordings";
import { useFeedback } from "../../../context/FeedbackContext";
import { changeTest } from "../../../domain/endorsements/draft";
import { describeWording } from "../../../domain/endorsements/labels";
import { toOptions } from "../../../domain/forms";

const TEST_KIND_OPTIONS = toOptions(TEST_KIND_LABELS);

/** Asks which test a draft is for. Renders nothing when the wording leaves no choice. */
export default function TestFields({ form, evaluation, errors }) {
  const { showMenu } = useFeedback();
  const { ratings, rating, isRetest, testKind, entries } = evaluation;
  const hasRecommendationChoice = form.values.bundleId === "checkride" && rating?.recommendationCodes.length > 1;
  const updateTest = (changes) => form.setValues((draft) => changeTest(draft, changes));

  async function chooseRating() {
    const options = ratings.map(({ id, label }) => ({ value: id, label }));
    const ratingId = await showMenu({ title: "Certificate or rating", options });
    if (ratingId && ratingId !== rating?.id) updateTest({ rating: ratingId });
  }

  async function chooseRecommendation() {
    const options = rating.recommendationCodes.map((code) => {
      const wording = BUILT_IN_WORDINGS_BY_CODE[code];
      return { value: code, label: wording.title, subtitle: describeWording(wording) };
    });
    const code = await showMenu({ title: "Recommendation", options });
    if (code) form.setFieldValue("recommendationCode", code);
  }

  return (
    <>
      {ratings.length > 1 && (
        <SelectField
          label="Certificate or rating"
          valueText={rating?.label}
          error={errors.rating}
          onPress={chooseRating}
        />
      )}
      {hasRecommendationChoice && (
        <SelectField label="Recommendation" valueText={entries.at(-1).wording.title} onPress={chooseRecommendation} />
      )}
      {isRetest && (
        <ChipGroup
          label="Test to retake"
          options={TEST_KIND_OPTIONS}
          value={testKind}
          error={errors["values.testKind"]}
          onChange={(value) => value !== testKind && updateTest({ testKind: value })}
        />
      )}
    </>
  );
}
