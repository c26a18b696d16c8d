import PageScrollView from "../../components/PageScrollView";
import SkyHeader from "../../components/SkyHeader";
import AppBanner from "../common/AppBanner";

export default function StudentsTab() {
  return (
    <PageScrollView header={<SkyHeader title="Students" />}>
      <AppBanner />
    </PageScrollView>
  );
}
