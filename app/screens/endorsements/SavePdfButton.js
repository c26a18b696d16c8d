import Button from "../../../components/Button";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";

export default function SavePdfButton({ endorsements, ...buttonProps }) {
  const { pdf } = useServices();
  const { runAction, isRunning } = useAction();
  const endorsementIds = endorsements.map((endorsement) => endorsement.id);
  const sharePdf = () => runAction(() => pdf.shareEndorsementsPdf(endorsements[0].studentId, endorsementIds));
  return <Button label="Save PDF" icon="share-outline" {...buttonProps} isBusy={isRunning} onPress={sharePdf} />;
}
