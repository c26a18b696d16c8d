import PageScrollView from "../../components/PageScrollView";
import SkyHeader from "../../components/SkyHeader";
import AppBanner from "../common/AppBanner";

export default function TemplatesTab() {
  return (
    <PageScrollView header={<SkyHeader title="Templates" />}>
      <AppBanner />
    </PageScrollView>
  );
}
