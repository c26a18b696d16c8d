import { createEmitter } from "../../../services/emitter";

const emitter = createEmitter();
let openPrompt = null;

function setOpenPrompt(prompt) {
  openPrompt = prompt;
  emitter.emit();
}

export const subscribeToPrompt = emitter.subscribe;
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
