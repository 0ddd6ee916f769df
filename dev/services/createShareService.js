export function createShareService(dialog) {
  return {
    async shareText(text) {
      dialog.querySelector('pre').textContent = text;
      dialog.showModal();
    },
    copyText: text => navigator.clipboard.writeText(text),
  };
}
