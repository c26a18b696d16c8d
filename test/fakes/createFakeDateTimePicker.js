import { useLayoutEffect } from "react";

/** A dialog picker, as on Android, that renders nothing. Call `choose` and `dismiss` inside act(). */
export function createFakeDateTimePicker() {
  let openProps = null;

  function FakeDateTimePicker(props) {
    useLayoutEffect(() => {
      openProps = props;
      return () => {
        openProps = null;
      };
    });
    return null;
  }

  function getOpenProps() {
    if (!openProps) throw new Error("No date or time picker is mounted");
    return openProps;
  }

  return {
    isDialog: true,
    Component: FakeDateTimePicker,

    isOpen: () => openProps !== null,
    choose: (date) => getOpenProps().onChange(date),
    dismiss: () => getOpenProps().onDismiss(),
  };
}
