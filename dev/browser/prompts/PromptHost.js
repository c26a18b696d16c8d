import { useSyncExternalStore } from "react";
import { getOpenPrompt, subscribeToPrompt } from "./promptStore";

export default function PromptHost() {
  return useSyncExternalStore(subscribeToPrompt, getOpenPrompt);
}
