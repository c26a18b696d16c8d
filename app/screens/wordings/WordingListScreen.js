import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import IconTile from "../../../components/IconTile";
import ListRow from "../../../components/ListRow";
import MessageView from "../../../components/MessageView";
import PageScrollView from "../../../components/PageScrollView";
import Screen from "../../../components/Screen";
import { useFeedback } from "../../../context/FeedbackContext";
import { useServices } from "../../../context/ServicesContext";
import useAction from "../../../context/useAction";
import { useOwnWordings } from "../../../context/useRecords";
import { describeWording } from "../../../domain/endorsements/labels";
import { sortByTitle } from "../../../domain/endorsements/wordings";

function OwnWordingRow({ wording }) {
  const navigation = useNavigation();
  const { wordings } = useServices();
  const { confirmAction, showMenu, showSnackbar } = useFeedback();
  const { runAction } = useAction();
  const { id, title } = wording;
  const editWording = () => navigation.navigate("WordingEditor", { wordingId: id });
  const duplicateWording = () => navigation.navigate("WordingEditor", { sourceWordingId: id });

  async function deleteWording() {
    const isConfirmed = await confirmAction({
      title: `Delete “${title}”?`,
      message: "Endorsements you issued with it stay as they are. This can’t be undone.",
      confirmLabel: "Delete wording",
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => wordings.deleteWording(id))))
      showSnackbar({ message: "Wording deleted" });
  }

  const options = [
    { label: "Edit", icon: "create-outline", onPress: editWording },
    { label: "Duplicate", icon: "copy-outline", onPress: duplicateWording },
    { label: "Delete", icon: "trash-outline", isDestructive: true, onPress: deleteWording },
  ];

  return (
    <ListRow
      title={title}
      subtitle={describeWording(wording)}
      leading={<IconTile icon="document-text-outline" />}
      onShowOptions={() => showMenu({ title, options })}
      onPress={editWording}
    />
  );
}

export default function WordingListScreen({ navigation }) {
  const ownWordings = useOwnWordings();

  return (
    <Screen title="My Wordings">
      <PageScrollView
        footer={<Button label="New wording" icon="add" onPress={() => navigation.navigate("WordingEditor")} />}
      >
        {ownWordings.length === 0 ? (
          <MessageView
            icon="document-text-outline"
            title="No wordings of your own yet"
            message="Write one for a club checkout or a school policy, or put a built-in in your own words."
          />
        ) : (
          <CardList>
            {sortByTitle(ownWordings).map((wording) => (
              <OwnWordingRow key={wording.id} wording={wording} />
            ))}
          </CardList>
        )}
        <Button
          label="Duplicate a built-in"
          icon="copy-outline"
          variant="tinted"
          onPress={() => navigation.navigate("BuiltInWordingPicker")}
        />
      </PageScrollView>
    </Screen>
  );
}
