import { createListenerSet } from "../../../test/fakes/createListenerSet";

const listeners = createListenerSet();
let openPrompt = null;

function setOpenPrompt(prompt) {
  openPrompt = prompt;
  listeners.notifyListeners();
}

export const subscribeToPrompt = listeners.subscribe;
export const getOpenPrompt = () => openPrompt;

/** Shows `Prompt` over the app, as system UI; resolves with the argument of its `onClose` prop. */
export function showPrompt(Prompt, props) {
  return new Promise((resolve) => {
    function closePrompt(result) {
      setOpenPrompt(null);
      resolve(result);
    }
    setOpenPrompt(<Prompt {...props} onClose={closePrompt} />);
  });
}
