import PageScrollView from "../../components/PageScrollView";
import SkyHeader from "../../components/SkyHeader";
import AppBanner from "../common/AppBanner";

export default function SettingsTab() {
  return (
    <PageScrollView header={<SkyHeader title="Settings" />}>
      <AppBanner />
    </PageScrollView>
  );
}
