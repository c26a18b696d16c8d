import { fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler, useState } from "react";
import Overlay from "../../components/overlay/Overlay";
import OverlayHost from "../../components/overlay/OverlayHost";
import TextField from "../../components/TextField";

/** A sheet whose one field rejects digits. */
function NoteSheet() {
  const [note, setNote] = useState("Stal");
  return (
    <Overlay label="Item" isSheet onDismiss={() => {}}>
      <TextField label="Note" value={note} onChangeText={(text) => setNote(text.replace(/\d/g, ""))} />
    </Overlay>
  );
}

test("in a sheet, no commit after a keystroke holds the previous text", () => {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <OverlayHost>
        <NoteSheet />
      </OverlayHost>
    </Profiler>,
  );
  const committedValues = new Set();
  onRender.mockImplementation(() => committedValues.add(screen.getByLabelText("Note").props.value));

  fireEvent.changeText(screen.getByLabelText("Note"), "Stall");

  expect([...committedValues]).toEqual(["Stall"]);
});

test("shows value again when onChangeText rejects a keystroke", () => {
  render(<NoteSheet />, { wrapper: OverlayHost });
  fireEvent.changeText(screen.getByLabelText("Note"), "Stal1");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Stal");
});
