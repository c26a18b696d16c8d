import { StyleSheet, View } from "react-native";
import Button from "../../../components/Button";
import FieldFrame from "../../../components/FieldFrame";
import FieldRow from "../../../components/FieldRow";
import { bindValueField } from "../../../components/formBindings";
import IconButton from "../../../components/IconButton";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../context/ThemeContext";
import useAction from "../../../context/useAction";
import StoredImage from "../photos/StoredImage";
import usePhotoPicker from "../photos/usePhotoPicker";

/** Sets photoUri and imageId in the document form. target is passed to pickPhoto. */
export default function DocumentPhotoField({ form, target }) {
  const { colors } = useTheme();
  const { runAction } = useAction();
  const pickPhoto = usePhotoPicker();
  const { value: photoUri, error, onChange } = bindValueField(form, "photoUri");
  const { imageId } = form.values;

  function choosePhoto(source) {
    return runAction(async () => {
      const uri = await pickPhoto({ title: "Replace photo", source, target });
      if (uri) onChange(uri);
    });
  }

  function removePhoto() {
    form.setValues({ ...form.values, photoUri: null, imageId: null });
  }

  return (
    <FieldFrame label="Photo" error={error}>
      {photoUri || imageId ? (
        <View style={styles.row}>
          <StoredImage
            imageId={imageId}
            pickedUri={photoUri}
            label="Photo of the document"
            style={[styles.preview, { borderColor: colors.divider }]}
          />
          <Button
            label="Replace"
            aria-label="Replace photo"
            variant="tinted"
            onPress={choosePhoto}
            style={styles.replaceButton}
          />
          <IconButton icon="trash-outline" label="Remove photo" color="error" onPress={removePhoto} />
        </View>
      ) : (
        <FieldRow>
          <Button label="Take photo" icon="camera-outline" variant="tinted" onPress={() => choosePhoto("camera")} />
          <Button label="Library" icon="images-outline" variant="tinted" onPress={() => choosePhoto("library")} />
        </FieldRow>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  preview: { width: "36%", minHeight: 76, marginRight: SPACING.xs, borderWidth: 1 },
  replaceButton: { flex: 1 },
});
