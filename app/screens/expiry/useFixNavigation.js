import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import DocumentSheet from "../documents/DocumentSheet";

const FIX_ROUTES = { endorsement: "EndorsementEditor", event: "EventEditor", instructor: "InstructorProfile" };

/** Returns { openFix(studentId, fix), sheet }. The caller renders sheet, which is where a document fix opens. */
export default function useFixNavigation() {
  const navigation = useNavigation();
  const [sheetProps, setSheetProps] = useState(null);

  const openFix = useCallback(
    (studentId, { type, ...parameters }) => {
      if (type === "document") setSheetProps({ studentId, ...parameters });
      else navigation.navigate(FIX_ROUTES[type], { studentId, ...parameters });
    },
    [navigation],
  );

  return { openFix, sheet: sheetProps && <DocumentSheet {...sheetProps} onClose={() => setSheetProps(null)} /> };
}
