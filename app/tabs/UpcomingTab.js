import PageScrollView from "../../components/PageScrollView";
import SkyHeader from "../../components/SkyHeader";
import AppBanner from "../common/AppBanner";

export default function UpcomingTab() {
  return (
    <PageScrollView header={<SkyHeader title="Upcoming" />}>
      <AppBanner />
    </PageScrollView>
  );
}
