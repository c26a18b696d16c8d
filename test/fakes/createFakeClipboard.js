export function createFakeClipboard() {
  const copiedTexts = [];
  return {
    async copyText(text) {
      copiedTexts.push(text);
    },

    copiedTexts,
  };
}
