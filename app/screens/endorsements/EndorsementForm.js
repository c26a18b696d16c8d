import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import MessageView from "../../../components/MessageView";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { BUNDLES_BY_ID } from "../../../constants/bundles";
import { listRequirementWarnings } from "../../../domain/endorsements/warnings";
import DeletedRecordScreen from "../../common/DeletedRecordScreen";
import EntryFields from "./EntryFields";
import SignerFields from "./SignerFields";
import TestFields from "./TestFields";
import useDraftContext from "./useDraftContext";
import useEndorsementForm from "./useEndorsementForm";
import ValidityCard from "./ValidityCard";
import ValueFields from "./ValueFields";

function getTitle({ bundleId, renewedEndorsementId }, entries) {
  if (bundleId) return BUNDLES_BY_ID[bundleId].title;
  if (entries[0].wording.id === "soloRenewal") return BUNDLES_BY_ID.soloRenewal.title;
  return renewedEndorsementId ? "Renewal" : "New Endorsement";
}

function getIssueLabel({ entries, signer }) {
  const verb = signer.isOtherInstructor ? "Record" : "Issue";
  return entries.length > 1 ? `${verb} ${entries.length} endorsements` : verb;
}

/** The editor for one wording, a bundle or a renewal. params are those of the EndorsementEditor route. */
export default function EndorsementForm({ studentRecords, params }) {
  const context = useDraftContext(studentRecords);
  const { form, evaluation, errors, openProfile, requestIssue } = useEndorsementForm(params, context);
  const { entries, omittedWordings, signer } = evaluation;
  if (entries.length === 0 && !params.bundleId) return <DeletedRecordScreen recordName="wording" />;

  const submitErrors = form.submitCount > 0 ? errors : {};
  const warnings = listRequirementWarnings(evaluation, studentRecords);
  const omittedTitles = omittedWordings.map(({ title, acNumber }) => `${title} (${acNumber})`);
  const issueButton = (
    <Button
      label={getIssueLabel(evaluation)}
      icon="lock-closed-outline"
      isBusy={form.isSaving}
      onPress={requestIssue}
    />
  );

  return (
    <Screen title={getTitle(params, entries)}>
      <PageScrollView footer={entries.length > 0 && issueButton}>
        {Boolean(errors.profile) && (
          <Banner tone="error" message={errors.profile} action={{ label: "Edit profile", onPress: openProfile }} />
        )}
        {entries.length > 0 && (
          <ValidityCard
            entries={entries}
            isTitleShown={entries.length > 1 || entries[0].wording.id !== "soloRenewal"}
            context={context}
          />
        )}
        <TestFields form={form} evaluation={evaluation} errors={submitErrors} />
        {entries.length === 0 ? (
          <MessageView
            icon={BUNDLES_BY_ID[params.bundleId].icon}
            title="Which test is it?"
            message="Choose the certificate or rating to see its endorsements."
          />
        ) : (
          <>
            <ValueFields form={form} evaluation={evaluation} errors={errors} context={context} />
            {warnings.length > 0 && (
              <Banner
                icon="warning"
                message={[...warnings, "Check the logbook. You can still issue this."].join("\n")}
              />
            )}
            {omittedTitles.length > 0 && (
              <Banner
                tone="success"
                icon="checkmark-circle"
                message={`Already on file for this aircraft: ${omittedTitles.join(", ")}.`}
              />
            )}
            {entries.map((entry) => (
              <EntryFields
                key={entry.wording.id}
                form={form}
                entry={entry}
                errors={errors}
                isOnlyEntry={entries.length === 1}
              />
            ))}
            <SignerFields form={form} signer={signer} errors={submitErrors} />
          </>
        )}
      </PageScrollView>
    </Screen>
  );
}
